import { TEMPO } from '../../preset/parameters.js';

/** A host position further than this from ours is a loop or a seek, not drift. */
const JUMP_BEATS = 1 / 96;

/** After a jump, a tick this recent still fires. */
const JUMP_GRACE_SECONDS = 0.005;

/** Keeps a time that is a whole frame, but for float error, on that frame. */
const FRAME_TOLERANCE = 1e-4;

/**
 * Maps frames to beats (quarter notes). Both are measured from one anchor, which moves only when
 * the tempo or the position is set, so no rounding accumulates and block sizes don't matter.
 */
export class Clock {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.graceFrames = Math.ceil(JUMP_GRACE_SECONDS * sampleRate);
    this.frame = 0;
    this.beat = 0;
    this.bpm = TEMPO.initial;
    this.framesPerBeat = (60 * sampleRate) / this.bpm;
    this.anchorFrame = 0;
    this.anchorBeat = 0;
    this.hosted = false;
    this.jumpFrame = -1;
    // How long after it is rendered a frame is heard.
    this.latencySeconds = 0.0;
  }

  advance(frames) {
    this.frame += frames;
    this.beat = this.anchorBeat + (this.frame - this.anchorFrame) / this.framesPerBeat;
  }

  /** The first frame at or after `beat`. Never early, so a host's loop point gets there first. */
  frameAt(beat) {
    const offset = (beat - this.anchorBeat) * this.framesPerBeat;
    return this.anchorFrame + Math.ceil(offset - FRAME_TOLERANCE);
  }

  /** The earliest beat that may still fire on this frame. */
  earliestDueBeat() {
    const justJumped = this.jumpFrame === this.frame;
    const lateFrames = justJumped ? this.graceFrames + FRAME_TOLERANCE : 1 - 2 * FRAME_TOLERANCE;
    return this.beat - lateFrames / this.framesPerBeat;
  }

  moveTo(beat) {
    this.anchorFrame = this.frame;
    this.anchorBeat = beat;
    this.beat = beat;
  }

  setTempo(bpm) {
    if (bpm === this.bpm) return;
    this.moveTo(this.beat);
    this.bpm = bpm;
    this.framesPerBeat = (60 * this.sampleRate) / bpm;
  }

  /** Takes a playing host's position. Returns whether that was a start, a loop or a seek. */
  followHost(beat) {
    const jumped = !this.hosted || Math.abs(beat - this.beat) > JUMP_BEATS;
    if (jumped) this.jumpFrame = this.frame;
    this.hosted = true;
    this.moveTo(beat);
    return jumped;
  }
}
