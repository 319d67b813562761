import { createEngine } from '../engine/index.js';
import { createInitPreset } from '../preset/index.js';
import { synthEngine } from '../services/audio/synthEngine.js';
import { useInterfaceStore } from './interfaceStore.js';
import {
  beginEdit,
  clearHistory,
  endEdit,
  getPatchValue,
  loadPatch,
  redo,
  setPatchValue,
  setPatchValues,
  undo,
  usePatchStore,
} from './patchStore.js';
import {
  pressKey,
  releaseKey,
  setHold,
  setPlaying,
  usePerformanceStore,
} from './performanceStore.js';
import { choosePatternLayer, setPlayMode, togglePlay } from './sequencer/playMode.js';
import { recordRest, recordTie, setPadHeld, setRecordingMode } from './sequencer/recording.js';
import { clearPattern, nudgeStep, setLaneValue, toggleRest } from './sequencer/stepEdits.js';
import { choosePage, holdView, useSequencerStore } from './sequencerStore.js';

const editor = useSequencerStore.getState;
const firstNotes = (count) =>
  getPatchValue('seq.steps')
    .slice(0, count)
    .map((step) => step.note);
const lastCall = (name) => synthEngine.calls.findLast(([call]) => call === name).slice(1);
const load = () => loadPatch({ ...createInitPreset(), playMode: 'seq' });

const tick = (step, transposition = 0) =>
  synthEngine.emit({ type: 'step', step, fired: true, transposition });

beforeEach(() => {
  setPlaying(false);
  tick(null);
  load();
  clearHistory();
  synthEngine.startEngine(createEngine);
});

test('one gesture is one undo, also with two thumbs, and the engine hears the undo', () => {
  beginEdit('left');
  setLaneValue('note', 0, 50);
  beginEdit('right');
  endEdit('left');
  setLaneValue('note', 1, 52);
  endEdit('right');
  clearPattern();

  undo();
  expect(firstNotes(2)).toEqual([50, 52]);
  undo();
  expect(synthEngine.getEnginePatch().seq).toEqual(createInitPreset().seq);
  expect(usePatchStore.getState().dirty).toBe(false);
  redo();
  expect(firstNotes(2)).toEqual([50, 52]);
});

test('notes move by scale degree, and Rest gives back the note that it took', () => {
  setPatchValue('seq.scale', 'minorPentatonic');
  nudgeStep('note', 1, 2);
  toggleRest(1);
  expect(firstNotes(2)).toEqual([48, null]);
  toggleRest(1);
  expect(firstNotes(2)).toEqual([48, 53]);
});

test.each([
  ['a slide', { note: 55, tie: true }],
  ['a held note', { note: null, tie: true }],
])('Rest twice gives back %s with its tie', (_, fields) => {
  setPatchValue('seq.steps.1', fields);
  toggleRest(1);
  expect(getPatchValue('seq.steps.1')).toMatchObject({ note: null, tie: false });
  toggleRest(1);
  expect(getPatchValue('seq.steps.1')).toMatchObject(fields);
});

test('the page follows the playhead, but not during or after an edit', () => {
  tick(16);
  expect(editor()).toMatchObject({ page: 1, selected: 0 });
  const releaseView = holdView();
  tick(0);
  choosePage(0);
  releaseView();
  expect(editor().page).toBe(1);
  setLaneValue('gate', 18, 1);
  tick(1);
  expect(editor().page).toBe(1);
  choosePage(1);
  tick(2);
  expect(editor()).toMatchObject({ page: 0, selected: 18 });
});

test('in step recording a page flips without the cursor, and the next note brings it back', () => {
  setPatchValue('seq.length', 32);
  setRecordingMode('step');
  choosePage(1);
  expect(editor()).toMatchObject({ page: 1, selected: 0 });
  pressKey(60, 100);
  releaseKey(60);
  synthEngine.deliverEvents();
  expect(firstNotes(1)).toEqual([60]);
  expect(editor()).toMatchObject({ page: 0, selected: 1 });
});

