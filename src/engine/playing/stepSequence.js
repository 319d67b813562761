import { Random } from '../dsp/random.js';
import { keyRole } from './keyRole.js';
import { keyTransposition, soundingPitch, wrap } from './scales.js';
import { isGoingBackAt, positionOf, stepAt } from './stepOrder.js';

const STEP_DRAW = 0;
const PROBABILITY_DRAW = 1;

/**
 * The step sequencer as a pattern for the PatternPlayer. Its dice are a function of the tick, so
 * a tie can look ahead, and the recorder back, while the steps themselves are read at the last
 * moment and edits are heard at once.
 */
export class StepSequence {
  constructor({ clock, patch, seed, loopTicks, emit }) {
    this.clock = clock;
    this.patch = patch;
    this.emit = emit;
    this.salts = new Random(seed);
    this.dice = new Random(seed);
    this.salt = 0;
    // If this is not null, the dice repeat after so many ticks, as an exported loop's must.
    this.loopTicks = loopTicks;
    this.transposingKey = null;
    // A step recorded just ahead of its time, which the next tick must not play a second time.
    this.mutedStep = null;
    // The step of the note that is being recorded, which its key is sounding already.
    this.openStep = null;
    // The step that is playing, from which a free-running pattern goes on.
    this.playhead = { tick: null, index: 0, isGoingBack: false };
  }

  get rate() {
    return this.patch.seq.rate;
  }

  /** Also called at each pass of a host's loop, which would otherwise repeat its rolls. */
  begin() {
    this.salts.bipolar();
    this.salt = this.salts.state;
    this.playhead.tick = null;
  }

  end() {
    this.mutedStep = null;
    this.emit?.({ type: 'step', step: null });
  }

  /** The newest key ever offered transposes, even after it is lifted, while such keys still do. */
  offerKey(key) {
    const last = this.transposingKey;
    if (key && key.order > (last?.order ?? -1)) this.transposingKey = key;
    else if (last && !keyRole(this.patch, last.note).drivesPattern) this.transposingKey = null;
  }

  positionAt(tick) {
    const { playhead } = this;
    if (this.clock.hosted || playhead.tick === null) return tick;
    return positionOf(playhead.index, playhead.isGoingBack, this.patch.seq) + tick - playhead.tick;
  }

  stepIndexAt(tick) {
    return stepAt(this.positionAt(tick), this.patch.seq, this.draw(tick, STEP_DRAW));
  }

  isMuted(index) {
    return index === this.mutedStep || index === this.openStep;
  }

  isSameStep(tick, other) {
    return stepAt(tick, this.patch.seq, 0) === stepAt(other, this.patch.seq, 0);
  }

  isTied(tick) {
    const index = this.stepIndexAt(tick);
    const step = this.patch.seq.steps[index];
    return step.tie && this.passesRoll(tick, step) && !this.isMuted(index);
  }

  fill(tick, hit) {
    const { seq } = this.patch;
    const key = this.transposingKey;
    const index = this.stepIndexAt(tick);
    this.playhead.isGoingBack = isGoingBackAt(this.positionAt(tick), seq);
    this.playhead.tick = tick;
    this.playhead.index = index;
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
    const isMuted = this.isMuted(index);
    this.mutedStep = null;
    return fired && !isMuted;
  }

  passesRoll(tick, step) {
    return 100 * this.draw(tick, PROBABILITY_DRAW) < step.probability;
  }

  draw(tick, purpose) {
    const turn = this.loopTicks ? wrap(tick, this.loopTicks) : tick;
    this.dice.reseed(this.salt + 2 * turn + purpose);
    return this.dice.unipolar();
  }
}
