import { AppState } from 'react-native';

/** A phone never evicts an app's storage, so there is nothing to ask for. */
export function requestPersistentStorage() {}

/** Calls back at the last moment at which the app is sure to run. */
export function subscribeToLeaving(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
  return () => subscription.remove();
}
