import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { openMidi } from './openMidi.web.js';

const requestMIDIAccess = async () => ({ inputs: new Map() });

function unknownPermission() {
  throw new TypeError('midi is not a valid value for enumeration PermissionName');
}

for (const [name, navigator, access] of [
  ['no Web MIDI', {}, 'unsupported'],
  ['no Permissions API', { requestMIDIAccess }, 'unasked'],
  [
    'no such permission',
    { requestMIDIAccess, permissions: { query: unknownPermission } },
    'unasked',
  ],
]) {
  test(`a browser with ${name} starts, and connects on request if it can`, async () => {
    Object.defineProperty(globalThis, 'navigator', { value: navigator, configurable: true });
    const statuses = [];
    const source = openMidi({ onStatus: (status) => statuses.push(status.access) });
    await setImmediate();
    assert.deepEqual(statuses, [access]);
    await source?.connect();
    assert.equal(statuses.at(-1), navigator.requestMIDIAccess ? 'granted' : access);
  });
}
