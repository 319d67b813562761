import { decodeMidi } from '../engine/index.js';
import { PARAMETERS } from '../preset/parameters.js';
import { fromNormalized, toNormalized } from '../preset/taper.js';
import { i18n } from '../services/translation.js';
import { createDisk } from './testing/disk.js';
import { CUTOFF, openTab, settle } from './testing/tab.js';

let disk;
let tab;

beforeEach(async () => {
  disk = createDisk();
  tab = await openTab(disk);
  tab.synthEngine.calls.length = 0;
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
  const midi = (...bytes) => tab.synthEngine.handleMidi(decodeMidi(bytes, 'keys'));
  tab.setPatchValue('morphSource', 'modWheel');
  tab.setLearning(true);
  midi(0x90, 48, 100);
  tab.setHold(true);
  tab.pressKey(60, 90);
  midi(0x90, 50, 100);
  midi(0xb0, 1, 127);
  tab.releaseKey(60);
  expect(Math.max(...tab.synthEngine.play(0.05))).toBeGreaterThan(0.001);
  expect(tab.usePerformanceStore.getState()).toMatchObject({
    hold: true,
    learning: false,
    modWheel: 1,
    latched: [{ note: 60 }, { note: 50 }],
    liveMorph: 1,
  });
  expect(tab.usePerformanceStore.getState().downKeys).toEqual({ 50: true });
  expect(tab.getPatchValue('splitNote')).toBe(48);
});

test('a line is saved with its tempo, which comes back with it and dirties nothing', async () => {
  const tempo = (of) => of.usePerformanceStore.getState().tempo;
  tab.setPatchValue('playMode', 'seq');
  tab.setTempo(126.5);
  const { id } = await tab.save('Line');
  tab.setTempo(90);
  expect([disk.read(`preset:${id}`).tempo, tab.isDirty()]).toEqual([126.5, false]);
  await settle();
  expect(tempo(await openTab(disk))).toBe(126.5);

  tab.setPatchValue('playMode', 'off');
  await tab.save('Line');
  expect(disk.read(`preset:${id}`).tempo).toBeNull();
});

test('an undo after a save keeps the preset saved, and the next save updates it', async () => {
  tab.setPatchValue(CUTOFF, 333);
  const { id } = await tab.save('Mine');
  tab.undo();
  expect([tab.patch().name, tab.isDirty()]).toEqual(['Mine', true]);
  expect(disk.read(`preset:${id}`).layers[0].filters[0].cutoff).toBe(333);
  expect(await tab.save('Mine')).toEqual({ outcome: 'saved', id });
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
