// Auditions every bundled preset once, and holds the results against each rule.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadFactoryPresets } from '../../src/preset/factory.js';
import { audition } from './audition/audition.js';
import { findFaults, RULE_NAMES } from './audition/rules.js';

const auditions = loadFactoryPresets().map(audition);

for (const ruleName of RULE_NAMES) {
  test(`each preset ${ruleName}`, () => assert.deepEqual(findFaults(ruleName, auditions), []));
}

test('a preset that is only retuned and turned down is found to be a copy', () => {
  const [original] = auditions;
  const copy = structuredClone(original.preset);
  for (const layer of copy.layers) {
    layer.volume -= 6;
    layer.osc[0].fine += 0.1;
  }
  const both = [original, audition(copy)];
  const broken = RULE_NAMES.filter((ruleName) => findFaults(ruleName, both).length > 0);
  assert.deepEqual(broken, [
    'is as loud as the others',
    'has a spectrogram of its own',
    'has eight settings of its own',
  ]);
});
