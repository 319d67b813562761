// The settings that shape a preset's timbre, for telling two presets apart.
import get from 'lodash/get.js';
import { PARAMETERS } from '../../../src/preset/parameters.js';
import { isCableLive } from '../../../src/preset/polyphony.js';
import { toNormalized } from '../../../src/preset/taper.js';

const TUNING_LEVEL_OR_SEQUENCE =
  /\.(octave|semi|fine|volume|seed)$|\.osc\.\d\.level$|^(seq|arp|matrix)\.|^(playMode|patternLayer|splitNote)$/;

// Two numbers count as different when they are this far apart on their knob.
const NOTICEABLE = 0.02;

function idleLayerBranches(preset, layer, layerIndex) {
  if (!layer.enabled) return [''];
  const cables = preset.matrix.filter(isCableLive);
  const isCabled = (source) =>
    cables.some(
      (cable) =>
        cable.source === source && !cable.destination.startsWith(`layers.${1 - layerIndex}.`)
    );
  const sweeps = layer.filters.some((filter) => filter.enabled && filter.envAmount !== 0);
  return [
    layer.engine === 'fm' ? ['osc.0.'] : ['fm.'],
    layer.fm.operators.map(
      (_, index) => index >= layer.fm.operatorCount && `fm.operators.${index}.`
    ),
    layer.osc.map((oscillator, index) => oscillator.level === 0 && `osc.${index}.`),
    layer.filters.map((filter, index) => !filter.enabled && `filters.${index}.`),
    layer.unison === 'off' && 'unison',
    layer.filters.map((filter, index) => filter.type !== 'diode' && `filters.${index}.squelch`),
    layer.noiseLevel === 0 && 'noiseColor',
    !sweeps && !isCabled('filterEnv') && 'filterEnv.',
    ['modEnv', 'voiceLfo', 'globalLfo'].map((source) => !isCabled(source) && `${source}.`),
  ]
    .flat()
    .filter(Boolean);
}

function idleBranches(preset) {
  return [
    ...preset.layers.flatMap((layer, index) =>
      idleLayerBranches(preset, layer, index).map((branch) => `layers.${index}.${branch}`)
    ),
    ...preset.effects.flatMap((slot, index) => {
      if (slot.algorithm === 'empty') return `effects.${index}.`;
      return slot.sync === null ? [] : `effects.${index}.params.0`;
    }),
  ];
}

/**
 * A map of path to choice, or to knob position. It leaves out tuning, level, the pattern, and
 * whatever is switched off. Settings that rest at their initial value are left out too, so a
 * part that only one of two presets uses counts for just the settings that were made on it.
 */
export function audibleSettings(preset) {
  const idle = idleBranches(preset);
  const settings = new Map();
  for (const [path, field] of PARAMETERS) {
    if (field.children || TUNING_LEVEL_OR_SEQUENCE.test(path)) continue;
    const value = get(preset, path);
    if (String(value) === String(field.initial)) continue;
    if (idle.some((branch) => path.startsWith(branch))) continue;
    settings.set(path, field.kind === 'number' ? toNormalized(field, value) : String(value));
  }
  for (const { source, destination, amount } of preset.matrix.filter(isCableLive)) {
    settings.set(`${source} to ${destination}`, amount);
  }
  return settings;
}

function differs(first, second) {
  const areNumbers = typeof first === 'number' && typeof second === 'number';
  return areNumbers ? Math.abs(first - second) >= NOTICEABLE : first !== second;
}

export function countDifferences(first, second) {
  let count = 0;
  for (const [path, value] of first) if (differs(value, second.get(path))) count++;
  for (const path of second.keys()) if (!first.has(path)) count++;
  return count;
}
