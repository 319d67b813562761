import { expect } from '@playwright/test';
import { rms, SAMPLE_RATE } from '../../src/engine/testing/measure.js';
import { createInitPreset } from '../../src/preset/index.js';
import { createSynthEngine } from '../../src/services/audio/createSynthEngine.js';
import { createWebViewLink } from '../../src/services/audio/webViewLink.js';
import { renderInWebView } from '../../src/services/export/renderInWebView.js';
import { readWav } from '../../src/services/export/testing/readFiles.js';
import { AUDIBLE_LEVEL } from '../support/listen.js';
import { expectConcertA, test } from './fixtures.js';

test.use({ allowsAutoplay: true });

/** Runs in the page: delivers messages as iOS does, and takes those that the page has posted. */
function exchange(texts) {
  for (const data of texts) window.dispatchEvent(new MessageEvent('message', { data }));
  return window.toNative.splice(0);
}

test('the phone’s page plays, and exports through the bridge', async ({ app, site }) => {
  const link = createWebViewLink();
  const synth = createSynthEngine(link);
  const toPage = [];
  await app.page.goto(`${site.url}phone.html`);
  link.start();
  link.attach((text) => toPage.push(text));

  // WebKit's driver has no way for a page to call out, so the messages are fetched.
  async function carryMessagesUntil(isDone) {
    const carry = async () => {
      for (const text of await app.page.evaluate(exchange, toPage.splice(0))) link.receive(text);
      return isDone();
    };
    await expect.poll(carry, { intervals: [10] }).toBe(true);
  }

  await carryMessagesUntil(() => synth.getStatus().state === 'running');
  synth.noteOn(null, 69, 100, 1);
  await carryMessagesUntil(() => toPage.length === 0);
  await expectConcertA(app);

  const patch = { ...createInitPreset(), playMode: 'seq' };
  const options = { signal: new AbortController().signal, onProgress() {} };
  let hasEnded = false;
  const [bytes] = await Promise.all([
    renderInWebView(link, { format: 'wav', patch, tempo: 120, passes: 1 }, options).finally(
      () => (hasEnded = true)
    ),
    carryMessagesUntil(() => hasEnded),
  ]);
  const { left } = readWav(bytes);
  expect(left.length).toBe(2 * SAMPLE_RATE);
  expect(rms(left)).toBeGreaterThan(AUDIBLE_LEVEL);
});
