// Each reading of the display report, as a function that gives its number, or null while it has none.
// They only look at the mixer, so that watching can't change the sound.
import { DESTINATIONS } from '../../preset/parameters.js';
import { toNormalized } from '../../preset/taper.js';
import { MIX } from '../effects/slotControls.js';
import { Lfo } from '../voice/lfo.js';
import { valueIndexOf } from '../voice/valueIndices.js';
import { METER_FLOOR_DECIBELS } from './meter.js';

/** The last voice to start of those that still sound. */
function newestVoiceOf({ voices, activeCount }) {
  let newest = null;
  for (let index = 0; index < activeCount; index++) {
    const voice = voices[index];
    if (voice.isNew || voice.isDying || voice.isFinished) continue;
    if (newest === null || voice.startOrder > newest.startOrder) newest = voice;
  }
  return newest;
}

function ofNewestVoice(layer, read) {
  return () => {
    const voice = newestVoiceOf(layer);
    return voice === null ? null : read(voice);
  };
}

function layerKnobReader(layer, path, field) {
  const valueIndex = valueIndexOf(path);
  const filterIndex = Number(/^filters\.(\d)\.cutoff$/.exec(path)?.[1]);
  return ofNewestVoice(layer, (voice) => {
    // The envelope, key tracking and tolerance move a cutoff after the matrix has.
    const isCutoff = voice.structure.filters.some(({ index }) => index === filterIndex);
    const value = isCutoff
      ? voice.path.filters.stages[filterIndex].cutoffHz
      : voice.values[valueIndex];
    return toNormalized(field, value);
  });
}

function envelopeReader(layer, path, part) {
  const attackIndex = valueIndexOf(`${path}.attack`);
  return ofNewestVoice(layer, ({ envelopes }) => {
    const envelope = envelopes.find((each) => each.attackIndex === attackIndex);
    return envelope.isIdle ? null : envelope[part];
  });
}

function lfoReader(mixer, layer, path, part) {
  // An LFO with no cable only counts its cycles, so a copy works out where that puts it.
  const probe = new Lfo(path, 0);
  return () => {
    const voice = newestVoiceOf(layer);
    const lfo = path === 'globalLfo' ? layer.globalLfo : voice?.modulators.lfo;
    if (mixer.isSilent || !lfo) return null;
    if (part === 'seed') return lfo.seed;
    probe.cyclesRun = lfo.cyclesRun;
    probe.shape(layer.settings[path], (voice ?? layer.settings).values, true);
    return probe.cycle + probe.fraction;
  };
}

function effectKnobReader(mixer, name) {
  const [, slotIndex, key, parameter] = name.split('.');
  const slot = mixer.rack.slots[slotIndex];
  const control = key === 'mix' ? MIX : 1 + Number(parameter);
  return () => (mixer.isSilent || slot.effect === null ? null : slot.controls.positions[control]);
}

/** The reader of the reading called `name`. One that is unknown never has a number. */
export function createReader(name, mixer, meter) {
  if (name === 'level') {
    return () => (meter.decibels > METER_FLOOR_DECIBELS ? Math.round(meter.decibels) : null);
  }
  if (name === 'limiting') return () => (meter.limitingSeconds > 0 ? 1 : null);
  if (name === 'morphAmount') return () => (mixer.isSilent ? null : mixer.modulation.morph.value);

  const [, layerIndex, path = ''] = /^layers\.([01])\.(.+)$/.exec(name) ?? [];
  const layer = mixer.layers[layerIndex];
  const field = DESTINATIONS.get(name);
  if (field) return layer ? layerKnobReader(layer, path, field) : effectKnobReader(mixer, name);

  const [, envelope, envelopePart] = /^(.+)\.(stage|level)$/.exec(path) ?? [];
  if (valueIndexOf(`${envelope}.attack`) >= 0) return envelopeReader(layer, envelope, envelopePart);
  const [, lfo, lfoPart] = /^(voiceLfo|globalLfo)\.(cycles|seed)$/.exec(path) ?? [];
  return lfo ? lfoReader(mixer, layer, lfo, lfoPart) : () => null;
}
