import meanBy from 'lodash/meanBy.js';
import { decibels, noteHz, SAMPLE_RATE } from '../../../src/engine/testing/measure.js';
import { audibleSettings } from './audibleSettings.js';
import { highestMomentaryLoudness } from './loudness.js';
import {
  AUDITION_SECONDS,
  AUDITION_VELOCITY,
  isDuet,
  pressKeys,
  stereoPeak,
  timeTail,
  toMono,
} from './perform.js';
import {
  bandDistance,
  levelMatchedBands,
  measureBrightness,
  spectraOf,
  totalPowerBetween,
} from './spectrogram.js';

const PHONE_SPEAKER_HZ = 250;
const SOFT_VELOCITY = 40;
const COMPARED_SECONDS = 0.625;
const SOLO_SECONDS = 1.25;

function opening({ left, right }) {
  const frames = COMPARED_SECONDS * SAMPLE_RATE;
  return { left: left.subarray(0, frames), right: right.subarray(0, frames) };
}

/** A key only transposes a sequence, so it is the steps that have to play softly. */
function softenSteps(engine, { seq }) {
  seq.steps.forEach(({ velocity }, index) =>
    engine.setParam(`seq.steps.${index}.velocity`, (velocity * SOFT_VELOCITY) / AUDITION_VELOCITY)
  );
}

/** How playing differently changes the opening: its level, and apart from that its timbre. */
function measureResponses(preset, take, spectra) {
  const usualLoudness = highestMomentaryLoudness(opening(take));
  function respond(manner) {
    const changed = pressKeys(preset, manner).play(COMPARED_SECONDS);
    const changedSpectra = spectraOf(toMono(changed));
    const usualSpectra = spectra.slice(0, changedSpectra.length);
    return {
      levelDb: highestMomentaryLoudness(changed) - usualLoudness,
      timbreDb: bandDistance(levelMatchedBands(changedSpectra), levelMatchedBands(usualSpectra)),
    };
  }
  return {
    soft: respond({ velocity: SOFT_VELOCITY, prepare: (engine) => softenSteps(engine, preset) }),
    wheel: respond({ prepare: (engine) => engine.setModWheel(1) }),
  };
}

/** How much louder the keys' layer is than the pattern's, with each heard alone. */
function measureKeysOverLine(preset) {
  function loudnessWithout(layerIndex) {
    const prepare = (engine) => engine.setParam(`layers.${layerIndex}.enabled`, false);
    return highestMomentaryLoudness(pressKeys(preset, { prepare }).play(SOLO_SECONDS));
  }
  const differenceLu = loudnessWithout(0) - loudnessWithout(1);
  return preset.patternLayer === 'a' ? differenceLu : -differenceLu;
}

/** Plays a preset once, and measures all that the rules ask about. */
export function audition(preset) {
  const rig = pressKeys(preset);
  const take = rig.play(AUDITION_SECONDS);
  const played = rig.events.filter(({ type }) => type === 'noteOn');
  rig.liftKeys();
  const mono = toMono(take);
  const spectra = spectraOf(mono);
  const loudness = highestMomentaryLoudness(take);
  const powerAbove = (hz) => totalPowerBetween(spectra, hz, Infinity);
  return {
    preset,
    loudness,
    peakDb: decibels(stereoPeak(take)),
    tailSeconds: timeTail(rig),
    monoLossDb: loudness - highestMomentaryLoudness({ left: mono, right: mono }),
    phoneShareDb: 10 * Math.log10(powerAbove(PHONE_SPEAKER_HZ) / powerAbove(0)),
    ...measureResponses(preset, take, spectra),
    keysOverLineLu: isDuet(preset) ? measureKeysOverLine(preset) : null,
    brightness: measureBrightness(spectra, noteHz(meanBy(played, 'note'))),
    bands: levelMatchedBands(spectra),
    settings: audibleSettings(preset),
  };
}
