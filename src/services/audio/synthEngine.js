import { pluginHost } from '../pluginHost';
import { openAudioHost } from './audioHost';
import { createSynthEngine } from './createSynthEngine.js';

/** The app's one engine, or in a plug-in's panel its instance's. Its calls are safe at any time. */
export const synthEngine = pluginHost?.synthEngine ?? createSynthEngine(openAudioHost());
