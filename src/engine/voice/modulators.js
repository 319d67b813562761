import { smoothingPerControl } from '../dsp/rates.js';
import { Lfo } from './lfo.js';
import { SOURCE, SOURCE_COUNT, valueIndexOf } from './valueIndices.js';

const VOICE_DEPTH_INDEX = valueIndexOf('voiceLfo.depth');
const GLOBAL_DEPTH_INDEX = valueIndexOf('globalLfo.depth');
const { velocity, releaseVelocity, key, random, modWheel, pressure, slide, bend } = SOURCE;
const { ampEnv, filterEnv, modEnv, voiceLfo, globalLfo } = SOURCE;

const CONTROLLER_SMOOTHING_MS = 4;

export const NO_EXPRESSION = { bendSemitones: 0, bend: 0, pressure: 0, timbre: 0 };

/** Writes the controllers' sources: the global ones, with a note's own on top. */
export function readControllers(sources, controls, expression) {
  sources[modWheel] = controls.modWheel;
  sources[pressure] = Math.min(1, controls.pressure + expression.pressure);
  // The matrix calls MPE's timbre, CC 74, "slide".
  sources[slide] = Math.min(1, controls.timbre + expression.timbre);
  sources[bend] = Math.max(-1, Math.min(1, controls.bend + expression.bend));
}

/** The value of every matrix source for one voice, in `sources`. */
export class Modulators {
  constructor(sampleRate) {
    this.sources = new Float64Array(SOURCE_COUNT);
    // What the cabled sources were when the voice's values were last worked out.
    this.applied = new Float64Array(SOURCE_COUNT);
    // The sources that can jump, from velocity to bend, are smoothed toward these.
    this.wanted = new Float64Array(bend + 1);
    this.smoothing = smoothingPerControl(CONTROLLER_SMOOTHING_MS, sampleRate);
    this.lfo = new Lfo('voiceLfo', 0);
    this.isCurrent = false;
  }

  strike(dice) {
    this.wanted[releaseVelocity] = 0;
    this.wanted[random] = dice.bipolar();
  }

  release(midiVelocity) {
    this.wanted[releaseVelocity] = midiVelocity / 127;
  }

  update(voice, layer, jump) {
    const { sources, wanted, lfo } = this;
    const { values } = voice;
    const atOnce = jump || !this.isCurrent;
    this.isCurrent = true;
    wanted[velocity] = voice.loudness.heardVelocity / 127;
    wanted[key] = Math.min(1, (voice.glide.note - 60) / 60);
    readControllers(wanted, layer.shared.controls, voice.expression);
    for (let source = velocity; source <= bend; source++) {
      const distance = wanted[source] - sources[source];
      sources[source] =
        atOnce || Math.abs(distance) < 1e-6
          ? wanted[source]
          : sources[source] + distance * this.smoothing;
    }
    sources[ampEnv] = voice.ampEnvelope.level;
    sources[filterEnv] = voice.filterEnvelope.level;
    sources[modEnv] = voice.modEnvelope.level;
    lfo.shape(layer.settings.voiceLfo, values, atOnce);
    sources[voiceLfo] = lfo.value * values[VOICE_DEPTH_INDEX];
    sources[globalLfo] = layer.globalLfo.value * values[GLOBAL_DEPTH_INDEX];
  }
}
