import { expect, test } from './support/fixtures.js';
import { expectAKeyToSound } from './support/keys.js';

test('an interruption is shown, and Enter resumes', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => window.audioTap.context.suspend());
  await expect(page.getByText('Sound paused')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('audio-gate')).toBeHidden();
  await expectAKeyToSound(app);
});

test('a context that is stuck, running or paused, gets a way back', async ({ app, page }) => {
  await app.launch();
  // As WebKit's can: it says "running", and its clock stands still even after a nudge.
  await page.evaluate(() => {
    const { context } = window.audioTap;
    Object.defineProperty(context, 'currentTime', { value: context.currentTime });
    context.addEventListener('statechange', () => (window.states ??= []).push(context.state));
  });
  await expect(page.getByText('did not start it again')).toBeVisible();
  expect(await page.evaluate(() => window.states)).toContain('running');
  await app.tap('power');
  await expect(page.getByTestId('audio-gate')).toBeHidden();

  await page.evaluate(() => {
    window.audioTap.context.resume = () => new Promise(() => {});
    return window.audioTap.context.suspend();
  });
  await app.tap('power');
  await app.tap('power');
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
