import once from 'lodash/once.js';
import { create } from 'zustand';
import { synthEngine } from '../services/audio/synthEngine.js';
import { openMidi } from '../services/midi/openMidi';
import { showToast } from './interfaceStore.js';
import { updateSettings, useSettingsStore } from './settingsStore.js';

export const useMidiStore = create(() => ({
  /** asking, granted, unasked, refused, failed, unsupported, insecure or notLinked. */
  access: 'asking',
  /** Every input seen since launch, as `{ id, name, connected }`. */
  inputs: [],
}));

let source = null;

/** An input plays unless the user has switched it off. Unplugging it doesn't change that choice. */
export const disabledInputIds = ({ midiInputs }) =>
  midiInputs.filter((input) => !input.enabled).map((input) => input.id);

function followInputs(connectedInputs) {
  const inputs = new Map();
  for (const known of useMidiStore.getState().inputs) {
    inputs.set(known.id, { ...known, connected: false });
    if (known.connected && !connectedInputs.some(({ id }) => id === known.id)) {
      showToast('settings.inputUnplugged', { name: known.name });
    }
  }
  for (const { id, name } of connectedInputs) {
    inputs.set(id, { id, name: name?.trim() || 'MIDI', connected: true });
  }
  useMidiStore.setState({ inputs: [...inputs.values()] });
}

function followStatus({ access, inputs }) {
  if (inputs) followInputs(inputs);
  useMidiStore.setState({ access });
}

/** Opens the platform's MIDI, without prompting. Called once the settings have been read. */
export const startMidi = once(() => {
  source = openMidi({ onEvent: (event) => synthEngine.handleMidi(event), onStatus: followStatus });
  source?.setDisabledInputs(disabledInputIds(useSettingsStore.getState()));
  useSettingsStore.subscribe((settings, before) => {
    if (settings.midiInputs === before.midiInputs) return;
    source?.setDisabledInputs(disabledInputIds(settings));
  });
});

/** Asks for MIDI access, at the user's request. */
export function connectMidi() {
  source?.connect();
}

export function setInputEnabled(id, enabled) {
  const others = useSettingsStore.getState().midiInputs.filter((input) => input.id !== id);
  updateSettings({ midiInputs: [...others, { id, enabled }] });
}
