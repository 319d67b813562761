import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import LayerSelector from '../components/header/LayerSelector.js';
import { createInitPreset } from '../preset/initialPreset.js';
import { synthEngine } from '../services/audio/synthEngine.js';
import { selectLayer, useInterfaceStore } from '../store/interfaceStore.js';
import { getPatchValue, loadPatch, setPatchValues } from '../store/patchStore.js';
import EnvelopesScreen from './EnvelopesScreen.js';
import FiltersScreen from './FiltersScreen.js';
import LayersScreen from './LayersScreen.js';
import LfosScreen from './LfosScreen.js';
import MatrixScreen from './MatrixScreen.js';
import OscillatorsScreen from './OscillatorsScreen.js';
import TweaksScreen from './TweaksScreen.js';

const HIDDEN = { includeHiddenElements: true };

const press = (testID) => fireEvent(screen.getByTestId(testID), 'accessibilityTap');

/** Renders a view and gives its displays a size, so that they draw. */
function show(View) {
  render(<View />);
  const layout = { nativeEvent: { layout: { width: 600, height: 200 } } };
  screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout).forEach(
    (node) => fireEvent(node, 'layout', layout)
  );
}

beforeEach(() => {
  loadPatch(createInitPreset());
  selectLayer(0);
  synthEngine.emit({ type: 'morph', position: null });
});

test.each([
  ['filter-graph', FiltersScreen],
  ['envelope-graph', EnvelopesScreen],
  ['lfo-notice', LfosScreen],
  ['tweaks.wear', TweaksScreen],
])('a view draws its %s', (testID, View) => {
  show(View);
  expect(screen.getByTestId(testID)).toBeTruthy();
});

test('Split turns layer B on and recentres a morph that had silenced a layer', () => {
  setPatchValues({ morphAmount: 1 });
  show(LayersScreen);
  expect(screen.getByText('Silenced by morph')).toBeTruthy();
  press('layerMode-split');
  expect(getPatchValue('layers.1.enabled')).toBe(true);
  expect(getPatchValue('morphAmount')).toBe(0.5);
});

test('a new method moves the waves to its own', () => {
  show(OscillatorsScreen);
  press('layers.0.engine-additive');
  expect(getPatchValue('layers.0.osc').map(({ wave }) => wave)).toEqual(['full', 'full']);
});

test('two taps make a cable, pushing toward the side with room', () => {
  show(MatrixScreen);
  press('jack-modWheel');
  press('jack-layers.0.filters.0.cutoff');
  expect(getPatchValue('matrix.0')).toMatchObject({ source: 'modWheel', amount: -0.5 });
});

test('a cable taken to an outlet asks for its destination, and then ends there', () => {
  show(MatrixScreen);
  const endOf = (slot) => screen.getByTestId(`cable-${slot}`, HIDDEN).props.d.split('L').at(-1);
  for (const [outlet, part, name] of [
    ['more', 'layers.0.filters.0', 'drive'],
    ['more', 'layers.0.ampEnv', 'attack'],
    ['otherLayer', 'layers.1.filters.0', 'cutoff'],
  ]) {
    press('jack-velocity');
    press(`jack-${outlet}`);
    press(`destination-part-${part}`);
    press(`destination-${part}.${name}`);
  }
  expect(
    getPatchValue('matrix')
      .slice(0, 4)
      .map(({ destination }) => destination)
  ).toEqual([
    'layers.0.filters.0.drive',
    'layers.0.ampEnv.attack',
    'layers.1.filters.0.cutoff',
    null,
  ]);
  expect(endOf(1)).toBe(endOf(0));
  expect(endOf(2)).not.toBe(endOf(0));
});

test('a slot takes any destination, and a new amount when that is pitch', () => {
  setPatchValues({ 'matrix.0': { source: 'slide', destination: 'layers.0.pan', amount: 0.8 } });
  show(MatrixScreen);
  press('matrix-page-slots');
  const choose = (part, destination) => {
    press('matrix.0.destination');
    press(`destination-part-${part}`);
    press(`destination-${destination}`);
  };
  choose('effects.1', 'effects.1.params.2');
  expect(getPatchValue('matrix.0')).toMatchObject({
    destination: 'effects.1.params.2',
    amount: 0.8,
  });
  choose('layers.1.voice', 'layers.1.pitch');
  expect(screen.getByTestId('matrix.0.amount-value')).toHaveTextContent('+2 st');
});

test('the morph is given to a numbered CC, and taken back', () => {
  show(LayersScreen);
  press('morphSource');
  press('morphSource-cc');
  press('morph-controller-increase');
  expect(getPatchValue('morphSource')).toBe('cc:17');
  press('morphSource');
  press('morphSource-none');
  expect(getPatchValue('morphSource')).toBeNull();
  expect(screen.getByTestId('morph-controller-increase')).toBeDisabled();
});

test('the header and the knob follow the morph’s controller', () => {
  setPatchValues({ 'layers.1.enabled': true, morphAmount: 0, morphSource: 'modWheel' });
  show(() => (
    <>
      <LayerSelector />
      <LayersScreen />
    </>
  ));
  const marks = () =>
    ['a', 'b'].map((letter) => screen.getByTestId(`layer-${letter}`).props['aria-label']);
  expect(marks()).toEqual(['Layer A', 'Layer B, silenced by the morph']);
  act(() => synthEngine.emit({ type: 'morph', position: 1 }));
  expect(marks()).toEqual(['Layer A, silenced by the morph', 'Layer B']);
  expect(screen.getByTestId('morphAmount')).toHaveAccessibilityValue({ text: '100%' });
});

test('choosing a layer that is off says so', () => {
  show(LayerSelector);
  press('layer-b');
  expect(useInterfaceStore.getState()).toMatchObject({
    selectedLayer: 1,
    toast: { key: 'common.header.layerOffAdvice', values: { letter: 'B' } },
  });
});

test('the analog sine has no position to turn', () => {
  setPatchValues({ 'layers.0.osc.0.wave': 'sine' });
  show(OscillatorsScreen);
  expect(screen.getByTestId('layers.0.osc.0.tablePos')).toBeDisabled();
  expect(screen.getByTestId('layers.0.osc.1.tablePos')).toBeEnabled();
});

test('a quick stroke paints every LFO step that it crosses', () => {
  setPatchValues({ 'layers.0.voiceLfo': { shape: 'stepped', steps: [0, 0, 0, 0, 0.25] } });
  show(LfosScreen);
  const { handlers } = getByGestureTestId('lfo-steps');
  const finger = (x, y) => ({ changedTouches: [{ id: 0, x, y }] });
  act(() => {
    // From the top of the first of five bars to the foot of the third, and on to the fourth.
    handlers.onTouchesDown(finger(60, 8));
    handlers.onTouchesMove(finger(300, 192));
    handlers.onTouchesMove(finger(420, 54));
    handlers.onTouchesUp(finger(420, 54));
  });
  expect(getPatchValue('layers.0.voiceLfo.steps')).toEqual([1, 0, -1, 0.5, 0.25]);
  press('lfo-step-count-increase');
  expect(getPatchValue('layers.0.voiceLfo.steps')).toEqual([1, 0, -1, 0.5, 0.25, 1]);
});
