import { createMidiSource } from './createMidiSource.js';

/**
 * MIDI from the browser. Asking for it shows a prompt (in Firefox, an add-on to install), so it
 * connects by itself only where the user has allowed it before.
 */
export function openMidi({ onEvent, onStatus }) {
  if (!navigator.requestMIDIAccess) {
    onStatus({ access: isSecureContext ? 'unsupported' : 'insecure' });
    return null;
  }
  const requestAccess = () => navigator.requestMIDIAccess();
  const source = createMidiSource({ requestAccess, onEvent, onStatus });

  function followPermission(permission) {
    if (permission.state === 'granted') source.connect();
    else onStatus({ access: permission.state === 'denied' ? 'refused' : 'unasked' });
    permission.onchange = () => permission.state === 'granted' && source.connect();
  }

  // A browser that can't say is left to the button in Settings.
  navigator.permissions
    .query({ name: 'midi' })
    .then(followPermission, () => onStatus({ access: 'unasked' }));
  return source;
}
