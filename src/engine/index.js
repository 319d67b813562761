export { createEngine } from './engine.js';
export { decodeMidi } from './midi/decodeMidi.js';
export { warmUp } from './warmUp.js';
