import { Builder } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { run } from '../../scripts/tools/run.js';

async function findMiniBrowser() {
  const files = await run('dpkg-query', ['--search', '*/webkit2gtk-4.1/MiniBrowser'], {
    quiet: true,
  });
  return files.trim().split(' ').at(-1);
}

/**
 * WebKitGTK's MiniBrowser, which has no networking of its own, over WebDriver. `allowsAutoplay` is
 * what `mediaPlaybackRequiresUserAction={false}` does in the phone's WebView.
 */
export async function openWebKit(desktop, { width, height }, { allowsAutoplay }) {
  const port = await findFreePort('127.0.0.1');
  const server = `http://127.0.0.1:${port}`;
  const driverCommand = ['WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`];
  desktop.start('xvfb-run', ['--auto-servernum', 'dbus-run-session', '--', ...driverCommand]);
  await waitForServer(server, 60_000);

  const args = ['--automation', `--autoplay-policy=${allowsAutoplay ? 'allow' : 'deny'}`];
  const driver = await new Builder()
    .disableEnvironmentOverrides()
    .usingServer(server)
    .withCapabilities({
      browserName: 'MiniBrowser',
      'webkitgtk:browserOptions': { binary: await findMiniBrowser(), args },
    })
    .build();
  const toolbarHeight = await driver.executeScript(() => outerHeight - innerHeight);
  const frame = driver.manage().window();
  await frame.setRect({ width, height: height + toolbarHeight });

  const mouseAt = ({ x, y }) => driver.actions({ async: true }).move({ x, y, duration: 0 });

  return {
    goto: (url) => driver.get(url),
    evaluate: (script, argument) => driver.executeScript(script, argument),
    press: (point) => mouseAt(point).press().perform(),
    release: () => driver.actions({ async: true }).release().perform(),
    tap: (point) => mouseAt(point).press().release().perform(),
    type: (text) => driver.switchTo().activeElement().sendKeys(text),
    screenshot: async () => Buffer.from(await driver.takeScreenshot(), 'base64'),
    close: () => driver.quit(),
  };
}
