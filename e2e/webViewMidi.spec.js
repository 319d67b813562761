import config from '../playwright.config.js';
import { expect, test } from './support/fixtures.js';
import { findNote } from './support/listen.js';
import { attachMidi } from './support/midi.js';
import { connectPhone } from './support/phone.js';

const { launchOptions } = config.use;
const args = [...launchOptions.args, '--autoplay-policy=no-user-gesture-required'];
test.use({ launchOptions: { ...launchOptions, args } });

test('on Android, MIDI plays the worklet from inside the page', async ({ page, guard, audio }) => {
  const midi = await attachMidi(page);
  await connectPhone({ page, guard }, 'document');
  await page.evaluate(() => {
    window.ReactNativeWebView.postMessage = (text) => {
      window.midiStatus = JSON.parse(text).midi ?? window.midiStatus;
    };
  });
  const switchOff = (disabledIds) =>
    page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify({ midi: { disabledIds } })
    );

  await midi.plug('keys', 'Stage Keys');
  await switchOff([]);
  await expect
    .poll(() => page.evaluate(() => window.midiStatus))
    .toEqual({ access: 'granted', inputs: [{ id: 'keys', name: 'Stage Keys' }] });
  await midi.send('keys', [0x90, 69, 100]);
  await expect.poll(async () => findNote(await audio.capture(0.2))).toBe(69);
  await switchOff(['keys']);
  await expect.poll(audio.level).toBe(0);
});
