import { RELEASE_VELOCITY, isDataByte } from '../playing/inputs.js';

const NOTE_OFF = 0x8;
const NOTE_ON = 0x9;
const KEY_PRESSURE = 0xa;
const CONTROL_CHANGE = 0xb;
const CHANNEL_PRESSURE = 0xd;
const PITCH_BEND = 0xe;
const SONG_POSITION = 0xf2;
const CLOCK_PULSE = 0xf8;

const TRANSPORT_TYPES = { 0xfa: 'start', 0xfb: 'continue', 0xfc: 'stop' };

/** The events that make up MIDI clock. They have no channel. */
export const CLOCK_TYPES = new Set(['clock', 'songPosition', ...Object.values(TRANSPORT_TYPES)]);

/**
 * Turns one MIDI message into a `MidiSource` event, or null if it is malformed or of no use.
 * Channels count from 1, and values stay as sent: 0–127, or 0–16383 for pitch bend. A clock
 * pulse keeps `timeMs`, the time at which it was received, by any steady clock.
 */
export function decodeMidi(bytes, deviceId, timeMs) {
  const status = bytes?.[0];
  const first = bytes?.[1];
  const second = bytes?.[2];
  if (!Number.isInteger(status) || status > 0xff || status < 0) return null;
  if (status === CLOCK_PULSE) return { type: 'clock', deviceId, ...(timeMs >= 0 && { timeMs }) };
  if (status in TRANSPORT_TYPES) return { type: TRANSPORT_TYPES[status], deviceId };
  if (!isDataByte(first)) return null;

  const kind = status >> 4;
  const channel = (status & 0x0f) + 1;
  if (kind === CHANNEL_PRESSURE) return { type: 'pressure', deviceId, channel, value: first };
  if (!isDataByte(second)) return null;

  if (status === SONG_POSITION) {
    return { type: 'songPosition', deviceId, position: first + (second << 7) };
  }
  if (kind === NOTE_ON && second > 0) {
    return { type: 'noteOn', deviceId, channel, note: first, velocity: second };
  }
  switch (kind) {
    case NOTE_ON:
    case NOTE_OFF: {
      const velocity = second || RELEASE_VELOCITY.initial;
      return { type: 'noteOff', deviceId, channel, note: first, velocity };
    }
    case KEY_PRESSURE:
      return { type: 'pressure', deviceId, channel, note: first, value: second };
    case CONTROL_CHANGE:
      return { type: 'cc', deviceId, channel, controller: first, value: second };
    case PITCH_BEND:
      return { type: 'pitchBend', deviceId, channel, value: first + (second << 7) };
    default:
      return null;
  }
}
