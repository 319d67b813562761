export { createEffectSlot } from './effectCatalog.js';
export { createInitPreset } from './initialPreset.js';
export { parsePreset } from './schema.js';
