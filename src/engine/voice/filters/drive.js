import { HalfBand, OVERSAMPLED } from '../../dsp/halfBand.js';
import { Ramp } from '../../dsp/ramp.js';
import { NEAR_SILENCE, SIGNALS } from '../scratch.js';
import { BandLimit } from './bandLimit.js';

const signals = SIGNALS;
const doubled = OVERSAMPLED;

const MOST_GAIN = 14;
// The saturated signal takes over during the first part of the knob's travel.
const FULLY_WET_DRIVE = 0.2;
// A sixth is exact on a gentle slope and a quarter on a hard edge. This aliases least.
const LEAN = 0.2;
// Gives back the 1.4 dB that averaging takes from a third of the sample rate.
const TREBLE_LIFT = 0.11;
const DC_CUTOFF_HZ = 8;
const FADE_IN_SECONDS = 0.004;

/** How late the signal comes out, in the middle of the band. */
export const DRIVE_DELAY_FRAMES = 3.4;

/**
 * Saturation ahead of a filter, by x/√(1+x²), at twice the rate. As that delays it,
 * it fades in when a sounding note first needs it, and then stays until the note ends.
 */
export class Drive {
  constructor(sampleRate) {
    this.bandLimit = new BandLimit(sampleRate);
    this.upward = new HalfBand();
    this.downward = new HalfBand();
    // The level at which the curve bends: one over the gain.
    this.knee = new Ramp();
    this.wet = new Ramp();
    this.dry = new Ramp();
    this.previous = 0;
    this.previousRoot = 1;
    this.carried = 0;
    this.previousOutput = 0;
    this.dcOffset = 0;
    this.dcFollowing = (2 * Math.PI * DC_CUTOFF_HZ) / sampleRate;
    this.bypassed = 1;
    this.fadePerFrame = 1 / (FADE_IN_SECONDS * sampleRate);
    this.isActive = false;
  }

  reset() {
    this.isActive = false;
  }

  start(jump) {
    this.bandLimit.reset();
    this.upward.reset();
    this.downward.reset();
    this.knee.value = 1;
    this.wet.value = 0;
    this.dry.value = 1;
    this.previous = 0;
    this.previousRoot = 1;
    this.carried = 0;
    this.previousOutput = 0;
    this.dcOffset = 0;
    this.bypassed = jump ? 0 : 1;
    this.isActive = true;
  }

  update({ drive }, timing, jump) {
    if (!this.isActive) this.start(jump);
    const knee = 1 / (1 + (MOST_GAIN - 1) * drive * drive);
    const wet = Math.min(1, drive / FULLY_WET_DRIVE);
    this.knee.target = knee;
    // A signal of about one oscillator's size keeps its loudness.
    this.wet.target = wet * Math.sqrt(knee * knee + 0.45);
    this.dry.target = 1 - wet;
    this.knee.aim(timing, jump);
    this.wet.aim(timing, jump);
    this.dry.aim(timing, jump);
  }

  process(frames) {
    this.bandLimit.process(frames);
    this.upward.interpolate(frames);
    this.saturate(2 * frames);
    this.downward.downsample(frames);
    this.restore(frames);
  }

  /**
   * Each output is the curve's mean around one sample, weighted by a triangle (antiderivative
   * anti-aliasing). That takes the mean over each interval between two samples, and how far it
   * leans toward the later one. For this curve both come from one root and one division.
   */
  saturate(samples) {
    const kneeStep = 0.5 * this.knee.step;
    const wetStep = 0.5 * this.wet.step;
    const halfDryStep = 0.25 * this.dry.step;
    let knee = this.knee.value;
    let wet = this.wet.value;
    let halfDry = 0.5 * this.dry.value;
    let { previous, previousRoot, carried } = this;
    for (let index = 0; index < samples; index++) {
      const input = doubled[index];
      const root = Math.sqrt(knee * knee + input * input);
      const scale = 1 / (root + previousRoot);
      const sum = input + previous;
      const curve = sum * scale;
      const halfMean = 0.5 * (wet * curve + halfDry * sum);
      const lean = LEAN * (input - previous) * (wet * scale * (1 - curve * curve) + halfDry);
      doubled[index] = carried + halfMean - lean;
      carried = halfMean + lean;
      previous = input;
      previousRoot = root;
      knee += kneeStep;
      wet += wetStep;
      halfDry += halfDryStep;
    }
    this.knee.value = knee;
    this.wet.value = wet;
    this.dry.value = 2 * halfDry;
    this.previous = previous;
    this.previousRoot = previousRoot;
    this.carried = carried;
  }

  /** Puts the result back as the signal, with its treble, and without the DC of a lopsided wave. */
  restore(frames) {
    const nearSilence = NEAR_SILENCE;
    const { dcFollowing, fadePerFrame } = this;
    const dcKeeping = 1 - dcFollowing;
    let { previousOutput, dcOffset, bypassed } = this;
    for (let frame = 0; frame < frames; frame++) {
      const output = doubled[frame];
      let restored = output + TREBLE_LIFT * (output - previousOutput) - dcOffset + nearSilence;
      dcOffset = dcKeeping * dcOffset + dcFollowing * output;
      previousOutput = output;
      if (bypassed > 0) {
        restored += bypassed * bypassed * (3 - 2 * bypassed) * (signals[frame] - restored);
        bypassed -= fadePerFrame;
      }
      signals[frame] = restored;
    }
    this.previousOutput = previousOutput;
    this.dcOffset = dcOffset;
    this.bypassed = bypassed;
  }
}
