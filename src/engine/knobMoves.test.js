import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const KNOBS = [
  'layers.0.filters.0.resonance',
  'layers.0.filters.0.drive',
  'layers.0.osc.0.tablePos',
  'layers.0.osc.1.level',
  'layers.0.unisonWidth',
  'layers.1.ampEnv.sustain',
  'matrix.0.amount',
  'effects.0.params.1',
  'effects.0.mix',
  'tweaks.wear',
  'morphAmount',
];

test('turning a knob allocates nothing on the audio thread', () => {
  const script = fileURLToPath(new URL('testing/turnKnobs.js', import.meta.url));
  // With no compiler thread, what is compiled by when doesn't depend on the machine's load.
  const output = execFileSync(process.execPath, ['--single-threaded', script, ...KNOBS]);
  assert.deepEqual(JSON.parse(output), Object.fromEntries(KNOBS.map((path) => [path, 0])));
});
