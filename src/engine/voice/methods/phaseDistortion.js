// A sine is read with a bent phase. Each amount of bend is analysed once into partials, and
// played from band-limited tables, because bending the phase at the sample rate would alias.
import { analyseCycle } from './partials.js';

const HARMONICS = 181;
const TURN = 2 * Math.PI;

const distortion = (frameCount, sampleAt) => ({
  frameCount,
  partials: (frame) =>
    analyseCycle(HARMONICS, (phase) => sampleAt(phase, frame / (frameCount - 1))),
});

/** The share of its time that the fast part of the wave keeps: even steps in brightness. */
const squeeze = (amount) => 0.025 ** amount;

/** Hurries through the falling half of the sine, and lingers on the rising half. */
function saw(phase, amount) {
  const fall = 0.5 * squeeze(amount);
  const sincePeak = (phase + 0.5 + fall / 2) % 1;
  const bent = sincePeak < fall ? sincePeak / fall : 1 + (sincePeak - fall) / (1 - fall);
  return Math.cos(Math.PI * bent);
}

/** Hurries through both zero crossings, and waits at the peaks. */
function square(phase, amount) {
  const crossing = Math.round(2 * phase) / 2;
  const bent = Math.max(-0.25, Math.min(0.25, (phase - crossing) / squeeze(amount)));
  return 0.85 * Math.sin(TURN * (crossing + bent));
}

/** A faster sine, restarted and faded in each cycle: a resonant peak that sweeps upward. */
function resonant(phase, amount) {
  const ratio = 1 + 15 * amount;
  const window = 1 - Math.min(1, ratio - 1) * phase;
  const body = Math.min(0.35, ratio - 1) * Math.sin(TURN * phase);
  return window * Math.sin(TURN * ratio * phase) + body;
}

export const PHASE_DISTORTION_WAVES = {
  saw: distortion(9, saw),
  square: distortion(9, square),
  resonant: distortion(16, resonant),
};
