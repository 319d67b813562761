// `npm run presets`: cooks the recipes, trims their levels, writes the asset and reports every
// broken rule. With category names as arguments it only auditions those, and writes nothing.
import { writeFileSync } from 'node:fs';
import isEqual from 'lodash/isEqual.js';
import { createInitPreset } from '../../src/preset/index.js';
import { PATCH_FIELDS } from '../../src/preset/parameters.js';
import { audition } from './audition/audition.js';
import { findFaults, RULE_NAMES } from './audition/rules.js';
import { cookPresets } from './cookbook.js';
import { applyTrim, computeTrim } from './trim.js';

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

function writeAsset(presets) {
  const initial = createInitPreset();
  const lines = presets.map(({ id, name, category, ...patch }) =>
    JSON.stringify({ id, name, category, changes: changesOf(PATCH_FIELDS, patch, initial) })
  );
  writeFileSync(ASSET, `[\n${lines.join(',\n')}\n]\n`);
}

const categories = process.argv.slice(2);
const isWholeSet = categories.length === 0;
const cooked = cookPresets();
const unknown = categories.find((name) => !cooked.some(({ category }) => category === name));
if (unknown) {
  console.error(`There is no category named "${unknown}".`);
  process.exit(1);
}

const presets = cooked
  .filter(({ category }) => isWholeSet || categories.includes(category))
  .map((preset) => applyTrim(preset, computeTrim(preset)));
if (isWholeSet) writeAsset(presets);

const auditions = presets.map(audition);
for (const ruleName of RULE_NAMES) {
  const faults = findFaults(ruleName, auditions);
  console.log(`${faults.length === 0 ? 'ok  ' : 'FAIL'} Each preset ${ruleName}`);
  for (const fault of faults) console.log(`       ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}
console.log(`${presets.length} presets ${isWholeSet ? 'written' : 'auditioned'}`);
