/** @typedef {Record<string, number[]>} Counters */

/**
 * The highest of each counter, in one order whatever that of the sides.
 * @type {(sides: Counters[]) => Counters}
 */
export function joinCounters(sides) {
  const keys = [...new Set(sides.flatMap((side) => Object.keys(side)))].sort();
  return Object.fromEntries(
    keys.map((key) => {
      const lists = sides.map((side) => side[key] ?? []);
      const length = Math.max(...lists.map((list) => list.length));
      return [
        key,
        Array.from({ length }, (_, index) => Math.max(...lists.map((list) => list[index] ?? 0))),
      ];
    }),
  );
}
