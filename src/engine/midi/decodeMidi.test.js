import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeMidi } from './decodeMidi.js';

test('channel messages become events', () => {
  for (const [bytes, event] of [
    [[0x90, 60, 100], { type: 'noteOn', channel: 1, note: 60, velocity: 100 }],
    [[0x8f, 60, 20], { type: 'noteOff', channel: 16, note: 60, velocity: 20 }],
    [[0x90, 60, 0], { type: 'noteOff', channel: 1, note: 60, velocity: 64 }],
    [[0x80, 60, 0], { type: 'noteOff', channel: 1, note: 60, velocity: 64 }],
    [[0xa1, 60, 9], { type: 'pressure', channel: 2, note: 60, value: 9 }],
    [[0xd1, 9], { type: 'pressure', channel: 2, value: 9 }],
    [[0xb2, 74, 5], { type: 'cc', channel: 3, controller: 74, value: 5 }],
    [[0xe0, 0x2b, 0x49], { type: 'pitchBend', channel: 1, value: 9387 }],
  ]) {
    assert.deepEqual(decodeMidi(Uint8Array.from(bytes), 'keys'), { ...event, deviceId: 'keys' });
  }
});

test('clock messages have no channel, and a pulse keeps its time', () => {
  for (const [bytes, event] of [
    [[0xf8], { type: 'clock', timeMs: 12.5 }],
    [[0xfa], { type: 'start' }],
    [[0xfb], { type: 'continue' }],
    [[0xfc], { type: 'stop' }],
    [[0xf2, 1, 2], { type: 'songPosition', position: 257 }],
  ]) {
    assert.deepEqual(decodeMidi(bytes, 'drums', 12.5), { ...event, deviceId: 'drums' });
  }
  assert.deepEqual(decodeMidi([0xf8], 'drums'), { type: 'clock', deviceId: 'drums' });
});

test('malformed and unused messages are null', () => {
  // prettier-ignore
  for (const bytes of [
    null, undefined, 7, 'abc', {}, [], [0x90], [0x90, 60], [0x90, 200, 1], [0x90, 60, 128],
    [0x90, 1.5, 1], [0x90, NaN, 1], [60, 100, 1], [0x190, 60, 1], [-112, 60, 1], [0xd0],
    [0xc0, 5], [0xf9], [0xfe], [0xf2, 1], [0xf1, 1, 2], [0xf0, 1, 2, 0xf7],
  ]) {
    assert.equal(decodeMidi(bytes, 'keys'), null);
  }
});
