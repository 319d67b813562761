import { palette } from '../../constants/theme.js';
import { isCableLive } from '../../preset/polyphony.js';
import EffectsPreview from '../previews/EffectsPreview.js';
import SequencerPreview from '../previews/SequencerPreview.js';

const isLayerOn = (patch, layer) => patch.layers[layer].enabled;
const isLfoCable = (slot) => isCableLive(slot) && slot.source.endsWith('Lfo');

/**
 * The main panel's tiles. `isInUse(patch, layer)` lights a tile's lamp, in its `accent` or else
 * in the selected layer's colour.
 */
export const SECTIONS = [
  { route: 'Layers', isInUse: isLayerOn },
  { route: 'Oscillators', isInUse: isLayerOn },
  {
    route: 'Filters',
    isInUse: (patch, layer) =>
      isLayerOn(patch, layer) && patch.layers[layer].filters.some((filter) => filter.enabled),
  },
  { route: 'Envelopes', isInUse: isLayerOn },
  { route: 'Lfos', isInUse: (patch) => patch.matrix.some(isLfoCable) },
  { route: 'Matrix', accent: palette.green, isInUse: (patch) => patch.matrix.some(isCableLive) },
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
    accent: palette.green,
    isInUse: ({ tweaks }) => tweaks.tolerance + tweaks.wear + tweaks.sag > 0,
  },
];
