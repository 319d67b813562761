import { Random } from '../dsp/random.js';
import { smoothingPerControl } from '../dsp/rates.js';
import { Wear } from './wear.js';

const CARD_COUNT = 32;
const MOST_DETUNE_SEMITONES = 0.18;
const MOST_CUTOFF_OCTAVES = 0.35;
// What the supply would lose under an endless load. Eight voices take half of it.
const MOST_SAG_SEMITONES = 0.4;
const MOST_SAG_GAIN = 0.45;
const HALF_SAG_VOICES = 8;

/** The errors of each voice's circuit board at full tolerance, sixteen to a layer. */
export function createCards() {
  return Array.from({ length: CARD_COUNT }, () => ({
    detuneSemitones: new Float64Array(2),
    cutoffOctaves: 0,
  }));
}

/** Vintage tolerance, wear and supply sag. It writes the voices' share of them to `shared`. */
export class Tweaks {
  constructor({ patch, layers, shared, sampleRate, seed }) {
    this.settings = patch.tweaks;
    this.layers = layers;
    this.shared = shared;
    this.wear = new Wear(sampleRate, seed);
    this.smoothing = smoothingPerControl(30, sampleRate);
    this.cardSeed = -1;
    this.sag = 0;
    this.sagGain = 1;
  }

  dealCards() {
    if (this.settings.seed === this.cardSeed) return;
    this.cardSeed = this.settings.seed;
    const random = new Random(this.cardSeed);
    for (const card of this.shared.cards) {
      card.detuneSemitones[0] = MOST_DETUNE_SEMITONES * random.bipolar();
      card.detuneSemitones[1] = MOST_DETUNE_SEMITONES * random.bipolar();
      card.cutoffOctaves = MOST_CUTOFF_OCTAVES * random.bipolar();
    }
  }

  update(timing, jump) {
    const { settings, shared, wear } = this;
    const load = this.layers[0].load + this.layers[1].load;
    const smoothing = jump ? 1 : this.smoothing;
    shared.tolerance = approach(shared.tolerance, settings.tolerance, smoothing);
    this.sag = approach(this.sag, (settings.sag * load) / (load + HALF_SAG_VOICES), smoothing);
    shared.sagSemitones = MOST_SAG_SEMITONES * this.sag;
    this.sagGain = 1 - MOST_SAG_GAIN * this.sag;
    wear.amount = approach(wear.amount, settings.wear, smoothing);
    wear.hissGate = Math.min(1, 4 * load);
    wear.update(timing, jump);
  }
}

function approach(value, target, share) {
  return Math.abs(target - value) < 1e-5 ? target : value + (target - value) * share;
}
