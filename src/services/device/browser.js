// A phone holds the whole app, and keeps its storage, without being asked.

/** Stores the app for use offline, or looks for a newer version to store. */
export async function storeApp() {}

/**
 * Puts a newer version that is stored already in charge, unless another tab needs the old one.
 * @type {(onTaken: () => void) => Promise<void>}
 */
export const takeWaitingVersion = async () => {};

export async function askToKeepStorage() {}

/**
 * On a phone nothing else writes the app's storage.
 * @type {(listener: (key: string | null) => void) => () => void}
 */
export const onChangedElsewhere = () => () => {};
