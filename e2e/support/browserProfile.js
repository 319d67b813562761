// More tabs, and a Chromium of a test's own whose storage is on disk.
import { chromium, expect } from '@playwright/test';
import config from '../../playwright.config.js';
import { attachTouch } from './touch.js';

/** Opens the app in a new tab and turns it on. `prepare` is given the page first. */
export async function openTab(context, url, prepare) {
  const page = await context.newPage();
  const tab = { page, ...(await attachTouch(page)) };
  await prepare?.(page);
  await page.goto(url);
  await tab.tap('power');
  await expect(page.getByTestId('audio-gate')).toBeHidden();
  return tab;
}

/** Starts Chromium on the profile in `folder`, with one tab. `kill` gives it no chance to write. */
export async function openProfile(folder, url, prepare) {
  const { launchOptions, viewport, hasTouch, locale } = config.use;
  const context = await chromium.launchPersistentContext(folder, {
    ...launchOptions,
    viewport,
    hasTouch,
    locale,
  });
  const tab = await openTab(context, url, prepare);
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type === 'browser');

  async function kill() {
    const closed = context.waitForEvent('close');
    // Playwright starts it in a process group of its own, which holds its storage service too.
    process.kill(process.platform === 'win32' ? id : -id, 'SIGKILL');
    await closed;
  }
  return { ...tab, context, kill };
}
