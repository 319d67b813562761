import range from 'lodash/range.js';
import { soundingPitch, wrap } from '../../engine/playing/scales.js';

// Random order has no fixed neighbour, so its ties are shown as they would play forward.
function visitOrder({ length, direction }) {
  if (direction === 'reverse') return range(length - 1, -1, -1);
  if (direction === 'pingPong') return [...range(length), ...range(length - 2, 0, -1)];
  return range(length);
}

/** The stored note that is still open when the visit at `position` starts, or null. */
function noteBefore(steps, order, position) {
  for (let back = 1; back <= order.length; back++) {
    const step = steps[order[wrap(position - back, order.length)]];
    if (step.probability === 0) return null;
    if (step.note !== null || !step.tie) return step.note;
  }
  return null;
}

function tiedNote(sequence, index) {
  // A hidden step is shown as it would play if the loop reached it.
  const order = visitOrder({ ...sequence, length: Math.max(sequence.length, index + 1) });
  const positions = [order.indexOf(index), order.lastIndexOf(index)];
  const [first, second] = positions.map((at) => noteBefore(sequence.steps, order, at));
  return first ?? second;
}

/**
 * What a step will do, as `{ kind, pitch }`. It is a 'rest' (with no pitch), a new 'note', a 'hold'
 * of the note before it, or a 'slide' from it, which `rises` or not.
 */
export function stepOutcome(sequence, index, transposition = 0) {
  const pitchOf = (note) => (note === null ? null : soundingPitch(note, sequence, transposition));
  const { note, tie } = sequence.steps[index];
  const own = pitchOf(note);
  const held = tie ? pitchOf(tiedNote(sequence, index)) : null;
  if (held === null) return { kind: own === null ? 'rest' : 'note', pitch: own };
  if (own === null || own === held) return { kind: 'hold', pitch: held };
  return { kind: 'slide', pitch: own, rises: own > held };
}
