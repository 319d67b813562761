import { fireEvent, render, screen } from '@testing-library/react-native';

import { createInitPreset } from '../preset/initialPreset.js';
import { getPatchValue, loadPatch, setPatchValues } from '../store/patchStore.js';
import EnvelopesScreen from './EnvelopesScreen.js';
import FiltersScreen from './FiltersScreen.js';
import LayersScreen from './LayersScreen.js';
import LfosScreen from './LfosScreen.js';
import MatrixScreen from './MatrixScreen.js';
import OscillatorsScreen from './OscillatorsScreen.js';
import TweaksScreen from './TweaksScreen.js';

const press = (testID) => fireEvent(screen.getByTestId(testID), 'accessibilityTap');

/** Renders a view and gives its displays a size, so that they draw. */
function show(View) {
  render(<View />);
  const layout = { nativeEvent: { layout: { width: 600, height: 200 } } };
  screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout).forEach(
    (node) => fireEvent(node, 'layout', layout)
  );
}

beforeEach(() => loadPatch(createInitPreset()));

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
