/** On a phone there is no other tab to wait for. */
export const withStorageLock = (operation) => operation();
