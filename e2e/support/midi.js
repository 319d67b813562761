import { createScriptedMidi } from '../../src/services/midi/testing/scriptedMidi.js';

/** Gives every page a scripted Web MIDI provider. Returns the calls that drive it. */
export async function attachMidi(page) {
  await page.addInitScript(`
    window.scriptedMidi = (${createScriptedMidi})();
    navigator.requestMIDIAccess = window.scriptedMidi.requestMIDIAccess;
  `);
  const drive =
    (name) =>
    (...args) =>
      page.evaluate(([call, values]) => window.scriptedMidi[call](...values), [name, args]);
  return {
    plug: drive('plug'),
    unplug: drive('unplug'),
    send: drive('send'),
    /** Sends Start and then pulses, each with its exact time. Returns the call that sends Stop. */
    async startClock(id, bpm) {
      const timer = await page.evaluate(
        ([deviceId, periodMs]) => {
          let dueMs = performance.now();
          window.scriptedMidi.send(deviceId, [0xfa]);
          return setInterval(() => {
            for (; dueMs <= performance.now(); dueMs += periodMs) {
              window.scriptedMidi.sendAt(deviceId, [0xf8], dueMs);
            }
          }, 4);
        },
        [id, 2500 / bpm]
      );
      return async () => {
        await page.evaluate((running) => clearInterval(running), timer);
        await drive('send')(id, [0xfc]);
      };
    },
    refuseWith: (name) => page.evaluate((refusal) => (window.scriptedMidi.refusal = refusal), name),
    requests: () => page.evaluate(() => window.scriptedMidi.requests),
    /** As if the user had said yes on an earlier visit. Chromium files both under one prompt. */
    allow: () => page.context().grantPermissions(['midi', 'midi-sysex']),
  };
}
