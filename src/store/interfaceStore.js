import uniqueId from 'lodash/uniqueId.js';
import { create } from 'zustand';
import { pluginHost } from '../services/pluginHost';

export const useInterfaceStore = create(() => ({
  launched: false,
  selectedLayer: 0,
  octaveShift: 0,
  /** `{ id, key, values, atTop }` or null. The id tells a repeated message from the one before it. */
  toast: null,
  /** The section or other screen on show, or null on the main panel. */
  section: null,
  /** The tab or page that each view was left on, by name. */
  pages: {},
  ...pluginHost?.view,
}));

// A plug-in's panel starts afresh each time that it is opened, and should be where it was left.
if (pluginHost?.view) {
  useInterfaceStore.subscribe(({ selectedLayer, octaveShift, section, pages }) =>
    Object.assign(pluginHost.view, { selectedLayer, octaveShift, section, pages })
  );
}

export function selectLayer(selectedLayer) {
  useInterfaceStore.setState({ selectedLayer });
}

export function setOctaveShift(octaveShift) {
  useInterfaceStore.setState({ octaveShift });
}

/** One that answers a knob sets `atTop`, since knobs are at the foot of most views. */
export function showToast(translationKey, values, { atTop } = {}) {
  useInterfaceStore.setState({ toast: { id: uniqueId(), key: translationKey, values, atTop } });
}

export function dismissToast() {
  useInterfaceStore.setState({ toast: null });
}
