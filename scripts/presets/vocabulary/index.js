export * from './effects.js';
export * from './modulation.js';
export * from './patterns.js';
export { character, layerB, recipe } from './recipe.js';
export * from './shaping.js';
export * from './sources.js';
