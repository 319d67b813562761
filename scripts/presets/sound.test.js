// Auditions every bundled preset once, and holds the results against each rule.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toneOf } from '../../src/preset/brightness.js';
import { FACTORY_INDEX, loadFactoryPresets } from '../../src/preset/factory.js';
import { estimateTone } from '../../src/preset/tone.js';
import { audition } from './audition/audition.js';
import { findFaults, RULE_NAMES } from './audition/rules.js';

const auditions = loadFactoryPresets().map(audition);

for (const ruleName of RULE_NAMES) {
  test(`each preset ${ruleName}`, () => assert.deepEqual(findFaults(ruleName, auditions), []));
}

test("the index has the tone of each preset's audio", () => {
  // A sound on the very border may fall to either side.
  const marginOctaves = 0.05;
  auditions.forEach(({ brightness }, index) => {
    const { name, tone } = FACTORY_INDEX[index];
    const fitting = [brightness - marginOctaves, brightness + marginOctaves].map(toneOf);
    assert.ok(fitting.includes(tone), `${name} is ${tone} at ${brightness.toFixed(2)} octaves`);
  });
});

test('the tone that is estimated from the settings is mostly the measured one', (context) => {
  const pairs = auditions.map(({ preset, brightness }) => [
    estimateTone(preset),
    toneOf(brightness),
  ]);
  const same = pairs.filter(([estimated, measured]) => estimated === measured).length;
  const opposite = pairs.filter((pair) => pair.includes('dark') && pair.includes('bright')).length;
  const counts = `${same} the same and ${opposite} opposite, of ${pairs.length}`;
  context.diagnostic(counts);
  assert.ok(same >= (2 / 3) * pairs.length && opposite <= 0.02 * pairs.length, counts);
});

test('keys that drown their line are found', () => {
  const drowned = structuredClone(
    auditions.find(({ preset }) => preset.name === 'Boss Level').preset
  );
  drowned.layers[0].volume -= 8;
  const faults = findFaults('lets both be heard, if keys play over its line', [audition(drowned)]);
  assert.equal(faults.length, 1);
});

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
