// The browser's own elements take the same props, and spare Home 50 kB of script.
export const Circle = 'circle';
export const Path = 'path';
export const Svg = 'svg';
