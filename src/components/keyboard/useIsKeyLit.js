import { Platform } from 'react-native';
import { create } from 'zustand';
import { usePerformanceStore } from '../../store/performanceStore.js';

const useLitKeys = create(() => usePerformanceStore.getState().downKeys);

const lightKeys = () => useLitKeys.setState(usePerformanceStore.getState().downKeys, true);

// React Native holds a message for the WebView until the task that sent it has ended, with the
// render that it caused. So on a phone a key lights in the next task, and its note goes first.
usePerformanceStore.subscribe(({ downKeys }, before) => {
  if (downKeys === before.downKeys) return;
  if (Platform.OS === 'web') lightKeys();
  else setTimeout(lightKeys, 0);
});

export default function useIsKeyLit(note) {
  return useLitKeys((keys) => Boolean(keys[note]));
}
