import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRig } from '../../engine/testing/rig.js';
import { createEffectSlot, createInitPreset } from '../../preset/index.js';
import { DESTINATIONS } from '../../preset/parameters.js';
import { toNormalized } from '../../preset/taper.js';
import { readPath } from '../../session/patchValues.js';
import { layOutEnvelope, locateOnEnvelope } from '../envelopes/envelopeGeometry.js';
import { modulationSpan } from './modulationSpan.js';

const CUTOFF = 'layers.0.filters.0.cutoff';
const ENV_AMOUNT = 'layers.0.filters.0.envAmount';

const cable = (source, destination, amount) => ({ source, destination, amount });

/** What the engine reports of `names` while a note is held for a second, and for a second after. */
function playNote(settings, names) {
  const { engine, events, play } = createRig({ 'layers.0.ampEnv.release': 900, ...settings });
  engine.watch(names);
  engine.noteOn(0, 60, 127, 1);
  play(1);
  engine.noteOff(0, 60, 64, 1);
  play(1);
  const reports = events.filter(({ readings }) => readings?.[names[0]] !== undefined);
  return { patch: engine.getPatch(), values: reports.map(({ readings }) => readings) };
}

const SLOW_ENVELOPE = { attack: 600, decay: 20000, sustain: 1, release: 100 };

for (const [name, path, settings] of [
  [
    'an LFO at half depth',
    'effects.0.mix',
    {
      'effects.0': { ...createEffectSlot('chorus'), mix: 0.5 },
      'layers.0.globalLfo': { depth: 0.5, rateHz: 1 },
      'matrix.0': cable('globalLfo', 'effects.0.mix', 0.6),
    },
  ],
  [
    'a stepped LFO that stays above zero, turned over',
    CUTOFF,
    {
      'layers.0.voiceLfo': { shape: 'stepped', steps: [0.25, 0.75], rateHz: 2 },
      'matrix.0': cable('voiceLfo', CUTOFF, -0.4),
    },
  ],
  [
    'the filter envelope, with a cable on its amount',
    CUTOFF,
    {
      'layers.0.filterEnv': SLOW_ENVELOPE,
      [ENV_AMOUNT]: 0.1,
      'matrix.0': cable('velocity', ENV_AMOUNT, 0.1),
    },
  ],
]) {
  test(`a knob’s range is what the engine sweeps, under ${name}`, () => {
    const { patch, values } = playNote({ [CUTOFF]: 600, ...settings }, [path]);
    const position = toNormalized(DESTINATIONS.get(path), readPath(patch, path));
    const offsets = values.map((readings) => readings[path] - position);
    const swept = [Math.min(...offsets), Math.max(...offsets)];
    modulationSpan(patch, path).forEach((end, side) =>
      assert.ok(Math.abs(end - swept[side]) < 0.01, `${end} is shown for ${swept[side]}`)
    );
  });
}

test('a knob that nothing moves has no range', () => {
  const patch = createInitPreset();
  Object.assign(patch.matrix[0], cable('voiceLfo', CUTOFF, 0.5), { enabled: false });
  assert.equal(modulationSpan(patch, CUTOFF), null);
});

test('an envelope’s playhead travels along its drawn line, from start to end', () => {
  const envelope = { attack: 200, decay: 500, sustain: 0.4, release: 600 };
  const names = ['stage', 'level'].map((part) => `layers.0.modEnv.${part}`);
  const layout = layOutEnvelope(envelope, { width: 600, height: 200 }, 15);
  const { points } = layout;
  const places = playNote({ 'layers.0.modEnv': envelope }, names).values.map((readings) =>
    locateOnEnvelope(layout, envelope, ...names.map((name) => readings[name]))
  );
  places.forEach(({ x, y }, order) => {
    const next = points.findIndex((point) => point.x >= x - 1e-6);
    const [from, to] = [points[next - 1], points[next]];
    const lineY = from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x);
    assert.ok(Math.abs(y - lineY) < 2, `${y} is off the line at ${x}`);
    assert.ok(order === 0 || x >= places[order - 1].x);
  });
  assert.ok(places[0].x < points[0].x + 30);
  assert.equal(places.at(-1).x, points.at(-1).x);
});
