import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createInitPreset } from '../../preset/initialPreset.js';
import { getPatchValue, loadPatch, setPatchValue, undo } from '../../store/patchStore.js';
import { createSignal } from '../../utils/signal.js';
import Panel from '../chassis/Panel.js';
import PatchRotary from './PatchRotary.js';
import PatchSlider from './PatchSlider.js';
import PatchStepper from './PatchStepper.js';
import { putFinger } from './testing/putFinger.js';

const [PAN_A, PAN_B] = ['layers.0.pan', 'layers.1.pan'];
const RATIO = 'layers.0.fm.operators.0.ratio';
const WEAR = 'tweaks.wear';

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const knob = (path) => <PatchRotary path={path} label="Knob" />;

/** Renders on a screen, and returns the function that leaves it. */
function renderOnScreen(children) {
  const blurs = createSignal();
  const navigation = { isFocused: () => true, addListener: (_, listen) => blurs.subscribe(listen) };
  render(<NavigationContext value={navigation}>{children}</NavigationContext>);
  return () => act(() => blurs.emit());
}

function renderFader() {
  setPatchValue(WEAR, 0.2);
  render(<PatchSlider path={WEAR} label="Wear" />);
  const layout = { width: 120, height: 44 };
  fireEvent(screen.getByTestId(WEAR), 'layout', { nativeEvent: { layout } });
}

beforeEach(() => {
  jest.useFakeTimers();
  loadPatch(createInitPreset());
});

test('a knob follows its own finger, whatever another does', () => {
  render(knob(PAN_A));
  const finger = putFinger(PAN_A, { id: 1 });
  finger.moveBy(0, -20);
  const other = putFinger(PAN_A, { id: 2 });
  other.moveBy(0, 90);
  other.lift();
  finger.moveBy(0, -20);
  expect(getPatchValue(PAN_A)).toBe(0.4);
});

test('a drag keeps its target when the knob shows another layer', () => {
  render(knob(PAN_A));
  const finger = putFinger(PAN_A);
  finger.moveBy(0, -20);
  screen.rerender(knob(PAN_B));
  finger.moveBy(0, -20);
  expect([PAN_A, PAN_B].map(getPatchValue)).toEqual([0.4, 0]);
});

test('a held stepper keeps its target, and is one undo', () => {
  const [first, second] = ['layers.0.osc.0.semi', 'layers.1.osc.0.semi'];
  render(<PatchStepper path={first} label="Semi" />);
  const { handlers } = getByGestureTestId(`${first}-increase`);
  act(() => handlers.onBegin({ pointerType: 3 }));
  wait(500);
  screen.rerender(<PatchStepper path={second} label="Semi" />);
  wait(200);
  act(() => handlers.onFinalize({}, true));
  expect([first, second].map(getPatchValue)).toEqual([3, 0]);
  act(undo);
  expect(getPatchValue(first)).toBe(0);
});

test.each([
  ['lifted', (finger) => finger.lift()],
  ['cancelled', (finger) => finger.cancel()],
  ['left behind with its screen', (finger, leave) => leave()],
  ['unmounted', () => screen.unmount()],
])('a drag that is %s is over, and is one undo', (_, end) => {
  const leave = renderOnScreen(knob(PAN_A));
  const finger = putFinger(PAN_A);
  finger.moveBy(0, -20);
  finger.moveBy(0, -20);
  end(finger, leave);
  finger.moveBy(0, -20);
  act(() => setPatchValue(WEAR, 1));
  act(undo);
  expect([PAN_A, WEAR].map(getPatchValue)).toEqual([0.4, 0]);
  act(undo);
  expect(getPatchValue(PAN_A)).toBe(0);
});

test('a drag does not go on into a preset that is loaded under it', () => {
  render(knob(PAN_A));
  const finger = putFinger(PAN_A);
  finger.moveBy(0, -20);
  act(() => loadPatch(createInitPreset()));
  finger.moveBy(0, -20);
  expect(getPatchValue(PAN_A)).toBe(0);
});

test('a double tap resets a fader, and is one undo', () => {
  renderFader();
  putFinger(WEAR, { x: 90 }).lift();
  expect(getPatchValue(WEAR)).toBe(0.8);
  wait(100);
  putFinger(WEAR, { x: 90 }).lift();
  expect(getPatchValue(WEAR)).toBe(0);
  act(undo);
  expect(getPatchValue(WEAR)).toBe(0.2);
});

test('a scroll that starts on a fader leaves it alone', () => {
  renderFader();
  const slanted = putFinger(WEAR, { x: 60 });
  for (const down of [-7, -7, 0, 0]) slanted.moveBy(5, down);
  slanted.lift();
  expect(getPatchValue(WEAR)).toBe(0.2);

  // This one sets off sideways, and then the list takes it.
  const curved = putFinger(WEAR, { x: 60 });
  curved.moveBy(9, -2);
  curved.moveBy(1, -12);
  curved.cancel();
  expect(getPatchValue(WEAR)).toBe(0.2);
});

test('a drag of an FM ratio rests on every whole number, and reaches the halves low down', () => {
  render(knob(RATIO));
  const finger = putFinger(RATIO);
  const passed = new Set();
  for (let move = 0; move < 125; move++) {
    finger.moveBy(0, -3);
    passed.add(getPatchValue(RATIO));
  }
  expect([...passed].filter(Number.isInteger)).toHaveLength(32);
  expect([...passed]).toEqual(expect.arrayContaining([1.5, 3.5]));
});

describe('a tap on a knob', () => {
  const isTyping = () => screen.queryByTestId('value-entry') !== null;

  test('opens a dialog, which closes when its screen is left', () => {
    const leave = renderOnScreen(knob(PAN_A));
    putFinger(PAN_A).lift();
    wait(400);
    expect(isTyping()).toBe(true);
    leave();
    expect(isTyping()).toBe(false);
  });

  test.each([
    ['its screen is left', (leave) => leave()],
    ['another control is touched', () => putFinger(PAN_B)],
  ])('opens nothing once %s', (_, interrupt) => {
    const leave = renderOnScreen(
      <>
        {knob(PAN_A)}
        {knob(PAN_B)}
      </>
    );
    putFinger(PAN_A).lift();
    interrupt(leave);
    wait(400);
    expect(isTyping()).toBe(false);
  });
});

test('no shadow is set on a gradient, where iOS would clip it', () => {
  render(<Panel>{knob(PAN_A)}</Panel>);
  const gradients = screen.UNSAFE_root.findAll((node) => node.props.colors);
  expect(gradients.length).toBeGreaterThan(0);
  expect(gradients.filter(({ props }) => StyleSheet.flatten(props.style)?.boxShadow)).toEqual([]);
});
