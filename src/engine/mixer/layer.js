import { Random } from '../dsp/random.js';
import { CONTROL_FRAMES } from '../dsp/rates.js';
import { Lfo } from '../voice/lfo.js';
import { Voice } from '../voice/voice.js';
import { LayerSettings } from './layerSettings.js';

// Sixteen that play, and more for those that are fading out.
const VOICE_POOL_SIZE = 36;

/** One layer's pool of voices and its free-running LFOs. `VoiceAssigner` gives the voices notes. */
export class Layer {
  constructor({ index, patch, timing, shared, seed }) {
    this.index = index;
    this.timing = timing;
    this.shared = shared;
    this.settings = new LayerSettings(patch, index);
    this.random = new Random(seed + index);
    this.globalLfo = new Lfo('globalLfo', (this.random.bipolar() * 2 ** 29) | 0);
    // Where a voice's LFO picks up when it isn't retriggered.
    this.freeLfo = new Lfo('voiceLfo', 0);
    this.gain = 0;
    this.load = 0;
    // The first `activeCount` are in use, oldest first.
    this.activeCount = 0;
    this.newestVoice = null;
    this.voices = [];
  }

  /** Makes the voices ahead of need, one at each step. */
  *fillPool() {
    while (this.voices.length < VOICE_POOL_SIZE) {
      yield;
      this.voices.push(new Voice(this));
    }
  }

  takeVoice() {
    this.dropFinished();
    if (this.activeCount === VOICE_POOL_SIZE) {
      let faintest = null;
      for (let index = 0; index < VOICE_POOL_SIZE; index++) {
        const voice = this.voices[index];
        if (voice.isDying && (faintest === null || voice.fade < faintest.fade)) faintest = voice;
      }
      return faintest;
    }
    if (this.activeCount === this.voices.length) this.voices.push(new Voice(this));
    return this.voices[this.activeCount++];
  }

  dropFinished() {
    const { voices } = this;
    let kept = 0;
    for (let index = 0; index < this.activeCount; index++) {
      const voice = voices[index];
      if (voice.isFinished) continue;
      voices[index] = voices[kept];
      voices[kept++] = voice;
    }
    this.activeCount = kept;
    if (this.newestVoice !== null && this.newestVoice.isFinished) this.newestVoice = null;
  }

  control() {
    const { settings, timing, newestVoice } = this;
    if (settings.isMoving) settings.smooth(timing);
    // There is one global LFO for all voices, so it takes its modulation from the newest.
    const values =
      newestVoice === null || newestVoice.isNew || newestVoice.isDying
        ? settings.values
        : newestVoice.values;
    this.freeLfo.advance(settings.voiceLfo, settings.values, timing, CONTROL_FRAMES);
    this.globalLfo.advance(settings.globalLfo, values, timing, CONTROL_FRAMES);
    if (settings.cables.count > 0 || this.shared.hasGlobalCables)
      this.globalLfo.shape(settings.globalLfo, values, false);
  }

  /** Brings the global LFO up to date for a note that starts between control points. */
  meetNote() {
    const { settings, globalLfo } = this;
    if (settings.globalLfo.retrigger) globalLfo.cyclesRun = 0;
    if (this.activeCount === 0) globalLfo.shape(settings.globalLfo, settings.values, true);
  }

  render(frames) {
    const { voices } = this;
    let load = 0;
    let anyFinished = false;
    for (let index = 0; index < this.activeCount; index++) {
      const voice = voices[index];
      voice.updateIfDue(0);
      if (!voice.isFinished) voice.render(frames);
      if (voice.isFinished) anyFinished = true;
      else load += voice.ampEnvelope.level * voice.fade;
    }
    this.load = load;
    if (anyFinished) this.dropFinished();
  }
}