test('choosing a layer for the pattern makes both layers heard, as one undo', () => {
  setPatchValues({ morphAmount: 1, 'layers.0.enabled': false });
  const before = usePatchStore.getState().patch;
  choosePatternLayer('b');
  expect(synthEngine.getEnginePatch()).toMatchObject({
    patternLayer: 'b',
    morphAmount: 0.5,
    layers: [{ enabled: true }, { enabled: true }],
  });
  undo();
  expect(usePatchStore.getState().patch).toEqual(before);
});

test('a MIDI key sets a held pad to the pitch that was played, without transposing', () => {
  const strike = (note) =>
    [true, false].forEach((down) => synthEngine.emit({ type: 'key', note, down }));
  tick(0, 5);
  setPadHeld(1, true);
  expect(lastCall('setRecording')).toEqual(['audition']);
  strike(67);
  setPadHeld(1, false);
  strike(70);
  expect(firstNotes(2)).toEqual([48, 62]);
  expect(lastCall('setRecording')).toEqual(['off']);
});

test('Rest and Tie fill the cursor step and wrap at the length', () => {
  setPatchValue('seq.length', 2);
  setRecordingMode('step');
  recordTie();
  recordRest();
  expect(getPatchValue('seq.steps').slice(0, 2)).toMatchObject([
    { note: null, tie: true },
    { note: null, tie: false },
  ]);
  expect(lastCall('setRecordCursor')).toEqual([0]);
});

test('undo in step recording takes back the last note, and the cursor with it', () => {
  setRecordingMode('step');
  for (const note of [60, 62, 64]) {
    pressKey(note, 100);
    releaseKey(note);
  }
  synthEngine.deliverEvents();
  undo();
  expect([firstNotes(3), editor().selected]).toEqual([[60, 62, 48], 2]);
});

test.each([
  ['Stop', togglePlay],
  ['a preset load', load],
  ['another play mode', () => setPlayMode('arp')],
])('%s disarms real-time recording', (_, interrupt) => {
  setRecordingMode('realtime');
  interrupt();
  expect([editor().recording, ...lastCall('setRecording')]).toEqual(['off', 'off']);
});

test('Play switches the sequencer on from Off, and explains itself in Arp mode', () => {
  setPlayMode('off');
  togglePlay();
  expect([getPatchValue('playMode'), usePerformanceStore.getState().playing]).toEqual([
    'seq',
    true,
  ]);
  setPlayMode('arp');
  synthEngine.deliverEvents();
  togglePlay();
  expect(usePerformanceStore.getState().playing).toBe(false);
  expect(useInterfaceStore.getState().toast.key).toBe('sequencer.hints.arpPlay');
});

test.each(['seq', 'arp'])('the Play button stops a line that Hold has latched, in %s', (mode) => {
  setPlayMode(mode);
  setHold(true);
  pressKey(48, 100);
  releaseKey(48);
  synthEngine.play(0.01);
  expect(usePerformanceStore.getState().running).toBe(true);
  togglePlay();
  synthEngine.play(0.01);
  expect(usePerformanceStore.getState()).toMatchObject({
    running: false,
    playing: false,
    hold: true,
  });
  setHold(false);
});

test('an edited step sounds briefly while stopped, on the layer of the pattern', () => {
  const heard = [];
  const stopListening = synthEngine.subscribe(({ type, layer, note }) => {
    if (type === 'noteOn' || type === 'noteOff') heard.push([type, layer, note]);
  });
  choosePatternLayer('b');
  setPatchValue('seq.scale', 'minor');
  nudgeStep('note', 3, 2);
  nudgeStep('probability', 3, -1);
  synthEngine.play(0.25);
  stopListening();
  expect(heard).toEqual([
    ['noteOn', 1, 51],
    ['noteOff', 1, 51],
  ]);
});
