import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import config from '../../playwright.config.js';
import { centsBetween } from '../../src/engine/testing/measure.js';
import { listenToTap } from '../support/audioTap.js';
import { AUDIBLE_LEVEL, findPitchHz } from '../support/listen.js';
import { openDesktop } from './desktop.js';
import { openFirefox } from './firefox.js';
import { serveSite } from './site.js';
import { openWebKit } from './webkit.js';

const BROWSERS = { firefox: openFirefox, webkit: openWebKit };

/** Runs in the page: a point on the element, once that is still and nothing covers it. */
async function findPoint({ selector, down }) {
  const element = [...document.querySelectorAll(selector)].findLast((each) => each.offsetWidth);
  if (!element || element.closest('[aria-disabled=true]')) return null;
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const before = JSON.stringify(element.getBoundingClientRect());
  // Frames are counted, since a busy page can stand still for long in the middle of a zoom.
  for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  const box = element.getBoundingClientRect();
  const [x, y] = [box.x + box.width / 2, box.y + box.height * down].map(Math.round);
  const isReady =
    before === JSON.stringify(box) && element.contains(document.elementFromPoint(x, y));
  return isReady ? { x, y } : null;
}

const selectorOf = (target) => (/^[#[]/.test(target) ? target : `[data-testid="${target}"]`);

/** What a journey does in either browser. A target is a testID, or a selector from `#` or `[`. */
function createApp(browser) {
  async function waitForFunction(script, argument) {
    let result;
    const check = async () => (result = await browser.evaluate(script, argument));
    const message = `waiting for ${JSON.stringify(argument) ?? script}`;
    await expect.poll(check, { message, intervals: [50] }).toBeTruthy();
    return result;
  }
  const page = { ...browser, waitForFunction };
  const pointOf = (target, down = 0.5) =>
    waitForFunction(findPoint, { selector: selectorOf(target), down });

  return {
    page,
    audio: listenToTap(page),
    see: pointOf,
    tap: async (target) => browser.tap(await pointOf(target)),
    /** Returns the function that lifts the key. */
    async holdKey(note) {
      await browser.press(await pointOf(`key-${note}`, 0.8));
      return browser.release;
    },
    textOf: (target) =>
      browser.evaluate((wanted) => document.querySelector(wanted)?.textContent, selectorOf(target)),
    picture: async (name) =>
      writeFile(base.info().outputPath(`${name}.png`), await browser.screenshot()),
  };
}

export const test = base.extend({
  allowsAutoplay: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  desktop: async ({}, provide, testInfo) => {
    const desktop = await openDesktop();
    await provide(desktop);
    await desktop.close();
    await writeFile(testInfo.outputPath('output.log'), desktop.readOutput());
  },

  site: async ({ desktop }, provide) => {
    const site = await serveSite(path.join(desktop.home, 'site'));
    await provide(site);
    site.close();
  },

  /** Fails any test in which a page warns, throws or fails to load a file. */
  app: async ({ desktop, allowsAutoplay }, provide, testInfo) => {
    const open = BROWSERS[testInfo.project.name];
    const browser = await open(desktop, config.use.viewport, { allowsAutoplay });
    const app = createApp(browser);
    await provide(app);
    try {
      await app.picture('last');
      expect(JSON.parse(await browser.evaluate(() => sessionStorage.faults ?? '[]'))).toEqual([]);
    } finally {
      await browser.close();
    }
  },
});

export async function expectConcertA({ audio }) {
  await expect.poll(audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
  const hertz = findPitchHz(await audio.capture(0.5));
  expect(Math.abs(centsBetween(hertz, 440)), `cents from 440 to ${hertz} Hz`).toBeLessThan(1);
}
