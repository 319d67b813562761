import { createEffectSlot, EFFECT_CATALOG } from '../../preset/effectCatalog.js';
import { initialValue } from '../../preset/fields.js';
import { PARAMETERS } from '../../preset/parameters.js';

const EFFECT_DESTINATION = /^effects\.(\d+)\./;

/** A copy of `items` with the one at `from` moved to `to`. */
export function moveItem(items, from, to) {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

/** Where the slot at `index` ends up when the one at `from` moves to `to`. */
export function placeAfterMove(index, from, to) {
  if (index === from) return to;
  if (index > from && index <= to) return index - 1;
  return index < from && index >= to ? index + 1 : index;
}

/** The edit that moves an effect, with every matrix cable still ending at the effect it did. */
export function moveEffectEdit(patch, from, to) {
  const follow = (_, index) => `effects.${placeAfterMove(Number(index), from, to)}.`;
  return {
    effects: moveItem(patch.effects, from, to),
    matrix: patch.matrix.map((cable) => ({
      ...cable,
      destination: cable.destination?.replace(EFFECT_DESTINATION, follow) ?? null,
    })),
  };
}

/** A chorus and a bitcrusher both have a Rate in hertz, but only one of them is an LFO's. */
const doSameJob = (row, other) =>
  row.name === other.name && row.unit === other.unit && row.min < other.max && other.min < row.max;

/** What `key`, such as `params.2`, of the effect `from` is in the effect `to`, or null. */
function findCounterpart(key, from, to) {
  if (to === 'empty') return null;
  if (key === 'mix') return key;
  const row = EFFECT_CATALOG[from]?.params[key.split('.')[1]];
  const index = row ? EFFECT_CATALOG[to].params.findIndex((other) => doSameJob(row, other)) : -1;
  return index < 0 ? null : `params.${index}`;
}

/**
 * The `edits` that put another effect in a slot. A cable goes on to the parameter that does the
 * same job, and is otherwise removed, and counted in `removedCables`.
 */
export function replaceEffect(patch, slotIndex, algorithm) {
  const path = `effects.${slotIndex}`;
  const edits = { [path]: createEffectSlot(algorithm) };
  let removedCables = 0;
  patch.matrix.forEach((cable, index) => {
    if (!cable.destination?.startsWith(`${path}.`)) return;
    const oldKey = cable.destination.slice(path.length + 1);
    const key = findCounterpart(oldKey, patch.effects[slotIndex].algorithm, algorithm);
    const cablePath = `matrix.${index}`;
    edits[cablePath] = key
      ? { ...cable, destination: `${path}.${key}` }
      : initialValue(PARAMETERS.get(cablePath));
    if (!key) removedCables++;
  });
  return { edits, removedCables };
}
