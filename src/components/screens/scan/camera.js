/** A phone's decoder is built into the app. */
export async function prepareDecoder() {}

/**
 * Call before the camera view mounts. The result is for when it unmounts, and makes sure that the
 * camera is off. A phone's camera view sees to that itself.
 * @type {() => () => void}
 */
export const holdCamera = () => () => {};
