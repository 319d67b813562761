import once from 'lodash/once.js';
import without from 'lodash/without.js';
import { create } from 'zustand';
import { synthEngine } from '../services/audio/synthEngine.js';
import { feedEngine } from '../services/midi/feedEngine.js';
import { openMidi } from '../services/midi/openMidi';
import { showToast, useInterfaceStore } from './interfaceStore.js';
import { updateSettings, useSettingsStore } from './settingsStore.js';

export const useMidiStore = create(() => ({
  /** asking, granted, unasked, refused, failed, unsupported, insecure or notLinked. */
  access: 'asking',
  /** Every input seen since launch, as `{ id, name, connected }`. */
  inputs: [],
}));

let source = null;
let announced = { toast: null, names: [] };

/** An input plays unless the user has switched it off. Unplugging it doesn't change that choice. */
export const disabledInputIds = ({ midiInputs }) =>
  midiInputs.filter((input) => !input.enabled).map((input) => input.id);

/** A hub takes several inputs with it, one after another, so a toast on show gains each name. */
function announceUnplugged(name) {
  const isOnShow = useInterfaceStore.getState().toast === announced.toast;
  const earlier = isOnShow ? without(announced.names, name) : [];
  if (earlier.length === 0) showToast('settings.inputUnplugged', { name });
  else showToast('settings.inputsUnplugged', { names: earlier.join(', '), name });
  announced = { toast: useInterfaceStore.getState().toast, names: [...earlier, name] };
}

function followInputs(connectedInputs) {
  const inputs = new Map();
  for (const known of useMidiStore.getState().inputs) {
    inputs.set(known.id, { ...known, connected: false });
    if (known.connected && !connectedInputs.some(({ id }) => id === known.id)) {
      announceUnplugged(known.name);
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
  source = openMidi({ onEvent: feedEngine(synthEngine), onStatus: followStatus });
  source?.setDisabledInputs(disabledInputIds(useSettingsStore.getState()));
  source?.setClockEnabled(useSettingsStore.getState().midiClock);
  useSettingsStore.subscribe((settings, before) => {
    if (settings.midiClock !== before.midiClock) source?.setClockEnabled(settings.midiClock);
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
