import once from 'lodash/once.js';

/** Asks the browser not to evict the library. A refusal changes nothing else. */
export const requestPersistentStorage = once(() => {
  // Pages served over plain HTTP from another machine have no `navigator.storage`.
  navigator.storage?.persist().catch(() => {});
});

/** Calls back at the last moment at which the page is sure to run. */
export function subscribeToLeaving(listener) {
  const onVisibilityChange = () => document.hidden && listener();
  document.addEventListener('visibilitychange', onVisibilityChange);
  window.addEventListener('pagehide', listener);
  return () => {
    document.removeEventListener('visibilitychange', onVisibilityChange);
    window.removeEventListener('pagehide', listener);
  };
}
