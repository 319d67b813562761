// The bundled presets. `npm run presets` writes the asset, which holds each one as its
// difference from the initial patch, so only a preset that is asked for gets expanded.
import records from '../../assets/factory-presets.json' with { type: 'json' };
import { coerceValue } from './coerce.js';
import { createInitPreset } from './initialPreset.js';
import { PATCH_FIELDS } from './parameters.js';

function expandRecord({ id, name, category, tempo, changes }) {
  const initial = createInitPreset();
  return { ...initial, id, name, category, tempo, ...coerceValue(PATCH_FIELDS, changes, initial) };
}

/**
 * What a list and a search need of each preset, in browsing order. Its character `words` and its
 * measured `tone` ('dark', 'bright' or null) are keys of the translations' character.json.
 */
export const FACTORY_INDEX = records.map(({ id, name, category, words, tone, traits }) => ({
  id,
  name,
  category,
  origin: 'factory',
  words,
  tone,
  traits,
}));

/** A fresh, whole Preset, or null if no factory preset has this id. */
export function loadFactoryPreset(id) {
  const record = records.find((candidate) => candidate.id === id);
  return record ? expandRecord(record) : null;
}

export function loadFactoryPresets() {
  return records.map(expandRecord);
}
