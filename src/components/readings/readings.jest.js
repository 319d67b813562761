import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { createEngine } from '../../engine/index.js';
import { createInitPreset } from '../../preset/initialPreset.js';
import { synthEngine } from '../../services/audio/synthEngine.js';
import { loadPatch, setPatchValues } from '../../store/patchStore.js';
import { usePerformanceStore } from '../../store/performanceStore.js';
import PatchRotary from '../controls/PatchRotary.js';
import ResponseCurve from '../filters/ResponseCurve.js';
import { EMPTY_PATH } from '../graphs/plot.js';
import LevelMeter from '../header/LevelMeter.js';

setUpTests();
jest.useFakeTimers();

const CUTOFF = 'layers.0.filters.0.cutoff';
const MOVING = [`${CUTOFF}-mark`, 'live-response', 'level'];

const listenersOf = (api) => api.addEventListener.mock.calls.map(([, listener]) => listener);
const watched = () => usePerformanceStore.getState().watched;
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
const drawn = (testID) =>
  screen.UNSAFE_root.find(({ props }) => props?.testID === testID && props.jestAnimatedProps).props
    .jestAnimatedProps.value.d;

async function play() {
  synthEngine.play(0.1);
  await settle();
  return MOVING.map(drawn);
}

async function showAndStrike(onRender = () => {}) {
  loadPatch(createInitPreset());
  setPatchValues({
    [CUTOFF]: 1000,
    'matrix.0': { source: 'voiceLfo', destination: CUTOFF, amount: 0.3 },
  });
  synthEngine.startEngine(createEngine);
  render(
    <Profiler id="displays" onRender={onRender}>
      <LevelMeter width={200} />
      <PatchRotary path={CUTOFF} label="Cutoff" />
      <PatchRotary path="layers.0.filters.0.resonance" label="Resonance" />
      <ResponseCurve layerPath="layers.0" accent="#ffffff" width={400} height={100} />
    </Profiler>
  );
  await settle();
  synthEngine.noteOn(0, 60, 100, 1);
}

test('the displays move with no render, and are cleared when the engine is lost', async () => {
  const onRender = jest.fn();
  await showAndStrike(onRender);
  expect([...watched()].sort()).toEqual([CUTOFF, 'level', 'limiting']);
  onRender.mockClear();

  const [first, second] = [await play(), await play()];
  expect(first).not.toContain(EMPTY_PATH);
  expect(second[0]).not.toBe(first[0]);
  expect(second[1]).not.toBe(first[1]);
  expect(onRender).not.toHaveBeenCalled();

  synthEngine.startEngine(createEngine);
  expect(await play()).toEqual(MOVING.map(() => EMPTY_PATH));
  synthEngine.noteOn(0, 60, 100, 1);
  expect(await play()).not.toContain(EMPTY_PATH);

  screen.unmount();
  await settle();
  expect(watched()).toEqual([]);
});

test('a curve follows an edit while its reading stands still', async () => {
  await showAndStrike();
  const [, before] = await play();
  act(() => setPatchValues({ 'layers.0.filters.0.resonance': 0.9 }));
  await settle();
  expect(drawn('live-response')).not.toBe(before);
});

test('a curve stays through a pattern’s gaps, and leaves in a long one', async () => {
  await showAndStrike();
  synthEngine.noteOff(0, 60, 64, 1);
  act(() => setPatchValues({ playMode: 'seq', 'layers.0.ampEnv.release': 1 }));
  synthEngine.setPlaying(true);
  await play();
  const frames = [];
  for (let report = 0; report < 16; report++) {
    synthEngine.play(0.034);
    await act(() => jest.advanceTimersByTimeAsync(34));
    frames.push(MOVING.map(drawn));
  }
  const fromFirstNote = frames.slice(frames.findIndex(([mark]) => mark !== EMPTY_PATH));
  expect(fromFirstNote.map(([mark]) => mark)).toContain(EMPTY_PATH);
  expect(fromFirstNote.map(([, curve]) => curve)).not.toContain(EMPTY_PATH);

  act(() => setPatchValues({ 'seq.length': 1, 'seq.steps.0.note': null }));
  for (let tenth = 0; tenth < 8; tenth++) await play();
  expect(drawn('live-response')).toBe(EMPTY_PATH);
  synthEngine.stopPattern();
});

test('busy frames are drawn in only ten times a second', async () => {
  await showAndStrike();
  const frames = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => setTimeout(() => callback(performance.now() - 10), 16));
  const marks = new Set();
  for (let report = 0; report < 12; report++) {
    synthEngine.play(0.034);
    await act(() => jest.advanceTimersByTimeAsync(34));
    marks.add(drawn(MOVING[0]));
  }
  frames.mockRestore();
  expect(marks.size).toBeGreaterThanOrEqual(3);
  expect(marks.size).toBeLessThanOrEqual(6);
});

test.each([
  ['reduced motion', AccessibilityInfo, true, false, ['limiting']],
  ['the background', AppState, 'background', 'active', []],
])('%s stills them', async (_, api, stilling, waking, left) => {
  await showAndStrike();
  await play();
  listenersOf(api).forEach((listener) => listener(stilling));
  expect(watched()).toEqual(left);
  expect(await play()).toEqual(MOVING.map(() => EMPTY_PATH));
  listenersOf(api).forEach((listener) => listener(waking));
  expect(await play()).not.toContain(EMPTY_PATH);
});
