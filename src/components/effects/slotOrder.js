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
