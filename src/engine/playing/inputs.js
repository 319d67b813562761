// What the playing calls accept, as rows like the parameter table's.
import { coerceValue } from '../../preset/coerce.js';
import { VELOCITY_CURVES } from '../../preset/enumerations.js';
import { choice, continuous, group, toggle, whole } from '../../preset/fields.js';

export const CHANNEL_COUNT = 16;

export const CHANNEL = whole(1, CHANNEL_COUNT, 1, 'count');
export const VELOCITY = whole(1, 127, 100, 'count');
export const RELEASE_VELOCITY = whole(1, 127, 64, 'count');
export const WHEEL = continuous(0, 1, 0, 'fraction');
export const LATENCY_SECONDS = continuous(0, 1, 0, 'seconds');
export const STEP_INDEX = whole(0, 31, 0, 'count');

/** In 'audition', keys sound as played and leave the pattern alone, but nothing is written. */
export const RECORDING_MODE = choice(['off', 'step', 'realtime', 'audition']);

/** Wider than our own tempo, since a clamped one would drift off the host's grid. */
export const HOST_TEMPO = continuous(1, 1000, 120, 'bpm');
export const HOST_BEAT = continuous(-1e7, 1e7, 0, 'beats');

/** What `configure` takes. */
export const PLAYING_SETTINGS = group({
  midiChannel: choice(['omni', ...Array.from({ length: CHANNEL_COUNT }, (_, index) => index + 1)]),
  mpeEnabled: toggle(false),
  mpeBendRange: whole(1, 96, 48, 'semitones'),
  velocityCurve: choice(VELOCITY_CURVES),
  midiClock: toggle(false),
});

/** `value` clamped to its row, or the row's default if it is of no use. */
export const orDefault = (field, value) => coerceValue(field, value, field.initial);

export const isDataByte = (value) => Number.isInteger(value) && value >= 0 && value <= 127;

/** A key's address, or null. An out-of-range note isn't clamped, which would play a wrong pitch. */
export function addressOf(deviceId = null, layer = null, note, channel) {
  const pitch = typeof note === 'number' ? Math.round(note) : null;
  if (!isDataByte(pitch) || !(layer === null || layer === 0 || layer === 1)) return null;
  return { deviceId, channel: orDefault(CHANNEL, channel), note: pitch, layer };
}
