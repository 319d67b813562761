// What every factory preset must satisfy. Each rule returns what is wrong, or false.
import { countPlayableVoices } from '../../../src/preset/polyphony.js';
import { countDifferences } from './audibleSettings.js';
import { LONGEST_TAIL_SECONDS } from './perform.js';
import { bandDistance } from './spectrogram.js';

export const TARGET_LUFS = -18;
const TOLERANCE_LU = 3;
const QUIETEST_PERCUSSION_LUFS = -27;
const CEILING_DBFS = -1;
const DUET_TOLERANCE_LU = 3;

const shown = (value) => value.toFixed(1);

const PRESET_RULES = {
  'is as loud as the others': ({ preset, loudness }) => {
    const lowest =
      preset.category === 'percussion' ? QUIETEST_PERCUSSION_LUFS : TARGET_LUFS - TOLERANCE_LU;
    const fits = loudness >= lowest && loudness <= TARGET_LUFS + TOLERANCE_LU;
    return !fits && `${shown(loudness)} LUFS`;
  },
  'peaks under −1 dBFS': ({ peakDb }) => peakDb >= CEILING_DBFS && `${shown(peakDb)} dBFS`,
  'dies away after release': ({ tailSeconds }) =>
    tailSeconds === Infinity && `still heard after ${LONGEST_TAIL_SECONDS} s`,
  'is quieter and of another timbre when played softly': ({ soft }) =>
    (soft.levelDb > -2 || soft.timbreDb < 0.3) &&
    `level ${shown(soft.levelDb)} dB, timbre ${shown(soft.timbreDb)} dB`,
  'changes timbre with the mod wheel, without a leap in level': ({ wheel }) =>
    (wheel.timbreDb < 0.75 || Math.abs(wheel.levelDb) > 6) &&
    `level ${shown(wheel.levelDb)} dB, timbre ${shown(wheel.timbreDb)} dB`,
  // Two unrelated channels lose 3 dB, so more than that is cancellation.
  'holds up in mono': ({ monoLossDb }) => monoLossDb > 3.5 && `loses ${shown(monoLossDb)} dB`,
  'carries on a phone speaker, if it is a bass': ({ preset, phoneShareDb }) =>
    preset.category === 'bass' && phoneShareDb < -13 && `${shown(phoneShareDb)} dB above 250 Hz`,
  'lets both be heard, if keys play over its line': ({ keysOverLineLu }) =>
    keysOverLineLu !== null &&
    !(Math.abs(keysOverLineLu) <= DUET_TOLERANCE_LU) &&
    `the keys are at ${shown(keysOverLineLu)} LU`,
  'has six voices, if it is a pad': ({ preset }) =>
    preset.category === 'pad' &&
    preset.layers.some((layer, index) => layer.enabled && countPlayableVoices(preset, index) < 6) &&
    'has fewer',
};

const PAIR_RULES = {
  'has a spectrogram of its own': (first, second) => {
    const distance = bandDistance(first.bands, second.bands);
    return distance < 2 && `${shown(distance)} dB from ${second.preset.name}`;
  },
  'has eight settings of its own': (first, second) => {
    const count = countDifferences(first.settings, second.settings);
    return count < 8 && `${count} settings from ${second.preset.name}`;
  },
};

export const RULE_NAMES = [...Object.keys(PRESET_RULES), ...Object.keys(PAIR_RULES)];

/** One line for each breach of the named rule in a list of auditions. */
export function findFaults(ruleName, auditions) {
  return auditions.flatMap((heard, index) => {
    const faults = PAIR_RULES[ruleName]
      ? auditions.slice(index + 1).map((other) => PAIR_RULES[ruleName](heard, other))
      : [PRESET_RULES[ruleName](heard)];
    return faults.filter(Boolean).map((fault) => `${heard.preset.name}: ${fault}`);
  });
}
