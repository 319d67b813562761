import cloneDeep from 'lodash/cloneDeep.js';
import round from 'lodash/round.js';
import { decibels } from '../../src/engine/testing/measure.js';
import { PARAMETERS } from '../../src/preset/parameters.js';
import { clamp } from '../../src/preset/taper.js';
import { highestMomentaryLoudness } from './audition/loudness.js';
import { AUDITION_SECONDS, pressKeys, stereoPeak } from './audition/perform.js';
import { TARGET_LUFS } from './audition/rules.js';

const VOLUME = PARAMETERS.get('layers.0.volume');
// A short, sharp sound stops short of the target rather than reach the limiter, at −3 dBFS.
const HIGHEST_PEAK_DBFS = -4;
const CLOSE_ENOUGH_DB = 0.2;
const MOST_PASSES = 6;

export const soundingLayers = (preset) => preset.layers.filter((layer) => layer.enabled);

export function applyTrim(preset, trimDb) {
  const trimmed = cloneDeep(preset);
  for (const layer of soundingLayers(trimmed)) layer.volume = round(layer.volume + trimDb, 1);
  return trimmed;
}

/** The change of layer volume that reaches the target. Distortion makes it take a few passes. */
export function computeTrim(preset) {
  const volumes = soundingLayers(preset).map((layer) => layer.volume);
  const lowest = VOLUME.min - Math.min(...volumes);
  const highest = VOLUME.max - Math.max(...volumes);
  let trimDb = 0;
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    const take = pressKeys(applyTrim(preset, trimDb)).play(AUDITION_SECONDS);
    const shortfallDb = Math.min(
      TARGET_LUFS - highestMomentaryLoudness(take),
      HIGHEST_PEAK_DBFS - decibels(stereoPeak(take))
    );
    const next = round(clamp(trimDb + shortfallDb, lowest, highest), 1);
    if (Math.abs(next - trimDb) < CLOSE_ENOUGH_DB) break;
    trimDb = next;
  }
  return trimDb;
}
