import uniqueId from 'lodash/uniqueId.js';
import { create } from 'zustand';

export const useInterfaceStore = create(() => ({
  launched: false,
  selectedLayer: 0,
  octaveShift: 0,
  /** `{ id, key, values }` or null. The id tells a repeated message from the one before it. */
  toast: null,
}));

export function selectLayer(selectedLayer) {
  useInterfaceStore.setState({ selectedLayer });
}

export function setOctaveShift(octaveShift) {
  useInterfaceStore.setState({ octaveShift });
}

export function showToast(translationKey, values) {
  useInterfaceStore.setState({ toast: { id: uniqueId(), key: translationKey, values } });
}

export function dismissToast() {
  useInterfaceStore.setState({ toast: null });
}
