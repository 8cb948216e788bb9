/** @type {<T>(items: readonly T[], size: number) => T[][]} */
export const chunked = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
