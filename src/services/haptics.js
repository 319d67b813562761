import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop.js';
import { Platform } from 'react-native';

const { AndroidHaptics, NotificationFeedbackType } = Haptics;

const ANDROID_11 = 30;
const BROWSER_TICK_MS = 10;

// On Android, expo-haptics' portable calls run the motor for 50 ms or more, which feels like a buzz.
const android = {
  tap: () => Haptics.performAndroidHapticsAsync(AndroidHaptics.Context_Click),
  refusal: () =>
    Haptics.performAndroidHapticsAsync(
      Platform.Version >= ANDROID_11 ? AndroidHaptics.Reject : AndroidHaptics.Long_Press
    ),
};

const ios = {
  tap: () => Haptics.selectionAsync(),
  refusal: () => Haptics.notificationAsync(NotificationFeedbackType.Error),
};

// Android's browsers can only run the motor, and an iPhone's cannot.
const web = {
  ...ios,
  tap: async () => (navigator.vibrate ? navigator.vibrate(BROWSER_TICK_MS) : ios.tap()),
};

const { tap, refusal } = Platform.select({ android, ios, web });

// A device without a motor rejects, and the touch has done its work all the same.
export function tapHaptic() {
  tap().catch(noop);
}

export function refusalHaptic() {
  refusal().catch(noop);
}
