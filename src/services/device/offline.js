// A phone holds the whole app, and keeps its storage, without being asked.

/** Stores the app for use offline, or looks for a newer version to store. */
export async function storeApp() {}

/** Restarts in a newer version that is stored already, unless another tab needs the old one. */
export async function takeWaitingVersion() {}

export async function askToKeepStorage() {}
