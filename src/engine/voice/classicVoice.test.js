import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLayerRig } from '../testing/layerRig.js';
import { relativeDifference } from '../testing/measure.js';

const CLASSIC = {
  'osc.1': { level: 0.5, fine: 7 },
  // The sweep is fast at first and then slow, so a note passes from one loop to the other.
  filterEnv: { decay: 150, sustain: 0.2 },
  'filters.0': { cutoff: 300, resonance: 0.6, envAmount: 0.5 },
};

const VARIANTS = {
  'two saws': {},
  'a sub and noise': { subLevel: 0.4, noiseLevel: 0.2 },
  'the second filter': { 'filters.0.enabled': false, 'filters.1': { enabled: true, cutoff: 900 } },
  'two filters': { 'filters.1': { enabled: true, cutoff: 900 } },
  drive: { 'filters.0.drive': 0.5 },
  'a pulse': { 'osc.1.wave': 'pulse' },
  unison: { unison: 'three', unisonWidth: 0 },
};

for (const [name, settings] of Object.entries(VARIANTS)) {
  test(`with ${name}, the fused loops give what the separate ones do`, () => {
    // The least pan keeps a voice out of them.
    const [fused, separate] = [0, 1e-9].map((pan) => {
      const { engine, playFrames } = createLayerRig({ ...CLASSIC, ...settings, pan });
      engine.noteOn(null, 48, 100);
      playFrames(21);
      engine.noteOn(null, 67, 100);
      return playFrames(14400).right;
    });
    assert.ok(relativeDifference(fused, separate) < 1e-6);
  });
}
