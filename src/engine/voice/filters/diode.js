import { complex, divide, polynomial } from '../../dsp/complex.js';
import { FeedbackLoop } from './feedbackLoop.js';
import { FourPole } from './fourPole.js';

const BASS_MAKE_UP = 0.55;

/**
 * The diode ladder of acid basslines. Its four stages are not buffered, so each loads the one
 * before it. That spreads the poles: a gentle slope that starts early, and a rubbery resonance.
 */
export class DiodeFilter {
  constructor(sampleRate) {
    this.radiansPerHz = Math.PI / sampleRate;
    this.warped = 1;
    this.poles = new FourPole(new FeedbackLoop(17), BASS_MAKE_UP);
  }

  reset() {
    this.poles.reset();
  }

  update(settings) {
    const { loop, states, keeps, follows, loads } = this.poles;
    // This ladder rings half an octave below its stages' corner, so they are tuned that far up.
    const warped = Math.SQRT2 * Math.tan(settings.cutoffHz * this.radiansPerHz);
    this.warped = warped;
    loop.update(this, settings);
    states[0] += 4 * loop.kick;
    let nextFollow = 0;
    for (let stage = 3; stage >= 0; stage--) {
      // The first stage's capacitor is half the size of the others.
      const coupling = stage === 0 ? warped : warped / 2;
      keeps[stage] = 1 / (1 + warped - coupling * nextFollow);
      nextFollow = coupling * keeps[stage];
      follows[stage] = nextFollow;
      if (stage < 3) loads[stage] = nextFollow;
    }
  }

  process(frames) {
    this.poles.process(frames);
  }

  response(hz) {
    const { gain } = this.poles.loop;
    const s = complex(0, Math.tan(hz * this.radiansPerHz) / this.warped);
    return divide(complex(1 + BASS_MAKE_UP * gain), polynomial([8, 32, 40, 16, 1 + gain], s));
  }
}
