import { Platform } from 'react-native';
import { create } from 'zustand';
import { pluginHost } from '../services/pluginHost';
import { updateSettings, useSettingsStore } from './settingsStore.js';

export const useHomeScreenHint = create(() => ({ isShown: false }));

function isInIosBrowser() {
  if (Platform.OS !== 'web' || pluginHost || navigator.standalone) return false;
  // An iPad's browser calls itself a Mac, and no Mac has a touch screen.
  const isTouchMac = navigator.userAgent.includes('Macintosh') && navigator.maxTouchPoints > 1;
  return isTouchMac || /iPhone|iPad/.test(navigator.userAgent);
}

/** WebKit deletes the storage of a site that goes unused, unless it is on the Home Screen. */
export function showHomeScreenHintOnce() {
  if (useSettingsStore.getState().homeScreenHintShown || !isInIosBrowser()) return;
  useHomeScreenHint.setState({ isShown: true });
  updateSettings({ homeScreenHintShown: true });
}

export function closeHomeScreenHint() {
  useHomeScreenHint.setState({ isShown: false });
}
