import { complex, divide, polynomial } from '../../dsp/complex.js';
import { FeedbackLoop } from './feedbackLoop.js';
import { FourPole } from './fourPole.js';

// Resonance thins a ladder's bass. This much of the loss is given back.
const BASS_MAKE_UP = 0.5;

/** The transistor ladder: four equal stages, buffered so that none loads the one before it. */
export class LadderFilter {
  constructor(sampleRate) {
    this.radiansPerHz = Math.PI / sampleRate;
    this.warped = 1;
    this.poles = new FourPole(new FeedbackLoop(4), BASS_MAKE_UP);
  }

  reset() {
    this.poles.reset();
  }

  update(settings) {
    const { loop, states, keeps, follows } = this.poles;
    this.warped = Math.tan(settings.cutoffHz * this.radiansPerHz);
    loop.update(this, settings);
    states[0] += loop.kick;
    const keep = 1 / (1 + this.warped);
    for (let stage = 0; stage < 4; stage++) {
      keeps[stage] = keep;
      follows[stage] = 1 - keep;
    }
  }

  process(frames) {
    this.poles.process(frames);
  }

  response(hz) {
    const { gain } = this.poles.loop;
    const s = complex(0, Math.tan(hz * this.radiansPerHz) / this.warped);
    return divide(complex(1 + BASS_MAKE_UP * gain), polynomial([1, 4, 6, 4, 1 + gain], s));
  }
}
