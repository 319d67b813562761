import { Envelope } from './envelope.js';

// The softest note is 22 dB below the hardest.
const VELOCITY_GAINS = Float64Array.from(
  { length: 128 },
  (_, velocity) => 0.08 + 0.92 * (velocity / 127) ** 1.7
);

/**
 * A voice's `level`, from its amp envelope and velocity. When a ringing note is struck again more
 * softly, its ring runs on beside the new envelope. The louder of the two is heard, so a restrike
 * neither cuts the note nor piles up.
 */
export class Loudness {
  constructor(sampleRate) {
    this.envelope = new Envelope('ampEnv', sampleRate);
    this.velocity = 0;
    this.gain = 0;
    this.ring = new Envelope('ampEnv', sampleRate);
    this.ringVelocity = 0;
    this.ringGain = 0;
    this.level = 0;
    // For the matrix: the velocity of what is heard, so that a ring keeps its tone too.
    this.heardVelocity = 0;
  }

  /** Call it before a restrike. A pedalled note was only released to make way for it. */
  keepRing(velocity, isPedalled) {
    const { envelope, ring } = this;
    if (isPedalled) {
      envelope.undoRelease();
      ring.undoRelease();
    }
    if (velocity >= this.velocity || envelope.level * this.gain <= ring.level * this.ringGain)
      return;
    ring.takeOver(envelope);
    this.ringVelocity = this.velocity;
    this.ringGain = this.gain;
  }

  strike(velocity) {
    this.velocity = velocity;
    this.heardVelocity = velocity;
  }

  /** Moves the envelopes on to the next control point. */
  advance(voice, frames) {
    const { envelope, ring, velocity } = this;
    const strikeGain = VELOCITY_GAINS[velocity];
    const smoothing = voice.isNew ? 1 : voice.modulators.smoothing;
    envelope.advance(voice.values, frames);
    this.gain = strikeGain + (this.gain - strikeGain) * (1 - smoothing);
    this.level = envelope.level * this.gain;
    if (ring.isIdle) return;
    ring.advance(voice.values, frames);
    const ringLevel = ring.level * this.ringGain;
    const ringShare = ringLevel > strikeGain ? 1 - strikeGain / ringLevel : 0;
    this.level = Math.max(this.level, ringLevel);
    this.heardVelocity = velocity + (this.ringVelocity - velocity) * ringShare;
  }
}
