// Taking part of another preset into the patch. `liveMorph` is where a controller holds the morph.
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { PATCH_FIELDS } from '../../preset/parameters.js';
import { isCableLive } from '../../preset/polyphony.js';
import { EMPTY_CABLE, hasBothEnds, isSlotFree } from './cables.js';
import { morphShare } from './layers.js';

const LINE_FIELDS = ['seq', 'arp', 'playMode', 'patternLayer'];
const SOUND_FIELDS = Object.keys(omit(PATCH_FIELDS.children, LINE_FIELDS));

/** The split presets of these categories have their subject under the left hand. */
const LOW_CATEGORIES = ['bass', 'percussion', 'sequence'];

const CENTRE = 0.5;
const LEAST_HEARD_SHARE = 0.25;

/** The morph if it leaves these layers well heard, and otherwise its centre. */
const audibleMorph = (morph, ...layers) =>
  layers.every((layer) => morphShare(morph, layer) >= LEAST_HEARD_SHARE) ? morph : CENTRE;

/** The layer that a preset is mostly about. */
export function findMainLayer({ layers, layerMode, morphAmount, category }) {
  if (!layers[0].enabled || !layers[1].enabled) return Number(layers[1].enabled);
  if (layerMode === 'split') return LOW_CATEGORIES.includes(category) ? 0 : 1;
  return morphAmount > CENTRE ? 1 : 0;
}

/** The matrix with the cables of `source`'s layer `from` in place of those of layer `to`. */
function moveCables(matrix, source, from, to) {
  const endsIn = (layer) => (slot) => slot.destination?.startsWith(`layers.${layer}.`);
  const waiting = source.matrix
    .filter((slot) => endsIn(from)(slot) && hasBothEnds(slot))
    .map((slot) => ({ ...slot, destination: slot.destination.replace(/\d/, to) }))
    // If some must stay behind, let it be those that do nothing.
    .sort((first, second) => isCableLive(second) - isCableLive(first));
  const filled = matrix.map((slot) =>
    isSlotFree(slot) || endsIn(to)(slot)
      ? { ...(waiting.shift() ?? EMPTY_CABLE), index: slot.index }
      : slot
  );
  return { matrix: filled, leftOutCables: waiting.length };
}

/**
 * The `edits` that put `source`'s main layer and its cables into layer `to`, as loud as it was in
 * `source`. Cables for which the matrix has no room are counted in `leftOutCables`.
 */
export function borrowLayer(patch, source, to, liveMorph = null) {
  const from = findMainLayer(source);
  const layer = source.layers[from];
  const morphAmount = audibleMorph(liveMorph ?? patch.morphAmount, to);
  const gain =
    morphShare(audibleMorph(source.morphAmount, from), from) / morphShare(morphAmount, to);
  const borrowed = { ...layer, enabled: true, volume: layer.volume + 20 * Math.log10(gain) };
  const { matrix, leftOutCables } = moveCables(patch.matrix, source, from, to);
  const layers = patch.layers.map((kept, index) => (index === to ? borrowed : kept));
  return { edits: { layers, matrix, morphAmount }, leftOutCables };
}

/** The same for all of `source` but its line. */
export function borrowSound(patch, source) {
  const sound = pick(source, SOUND_FIELDS);
  if (patch.playMode === 'off' || patch.patternLayer === 'both') {
    return { edits: sound, leftOutCables: 0 };
  }
  // The line has one layer and the keys the other. Both must sound, and each key keep its job.
  const shared = {
    ...sound,
    ...pick(patch, 'layerMode', 'splitNote'),
    morphAmount: audibleMorph(source.morphAmount, 0, 1),
  };
  const silentLayer = source.layers.findIndex(({ enabled }) => !enabled);
  if (silentLayer < 0) return { edits: shared, leftOutCables: 0 };
  const { edits, leftOutCables } = borrowLayer(shared, source, silentLayer);
  return { edits: { ...shared, ...edits }, leftOutCables };
}
