import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import PadFace from '../components/sequencer/pads/PadFace.js';
import { createInitPreset } from '../preset/index.js';
import { synthEngine } from '../services/audio/synthEngine.js';
import { tapHaptic } from '../services/haptics.js';
import { getPatchValue, loadPatch, setPatchValues } from '../store/patchStore.js';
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
  fireEvent(screen.getByTestId('lane-note'), 'layout', {
    nativeEvent: { layout: { width: 800, height: 120 } },
  });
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

test('leaving the screen disarms recording', () => {
  perform('record-step');
  expect(useSequencerStore.getState().recording).toBe('step');
  screen.unmount();
  expect(useSequencerStore.getState().recording).toBe('off');
});

test('Off mode offers both patterns, and Arp mode its settings', () => {
  perform('playMode-off');
  perform('begin-arp');
  perform('arp.mode-downUp');
  perform('arp.octaves-increase');
  expect(getPatchValue('arp')).toMatchObject({ mode: 'downUp', octaves: 2 });
});
