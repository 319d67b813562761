// The interface's way to the session's performance, which src/session/performance.js describes.
import { synthEngine } from '../services/audio/synthEngine.js';
import { hookOnto } from './hookOnto.js';

const KEYBOARD_CHANNEL = 1;
const DEFAULT_RELEASE_VELOCITY = 64;

export const usePerformanceStore = hookOnto(synthEngine.session.performanceStore);

export const { setHold, setLearning, setModWheel, setTempo } = synthEngine;
export const { setPlaying, stopPattern, stopAll, cutAll } = synthEngine;

export function pressKey(note, velocity) {
  synthEngine.noteOn(null, note, velocity, KEYBOARD_CHANNEL);
}

export function releaseKey(note) {
  synthEngine.noteOff(null, note, DEFAULT_RELEASE_VELOCITY, KEYBOARD_CHANNEL);
}
