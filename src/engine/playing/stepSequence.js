import { Random } from '../dsp/random.js';
import { keyTransposition, soundingPitch, wrap } from './scales.js';

const STEP_DRAW = 0;
const PROBABILITY_DRAW = 1;

/** The step that a tick plays. `chance`, from 0 up to 1, matters to the random direction only. */
function stepAt(tick, { length, direction }, chance) {
  if (direction === 'random') return Math.floor(chance * length);
  if (direction === 'forward') return wrap(tick, length);
  if (direction === 'reverse') return length - 1 - wrap(tick, length);
  const period = Math.max(1, 2 * length - 2);
  const position = wrap(tick, period);
  return position < length ? position : period - position;
}

/**
 * The step sequencer as a pattern for the PatternPlayer. Its dice are a function of the tick, so
 * a tie can look ahead, and the recorder back, while the steps themselves are read at the last
 * moment and edits are heard at once.
 */
export class StepSequence {
  constructor({ patch, seed, emit }) {
    this.patch = patch;
    this.emit = emit;
    this.salts = new Random(seed);
    this.dice = new Random(seed);
    this.salt = 0;
    this.transposingKey = null;
    // A step recorded just ahead of its time, which the next tick must not play a second time.
    this.mutedStep = null;
  }

  get rate() {
    return this.patch.seq.rate;
  }

  /** Also called at each pass of a host's loop, which would otherwise repeat its rolls. */
  begin() {
    this.salts.bipolar();
    this.salt = this.salts.state;
  }

  end() {
    this.mutedStep = null;
    this.emit?.({ type: 'step', step: null });
  }

  /** The newest key ever offered transposes, even after it is lifted. */
  offerKey(key) {
    if (key && key.order > (this.transposingKey?.order ?? -1)) this.transposingKey = key;
  }

  stepIndexAt(tick) {
    return stepAt(tick, this.patch.seq, this.draw(tick, STEP_DRAW));
  }

  isSameStep(tick, other) {
    return stepAt(tick, this.patch.seq, 0) === stepAt(other, this.patch.seq, 0);
  }

  isTied(tick) {
    const index = this.stepIndexAt(tick);
    const step = this.patch.seq.steps[index];
    return step.tie && this.passesRoll(tick, step) && index !== this.mutedStep;
  }

  fill(tick, hit) {
    const { seq } = this.patch;
    const key = this.transposingKey;
    const index = this.stepIndexAt(tick);
    const step = seq.steps[index];
    const fired = this.passesRoll(tick, step);
    const transposition = key ? keyTransposition(key.note, seq.root) : 0;
    this.emit?.({ type: 'step', step: index, fired, transposition });

    hit.pitch = step.note === null ? null : soundingPitch(step.note, seq, transposition);
    hit.velocity = step.velocity;
    hit.gate = step.gate;
    hit.ratchet = step.ratchet;
    hit.tie = step.tie;
    // A lifted key's frozen bend would leave the pattern out of tune for good.
    hit.expression = key?.down ? key.expression : null;
    const isMuted = index === this.mutedStep;
    this.mutedStep = null;
    return fired && !isMuted;
  }

  passesRoll(tick, step) {
    return 100 * this.draw(tick, PROBABILITY_DRAW) < step.probability;
  }

  draw(tick, purpose) {
    this.dice.reseed(this.salt + 2 * tick + purpose);
    return this.dice.unipolar();
  }
}
