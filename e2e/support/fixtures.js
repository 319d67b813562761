import { test as base, expect } from '@playwright/test';
import { inProject } from '../../scripts/tools/project.js';
import { serveFolder } from '../../scripts/tools/serveFolder.js';
import { attachAudioTap } from './audioTap.js';
import { attachTouch } from './touch.js';

export { expect };

export const DIST = inProject(process.env.DIST ?? 'dist');

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const site = await serveFolder(DIST, { allowOtherOrigins: true });
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],

  /** Fails any test in which a page warns, throws, or asks an address that is not in `origins`. */
  guard: [
    async ({ context, site }, provide) => {
      const guard = { origins: [new URL(site.url).origin], faults: [] };
      context.on('weberror', (fault) => guard.faults.push(`uncaught: ${fault.error().stack}`));
      context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        if (message.text() === 'Service Worker registration blocked by Playwright') return;
        guard.faults.push(`console ${message.type()}: ${message.text()} ${message.location().url}`);
      });
      context.on('request', (request) => {
        const { protocol, origin, href } = new URL(request.url());
        if (['blob:', 'data:'].includes(protocol) || guard.origins.includes(origin)) return;
        guard.faults.push(`outside request: ${href}`);
      });
      await provide(guard);
      expect(guard.faults).toEqual([]);
    },
    { auto: true },
  ],

  audio: async ({ page }, provide) => provide(await attachAudioTap(page)),

  touch: async ({ page }, provide) => provide(await attachTouch(page)),

  app: async ({ page, site, audio, touch }, provide) => {
    let isTourDone = false;

    /** Opens the app and turns it on. Storage lasts for the test, so a second call is a relaunch. */
    async function launch({ url = site.url, skipTour = !isTourDone } = {}) {
      await page.goto(url);
      await touch.tap('power');
      await expect(page.getByTestId('audio-gate')).toBeHidden({ timeout: 30_000 });
      if (!skipTour) return;
      await touch.tap('tour-skip');
      await expect(page.getByTestId('tour-skip')).toBeHidden();
      isTourDone = true;
    }

    await provide({ page, audio, ...touch, launch, relaunch: launch });
  },
});
