// What tabs need in order to share one storage. A phone app is its only tab.
import { Mutex } from 'async-mutex';

const lock = new Mutex();

export const withStorageLock = (operation) => lock.runExclusive(operation);

export const claimKey = async () => true;

export const createTabId = () => null;

export const recallForTab = () => null;

export function rememberForTab() {}
