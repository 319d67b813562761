import { MOST_VOICES } from '../../preset/polyphony.js';
import { Random } from '../dsp/random.js';
import { Smoother } from '../dsp/smoother.js';
import { Wear } from './wear.js';

const MOST_DETUNE_SEMITONES = 0.18;
const MOST_CUTOFF_OCTAVES = 0.35;
// What the supply would lose under an endless load. Eight voices take half of it.
const MOST_SAG_SEMITONES = 0.4;
const MOST_SAG_GAIN = 0.45;
const HALF_SAG_VOICES = 8;
const SMOOTHING_MS = 30;

/** The errors of each voice's circuit board at full tolerance, layer after layer. */
export function createCards() {
  return Array.from({ length: 2 * MOST_VOICES }, () => ({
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
    this.cardSeed = -1;
    this.tolerance = new Smoother(SMOOTHING_MS, sampleRate);
    this.sag = new Smoother(SMOOTHING_MS, sampleRate);
    this.wearAmount = new Smoother(SMOOTHING_MS, sampleRate);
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
    const { settings, shared, tolerance, sag, wearAmount, wear } = this;
    const load = this.layers[0].load + this.layers[1].load;
    tolerance.target = settings.tolerance;
    sag.target = (settings.sag * load) / (load + HALF_SAG_VOICES);
    wearAmount.target = settings.wear;
    tolerance.advance(jump);
    sag.advance(jump);
    wearAmount.advance(jump);
    shared.tolerance = tolerance.value;
    shared.sagSemitones = MOST_SAG_SEMITONES * sag.value;
    this.sagGain = 1 - MOST_SAG_GAIN * sag.value;
    wear.amount = wearAmount.value;
    wear.hissGate = Math.min(1, 4 * load);
    wear.update(timing, jump);
  }
}
