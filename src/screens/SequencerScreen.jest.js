import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import PadFace from '../components/sequencer/pads/PadFace.js';
import { createInitPreset } from '../preset/index.js';
import { synthEngine } from '../services/audio/synthEngine.js';
import { tapHaptic } from '../services/haptics.js';
import { getPatchValue, loadPatch, setPatchValues, undo } from '../store/patchStore.js';
import { setPlaying } from '../store/performanceStore.js';
import { holdView, useSequencerStore } from '../store/sequencerStore.js';
import SequencerScreen from './SequencerScreen.js';

jest.mock('../services/haptics.js', () => ({ tapHaptic: jest.fn() }));
jest.mock('../components/sequencer/pads/PadFace.js', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../components/sequencer/pads/PadFace.js').default),
}));

const FIRST_NOTE = 40;

const perform = (testID, actionName = 'activate') =>
  fireEvent(screen.getByTestId(testID), 'accessibilityAction', { nativeEvent: { actionName } });

const tick = (step, fields) =>
  act(() => synthEngine.emit({ type: 'step', step, fired: true, transposition: 0, ...fields }));

function layOut(testID, width, height) {
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout: { width, height } } });
}

/** A finger on a lane of 800 × 120. Android gives every finger after the first the type 3. */
function touch(lane, phase, id, column, y) {
  const event = { changedTouches: [{ id, x: 25 + 50 * column, y }], pointerType: id > 0 ? 3 : 0 };
  act(() => getByGestureTestId(`lane-${lane}`).handlers[`onTouches${phase}`](event));
}

function enterValue(text) {
  fireEvent.changeText(screen.getByTestId('value-input'), text);
  perform('value-confirm');
}

const firstValues = (lane, count) =>
  getPatchValue('seq.steps')
    .slice(0, count)
    .map((step) => step[lane]);

/** The pads that `action` renders, as [step index, visit]. Each step has a note of its own. */
function padsRenderedBy(action) {
  PadFace.mockClear();
  action();
  return PadFace.mock.calls.map(([{ step, visit }]) => [step.note - FIRST_NOTE, visit]);
}

beforeEach(() => {
  const preset = { ...createInitPreset(), playMode: 'seq' };
  preset.seq.steps.forEach((step, index) => (step.note = FIRST_NOTE + index));
  useSequencerStore.setState(useSequencerStore.getInitialState());
  setPlaying(false);
  loadPatch(preset);
  render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <SequencerScreen />
      </NavigationContainer>
    </GestureHandlerRootView>
  );
  layOut('lane-note', 800, 120);
});

