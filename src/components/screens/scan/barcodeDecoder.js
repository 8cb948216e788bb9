/** A phone's decoder is built into the app. */
export async function prepareDecoder() {}
