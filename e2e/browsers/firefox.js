import path from 'node:path';
import { launch } from 'puppeteer-core';

// With no name to look up, Firefox's updates, lists and reports have nowhere to go.
const NO_BACKGROUND_NETWORKING = {
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'dom.push.connection.enabled': false,
};

/** Debian's Firefox, over WebDriver BiDi. webkit.js returns the same members. */
export async function openFirefox(desktop, viewport) {
  const browser = await launch({
    browser: 'firefox',
    executablePath: '/usr/bin/firefox-esr',
    userDataDir: path.join(desktop.home, 'profile'),
    env: desktop.env,
    extraPrefsFirefox: NO_BACKGROUND_NETWORKING,
    defaultViewport: viewport,
    timeout: 90_000,
  });
  const page = await browser.newPage();

  return {
    goto: (url) => page.goto(url),
    evaluate: (script, argument) => page.evaluate(script, argument),
    async press({ x, y }) {
      await page.touchscreen.touchStart(x, y);
    },
    release: () => page.touchscreen.touchEnd(),
    tap: ({ x, y }) => page.touchscreen.tap(x, y),
    type: (text) => page.keyboard.type(text),
    screenshot: () => page.screenshot(),
    close: () => browser.close(),
  };
}
