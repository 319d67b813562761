export { createWorkletHost as openAudioHost } from './workletHost.js';
