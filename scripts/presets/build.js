// `npm run presets`: cooks the recipes, trims their levels, writes the asset and reports every
// broken rule. With category names as arguments it only auditions those, and writes nothing.
import { writeAsset } from './asset.js';
import { audition } from './audition/audition.js';
import { findFaults, RULE_NAMES } from './audition/rules.js';
import { cookRecipes } from './cookbook.js';
import { applyTrim, computeTrim } from './trim.js';

const categories = process.argv.slice(2);
const isWholeSet = categories.length === 0;
const cooked = cookRecipes();
const unknown = categories.find((name) => !cooked.some(({ preset }) => preset.category === name));
if (unknown) {
  console.error(`There is no category named "${unknown}".`);
  process.exit(1);
}

const auditions = cooked
  .filter(({ preset }) => isWholeSet || categories.includes(preset.category))
  .map(({ preset, words }) => ({ ...audition(applyTrim(preset, computeTrim(preset))), words }));
if (isWholeSet) writeAsset(auditions);

for (const ruleName of RULE_NAMES) {
  const faults = findFaults(ruleName, auditions);
  console.log(`${faults.length === 0 ? 'ok  ' : 'FAIL'} Each preset ${ruleName}`);
  for (const fault of faults) console.log(`       ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}
console.log(`${auditions.length} presets ${isWholeSet ? 'written' : 'auditioned'}`);
