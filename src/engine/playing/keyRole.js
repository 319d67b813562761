const role = (drivesPattern, plays, layer, latches) =>
  Object.freeze({ drivesPattern, plays, layer, latches });

const eachLayer = (makeRole) => [0, 1].map(makeRole);

const PLAYS = role(false, true, null, true);
const PLAYS_UNLATCHED = role(false, true, null, false);
const DRIVES = role(true, false, null, true);
export const DRIVES_UNLATCHED = role(true, false, null, false);
const PLAYS_LAYER = eachLayer((layer) => role(false, true, layer, true));
const PLAYS_LAYER_UNLATCHED = eachLayer((layer) => role(false, true, layer, false));
const DRIVES_AND_PLAYS_LAYER = eachLayer((layer) => role(true, true, layer, true));

const LAYER_INDICES = { both: null, a: 0, b: 1 };

/** The layer that the pattern sounds on, or null where its pitches go as keys would. */
export const patternLayerOf = ({ playMode, patternLayer }) =>
  playMode === 'off' ? null : LAYER_INDICES[patternLayer];

/** The role of a key that only sounds, on `layer` or by the split, and that Hold leaves alone. */
export const plainRole = (layer) =>
  layer === null ? PLAYS_UNLATCHED : PLAYS_LAYER_UNLATCHED[layer];

/**
 * What the key of `note` does under a patch. Equal roles are the same object.
 *   drivesPattern  it starts, feeds or transposes the sequence or the arpeggio
 *   plays          it sounds a note of its own
 *   layer          that note's layer, or null for both or by the split
 *   latches        Hold keeps it
 */
export function keyRole(patch, note) {
  if (patch.playMode === 'off') return PLAYS;
  const patternLayer = patternLayerOf(patch);
  if (patternLayer === null) return DRIVES;
  const otherLayer = 1 - patternLayer;
  if (patch.layerMode === 'split') {
    const side = note < patch.splitNote ? 0 : 1;
    return side === patternLayer ? DRIVES : plainRole(otherLayer);
  }
  return (patch.playMode === 'arp' ? DRIVES_AND_PLAYS_LAYER : PLAYS_LAYER)[otherLayer];
}
