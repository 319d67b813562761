import { writeFileSync } from 'node:fs';
import isEqual from 'lodash/isEqual.js';
import { toneOf } from '../../src/preset/brightness.js';
import { createInitPreset } from '../../src/preset/index.js';
import { PATCH_FIELDS } from '../../src/preset/parameters.js';
import { readTraits } from '../../src/preset/traits.js';

const ASSET = new URL('../../assets/factory-presets.json', import.meta.url);

/** What differs from `initial`. Lists become objects keyed by index, so that they can have gaps. */
function changesOf(field, value, initial) {
  if (!field.children) return value;
  return Object.fromEntries(
    Object.entries(field.children)
      .filter(([key]) => !isEqual(value[key], initial[key]))
      .map(([key, child]) => [key, changesOf(child, value[key], initial[key])])
  );
}

/** Writes one line for each trimmed `preset`, with its `words` and its measured `brightness`. */
export function writeAsset(entries) {
  const initial = createInitPreset();
  const lines = entries.map(({ preset, words, brightness }) =>
    JSON.stringify({
      id: preset.id,
      name: preset.name,
      category: preset.category,
      tempo: preset.tempo,
      words,
      tone: toneOf(brightness),
      traits: readTraits(preset),
      changes: changesOf(PATCH_FIELDS, preset, initial),
    })
  );
  writeFileSync(ASSET, `[\n${lines.join(',\n')}\n]\n`);
}
