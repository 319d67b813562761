import { createInitPreset } from '../preset/index.js';
import { synthEngine } from '../services/audio/synthEngine.js';
import { useInterfaceStore } from './interfaceStore.js';
import { getPatchValue, loadPatch, setPatchValue, usePatchStore } from './patchStore.js';
import { setPlaying, usePerformanceStore } from './performanceStore.js';
import { redoEdit, undoEdit } from './sequencer/history.js';
import { INITIAL_STEP } from './sequencer/patternEdits.js';
import { setPlayMode, togglePlay } from './sequencer/playMode.js';
import { recordRest, recordTie, setPadHeld, setRecordingMode } from './sequencer/recording.js';
import { clearPattern, nudgeStep, setLaneValue, toggleRest } from './sequencer/stepEdits.js';
import { beginGesture, choosePage, endGesture, useSequencerStore } from './sequencerStore.js';

const editor = useSequencerStore.getState;
const firstNotes = (count) =>
  getPatchValue('seq.steps')
    .slice(0, count)
    .map((step) => step.note);
const lastCall = (name) => synthEngine.calls.findLast(([call]) => call === name).slice(1);
const load = () => loadPatch({ ...createInitPreset(), playMode: 'seq' });

const tick = (step, transposition = 0) =>
  synthEngine.emit({ type: 'step', step, fired: true, transposition });
const record = (index, fields) =>
  synthEngine.emit({ type: 'recorded', index, step: { ...INITIAL_STEP, ...fields } });

beforeEach(() => {
  setPlaying(false);
  tick(null);
  load();
});

test('one gesture is one undo, also with two thumbs, and the engine hears the undo', () => {
  beginGesture('left');
  setLaneValue('note', 0, 50);
  beginGesture('right');
  endGesture('left');
  setLaneValue('note', 1, 52);
  endGesture('right');
  clearPattern();

  undoEdit();
  expect(firstNotes(2)).toEqual([50, 52]);
  undoEdit();
  expect(lastCall('setParam')).toEqual(['seq', createInitPreset().seq]);
  expect(usePatchStore.getState().dirty).toBe(false);
  redoEdit();
  expect(firstNotes(2)).toEqual([50, 52]);
});

test('a gesture that changes nothing leaves no entry, and a load forgets them all', () => {
  setLaneValue('note', 0, 50);
  beginGesture('tap');
  endGesture('tap');
  undoEdit();
  expect(firstNotes(1)).toEqual([48]);
  load();
  redoEdit();
  expect(firstNotes(1)).toEqual([48]);
});

test('notes move by scale degree, and Rest gives back the note that it took', () => {
  setPatchValue('seq.scale', 'minorPentatonic');
  nudgeStep('note', 1, 2);
  toggleRest(1);
  expect(firstNotes(2)).toEqual([48, null]);
  toggleRest(1);
  expect(firstNotes(2)).toEqual([48, 53]);
});

test('the page follows the playhead, but not during or after an edit', () => {
  tick(16);
  expect(editor().selected).toBe(16);
  beginGesture('length');
  tick(0);
  choosePage(0);
  endGesture('length');
  expect(editor().selected).toBe(16);
  setLaneValue('gate', 18, 1);
  tick(1);
  expect(editor().selected).toBe(18);
  choosePage(1);
  tick(2);
  expect(editor().selected).toBe(2);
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

test('a take is one undo, with the note that was still down when it ended', () => {
  setRecordingMode('realtime');
  record(0, { note: 60 });
  record(1, { note: 62 });
  setRecordingMode('off');
  record(2, { note: null, tie: true });
  expect(firstNotes(3)).toEqual([60, 62, null]);
  undoEdit();
  expect(firstNotes(3)).toEqual([48, 48, 48]);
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

test('a recorded step that arrives after a load leaves the new preset alone', () => {
  setRecordingMode('step');
  load();
  record(0, { note: 60 });
  expect(usePatchStore.getState().dirty).toBe(false);
});

test('Play switches the sequencer on from Off, and explains itself in Arp mode', () => {
  setPlayMode('off');
  togglePlay();
  expect([getPatchValue('playMode'), usePerformanceStore.getState().playing]).toEqual([
    'seq',
    true,
  ]);
  setPlayMode('arp');
  togglePlay();
  expect(usePerformanceStore.getState().playing).toBe(false);
  expect(useInterfaceStore.getState().toast.key).toBe('sequencer.hints.arpPlay');
});
