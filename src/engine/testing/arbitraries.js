// Random patches and performances for property tests, drawn from the parameter table.
import * as fc from 'fast-check';
import { mapChildren } from '../../preset/fields.js';
import { PARAMETERS, PATCH_FIELDS } from '../../preset/parameters.js';
import { fromNormalized } from '../../preset/taper.js';
import { decodeMidi } from '../index.js';
import { RECORDING_MODE } from '../playing/inputs.js';

const fraction = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);

/** Any valid value of a field. Half of the numbers are at an end of their range. */
function valueOf(field) {
  if (field.kind === 'group') return fc.record(mapChildren(field, valueOf));
  if (field.kind === 'list') return fc.tuple(...mapChildren(field, valueOf));
  if (field.options) return fc.constantFrom(...field.options);
  if (field.kind === 'series') {
    const { item, minLength, maxLength } = field;
    return fc.array(valueOf(item), { minLength, maxLength, size: 'max' });
  }
  return fc.oneof(fc.constantFrom(0, 1), fraction).map((at) => fromNormalized(field, at));
}

/** Any patch with layer A on, as one with no layer on has nothing to test. */
export const anyPatch = fc.noBias(valueOf(PATCH_FIELDS)).map((patch) => {
  const [first, second] = patch.layers;
  return { ...patch, layers: [{ ...first, enabled: true }, second] };
});

export const anySampleRate = fc.constantFrom(22050, 44100, 48000, 88200, 96000);

const call = (name, ...parts) => fc.tuple(fc.constant(name), ...parts);
const dataByte = fc.oneof(fc.constantFrom(0, 127), fc.integer({ min: 0, max: 127 }));
const channel = fc.constantFrom(1, 2, 3);

export const LAYERS = [null, 0, 1];
// Few enough that a random note-off often meets its note-on.
export const NOTES = [0, 24, 48, 55, 60, 61, 84, 108, 127];
export const DEVICE = 'controller';

const layer = fc.constantFrom(null, ...LAYERS);
const note = fc.constantFrom(...NOTES);
const midiBytes = fc.oneof(
  fc.tuple(fc.constantFrom(0x80, 0x90, 0x91, 0xa0), note, dataByte),
  fc.tuple(fc.constant(0xb0), fc.constantFrom(1, 64, 74), dataByte),
  fc.tuple(fc.constantFrom(0xd0, 0xd1, 0xe0, 0xe1), dataByte, dataByte)
);

const edit = fc
  .constantFrom(...PARAMETERS.keys())
  .chain((path) => call('setParam', fc.constant(path), valueOf(PARAMETERS.get(path))));

const tempo = fc.constantFrom(20, 133.3, 300);
const hostBeat = fc.constantFrom(-1, 0, 0.249, 3.999, 100_000);

const rareCall = fc.oneof(
  call('stopAll'),
  call('silence'),
  { weight: 3, arbitrary: call('resume') },
  call('setLearning', fc.boolean()),
  call('setRecordCursor', fc.constantFrom(0, 15, 31)),
  call('setOutputLatency', fraction),
  call('handleMidi', fc.constant({ type: 'deviceRemoved', deviceId: DEVICE }))
);

const anyCall = fc.oneof(
  { weight: 6, arbitrary: call('noteOn', layer, note, dataByte, fc.constant(1)) },
  { weight: 2, arbitrary: call('noteOff', layer, note, dataByte, fc.constant(1)) },
  { weight: 6, arbitrary: edit },
  {
    weight: 4,
    arbitrary: call(
      'handleMidi',
      midiBytes.map((bytes) => decodeMidi(bytes, DEVICE))
    ),
  },
  call('loadPreset', anyPatch),
  call('configure', fc.record({ mpeEnabled: fc.boolean(), midiChannel: channel })),
  call('setTempo', tempo),
  call('setHold', fc.boolean()),
  call('setPlaying', fc.boolean()),
  call('setModWheel', fraction),
  call('setTransport', fc.record({ playing: fc.boolean(), beat: hostBeat, bpm: tempo })),
  call('setRecording', valueOf(RECORDING_MODE)),
  { weight: 2, arbitrary: rareCall }
);

/** Calls as `[name, ...arguments]`, each with the frames to render after it. */
export const anyPerformance = fc.noBias(
  fc.array(fc.record({ call: anyCall, frames: fc.integer({ min: 0, max: 700 }) }), {
    minLength: 15,
    maxLength: 30,
  })
);
