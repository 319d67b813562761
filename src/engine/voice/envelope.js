import { valueIndexOf } from './valueIndices.js';

const IDLE = 0;
const ATTACK = 1;
const DECAY = 2;
const RELEASE = 3;

/** The values of `stage`, as the display report gives them. The sustain is the decay's end. */
export const STAGES = { attack: ATTACK, decay: DECAY, release: RELEASE };

// A little over 60 dB, so that a stage which starts between control points still ends in time.
const NEPERS_PER_STAGE = 7;
const SETTLED = 3e-5;
// A straight ramp over this share of a stage's time strays from its curve by 90 dB less than the level.
const STRAIGHT_SHARE = 1 / 450;

/** An ADSR at control rate: a straight attack, then exponential decay and release. */
export class Envelope {
  constructor(path, sampleRate) {
    this.attackIndex = valueIndexOf(`${path}.attack`);
    this.decayIndex = valueIndexOf(`${path}.decay`);
    this.sustainIndex = valueIndexOf(`${path}.sustain`);
    this.releaseIndex = valueIndexOf(`${path}.release`);
    this.msPerFrame = 1000 / sampleRate;
    this.stage = IDLE;
    this.stageBeforeRelease = IDLE;
    this.level = 0;
    this.previousLevel = 0;
    this.frames = 1;
    this.timeMs = -1;
    this.shrink = 0;
  }

  get isIdle() {
    return this.stage === IDLE;
  }

  /** Whether one ramp could stand for twice the frames of the last `advance`. */
  get isSlow() {
    return (
      this.level === this.previousLevel ||
      2 * this.frames * this.msPerFrame < STRAIGHT_SHARE * this.timeMs
    );
  }

  get isInAttack() {
    return this.stage === ATTACK;
  }

  reset() {
    this.stage = IDLE;
    this.level = 0;
    this.previousLevel = 0;
  }

  /** Starts from the current level. */
  trigger() {
    this.stage = ATTACK;
  }

  release() {
    this.stageBeforeRelease = this.stage;
    if (this.stage !== IDLE) this.stage = RELEASE;
  }

  undoRelease() {
    this.stage = this.stageBeforeRelease;
  }

  /** Carries on from where another envelope is. */
  takeOver({ stage, level }) {
    this.stage = stage;
    this.level = level;
  }

  /** Takes back the last `frames` of `advance`, for an event between two control points. */
  rewind(frames) {
    if (this.stage === IDLE) return;
    this.level -= ((this.level - this.previousLevel) * frames) / this.frames;
  }

  advance(values, frames) {
    const { stage, level } = this;
    this.previousLevel = level;
    if (stage === IDLE || (stage === DECAY && level === values[this.sustainIndex])) return;
    if (stage === ATTACK) {
      this.frames = frames;
      this.timeMs = -1;
      this.level = Math.min(
        1,
        level + (frames * this.msPerFrame) / Math.max(1, values[this.attackIndex])
      );
      if (this.level === 1) this.stage = DECAY;
      return;
    }
    const timeMs = values[stage === DECAY ? this.decayIndex : this.releaseIndex];
    if (timeMs !== this.timeMs || frames !== this.frames) {
      this.timeMs = timeMs;
      this.frames = frames;
      this.shrink = Math.exp((-NEPERS_PER_STAGE * frames * this.msPerFrame) / Math.max(1, timeMs));
    }
    const target = stage === DECAY ? values[this.sustainIndex] : 0;
    const distance = (level - target) * this.shrink;
    if (Math.abs(distance) > SETTLED) {
      this.level = target + distance;
    } else {
      this.level = target;
      if (stage === RELEASE) this.stage = IDLE;
    }
  }
}
