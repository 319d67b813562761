import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { synthEngine } from '../../services/audio/synthEngine.js';
import KeyboardDeck from './KeyboardDeck.js';

// Sixteen white keys of 40 points: B2, C3, D3 and so on.
const BED = { width: 640, height: 72 };
const [C3, D3, E3] = [60, 100, 140];

const touch = (phase, ...points) =>
  act(() =>
    getByGestureTestId('keys').handlers[`onTouches${phase}`]({
      // What Android reports for every finger but the first.
      pointerType: 3,
      changedTouches: points.map(([id, x]) => ({ id, x, y: 70 })),
    })
  );

const perform = (testID, actionName) =>
  fireEvent(screen.getByTestId(testID), 'accessibilityAction', { nativeEvent: { actionName } });

const played = () => synthEngine.calls.map(([name, , note]) => `${name} ${note}`);

beforeEach(() => {
  jest.useFakeTimers();
  render(<KeyboardDeck />);
  fireEvent(screen.getByTestId('keyboard'), 'layout', { nativeEvent: { layout: BED } });
  synthEngine.calls.length = 0;
});

test('fingers that land together all play, and a cancel ends them all', () => {
  touch('Down', [0, C3], [1, E3]);
  touch('Cancelled', [0, C3], [1, E3]);
  expect(played()).toEqual(['noteOn 48', 'noteOn 52', 'noteOff 48', 'noteOff 52']);
});

test('a glissando starts the new note before it ends the old one', () => {
  touch('Down', [0, C3]);
  touch('Move', [0, C3 + 5]);
  touch('Move', [0, D3]);
  expect(played()).toEqual(['noteOn 48', 'noteOn 50', 'noteOff 48']);
});

test('a second finger adds to a chord', () => {
  touch('Down', [0, C3]);
  touch('Down', [1, E3]);
  expect(played()).toEqual(['noteOn 48', 'noteOn 52']);
});

test('a finger that trembles between two keys strikes once', () => {
  const edge = (C3 + D3) / 2;
  touch('Down', [0, edge - 1]);
  for (const x of [edge + 2, edge - 2, edge + 4, edge - 3, edge + 1]) touch('Move', [0, x]);
  expect(played()).toEqual(['noteOn 48']);
});

test('a key under two fingers is struck again, and sounds until both have lifted', () => {
  touch('Down', [0, C3], [1, C3]);
  touch('Up', [0, C3]);
  expect(played()).toEqual(['noteOn 48', 'noteOff 48', 'noteOn 48']);
  touch('Up', [1, C3]);
  expect(played().slice(3)).toEqual(['noteOff 48']);
});

test('unmounting leaves no note sounding', () => {
  touch('Down', [0, C3]);
  screen.unmount();
  expect(played()).toEqual(['noteOn 48', 'noteOff 48']);
});

test('the octave shift moves the keys, and a held note keeps its pitch', () => {
  touch('Down', [0, C3]);
  perform('octave-up', 'activate');
  touch('Down', [1, C3]);
  touch('Up', [0, C3], [1, C3]);
  perform('octave-down', 'activate');
  expect(played()).toEqual(['noteOn 48', 'noteOn 60', 'noteOff 48', 'noteOff 60']);
});

test('a screen reader plays a short note and moves the wheel', () => {
  perform('key-61', 'activate');
  expect(played()).toEqual(['noteOn 61']);
  act(() => jest.advanceTimersByTime(1000));
  expect(played()).toEqual(['noteOn 61', 'noteOff 61']);
  perform('mod-wheel', 'increment');
  expect(synthEngine.calls.at(-1)).toEqual(['setModWheel', 0.01]);
  expect(screen.getByRole('adjustable', { name: 'Mod wheel' })).toHaveAccessibilityValue({
    text: '1%',
  });
});
