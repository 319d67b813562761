import { createMidiSource } from './createMidiSource.js';

/**
 * MIDI from the browser. Asking for it shows a prompt (in Firefox, an add-on to install), so it
 * connects by itself only where the user has allowed it before.
 */
export function openMidi({ onEvent, onStatus }) {
  if (!navigator.requestMIDIAccess) {
    onStatus({ access: globalThis.isSecureContext === false ? 'insecure' : 'unsupported' });
    return null;
  }
  const requestAccess = () => navigator.requestMIDIAccess();
  const source = createMidiSource({ requestAccess, onEvent, onStatus });

  function followPermission(permission) {
    if (permission.state === 'granted') source.connect();
    else onStatus({ access: permission.state === 'denied' ? 'refused' : 'unasked' });
    permission.onchange = () => permission.state === 'granted' && source.connect();
  }

  // A browser that can't say, or has no Permissions API, is left to the button in Settings.
  const queryPermission = async () => navigator.permissions.query({ name: 'midi' });
  queryPermission().then(followPermission, () => onStatus({ access: 'unasked' }));
  return source;
}
