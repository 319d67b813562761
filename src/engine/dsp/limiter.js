export const LIMITER_THRESHOLD = 10 ** (-3 / 20);
const THRESHOLD = LIMITER_THRESHOLD;
const HEADROOM = 0.98 - THRESHOLD;
// Holding for a cycle of the lowest bass keeps the gain from riding the waveform.
const HOLD_SECONDS = 0.03;
const RELEASE_SECONDS = 0.15;

/**
 * A stereo peak limiter with a soft knee. It has no look-ahead, so it adds no latency, and it
 * leaves a signal under −3 dBFS bit for bit as it is.
 */
export class Limiter {
  constructor(sampleRate) {
    this.holdFrames = Math.round(HOLD_SECONDS * sampleRate);
    this.release = Math.exp(-1 / (RELEASE_SECONDS * sampleRate));
    this.envelope = THRESHOLD;
    this.framesHeld = 0;
  }

  reset() {
    this.envelope = THRESHOLD;
  }

  process(left, right, frames) {
    const { holdFrames, release } = this;
    let { envelope, framesHeld } = this;
    for (let frame = 0; frame < frames; frame++) {
      const leftSize = Math.abs(left[frame]);
      const rightSize = Math.abs(right[frame]);
      if (leftSize > envelope || rightSize > envelope) {
        envelope = Math.max(leftSize, rightSize);
        framesHeld = 0;
      }
      if (envelope <= THRESHOLD) continue;
      const excess = envelope - THRESHOLD;
      const gain = (THRESHOLD + (HEADROOM * excess) / (HEADROOM + excess)) / envelope;
      left[frame] *= gain;
      right[frame] *= gain;
      if (framesHeld < holdFrames) framesHeld++;
      else envelope = Math.max(THRESHOLD, envelope * release);
    }
    this.envelope = envelope;
    this.framesHeld = framesHeld;
  }
}
