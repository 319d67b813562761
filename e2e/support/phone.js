import { readFileSync } from 'node:fs';
import { inProject } from '../../scripts/tools/project.js';
import { createSynthEngine } from '../../src/services/audio/createSynthEngine.js';
import { createWebViewLink } from '../../src/services/audio/webViewLink.js';
import { expect } from './fixtures.js';

const ORIGIN = 'https://localhost';

/**
 * The phone app's own engine interface and bridge, with `page` in the WebView's place. As in
 * react-native-webview, messages go to the `window` on iOS and to the `document` on Android.
 */
export async function connectPhone({ page, guard }, messageTarget = 'window') {
  const body = JSON.parse(readFileSync(inProject('generated/webViewPage.json'), 'utf8'));
  const link = createWebViewLink();
  const synth = createSynthEngine(link);
  let deliveries = Promise.resolve();

  const deliver = ([target, data]) =>
    window[target].dispatchEvent(new MessageEvent('message', { data }));

  guard.origins.push(ORIGIN);
  await page.route(`${ORIGIN}/`, (route) => route.fulfill({ contentType: 'text/html', body }));
  await page.exposeFunction('postToNative', link.receive);
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (text) => window.postToNative(text) };
  });

  /** Loads a fresh page, as the app does at launch and after the WebView has died. */
  async function mount() {
    await deliveries;
    link.processDied();
    link.attach((text) => {
      deliveries = deliveries.then(() => page.evaluate(deliver, [messageTarget, text]));
    });
    await page.goto(`${ORIGIN}/`);
    await expect.poll(() => synth.getStatus().state).toBe('running');
    await deliveries;
  }

  await mount();
  return { synth, link, remount: mount, delivered: () => deliveries };
}
