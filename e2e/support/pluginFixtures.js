import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serveFolder } from '../../scripts/tools/serveFolder.js';
import { SAMPLE_RATE } from '../../src/engine/testing/measure.js';
import { samplesFromBase64 } from './audioTap.js';
import { test as base, DIST, expect } from './fixtures.js';

const ISOLATION = {
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
};

export const midi = (time, ...bytes) => ({ type: 'wam-midi', time, data: { bytes } });

export const transport = (time, data) => ({
  type: 'wam-transport',
  time,
  data: {
    playing: true,
    currentBar: 0,
    currentBarStarted: time,
    tempo: 120,
    timeSigNumerator: 4,
    timeSigDenominator: 4,
    ...data,
  },
});

/** Runs in the host page: renders one new instance offline, as a DAW's export does. */
async function bounceInPage({ state, events, frames, sampleRate }) {
  const { Plugin, initializeWamHost } = window.host;
  const context = new OfflineAudioContext(2, frames, sampleRate);
  const [groupId] = await initializeWamHost(context);
  const { audioNode } = await Plugin.createInstance(groupId, context, state);
  audioNode.connect(context.destination);
  audioNode.scheduleEvents(...events);
  await audioNode.getState();
  const buffer = await context.startRendering();
  return window.audioTap.toBase64(buffer.getChannelData(0));
}

/** `host` is the demo host page, cross-origin isolated on one origin, with the plug-in loaded from another. */
export const test = base.extend({
  host: async ({ page, site, guard, audio }, provide, testInfo) => {
    const folder = testInfo.outputPath('host');
    await cp(path.join(DIST, 'plugin-host'), path.join(folder, 'plugin-host'), { recursive: true });
    await mkdir(path.join(folder, 'plugin'));
    await writeFile(
      path.join(folder, 'plugin/index.js'),
      `export { default } from '${site.url}plugin/index.js';`
    );
    const server = await serveFolder(folder, { headers: ISOLATION });
    guard.origins.push(new URL(server.url).origin);
    await page.setViewportSize({ width: 900, height: 1000 });
    await page.goto(`${server.url}plugin-host/`);
    await page.waitForFunction(() => window.host);
    await page.getByRole('heading').click();
    await expect.poll(() => page.evaluate(() => window.host.context.state)).toBe('running');

    const callNode =
      (method) =>
      (...args) =>
        page.evaluate(
          ([name, values]) => window.host.plugin.audioNode[name](...values),
          [method, args]
        );

    await provide({
      audio,
      pluginUrl: `${site.url}plugin/index.js`,
      panel: page.frameLocator('#panel iframe'),
      getState: callNode('getState'),
      setState: callNode('setState'),
      schedule: callNode('scheduleEvents'),
      clearEvents: callNode('clearEvents'),
      async bounce(state, events, seconds) {
        const job = { state, events, frames: seconds * SAMPLE_RATE, sampleRate: SAMPLE_RATE };
        return samplesFromBase64(await page.evaluate(bounceInPage, job));
      },
    });
    server.close();
  },
});
