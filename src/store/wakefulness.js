import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import isEmpty from 'lodash/isEmpty.js';
import noop from 'lodash/noop.js';
import throttle from 'lodash/throttle.js';
import { AppState } from 'react-native';
import { synthEngine } from '../services/audio/synthEngine.js';
import { createSignal } from '../utils/signal.js';
import { usePerformanceStore } from './performanceStore.js';

const IDLE_MS = 3 * 60_000;
const RETRY_MS = 2000;

const touches = createSignal();

export const noteTouch = () => touches.emit();

function isPlayingByItself() {
  const { playing, latched, downKeys } = usePerformanceStore.getState();
  const hasNotes = playing || latched.length > 0 || !isEmpty(downKeys);
  return hasNotes && synthEngine.getStatus().state === 'running';
}

/** Keeps the screen on while the instrument is in use. Returns the function that stops. */
export function keepAwakeWhileInUse() {
  let isHeld = false;
  let idleTimer = null;

  // A browser may refuse, as it does to save battery or before a first touch, so later use asks again.
  const hold = throttle(() => {
    if (isHeld) return;
    isHeld = true;
    activateKeepAwakeAsync().catch(() => (isHeld = false));
  }, RETRY_MS);

  function release() {
    clearTimeout(idleTimer);
    hold.cancel();
    if (isHeld) deactivateKeepAwake().catch(noop);
    isHeld = false;
  }

  function stayAwake() {
    if (!isHeld) hold();
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => (isPlayingByItself() ? stayAwake() : release()), IDLE_MS);
  }

  // A browser drops the lock of a page that is hidden, and does not give it back.
  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? stayAwake() : release()
  );
  // Keys and controllers show in this store, whether they come from the screen or by MIDI.
  const subscriptions = [usePerformanceStore.subscribe(stayAwake), touches.subscribe(stayAwake)];

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    appState.remove();
    release();
  };
}
