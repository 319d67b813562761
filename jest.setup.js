// Stand-ins for what needs a device. Each but the audio host is the library's own.
import { jest } from '@jest/globals';
import './src/services/translation.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('./src/services/audio/synthEngine.js', () => ({
  synthEngine: require('./src/services/audio/testing/localSynth.js').createLocalSynth(),
}));
// Seeing Node's Buffer, which no phone has, the decoder would take Expo's TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const decoder = jest.requireActual('@exodus/bytes/encoding-browser.js');
  globalThis.Buffer = Buffer;
  return decoder;
});
