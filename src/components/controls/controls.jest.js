import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createInitPreset } from '../../preset/initialPreset.js';
import { getPatchValue, loadPatch, setPatchValue } from '../../store/patchStore.js';
import PatchRotary from './PatchRotary.js';
import PatchSlider from './PatchSlider.js';
import PatchStepper from './PatchStepper.js';

const OPERATORS = 'layers.0.fm.operatorCount';

const perform = (element, actionName) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });

beforeEach(() => loadPatch(createInitPreset()));

test.each([
  ['rotary', PatchRotary],
  ['slider', PatchSlider],
  ['stepper', PatchStepper],
])('a screen reader reads, adjusts and resets a %s', (_, Control) => {
  render(<Control path="morphAmount" label="Morph" />);
  const control = () => screen.getByRole('adjustable', { name: 'Morph' });
  perform(control(), 'increment');
  expect(control()).toHaveAccessibilityValue({ text: '51%' });
  perform(control(), 'reset');
  expect(getPatchValue('morphAmount')).toBe(0.5);
});

test('a typed value is refused with its fault, or else clamped', () => {
  render(<PatchRotary path={OPERATORS} label="Operators" />);
  perform(screen.getByTestId(OPERATORS), 'activate');
  const type = (text) => {
    fireEvent.changeText(screen.getByTestId('value-input'), text);
    fireEvent(screen.getByTestId('value-input'), 'submitEditing');
  };
  type('many');
  expect(screen.getByTestId('value-error')).toHaveTextContent(/not a number/);
  expect(getPatchValue(OPERATORS)).toBe(2);
  type('7');
  expect(getPatchValue(OPERATORS)).toBe(6);
  expect(screen.queryByTestId('value-input')).toBeNull();
});

test('a change renders its own control and not its neighbour', () => {
  const rendered = [];
  render(
    ['morphAmount', OPERATORS].map((path) => (
      <Profiler key={path} id={path} onRender={(id) => rendered.push(id)}>
        <PatchRotary path={path} label={path} />
      </Profiler>
    ))
  );
  rendered.length = 0;
  act(() => setPatchValue('morphAmount', 0.7));
  expect(rendered).toEqual(['morphAmount']);
});
