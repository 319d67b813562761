import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { refusalHaptic, tapHaptic } from './haptics.js';

const mockPlayed = [];

jest.mock('expo-haptics', () => {
  const play = (name) => async (type) => void mockPlayed.push(type ?? name);
  return {
    ...jest.requireActual('expo-haptics'),
    selectionAsync: play('selection'),
    notificationAsync: play(),
    performAndroidHapticsAsync: play(),
  };
});

test('each platform plays its own short haptics, and only those that its version has', () => {
  const { Context_Click, Reject, Long_Press } = Haptics.AndroidHaptics;
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  tapHaptic();
  refusalHaptic();
  version.mockReturnValue(29);
  refusalHaptic();
  expect(mockPlayed).toEqual(
    Platform.select({
      android: [Context_Click, Reject, Long_Press],
      ios: ['selection', 'error', 'error'],
    })
  );
});
