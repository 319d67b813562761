import { Platform } from 'react-native';
import { create } from 'zustand';
import { usePerformanceStore } from '../../store/performanceStore.js';
import { oncePerFrame } from '../../utils/oncePerFrame.js';

const useLitKeys = create(() => usePerformanceStore.getState().downKeys);

const lightKeys = () => useLitKeys.setState(usePerformanceStore.getState().downKeys, true);

// React Native holds a message for the WebView until the task that sent it has ended, with the
// render that it caused. So on a phone a key lights in the next task, and its note goes first.
const showKeys = Platform.OS === 'web' ? oncePerFrame(lightKeys) : () => setTimeout(lightKeys, 0);

usePerformanceStore.subscribe(({ downKeys }, before) => downKeys === before.downKeys || showKeys());

export default function useIsKeyLit(note) {
  return useLitKeys((keys) => Boolean(keys[note]));
}
