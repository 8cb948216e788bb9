/** @type {(svg: any) => Promise<string>} A drawn Svg as a PNG in base 64, at the screen's own sharpness. */
export const pngOf = (svg) =>
  new Promise((resolve, reject) =>
    svg.toDataURL((/** @type {string | undefined} */ base64) =>
      base64 ? resolve(base64) : reject(new Error('Not drawn')),
    ),
  );
