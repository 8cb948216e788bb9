/** Lets taps and frames through, in the middle of long work. */
export const pause = () => new Promise((resolve) => setTimeout(resolve));
