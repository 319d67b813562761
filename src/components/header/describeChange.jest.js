import { createEffectSlot, createInitPreset } from '../../preset/index.js';
import { PARAMETERS } from '../../preset/parameters.js';
import { i18n } from '../../services/translation.js';
import { changeMethod } from '../../session/edits/methods.js';
import { listChanges, withValues } from '../../session/patchValues.js';
import { describeChange } from './describeChange.js';

const earlier = withValues(createInitPreset(), { 'effects.0': createEffectSlot('tapeDelay') });

function describeEdit(values) {
  const later = withValues(earlier, values);
  const paths = listChanges(earlier, later).map(([path]) => path);
  return describeChange(i18n.t, { earlier, later, paths, isLoad: false });
}

test.each([
  [{ 'layers.0.filters.0.cutoff': 500 }, 'Cutoff, layer A (Filter 1)'],
  [{ 'layers.1.filters.1': { cutoff: 500, resonance: 1 } }, 'Cutoff and Reso, layer B (Filter 2)'],
  [{ 'layers.1.pan': 1 }, 'Pan, layer B'],
  [{ 'layers.0.engine': 'pd', 'layers.0.osc.0.wave': 'square' }, 'Synthesis method, layer A'],
  [{ layerMode: 'split', 'layers.1.enabled': true }, 'Layer mode'],
  [{ 'seq.steps.2.velocity': 1 }, 'Velocity, step 3'],
  [{ 'seq.steps.2.note': 1, 'seq.steps.3.note': 1 }, 'Note, sequence'],
  [{ 'effects.0.params.0': 0 }, 'Time, FX 1 Tape delay'],
  [{ 'effects.0': createEffectSlot('empty'), 'matrix.0.amount': 1 }, 'FX 1 Tape delay'],
  [{ 'matrix.4': { source: 'key', amount: 1 } }, 'Cable 5'],
  [{ 'matrix.1': { destination: 'layers.0.pan' }, 'layers.0.pan': -1 }, 'Cable 2'],
  [changeMethod(earlier, 0, 'additive').edits, 'Synthesis method, layer A'],
  [{ 'layers.0.pan': 1, 'layers.1.pan': 1, 'tweaks.sag': 1, 'arp.gate': 1 }, 'Sound'],
])('%j is called "%s"', (values, text) => expect(describeEdit(values)).toBe(text));

test.each(['en', 'es'])('every parameter has a name in %s', (language) => {
  const t = i18n.getFixedT(language);
  const unnamed = [...PARAMETERS]
    .filter(([path, field]) => !field.children && !/\.([2-9]|\d\d)\./.test(path))
    .map(([path]) => describeChange(t, { earlier, later: earlier, paths: [path] }))
    .filter((text) => /\w\.\w|undefined|returned an object/.test(text));
  expect(unnamed).toEqual([]);
});
