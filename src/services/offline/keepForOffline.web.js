import noop from 'lodash/noop.js';
import { pluginHost } from '../pluginHost';

// Copying the app into the cache must not compete with the launch.
const DELAY_MS = 1500;

/** Has the browser keep the app, and fetch a newer build for the next launch if there is one. */
export function keepForOffline() {
  if (__DEV__ || pluginHost) return;
  // Insecure pages and some private windows have no service workers, and play only online.
  setTimeout(() => navigator.serviceWorker?.register('serviceWorker.js').catch(noop), DELAY_MS);
}
