import { fireEvent, render, screen } from '@testing-library/react-native';

import { createEffectSlot, createInitPreset } from '../../preset/index.js';
import { useInterfaceStore } from '../../store/interfaceStore.js';
import { getPatchValue, loadPatch } from '../../store/patchStore.js';
import EffectChain from './EffectChain.js';

const act = (testID, actionName) =>
  fireEvent(screen.getByTestId(testID), 'accessibilityAction', { nativeEvent: { actionName } });

beforeEach(() => {
  const patch = createInitPreset();
  patch.effects[0] = createEffectSlot('tapeDelay', { time: 250 });
  Object.assign(patch.matrix[0], { source: 'modWheel', destination: 'effects.0.mix', amount: 0.5 });
  Object.assign(patch.matrix[1], {
    source: 'modWheel',
    destination: 'effects.0.params.3',
    amount: 1,
  });
  loadPatch(patch);
  render(<EffectChain width={800} />);
});

test('a parameter is shown by name in its unit, and resets to the effect’s default', () => {
  expect(screen.getByLabelText('Tape delay Time')).toHaveAccessibilityValue({ text: '250 ms' });
  act('effects.0.params.0', 'reset');
  act('effects.0.mix', 'increment');
  act('effects.0.mix', 'reset');
  expect(getPatchValue('effects.0')).toEqual(createEffectSlot('tapeDelay'));
});

test('a screen reader moves an effect, and its cable comes along', () => {
  act('effects.0-handle', 'increment');
  expect(getPatchValue('effects.1.algorithm')).toBe('tapeDelay');
  expect(getPatchValue('matrix.0.destination')).toBe('effects.1.mix');
  expect(screen.getByLabelText('Position of Tape delay')).toHaveAccessibilityValue({
    text: 'Slot 2',
  });
});

test('Sync takes the nearest division, shows the time that is heard, and gives the knob back', () => {
  act('effects.0.sync-toggle', 'activate');
  expect(getPatchValue('effects.0.sync')).toBe('1/8');
  expect(screen.queryByTestId('effects.0.params.0')).toBeNull();
  act('effects.0.sync', 'activate');
  act('effects.0.sync-1/1', 'activate');
  // Two seconds would not fit on the tape.
  expect(screen.getByTestId('effects.0.sync-value')).toHaveTextContent('1 s');
  act('effects.0.sync-toggle', 'activate');
  expect(getPatchValue('effects.0')).toEqual(createEffectSlot('tapeDelay', { time: 250 }));
});

test('effects are offered by family, and a cable that loses its parameter is removed aloud', () => {
  act('effects.0.algorithm', 'activate');
  expect(screen.getByLabelText('Reverbs')).toContainElement(screen.getByText('Hall'));
  act('effects.0.algorithm-hall', 'activate');
  expect(getPatchValue('matrix.0.destination')).toBe('effects.0.mix');
  expect(getPatchValue('matrix.1.destination')).toBeNull();
  expect(useInterfaceStore.getState().toast).toMatchObject({ values: { count: 1 } });
  expect(screen.queryByTestId('effects.0.sync-toggle')).toBeNull();
});
