// Guesses whether a patch is dark or bright without rendering it, from a sketch of its spectrum.
// The sketch knows the sources, the filters and what velocity adds, and leaves the effects out.
import meanBy from 'lodash/meanBy.js';
import { BAND_RATIOS, brightnessOf, HALF_BAND, HIGHEST_HZ, toneOf } from './brightness.js';
import { effectiveWave } from './enumerations.js';
import { activeLinks, FULL_INDEX_RADIANS, isCarrier } from './fmLinks.js';
import { PARAMETERS, USUAL_VELOCITY } from './parameters.js';
import { isCableLive } from './polyphony.js';
import { fromNormalized, toNormalized } from './taper.js';

const MIDDLE_C = 60;
const MIDDLE_C_HZ = 261.63;
const BASS_NOTE = 36;
const HELD_NOTE_MS = 2500;
const PATTERN_NOTE_MS = 400;
const CUTOFF_OCTAVES = 10;

/** For each wave, the harmonic at which it falls away from a saw's slope, by table position. */
const REACHES = {
  va: {
    saw: () => 300,
    pulse: () => 300,
    triangle: (shape) => 2 + 12 * shape ** 2,
    sine: () => 0.5,
  },
  wavetable: {
    basic: (shape) => 0.5 + 300 * shape ** 5,
    vocal: () => 14,
    digital: () => 300,
    metallic: (shape) => 20 + 60 * shape,
    reed: (shape) => 10 + 60 * shape,
    glass: (shape) => 2 + 16 * shape,
  },
  additive: {
    full: (shape) => 0.5 + 40 * shape,
    odd: (shape) => 0.5 + 40 * shape,
    organ: (shape) => 64 ** shape,
  },
  pd: {
    saw: (shape) => 40 ** shape,
    square: (shape) => 40 ** shape,
    resonant: (shape) => 1 + 30 * shape,
  },
};

const lowPass = (ratio, poles) => 1 / (1 + ratio ** (2 * poles));
const bandPass = (ratio) => 1 / (1 + (ratio - 1 / ratio) ** 2);

// Resonance sharpens a ladder's soft knee, and lifts what lies around it.
const fourPole = (ratio, resonance) =>
  lowPass(ratio, 1) ** 4 * (1 + 40 * resonance * bandPass(ratio) ** 2);

/** Each filter's gain in power, by the ratio to its cutoff and by its resonance. */
const RESPONSES = {
  lp: (ratio) => lowPass(ratio, 2),
  hp: (ratio) => lowPass(1 / ratio, 2),
  bp: bandPass,
  notch: () => 1,
  ladder: fourPole,
  diode: fourPole,
  comb: () => 1,
  formant: bandPass,
};

/** Roughly the mean level of an envelope, over a note that is heard for `noteMs`. */
const meanLevel = ({ decay, sustain }, noteMs) =>
  sustain + ((1 - sustain) * decay) / (decay + noteMs);

function usualNote({ category, playMode, seq }) {
  const steps = seq.steps.slice(0, seq.length).filter(({ note }) => note !== null);
  if (playMode === 'seq' && steps.length > 0) return meanBy(steps, 'note');
  return category === 'bass' ? BASS_NOTE : MIDDLE_C;
}

/** Gives a layer's settings as they are heard: moved by velocity and by the envelopes' cables. */
function createReader(patch, layerIndex, noteMs) {
  const layer = patch.layers[layerIndex];
  const cables = patch.matrix.filter(isCableLive);
  function levelOf(source) {
    if (source === 'velocity') return USUAL_VELOCITY;
    return source.endsWith('Env') ? meanLevel(layer[source], noteMs) : 0;
  }
  return (path, value) => {
    const destination = `layers.${layerIndex}.${path}`;
    let offset = 0;
    for (const cable of cables) {
      if (cable.destination === destination) offset += cable.amount * levelOf(cable.source);
    }
    const field = PARAMETERS.get(destination);
    return offset === 0 ? value : fromNormalized(field, toNormalized(field, value) + offset);
  };
}

