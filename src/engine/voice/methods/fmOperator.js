import { Envelope } from '../envelope.js';
import { slotOf } from '../slots.js';
import { MOST_COPIES } from '../unison.js';
import { SIGNALS } from '../scratch.js';

const signals = SIGNALS;

// Long enough to read without interpolation: its spurs are 90 dB down.
const SINE = Float32Array.from({ length: 2 ** 15 }, (_, index) =>
  Math.sin((2 * Math.PI * (index + 0.5)) / 2 ** 15)
);
const SINE_SHIFT = 17;

/** One sine with its envelope. Phases, and the signals that modulate them, are 2³² to a cycle. */
export class FmOperator {
  constructor(index, sampleRate) {
    const path = `fm.operators.${index}`;
    this.ratioSlot = slotOf(`${path}.ratio`);
    this.fixedHzSlot = slotOf(`${path}.fixedHz`);
    this.levelSlot = slotOf(`${path}.level`);
    this.envelope = new Envelope(`${path}.env`, sampleRate);
    this.phases = new Int32Array(MOST_COPIES);
    this.increments = new Int32Array(MOST_COPIES);
    this.gain = 0;
    this.gainStep = 0;
    this.feedback = 0;
    this.history = new Float64Array(2 * MOST_COPIES);
  }

  render({ input, base, output }, frames, copy, isLastCopy) {
    const { gainStep } = this;

    const increment = this.increments[copy];
    let { gain } = this;
    let phase = this.phases[copy];
    for (let frame = 0; frame < frames; frame++) {
      signals[(output + frame) | 0] =
        signals[(base + frame) | 0] +
        gain * SINE[(phase + (signals[(input + frame) | 0] | 0)) >>> SINE_SHIFT];
      phase = (phase + increment) | 0;
      gain += gainStep;
    }
    this.phases[copy] = phase;
    if (isLastCopy) this.gain = gain;
  }

  /** Feeds back the mean of the last two samples, which keeps the loop from ringing at Nyquist. */
  renderWithFeedback({ base, output }, frames, copy, isLastCopy) {
    const { gainStep, feedback, history } = this;

    const increment = this.increments[copy];
    let { gain } = this;
    let phase = this.phases[copy];
    let last = history[2 * copy];
    let beforeLast = history[2 * copy + 1];
    for (let frame = 0; frame < frames; frame++) {
      const sample = SINE[(phase + ((feedback * (last + beforeLast)) | 0)) >>> SINE_SHIFT];
      signals[(output + frame) | 0] = signals[(base + frame) | 0] + gain * sample;
      beforeLast = last;
      last = sample;
      phase = (phase + increment) | 0;
      gain += gainStep;
    }
    history[2 * copy] = last;
    history[2 * copy + 1] = beforeLast;
    this.phases[copy] = phase;
    if (isLastCopy) this.gain = gain;
  }
}
