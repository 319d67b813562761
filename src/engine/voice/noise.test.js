import { test } from 'node:test';
import { createEffectSlot } from '../../preset/effectCatalog.js';
import { assertNear } from '../effects/testing/assertNear.js';
import { createLayerRig, UNFILTERED } from '../testing/layerRig.js';
import { decibels, spectrum } from '../testing/measure.js';

const TOLERANCE_DB = 0.7;

const noise = (noiseColor, filter = UNFILTERED) => ({
  layer: { noiseLevel: 0.4, noiseColor, ...filter },
});

const NOISES = {
  'white noise': noise(1),
  'bright noise': noise(0.8),
  'middling noise': noise(0.5),
  'dark noise': noise(0),
  'noise through a band-pass': noise(1, { 'filters.0': { mode: 'bp', cutoff: 2000 } }),
  'driven noise': noise(0.9, { 'filters.0': { cutoff: 5000, drive: 0.6 } }),
  'the hiss of wear': { patch: { 'tweaks.wear': 1 } },
  'noise that wear has dulled': { ...noise(1), patch: { 'tweaks.wear': 0.5 } },
  'the hiss of the cassette': {
    layer: { 'osc.0': { level: 0.8, wave: 'sine', octave: -3 } },
    patch: { 'effects.0': { ...createEffectSlot('cassette'), params: [0, 0, 0.5, 1] } },
  },
};

/** The level from 400 Hz to 16 kHz, over many short windows so that chance averages out. */
function audibleDb({ layer, patch }, sampleRate) {
  const { engine, play } = createLayerRig({ 'osc.0.level': 0, ...layer }, patch, { sampleRate });
  engine.noteOn(null, 36, 100);
  const { left } = play(1.2);
  const size = 2 ** Math.round(Math.log2(sampleRate / 24));
  const powers = [];
  for (let end = 3 * size; end <= left.length; end += size / 4) {
    const { amplitudes, binHz } = spectrum(left.subarray(end - size, end), sampleRate);
    powers.push(Math.hypot(...amplitudes.subarray(400 / binHz, 16000 / binHz)));
  }
  return decibels(Math.hypot(...powers) / Math.sqrt(powers.length));
}

for (const [name, sound] of Object.entries(NOISES)) {
  test(`${name} is as loud at every sample rate`, (t) => {
    const referenceDb = audibleDb(sound, 48000);
    const offsets = [44100, 96000, 192000].map((rate) => audibleDb(sound, rate) - referenceDb);
    t.diagnostic(`${name}: ${offsets.map((offset) => offset.toFixed(2)).join(', ')} dB`);
    for (const offset of offsets) assertNear(offset, 0, TOLERANCE_DB, 'the change in dB');
  });
}