/** FM's carriers, each reaching as far as Carson's rule puts the sidebands of its modulators. */
function listCarriers({ algorithm, operatorCount, operators }, { read, noteHz, noteMs }) {
  const links = activeLinks(algorithm, operatorCount);
  const heard = operators
    .slice(0, operatorCount)
    .map(({ mode, ratio, fixedHz, ...rest }, index) => ({
      ratio: mode === 'fixed' ? fixedHz / noteHz : ratio,
      level: read(`fm.operators.${index}.level`, rest.level) * meanLevel(rest.env, noteMs),
    }));
  const topOf = (number) =>
    links
      .filter(([, target]) => target === number)
      .reduce(
        (top, [modulator]) => {
          const radians = FULL_INDEX_RADIANS * heard[modulator - 1].level;
          return top + (radians + Math.min(1, radians)) * topOf(modulator);
        },
        heard[number - 1].ratio
      );
  return heard
    .map((operator, index) => ({ ...operator, reach: topOf(index + 1) / operator.ratio - 0.5 }))
    .filter((_, index) => isCarrier(algorithm, index + 1));
}

/** What sounds in a layer: a `level`, a `ratio` of the note, and a `reach` in harmonics. */
function listSources(layer, playing) {
  const { read } = playing;
  const method = layer.engine === 'fm' ? 'va' : layer.engine;
  const [first, second] = layer.osc.map(({ wave, tablePos, octave, semi, level }, index) => ({
    level: read(`osc.${index}.level`, level),
    ratio: 2 ** (octave + semi / 12),
    reach: REACHES[method][effectiveWave(method, wave)](read(`osc.${index}.tablePos`, tablePos)),
  }));
  const sub = { level: layer.subLevel, ratio: first.ratio / 2, reach: Infinity };
  if (layer.engine !== 'fm') return [first, second, sub];
  const carriers = listCarriers(layer.fm, playing).map(({ level, ratio, reach }) => ({
    level: level * first.level,
    ratio: ratio * first.ratio,
    reach,
  }));
  return [...carriers, second, sub];
}

function sourcePower({ level, ratio, reach }, bandRatio) {
  const harmonic = bandRatio / ratio;
  if (harmonic < 1 / HALF_BAND) return 0;
  return (level ** 2 / harmonic) * lowPass((harmonic - 1) / reach, 3);
}

function noisePower({ noiseLevel, noiseColor }, hz) {
  const ratio = hz / (120 * 130 ** noiseColor);
  return noiseLevel ** 2 * ratio * lowPass(ratio, 1);
}

/** The layer's filters as one function from hertz to a gain in power. */
function createResponse(layer, { read, note, noteMs }) {
  const stages = layer.filters.flatMap(({ enabled, type, mode, ...filter }, index) => {
    if (!enabled) return [];
    const octaves =
      (filter.keyTrack * (note - MIDDLE_C)) / 12 +
      filter.envAmount * meanLevel(layer.filterEnv, noteMs) * CUTOFF_OCTAVES;
    const cutoffHz = read(`filters.${index}.cutoff`, filter.cutoff) * 2 ** octaves;
    return (hz) => RESPONSES[type === 'svf' ? mode : type](hz / cutoffHz, filter.resonance);
  });
  if (layer.filterRouting === 'parallel' && stages.length === 2) {
    return (hz) => stages[0](hz) + stages[1](hz);
  }
  return (hz) => stages.reduce((gain, stage) => gain * stage(hz), 1);
}

/** In octaves, as `brightnessOf` gives it for rendered audio. */
function estimateBrightness(patch) {
  const note = usualNote(patch);
  const noteHz = MIDDLE_C_HZ * 2 ** ((note - MIDDLE_C) / 12);
  const heldMs = patch.playMode === 'off' ? HELD_NOTE_MS : PATTERN_NOTE_MS;
  const powers = BAND_RATIOS.map(() => 0);
  patch.layers.forEach((layer, layerIndex) => {
    const presence = meanLevel(layer.ampEnv, heldMs);
    if (!layer.enabled || presence === 0) return;
    const noteMs = heldMs * presence;
    const read = createReader(patch, layerIndex, noteMs);
    const playing = { read, note, noteHz, noteMs };
    const sources = listSources(layer, playing).filter(({ level }) => level > 0);
    const response = createResponse(layer, playing);
    const morphGain = layerIndex === 0 ? 1 - patch.morphAmount : patch.morphAmount;
    const gain = 10 ** (read('volume', layer.volume) / 10) * morphGain ** 2 * presence;
    BAND_RATIOS.forEach((ratio, band) => {
      const hz = noteHz * ratio;
      if (hz > HIGHEST_HZ) return;
      let power = noisePower(layer, hz);
      for (const source of sources) power += sourcePower(source, ratio);
      powers[band] += gain * power * response(hz);
    });
  });
  return brightnessOf(powers);
}

/** 'dark', 'bright' or null. */
export const estimateTone = (patch) => toneOf(estimateBrightness(patch));
