import { SCALES } from '../../../src/preset/enumerations.js';
import { layerB, patchPart } from './recipe.js';

const PITCH_CLASSES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTALS = { '#': 1, b: -1, '': 0 };
const VELOCITIES = { '!': 124, ',': 58, '': 92 };
const MARKED_GATES = { _: 0.95, "'": 0.2 };

const STEP =
  /^(?<slide>~?)(?:(?<letter>[A-G])(?<accidental>[#b]?)(?<octave>\d)|(?<blank>[.-]))(?<weight>[!,]?)(?<length>[_']?)(?:\*(?<ratchet>[2-4]))?(?:\?(?<probability>\d+))?$/;

function parseStep(word, gate) {
  const marks = STEP.exec(word)?.groups;
  if (!marks) throw new Error(`"${word}" is not a step`);
  return {
    note: marks.blank
      ? null
      : 12 * (Number(marks.octave) + 1) +
        PITCH_CLASSES[marks.letter] +
        ACCIDENTALS[marks.accidental],
    velocity: VELOCITIES[marks.weight],
    gate: MARKED_GATES[marks.length] ?? gate,
    probability: Number(marks.probability ?? 100),
    ratchet: Number(marks.ratchet ?? 1),
    tie: marks.slide === '~' || marks.blank === '-',
  };
}

/**
 * Steps from text. `Eb3` is a note, `~Eb3` a slide to it, `.` a rest and `-` a tie. After that, in
 * this order: `!` accent or `,` ghost; `_` long or `'` short; `*3` ratchet; `?60` probability.
 * Bar lines (`|`) are only for the eye.
 */
export function parseSteps(text, gate) {
  return text
    .split(/[\s|]+/)
    .filter(Boolean)
    .map((word) => parseStep(word, gate));
}

/** A line in C, so that Play and the key C3 both give it as written. */
export function sequence(scale, text, { gate = 0.5, ...settings } = {}) {
  return ({ patch }) => {
    const steps = parseSteps(text, gate);
    const stray = steps.find(({ note }) => note !== null && !SCALES[scale].includes(note % 12));
    if (stray) throw new Error(`note ${stray.note} is not in the ${scale} scale`);
    patch.playMode = 'seq';
    Object.assign(patch.seq, settings, { scale, length: steps.length });
    Object.assign(patch.seq.steps, steps);
  };
}

/** In BPM. It comes before the effects, whose synced times depend on it. */
export const tempo = (bpm) => patchPart({ tempo: bpm });

/** Keeps the pattern to layer A, and makes layer B of `parts`, for the keys to play over it. */
export const playedOver = (...parts) => [patchPart({ patternLayer: 'a' }), layerB(parts)];

export function arpeggio(mode, rate, { swing = 0, ...settings } = {}) {
  return ({ patch }) => {
    patch.playMode = 'arp';
    patch.seq.swing = swing;
    Object.assign(patch.arp, settings, { mode, rate });
  };
}
