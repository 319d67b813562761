import { soundingPitch } from '../../engine/playing/scales.js';
import { passLength, positionOf, stepAt } from '../../engine/playing/stepOrder.js';

/**
 * What is still sounding when the visit at `position` starts: its stored `note` or null, the
 * `velocity` of its attack, and whether it `isCertain` to be there.
 */
function noteBefore(sequence, position) {
  const open = { note: null, velocity: null, isCertain: true };
  let hasAttack = false;
  for (let back = 1; back <= passLength(sequence); back++) {
    const step = sequence.steps[stepAt(position - back, sequence)];
    if (step.probability === 0 || (step.note === null && !step.tie)) break;
    if (open.note === null && step.probability < 100) open.isCertain = false;
    open.note ??= step.note;
    if (!hasAttack && (step.note !== null || step.ratchet > 1)) open.velocity = step.velocity;
    hasAttack ||= step.ratchet > 1;
    if (!step.tie) break;
  }
  return open;
}

/**
 * What a tie takes over. Ping-pong reaches a step from both sides. Random order has no fixed
 * neighbour, so its ties are shown as they would play forward.
 */
function tiedTo(sequence, index) {
  // A hidden step is shown as it would play if the loop reached it.
  const loop = { ...sequence, length: Math.max(sequence.length, index + 1) };
  const sides = [false, true].map((isGoingBack) =>
    noteBefore(loop, positionOf(index, isGoingBack, loop))
  );
  const sounding = sides.find(({ note }) => note !== null);
  const isCertain =
    sequence.direction !== 'random' && sides.every((side) => side.note !== null && side.isCertain);
  return sounding && { ...sounding, isCertain };
}

/**
 * What a step will do, as `{ kind, pitch, keptVelocity }`. It is a 'rest' (with no pitch), a new
 * 'note', a 'hold' of the note before it, or a 'slide' from it, which `rises` or not. A step that
 * never attacks has no use for its own velocity, and `keptVelocity` is then that of the note before.
 */
export function stepOutcome(sequence, index, transposition = 0) {
  const pitchOf = (note) => (note === null ? null : soundingPitch(note, sequence, transposition));
  const { note, tie, ratchet } = sequence.steps[index];
  const own = pitchOf(note);
  const open = tie && tiedTo(sequence, index);
  if (!open) return { kind: own === null ? 'rest' : 'note', pitch: own, keptVelocity: null };
  const held = pitchOf(open.note);
  const mayAttack = ratchet > 1 || (own !== null && !open.isCertain);
  const keptVelocity = mayAttack ? null : open.velocity;
  if (own === null || own === held) return { kind: 'hold', pitch: held, keptVelocity };
  return { kind: 'slide', pitch: own, rises: own > held, keptVelocity };
}
