import { Lfo } from '../parts/lfo.js';

const STAGES = 6;
const SWEEP_OCTAVES = 2;
const STEREO_RADIANS = 0.9;
const HIGHEST_CENTER = 0.4;

/** Six swept all-passes with feedback. Against the dry sound, they cut three moving notches. */
export class Phaser {
  constructor(context) {
    this.sampleRate = context.sampleRate;
    this.lfo = new Lfo(context);
    this.coefficients = [context.createRamp(), context.createRamp()];
    this.feedback = context.createRamp();
    this.inputGain = context.createRamp();
    // Each side's stages, then its last output.
    this.states = [new Float64Array(STAGES + 1), new Float64Array(STAGES + 1)];
  }

  control(settings) {
    const depth = settings.depth.value;
    const centerHz = settings.center.value;
    const feedback = settings.feedback.value;
    this.lfo.hz = settings.rate.value;
    this.lfo.advance();
    this.feedback.target = feedback;
    this.inputGain.target = Math.sqrt(1 - feedback * feedback);
    for (let side = 0; side < 2; side++) {
      const octaves = SWEEP_OCTAVES * depth * Math.sin(this.lfo.phase + side * STEREO_RADIANS);
      const hz = centerHz * Math.exp(Math.LN2 * octaves);
      const warped = Math.tan(Math.PI * Math.min(HIGHEST_CENTER, hz / this.sampleRate));
      this.coefficients[side].target = (warped - 1) / (warped + 1);
    }
  }

  process(left, right, from, to) {
    const leftStates = this.states[0];
    const rightStates = this.states[1];
    const { start: leftStart, step: leftStep } = this.coefficients[0];
    const { start: rightStart, step: rightStep } = this.coefficients[1];
    const { start: feedbackStart, step: feedbackStep } = this.feedback;
    const { start: gainStart, step: gainStep } = this.inputGain;
    for (let i = from; i < to; i++) {
      const leftCoefficient = leftStart + leftStep * i;
      const rightCoefficient = rightStart + rightStep * i;
      const feedback = feedbackStart + feedbackStep * i;
      const gain = gainStart + gainStep * i;
      let leftSample = gain * left[i] + feedback * leftStates[STAGES];
      let rightSample = gain * right[i] + feedback * rightStates[STAGES];
      for (let stage = 0; stage < STAGES; stage++) {
        const leftOut = leftCoefficient * leftSample + leftStates[stage];
        const rightOut = rightCoefficient * rightSample + rightStates[stage];
        leftStates[stage] = leftSample - leftCoefficient * leftOut;
        rightStates[stage] = rightSample - rightCoefficient * rightOut;
        leftSample = leftOut;
        rightSample = rightOut;
      }
      leftStates[STAGES] = leftSample;
      rightStates[STAGES] = rightSample;
      left[i] = leftSample;
      right[i] = rightSample;
    }
  }
}
