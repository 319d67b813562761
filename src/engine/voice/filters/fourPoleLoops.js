// The inner loops of a `FourPoleFilter`, from the cheapest to the one that can do everything. They
// share its state, so it may change from one to another at any control point.
import { SIGNALS } from '../scratch.js';

const signals = SIGNALS;

// Half of the excess feedback has given way at this output power.
const KNEE_POWER = 2 / 3;
// The output's square is smoothed twice, first at this speed, as its top ripple would fold back.
const SQUARE_FOLLOWING = 1 / 6;

/** The commonest case, with no ramps and no outer loop. */
export function processPlain(filter, from, to) {
  const { ringing, damped } = filter;
  const keep1 = ringing.bandKeep.value;
  const coupling1 = ringing.coupling.value;
  const follow1 = ringing.lowFollow.value;
  const keep2 = damped.bandKeep.value;
  const coupling2 = damped.coupling.value;
  const follow2 = damped.lowFollow.value;
  // Each pair passes on the sum of two states, which is twice their mean.
  const inputGain = 0.25 * filter.inputGain.value;
  let { band: band1, low: low1 } = ringing;
  let { band: band2, low: low2 } = damped;
  for (let frame = from | 0; frame < to; frame++) {
    const error1 = inputGain * signals[frame] - low1;
    const next1 = low1 + coupling1 * band1 + follow1 * error1;
    band1 = keep1 * band1 + coupling1 * error1;
    const error2 = low1 + next1 - low2;
    const next2 = low2 + coupling2 * band2 + follow2 * error2;
    band2 = keep2 * band2 + coupling2 * error2;
    signals[frame] = low2 + next2;
    low1 = next1;
    low2 = next2;
  }
  ringing.band = band1;
  ringing.low = low1;
  damped.band = band2;
  damped.low = low2;
}

/** Squelch with nothing moving: the outer loop is linear, and is solved once for all the samples. */
export function processSquelched(filter, from, to) {
  const { ringing, damped, loop } = filter;
  const { bassFollowing } = loop;
  const { bassMakeUp } = filter.circuit;
  const { value: keep1 } = ringing.bandKeep;
  const { value: keep2 } = damped.bandKeep;
  const { value: coupling1 } = ringing.coupling;
  const { value: coupling2 } = damped.coupling;
  const { value: follow1 } = ringing.lowFollow;
  const { value: follow2 } = damped.lowFollow;
  const through = follow1 * follow2;
  const bassGain = (0.25 * loop.squelch.value * (1 - filter.inputGain.value)) / (1 - bassMakeUp);
  const scale = 1 / (1 - through * bassGain * bassFollowing);
  const fromOutput = scale * bassGain * bassFollowing;
  const fromSample = 0.25 * scale * filter.inputGain.value - fromOutput * bassMakeUp;
  const fromBass = scale * bassGain - fromOutput;
  const bassStep = 2 * bassFollowing;
  const stay1 = 1 - follow1;
  const fromLow1 = follow2 * (1 + stay1);
  const fromBand1 = follow2 * coupling1;
  const fromLow2 = 2 - follow2;
  let { band: band1, low: low1 } = ringing;
  let { band: band2, low: low2 } = damped;
  let { bass } = loop;
  for (let frame = from | 0; frame < to; frame++) {
    const sample = signals[frame];
    // Each state first goes where it would with no input, so that few steps wait for the input.
    const coasting1 = stay1 * low1 + coupling1 * band1;
    const coastingError = low1 - low2 + coasting1;
    const coasting = fromLow1 * low1 + fromBand1 * band1 + (fromLow2 * low2 + coupling2 * band2);
    const input = fromSample * sample - fromBass * bass + fromOutput * coasting;
    const rise1 = follow1 * input;
    const rise2 = through * input;
    signals[frame] = coasting + rise2;
    bass = bass + bassStep * (bassMakeUp * sample - bass - coasting) - bassStep * rise2;
    band1 = keep1 * band1 - coupling1 * low1 + coupling1 * input;
    band2 = keep2 * band2 + coupling2 * coastingError + coupling2 * rise1;
    low1 = coasting1 + rise1;
    low2 = coasting - low2 + rise2;
  }
  loop.bass = bass;
  ringing.band = band1;
  ringing.low = low1;
  damped.band = band2;
  damped.low = low2;
}

