import { audioHost } from './audioHost';
import { createSynthEngine } from './createSynthEngine.js';

/** The app's one engine. Its calls are safe at any time: before audio starts they are remembered. */
export const synthEngine = createSynthEngine(audioHost);
