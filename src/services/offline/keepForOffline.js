/** A phone app has its files with it. */
export function keepForOffline() {}
