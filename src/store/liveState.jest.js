import { PARAMETERS } from '../preset/parameters.js';
import { fromNormalized, toNormalized } from '../preset/taper.js';
import { i18n } from '../services/translation.js';
import { createDisk } from './testing/disk.js';
import { CUTOFF, openTab } from './testing/tab.js';

let disk;
let tab;

beforeEach(async () => {
  disk = createDisk();
  tab = await openTab(disk);
  tab.synthEngine.calls.length = 0;
});

test('an edit is clamped and sent to the engine; a meaningless one is neither', () => {
  tab.setPatchValues({ [CUTOFF]: 1, 'layers.0.volume': NaN, 'layers.9.pan': 1, name: 'x' });
  expect(tab.synthEngine.calls).toEqual([['setParam', CUTOFF, 20]]);
  expect(tab.getPatchValue(CUTOFF)).toBe(20);
});

test('an edit replaces only the objects that hold it, even when a whole branch is set', () => {
  const before = tab.patch();
  const steps = before.seq.steps.map((step, index) => ({ ...step, tie: index === 3 }));
  tab.setPatchValue('seq', { steps });
  expect(tab.patch().seq.steps[3].tie).toBe(true);
  expect(before.seq.steps[3].tie).toBe(false);
  expect(tab.patch().seq.steps[2]).toBe(before.seq.steps[2]);
  expect(tab.patch().layers).toBe(before.layers);
});

test('turning a knob back clears dirty, despite the rounding of its taper', async () => {
  tab.setPatchValue(CUTOFF, 777);
  await tab.save('Knob');
  tab.setPatchValue(CUTOFF, 777.1);
  expect(tab.isDirty()).toBe(true);
  const field = PARAMETERS.get(CUTOFF);
  const turnedBack = fromNormalized(field, toNormalized(field, 777) + 0.3 - 0.3);
  expect(turnedBack).not.toBe(777);
  tab.setPatchValue(CUTOFF, turnedBack);
  expect(tab.isDirty()).toBe(false);
});

test('keys reach the engine, and the store follows what the engine reports', () => {
  tab.pressKey(60, 90);
  tab.setLearning(true);
  expect(tab.synthEngine.calls[0]).toEqual(['noteOn', null, 60, 90, 1]);
  for (const event of [
    { type: 'key', note: 48, down: true },
    { type: 'learned', note: 48 },
    { type: 'performance', state: { hold: true, playing: true, latched: [{ note: 50 }] } },
    { type: 'morph', position: 0.75 },
    { type: 'controller', controller: 1, value: 0.25 },
    { type: 'tempo', bpm: 93 },
  ]) {
    tab.synthEngine.emit(event);
  }
  tab.releaseKey(60);
  expect(tab.usePerformanceStore.getState()).toEqual({
    hold: true,
    playing: true,
    learning: false,
    modWheel: 0.25,
    downKeys: { 48: true },
    latchedNotes: [50],
    liveMorph: 0.75,
  });
  expect(tab.getPatchValue('splitNote')).toBe(48);
  expect(tab.useSettingsStore.getState().tempo).toBe(93);
});

test('settings apply at once, and a failed write is made up for by the next', async () => {
  disk.fails = (method) => method === 'setItem';
  await tab.updateSettings({ tempo: 90, mpeEnabled: true, midiChannel: 99, language: 'es' });
  expect(tab.synthEngine.calls).toEqual([
    ['configure', { mpeEnabled: true }],
    ['setTempo', 90],
  ]);
  expect(i18n.language).toBe('es');
  expect(tab.toast()).toBe('library.settingsNotStored');
  disk.fails = () => false;
  await tab.updateSettings({ language: 'en' });
  expect(disk.read('settings')).toEqual({ tempo: 90, mpeEnabled: true, language: 'en' });
});

test('two tabs keep each other’s settings', async () => {
  const other = await openTab(disk);
  await tab.updateSettings({ tempo: 140 });
  await other.updateSettings({ velocityCurve: 'hard' });
  expect(disk.read('settings')).toEqual({ tempo: 140, velocityCurve: 'hard' });
});
