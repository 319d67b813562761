import { palette } from '../../constants/theme.js';
import { isCableLive } from '../../preset/polyphony.js';
import EffectsPreview from '../previews/EffectsPreview.js';
import EnvelopesPreview from '../previews/EnvelopesPreview.js';
import FiltersPreview from '../previews/FiltersPreview.js';
import LayersPreview from '../previews/LayersPreview.js';
import LfosPreview from '../previews/LfosPreview.js';
import MatrixPreview from '../previews/MatrixPreview.js';
import OscillatorsPreview from '../previews/OscillatorsPreview.js';
import SequencerPreview from '../previews/SequencerPreview.js';
import TweaksPreview from '../previews/TweaksPreview.js';

const isLayerOn = (patch, layer) => patch.layers[layer].enabled;
const isLfoCable = (slot) => isCableLive(slot) && slot.source.endsWith('Lfo');

/**
 * The main panel's tiles. `isInUse(patch, layer)` lights a tile's lamp, in its `accent` or else
 * in the selected layer's colour.
 */
export const SECTIONS = [
  { route: 'Layers', Preview: LayersPreview, isInUse: isLayerOn },
  { route: 'Oscillators', Preview: OscillatorsPreview, isInUse: isLayerOn },
  {
    route: 'Filters',
    Preview: FiltersPreview,
    isInUse: (patch, layer) =>
      isLayerOn(patch, layer) && patch.layers[layer].filters.some((filter) => filter.enabled),
  },
  { route: 'Envelopes', Preview: EnvelopesPreview, isInUse: isLayerOn },
  { route: 'Lfos', Preview: LfosPreview, isInUse: (patch) => patch.matrix.some(isLfoCable) },
  {
    route: 'Matrix',
    Preview: MatrixPreview,
    accent: palette.green,
    isInUse: (patch) => patch.matrix.some(isCableLive),
  },
  {
    route: 'Sequencer',
    Preview: SequencerPreview,
    accent: palette.amber,
    isInUse: (patch) => patch.playMode !== 'off',
  },
  {
    route: 'Effects',
    Preview: EffectsPreview,
    accent: palette.green,
    isInUse: (patch) => patch.effects.some((slot) => slot.algorithm !== 'empty' && !slot.bypass),
  },
  {
    route: 'Tweaks',
    Preview: TweaksPreview,
    accent: palette.green,
    isInUse: ({ tweaks }) => tweaks.tolerance + tweaks.wear + tweaks.sag > 0,
  },
];
