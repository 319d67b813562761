import { useStore } from 'zustand';

/** A hook with a store's own methods, as zustand's `create` gives, for a store of the session. */
export function hookOnto(store) {
  const useSelection = (selector) => useStore(store, selector);
  return Object.assign(useSelection, store);
}