/** Ramps every coefficient, and runs the outer loop if it is needed. */
export function processMoving(filter, from, to) {
  const { ringing, damped, loop } = filter;
  const isLooped = loop.isNeeded === true;
  const { bassFollowing, powerFollowing } = loop;
  const { bassMakeUp } = filter.circuit;
  const perLostBass = 1 / (1 - bassMakeUp);
  const keepStep1 = ringing.bandKeep.step;
  const couplingStep1 = ringing.coupling.step;
  const followStep1 = ringing.lowFollow.step;
  const keepStep2 = damped.bandKeep.step;
  const couplingStep2 = damped.coupling.step;
  const followStep2 = damped.lowFollow.step;
  const inputStep = filter.inputGain.step;
  const excessStep = loop.excess.step;
  const squelchStep = loop.squelch.step;
  let keep1 = ringing.bandKeep.value;
  let coupling1 = ringing.coupling.value;
  let follow1 = ringing.lowFollow.value;
  let keep2 = damped.bandKeep.value;
  let coupling2 = damped.coupling.value;
  let follow2 = damped.lowFollow.value;
  let inputGain = filter.inputGain.value;
  let { band: band1, low: low1 } = ringing;
  let { band: band2, low: low2 } = damped;
  let excess = loop.excess.value;
  let squelch = loop.squelch.value;
  let { square, power, bass } = loop;
  for (let frame = from | 0; frame < to; frame++) {
    const sample = signals[frame];
    // Where each pair would go with no input. The input's share is added once it is known.
    const coasting1 = (1 - follow1) * low1 + coupling1 * band1;
    const coastingError = low1 - low2 + coasting1;
    const coasting2 = low2 + coupling2 * band2 + follow2 * coastingError;
    const through = follow1 * follow2;
    let input = 0.25 * inputGain * sample;
    if (isLooped) {
      const extra = excess > 0 ? (excess * KNEE_POWER) / (KNEE_POWER + power) : 0;
      const bassGain = 0.25 * squelch * ((1 - inputGain) * perLostBass + extra);
      const loopGain = 0.25 * extra - bassGain * bassFollowing;
      const wanted = bassMakeUp * sample;
      // The output is low2 + coasting2 + through × input, so the loop is solved with no delay.
      const scale = 1 / (1 + through * loopGain);
      const known = input - bassGain * (1 - bassFollowing) * bass + loopGain * (wanted - low2);
      input = scale * known - scale * loopGain * coasting2;
      const output = low2 + coasting2 + through * input;
      bass += 2 * bassFollowing * (wanted - bass - output);
      power += powerFollowing * (square - power);
      square += SQUARE_FOLLOWING * (output * output - square);
      excess += excessStep;
      squelch += squelchStep;
    }
    const next2 = coasting2 + through * input;
    signals[frame] = low2 + next2;
    band1 = keep1 * band1 - coupling1 * low1 + coupling1 * input;
    band2 = keep2 * band2 + coupling2 * coastingError + coupling2 * follow1 * input;
    low1 = coasting1 + follow1 * input;
    low2 = next2;
    keep1 += keepStep1;
    coupling1 += couplingStep1;
    follow1 += followStep1;
    keep2 += keepStep2;
    coupling2 += couplingStep2;
    follow2 += followStep2;
    inputGain += inputStep;
  }
  ringing.bandKeep.value = keep1;
  ringing.coupling.value = coupling1;
  ringing.lowFollow.value = follow1;
  damped.bandKeep.value = keep2;
  damped.coupling.value = coupling2;
  damped.lowFollow.value = follow2;
  filter.inputGain.value = inputGain;
  loop.excess.value = excess;
  loop.squelch.value = squelch;
  loop.square = square;
  loop.power = power;
  loop.bass = bass;
  ringing.band = band1;
  ringing.low = low1;
  damped.band = band2;
  damped.low = low2;
}
