import { cp } from 'node:fs/promises';
import { serveFolder } from '../scripts/tools/serveFolder.js';
import { DIST, expect, test } from './support/fixtures.js';
import { AUDIBLE_LEVEL } from './support/listen.js';

async function expectAKeyToSound(app) {
  const lift = await app.holdKeys([60]);
  await expect.poll(app.audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
  await lift();
}

test('a copy of the build plays from a subpath of a static server', async ({ app, guard }) => {
  await cp(DIST, test.info().outputPath('www/music/my synth'), { recursive: true });
  const server = await serveFolder(test.info().outputPath('www'));
  guard.origins = [new URL(server.url).origin];
  await app.launch({ url: `${server.url}music/my synth/` });
  await expectAKeyToSound(app);
  server.close();
});

test('an interruption is shown, and Enter resumes', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => window.audioTap.context.suspend());
  await expect(page.getByText('Sound paused')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('audio-gate')).toBeHidden();
  await expectAKeyToSound(app);
});

test('when audio is lost the app says so, and trying again restores the sound', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.evaluate(() => window.audioTap.context.close());
  await expect(page.getByText('stopped unexpectedly')).toBeVisible();
  await app.tap('power');
  await expect(page.getByTestId('audio-gate')).toBeHidden();
  await expectAKeyToSound(app);
});

test('a browser with no AudioWorklet is told why it stays silent', async ({ page, site }) => {
  await page.addInitScript(() => delete window.AudioWorkletNode);
  await page.goto(site.url);
  await expect(page.getByText('has no AudioWorklet')).toBeVisible();
});

test('a page on plain http is told why it stays silent', async ({ page, site, guard }) => {
  // The name is never looked up: the test answers for it.
  const url = 'http://plain.test/';
  guard.origins = [new URL(url).origin];
  await page.route(`${url}**`, async (route) => {
    const response = await route.fetch({ url: route.request().url().replace(url, site.url) });
    await route.fulfill({ response });
  });
  await page.goto(url);
  await expect(page.getByText('only on secure pages')).toBeVisible();
});
