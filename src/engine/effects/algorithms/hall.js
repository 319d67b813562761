import { Diffuser } from '../parts/diffuser.js';
import { FeedbackNetwork } from '../parts/feedbackNetwork.js';
import { ReverbInput } from '../parts/reverbInput.js';

const LONGEST_PATH_MS = 150;
const SWAY_MS = 0.45;
const SMALLEST_SCALE = 0.35;

/** A concert hall: a soft onset that swells into a long, slowly moving tail. */
export class Hall {
  constructor(context) {
    this.input = new ReverbInput(context);
    this.diffuser = new Diffuser(context, [3.1, 7.7, 13.9], [4.3, 6.7, 15.7], 0.65);
    this.network = new FeedbackNetwork(context, LONGEST_PATH_MS, SWAY_MS);
  }

  control(settings) {
    const { input, network } = this;
    network.decayMs = settings.decay.value;
    network.scale = SMALLEST_SCALE + (1 - SMALLEST_SCALE) * settings.size.value;
    network.dampingHz = settings.tone.value;
    input.highCut.hz = 1.5 * settings.tone.value;
    input.preDelayMs = settings.preDelay.value;
    input.control();
    network.control();
  }

  process(left, right, from, to) {
    this.input.process(left, right, from, to);
    this.diffuser.process(left, right, from, to);
    this.network.process(left, right, from, to);
  }
}
