// Filters, envelopes and voicing. Times are in milliseconds and frequencies in hertz.
import { PARAMETERS } from '../../../src/preset/parameters.js';
import { spanOf, tidy } from './cables.js';
import { layerPart, patchPart } from './recipe.js';

const CUTOFF_OCTAVES = spanOf(PARAMETERS.get('layers.0.filters.0.cutoff'));

/** The cutoff at which a fully tracking filter sits on the note's own pitch. */
export const IN_TUNE_HZ = 261.63;

/** Options: `resonance`, `drive`, `track` (0–1) and `sweep` (the envelope's reach in octaves). */
const filter =
  (type, mode = 'lp') =>
  (cutoff, { track = 0, sweep = 0, ...fields } = {}) =>
  ({ layer }, index = 0) =>
    Object.assign(layer.filters[index], fields, {
      enabled: true,
      type,
      mode,
      cutoff,
      keyTrack: track,
      envAmount: tidy(sweep / CUTOFF_OCTAVES),
    });

export const lowPass = filter('svf');
export const bandPass = filter('svf', 'bp');
export const highPass = filter('svf', 'hp');
export const notch = filter('svf', 'notch');
export const ladder = filter('ladder');
export const comb = filter('comb');
export const formant = filter('formant');

/** `squelch` (0–1) thins the resonance at low cutoffs. It changes the voice, so it must be given. */
export function diode(cutoff, options) {
  if (options?.squelch === undefined) throw new Error('a diode filter needs its squelch');
  return filter('diode')(cutoff, options);
}

/** Makes a filter the second one, after the first. */
export const into = (part) => (draft) => part(draft, 1);

/** Makes a filter the second one, side by side with the first. */
export const beside = (part) => [into(part), layerPart({ filterRouting: 'parallel' })];

export function envelopeOf(attack, decay, sustain, release) {
  return { attack, decay, sustain, release };
}

export const amp = (...times) => layerPart({ ampEnv: envelopeOf(...times) });
export const filterEnv = (...times) => layerPart({ filterEnv: envelopeOf(...times) });

export const mono = (glide = 0) => layerPart({ voiceMode: 'mono', glide });
export const legato = (glide) => layerPart({ voiceMode: 'legato', glide });
export const glide = (ms) => layerPart({ glide: ms });
export const voices = (count) => layerPart({ voices: count });
export const pan = (position) => layerPart({ pan: position });

/** Three copies, `detune` cents apart. At `width` 0 they all stay in the centre. */
export const unison = ({ detune, width }) =>
  layerPart({ unison: 'three', unisonDetune: detune, unisonWidth: width });

/** The layer's level against the other one, in dB. The build then trims both together. */
export const balance = (volume) => layerPart({ volume });

export const splitAt = (splitNote) => patchPart({ layerMode: 'split', splitNote });

/** Starts the morph at `morphAmount` and hands it to a controller. */
export const morph = (morphSource, morphAmount) => patchPart({ morphSource, morphAmount });

/** Any of `tolerance`, `wear` and `sag`. */
export function aged(tweaks) {
  return ({ patch }) => Object.assign(patch.tweaks, tweaks);
}
