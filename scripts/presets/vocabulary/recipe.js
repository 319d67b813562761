// A recipe is a name and a list of parts. Each part is a function that edits the draft:
// `{ patch, layer, layerIndex, cables }`. Parts shape layer A unless `layerB` wraps them.
import { createInitPreset } from '../../../src/preset/index.js';
import { connectCables } from './cables.js';

export function recipe(name, ...parts) {
  return { name, parts };
}

/** Applies parts, and lists of parts, in order. */
function applyParts(parts, draft) {
  for (const part of parts.flat(Infinity)) part(draft);
}

export function layerB(...parts) {
  return (draft) => {
    const layer = draft.patch.layers[1];
    layer.enabled = true;
    applyParts(parts, { ...draft, layer, layerIndex: 1 });
  };
}

/** Sets fields of the layer. They are copied, since a velocity cable lowers its target in place. */
export function layerPart(fields) {
  return ({ layer }) => Object.assign(layer, structuredClone(fields));
}

/** Sets fields of the patch. */
export function patchPart(fields) {
  return ({ patch }) => Object.assign(patch, fields);
}

/** What the sound is like, for search: keys of the translations' character.json. */
export const character = (...words) => patchPart({ words });

/** The patch that a recipe describes, before its level trim, with its `words`. */
export function cookRecipe({ parts }) {
  const patch = createInitPreset();
  const cables = [];
  // The wheel reaches the morph only in recipes that ask for it.
  patch.morphSource = null;
  applyParts(parts, { patch, layer: patch.layers[0], layerIndex: 0, cables });
  connectCables(patch, cables);
  return patch;
}
