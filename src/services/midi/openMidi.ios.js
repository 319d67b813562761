import { requireOptionalNativeModule } from 'expo';
import { createMidiSource } from './createMidiSource.js';

/** MIDI from Core MIDI, since WebKit has none. Expo Go lacks the native module. */
export function openMidi({ onEvent, onStatus }) {
  if (!requireOptionalNativeModule('ReactNativeMidi')) {
    onStatus({ access: 'notLinked' });
    return null;
  }
  // Required late, because the library throws as it loads where its native module is missing.
  const requestAccess = () => require('@motiz88/react-native-midi').requestMIDIAccess();
  const source = createMidiSource({ requestAccess, onEvent, onStatus });
  source.connect();
  return source;
}