test('the playhead re-renders only the pads that it enters and leaves', () => {
  expect(padsRenderedBy(() => tick(3))).toEqual([[3, 'fired']]);
  expect(padsRenderedBy(() => tick(4, { fired: false }))).toEqual([
    [3, null],
    [4, 'passed'],
  ]);
  expect(screen.getByText('G#2')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(padsRenderedBy(() => tick(null))).toEqual([[4, null]]);
});

test('an edit re-renders only its own pad', () => {
  const edit = () => act(() => setPatchValues({ 'seq.steps.9.velocity': 127 }));
  expect(padsRenderedBy(edit)).toEqual([[9, null]]);
});

test('a pad tells the pitch that will sound, and all that its step will do', () => {
  act(() =>
    setPatchValues({
      'seq.scale': 'major',
      'seq.steps.0': { note: 48 },
      'seq.steps.1': { note: 49, tie: true },
      'seq.steps.2': { note: 54, tie: true, probability: 60, ratchet: 3 },
      'seq.steps.3': { note: null },
    })
  );
  tick(0, { transposition: 2 });
  expect([1, 2, 3].map((index) => screen.getByTestId(`step-${index}`).props['aria-label'])).toEqual(
    [
      'Step 2, holds D3, Gate 50%',
      'Step 3, slides to G3, Velocity 90, Gate 50%, Probability 60%, Ratchet ×3',
      'Step 4, rest',
    ]
  );
});

test('a screen reader edits every lane, rests a step and undoes', () => {
  for (const lane of ['note', 'velocity', 'gate', 'probability', 'ratchet', 'tie']) {
    perform(`lane-tab-${lane}`);
    layOut(`lane-${lane}`, 800, 120);
    perform(`seq.steps.2.${lane}`, lane === 'probability' ? 'decrement' : 'increment');
  }
  const edited = { note: 43, velocity: 91, gate: 0.55, probability: 95, ratchet: 2, tie: true };
  expect(getPatchValue('seq.steps.2')).toEqual(edited);
  perform('step-rest');
  expect(getPatchValue('seq.steps.2.note')).toBeNull();
  expect(tapHaptic).toHaveBeenCalled();
  perform('sequencer-undo');
  expect(getPatchValue('seq.steps.2')).toEqual(edited);
});

test('the pattern settings rotate, copy and clear', () => {
  perform('pattern-settings');
  perform('pattern-rotateRight');
  perform('pattern-copy');
  expect(getPatchValue('seq.steps.17.note')).toBe(FIRST_NOTE);
  perform('pattern-clear');
  perform('pattern-settings');
  expect(screen.getByTestId('editor-hint')).toHaveTextContent(/Paint the note lane/);
});

test('a hint explains a new pattern, a page past the length and a transposition', () => {
  const hint = () => screen.queryByTestId('editor-hint');
  expect(hint()).toBeNull();
  act(() => setPatchValues({ 'seq.root': 2 }));
  tick(0, { transposition: -5 });
  expect(hint()).toHaveTextContent('A key has moved the line by −5. D3 moves it back.');
  perform('page-1');
  expect(hint()).toHaveTextContent(/outside the loop/);
  act(() => loadPatch({ ...createInitPreset(), playMode: 'seq' }));
  expect(hint()).toHaveTextContent(/draw a line, and press Play$/);
  act(() => setPlaying(true));
  expect(hint()).toHaveTextContent(/draw a line$/);
});

test('what a screen reader is told of a step waits for the end of a gesture', () => {
  let releaseView;
  act(() => {
    releaseView = holdView();
    setPatchValues({ 'seq.steps.3.note': 72 });
  });
  expect(screen.getByTestId('step-3')).toHaveTextContent('C5');
  expect(screen.getByTestId('step-3')).toHaveAccessibleName(/G2/);
  act(releaseView);
  expect(screen.getByTestId('step-3')).toHaveAccessibleName(/C5/);
});

test('two thumbs paint one lane, as one undo', () => {
  perform('lane-tab-gate');
  layOut('lane-gate', 800, 120);
  touch('gate', 'Down', 0, 0, 0);
  touch('gate', 'Down', 1, 4, 120);
  touch('gate', 'Move', 0, 1, 0);
  touch('gate', 'Up', 0, 1, 0);
  touch('gate', 'Move', 1, 3, 120);
  touch('gate', 'Up', 1, 3, 120);
  expect(firstValues('gate', 5)).toEqual([1, 1, 0.5, 0.05, 0.05]);
  act(() => void undo());
  expect(firstValues('gate', 5)).toEqual([0.5, 0.5, 0.5, 0.5, 0.5]);
});

test('a stroke ends when its lane leaves the screen', () => {
  touch('note', 'Down', 0, 0, 0);
  perform('lane-tab-gate');
  perform('page-1');
  expect(useSequencerStore.getState()).toMatchObject({ fingerCount: 0, lane: 'gate', page: 1 });
});

test('a typed value goes to its step, though the page flips under the dialog', () => {
  perform('step-2');
  perform('page-0');
  perform('step-value-value');
  tick(16);
  expect(screen.getByTestId('step-18', { includeHiddenElements: true })).toBeTruthy();
  enterValue('G5');
  expect([2, 18].map((index) => getPatchValue(`seq.steps.${index}.note`))).toEqual([79, 58]);
});

test('Copy page does what it says, wherever the playhead is', () => {
  tick(16);
  perform('pattern-settings');
  tick(17);
  expect(screen.getByTestId('pattern-copy')).toHaveTextContent('Copy page 1 to 2');
  perform('pattern-copy');
  expect([0, 16].map((index) => getPatchValue(`seq.steps.${index}.note`))).toEqual([40, 40]);
  perform('page-1');
  tick(0);
  expect(screen.getByTestId('pattern-copy')).toHaveTextContent('Copy page 2 to 1');
});

test('on a tablet, − and + change the lane that was touched', () => {
  layOut('pattern-editor', 1160, 540);
  layOut('lane-gate', 800, 120);
  touch('gate', 'Down', 0, 2, 120);
  touch('gate', 'Up', 0, 2, 120);
  perform('step-value-increase');
  expect(getPatchValue('seq.steps.2')).toMatchObject({ note: FIRST_NOTE + 2, gate: 0.1 });
});

test('C minor names its notes with flats, and reads them back', () => {
  act(() => setPatchValues({ 'seq.scale': 'minor', 'seq.steps.0.note': 51 }));
  expect(screen.getByTestId('step-0')).toHaveTextContent('E♭3');
  expect(screen.getByTestId('seq.steps.0.note')).toHaveAccessibilityValue({ text: 'E♭3' });
  perform('step-value-value');
  expect(screen.getByTestId('value-input')).toHaveDisplayValue('E♭3');
  enterValue('A♭3');
  expect(screen.getByTestId('step-0')).toHaveAccessibleName(/^Step 1, A♭3/);
});

test('a tied step says that its velocity is not used', () => {
  act(() => setPatchValues({ 'seq.steps.1.tie': true }));
  perform('lane-tab-velocity');
  perform('step-1');
  expect(screen.getByTestId('step-1')).not.toHaveAccessibleName(/Velocity/);
  expect(screen.getByTestId('editor-hint')).toHaveTextContent(/^Step 2 is tied/);
});

test('the hints say what the keys do once the pattern has a layer', () => {
  perform('pattern-settings');
  perform('patternLayer-b');
  expect(screen.getByTestId('editor-hint')).toHaveTextContent(/line on layer B.* play layer A/);
  act(() => setPatchValues({ layerMode: 'split' }));
  perform('playMode-arp');
  expect(screen.getByTestId('mode-hint')).toHaveTextContent(/^Keys from C4 up feed the arpeggio/);
  perform('patternLayer-a');
  expect(screen.getByTestId('mode-hint')).toHaveTextContent(/^Keys below C4 feed/);
});

test('leaving the screen disarms recording', () => {
  perform('record-step');
  expect(useSequencerStore.getState().recording).toBe('step');
  screen.unmount();
  expect(useSequencerStore.getState().recording).toBe('off');
});

test('Off mode offers swing and both patterns, and Arp mode its settings', () => {
  perform('playMode-off');
  perform('seq.swing', 'increment');
  expect(getPatchValue('seq.swing')).toBeGreaterThan(0);
  perform('begin-arp');
  perform('arp.mode-downUp');
  perform('arp.octaves-increase');
  expect(getPatchValue('arp')).toMatchObject({ mode: 'downUp', octaves: 2 });
});
