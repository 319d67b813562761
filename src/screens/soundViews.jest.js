import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import LayerSelector from '../components/header/LayerSelector.js';
import { createEffectSlot, createInitPreset } from '../preset/index.js';
import { synthEngine } from '../services/audio/synthEngine.js';
import { i18n } from '../services/translation.js';
import { selectLayer, useInterfaceStore } from '../store/interfaceStore.js';
import { getPatchValue, loadPatch, setPatchValues, undo } from '../store/patchStore.js';
import EnvelopesScreen from './EnvelopesScreen.js';
import FiltersScreen from './FiltersScreen.js';
import LayersScreen from './LayersScreen.js';
import LfosScreen from './LfosScreen.js';
import MatrixScreen from './MatrixScreen.js';
import OscillatorsScreen from './OscillatorsScreen.js';
import TweaksScreen from './TweaksScreen.js';

const HIDDEN = { includeHiddenElements: true };
const CUTOFF = 'layers.0.filters.0.cutoff';

function toastText() {
  const { key, values } = useInterfaceStore.getState().toast;
  return i18n.t(key, values);
}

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
  useInterfaceStore.setState({ selectedLayer: 0, pages: {}, toast: null });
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

test('a new method has its own waves, and the old ones come back until another sound loads', () => {
  const waves = () => getPatchValue('layers.0.osc').map(({ wave }) => wave);
  setPatchValues({ 'layers.0.osc.0.wave': 'pulse' });
  show(OscillatorsScreen);
  press('layers.0.engine-additive');
  expect(waves()).toEqual(['full', 'full']);
  press('layers.0.engine-va');
  expect(waves()).toEqual(['pulse', 'saw']);

  const additive = createInitPreset();
  additive.layers[0].engine = 'additive';
  act(() => loadPatch(additive));
  press('layers.0.engine-va');
  expect(waves()).toEqual(['saw', 'saw']);
});

test('two taps make a cable and room for it in one undo, and the same cable is refused', () => {
  show(MatrixScreen);
  const join = () => ['modWheel', CUTOFF].forEach((id) => press(`jack-${id}`));
  join();
  expect(getPatchValue('matrix.0')).toMatchObject({ source: 'modWheel', amount: 0.5 });
  expect(toastText()).toBe('Cutoff was moved, to make room for the cable');
  join();
  expect(getPatchValue('matrix.1.source')).toBe('none');
  expect(toastText()).toMatch(/^Cable 1 already joins these/);
  act(() => void undo());
  expect([getPatchValue('matrix.0.source'), getPatchValue(CUTOFF)]).toEqual(['none', 20000]);
});

test('a cable from layer B’s global LFO to an effect shows layer A’s, which plays', () => {
  setPatchValues({ 'layers.1.enabled': true, 'effects.0': createEffectSlot('hall') });
  selectLayer(1);
  show(MatrixScreen);
  press('jack-globalLfo');
  press('jack-effects.0.mix');
  expect(toastText()).toMatch(/follow layer A’s global LFO/);
  act(() => setPatchValues({ 'matrix.1': { source: 'key', destination: 'layers.0.pan' } }));
  const pointsOf = (slot) => screen.getByTestId(`cable-${slot}`, HIDDEN).props.d.match(/[\d.]+/g);
  expect(pointsOf(0).slice(0, 2)).toEqual(pointsOf(1).slice(-2));
  press('matrix-page-slots');
  expect(screen.getByTestId('matrix.0.source')).toHaveTextContent(/Global LFO A/);

  screen.unmount();
  show(LfosScreen);
  press('select-globalLfo');
  expect(screen.getByTestId('lfo-notice')).toHaveTextContent(/follow layer A’s/);
});

test('a pitch cable shows no more than the 24 semitones it gives, and stays as stored', () => {
  setPatchValues({ 'matrix.0': { source: 'modEnv', destination: 'layers.0.pitch', amount: 0.8 } });
  show(MatrixScreen);
  press('matrix-page-slots');
  expect(screen.getByTestId('matrix.0.amount-value')).toHaveTextContent('+24 st');
  expect(screen.getByTestId('matrix.0.amount-increase')).toBeDisabled();
  expect(getPatchValue('matrix.0.amount')).toBe(0.8);
  press('matrix.0.amount-decrease');
  expect(getPatchValue('matrix.0.amount')).toBe(23 / 48);
});

test.each([
  ['select-globalLfo', 'layers.0.globalLfo.depth', LfosScreen],
  ['select-modEnv', 'layers.0.modEnv.attack', EnvelopesScreen],
  ['matrix-page-slots', 'matrix-slots', MatrixScreen],
  ['fm-page-mixer', 'layers.0.subLevel', OscillatorsScreen],
  ['operator-2-envelope', 'layers.0.fm.operators.1.env.attack', OscillatorsScreen],
])('a view opens again where %s left it', (tab, shown, View) => {
  setPatchValues({ 'layers.0.engine': 'fm' });
  show(View);
  press(tab);
  screen.unmount();
  show(View);
  expect(screen.getByTestId(shown)).toBeTruthy();
});

test('an operator’s envelope says when the amp release cuts it off', () => {
  setPatchValues({ 'layers.0.engine': 'fm' });
  show(OscillatorsScreen);
  press('operator-1-envelope');
  expect(screen.getByTestId('envelope-notice')).toHaveTextContent(/amp release cuts off/);
  act(() => setPatchValues({ 'layers.0.ampEnv.release': 400 }));
  expect(screen.queryByTestId('envelope-notice')).toBeNull();
});

test('a filter envelope on a wide-open filter says why it is not heard, in both views', () => {
  show(FiltersScreen);
  fireEvent(screen.getByTestId('layers.0.filters.0.envAmount'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(toastText()).toMatch(/wide open: lower Cutoff/);
  show(EnvelopesScreen);
  press('select-filterEnv');
  expect(screen.getByTestId('envelope-notice')).toHaveTextContent(/wide open/);
});

test('LFO bars come back with more steps, and the view says that all are one cycle', () => {
  setPatchValues({ 'layers.0.voiceLfo': { shape: 'stepped', steps: [1, 0, -1, 0.5] } });
  show(LfosScreen);
  for (const side of ['decrease', 'decrease', 'increase', 'increase'])
    press(`lfo-step-count-${side}`);
  expect(getPatchValue('layers.0.voiceLfo.steps')).toEqual([1, 0, -1, 0.5]);
  expect(screen.getByText(/all 4 steps as one cycle/)).toBeTruthy();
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
    handlers.onTouchesMove(finger(300, 174));
    handlers.onTouchesMove(finger(420, 49.5));
    handlers.onTouchesUp(finger(420, 49.5));
  });
  expect(getPatchValue('layers.0.voiceLfo.steps')).toEqual([1, 0, -1, 0.5, 0.25]);
  press('lfo-step-count-increase');
  expect(getPatchValue('layers.0.voiceLfo.steps')).toEqual([1, 0, -1, 0.5, 0.25, 1]);
});
