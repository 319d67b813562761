import { LFOS } from '../../preset/enumerations.js';
import { isCableLive, isModulated } from '../../preset/polyphony.js';
import { readPath } from '../../session/patchValues.js';

const BIPOLAR_SOURCES = ['key', 'random', 'bend'];

function lfoExtremes(patch, lfoPath) {
  const { shape, steps, depth } = readPath(patch, lfoPath);
  const reach = isModulated(patch, `${lfoPath}.depth`) ? 1 : depth;
  return (shape === 'stepped' ? steps : [-1, 1]).map((value) => value * reach);
}

/** Values of a source, among which are the lowest and the highest that it sends to `path`. */
function sourceExtremes(patch, source, path) {
  if (!LFOS.includes(source)) return BIPOLAR_SOURCES.includes(source) ? [-1, 1] : [0, 1];
  const [root, ownLayer] = path.split('.');
  // The effects and the morph follow A's global LFO, and the newest voice of either layer.
  const sharedLayers = source === 'voiceLfo' && patch.layers[1].enabled ? [0, 1] : [0];
  return (root === 'layers' ? [ownLayer] : sharedLayers).flatMap((layer) =>
    lfoExtremes(patch, `layers.${layer}.${source}`)
  );
}

/** What a filter's envelope can add to its cutoff. Key tracking moves it too, but has no ends. */
function cutoffOffsets(patch, path) {
  const filterPath = /^(.+)\.cutoff$/.exec(path)?.[1];
  if (!filterPath) return [];
  const { envAmount, keyTrack } = readPath(patch, filterPath);
  const cables = modulationSpan(patch, `${filterPath}.envAmount`);
  if (envAmount === 0 && keyTrack === 0 && !cables) {
    return isModulated(patch, `${filterPath}.keyTrack`) ? [[0]] : [];
  }
  // The amount runs from −1 to 1, which is twice its knob's travel.
  return [[0, ...(cables ?? [0]).map((offset) => envAmount + 2 * offset)]];
}

/**
 * How far below and above its own position a knob can be moved, as `[lowest, highest]` in shares
 * of its travel. Null if nothing moves it.
 */
export function modulationSpan(patch, path) {
  const movers = patch.matrix
    .filter((slot) => slot.destination === path && isCableLive(slot))
    .map(({ source, amount }) => sourceExtremes(patch, source, path).map((value) => value * amount))
    .concat(cutoffOffsets(patch, path));
  if (movers.length === 0) return null;
  return [Math.min, Math.max].map((extreme) =>
    movers.reduce((sum, offsets) => sum + extreme(...offsets), 0)
  );
}
