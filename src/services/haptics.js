import * as Haptics from 'expo-haptics';

// A device without a motor rejects, and the touch has done its work all the same.
const ignore = () => {};

export function tapHaptic() {
  Haptics.selectionAsync().catch(ignore);
}

export function refusalHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore);
}
