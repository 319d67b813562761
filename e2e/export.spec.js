import { readFile } from 'node:fs/promises';
import { rms } from '../src/engine/testing/measure.js';
import { createInitPreset } from '../src/preset/index.js';
import { renderInWebView } from '../src/services/export/renderInWebView.js';
import { readMidi, readWav } from '../src/services/export/testing/readFiles.js';
import config from '../playwright.config.js';
import { expect, test } from './support/fixtures.js';
import { relaunch, userPreset } from './support/library.js';
import { AUDIBLE_LEVEL } from './support/listen.js';
import { connectPhone } from './support/phone.js';
import { startWithPreset } from './support/storedPreset.js';

const { launchOptions } = config.use;
const args = [...launchOptions.args, '--autoplay-policy=no-user-gesture-required'];
test.use({ launchOptions: { ...launchOptions, args } });

test('the loop downloads as WAV and MIDI while it plays, and a long one can be cancelled', async ({
  app,
  page,
}) => {
  await startWithPreset(page, {
    ...userPreset('line', 'AC/DC: line?'),
    playMode: 'seq',
    tempo: 100,
  });
  await relaunch(app);
  for (const control of [
    'tile-sequencer',
    'play',
    'pattern-settings',
    'export-passes',
    'export-passes-2',
  ])
    await app.tap(control);

  async function download(format) {
    const started = page.waitForEvent('download');
    await app.tap(`export-${format}`);
    const file = await started;
    return [file.suggestedFilename(), await readFile(await file.path())];
  }
  const [wavName, wav] = await download('wav');
  expect([wavName, readWav(wav).left.length]).toEqual(['AC_DC_ line_.wav', 4.8 * 48000]);
  const [midiName, midi] = await download('midi');
  expect([midiName, readMidi(midi).notes.length]).toEqual(['AC_DC_ line_.mid', 32]);
  await expect.poll(() => app.audio.level(0.2)).toBeGreaterThan(AUDIBLE_LEVEL);

  let lateDownloads = 0;
  page.on('download', () => lateDownloads++);
  for (const control of [
    'seq.rate',
    'seq.rate-1/1',
    'export-passes',
    'export-passes-8',
    'export-wav',
  ])
    await app.tap(control);
  await expect(page.getByTestId('toast')).toContainText('would last 5:08');
  for (const control of ['export-passes', 'export-passes-4', 'export-wav', 'export-cancel'])
    await app.tap(control);
  await expect(page.getByTestId('export-wav')).toBeVisible();
  expect(lateDownloads).toBe(0);
});

test('a phone’s WebView renders the file and hands it over the bridge', async ({ page, guard }) => {
  const { link } = await connectPhone({ page, guard });
  const job = {
    format: 'wav',
    patch: { ...createInitPreset(), playMode: 'seq' },
    tempo: 120,
    passes: 1,
  };
  const progress = [];
  const { signal } = new AbortController();
  const { left } = readWav(
    await renderInWebView(link, job, { signal, onProgress: (share) => progress.push(share) })
  );
  expect(left.length).toBe(96000);
  expect(rms(left.subarray(-6000))).toBeCloseTo(rms(left.subarray(0, 6000)), 2);
  expect(rms(left)).toBeGreaterThan(AUDIBLE_LEVEL);
  expect(progress.length).toBeGreaterThan(0);

  const lost = renderInWebView(link, job, { signal, onProgress: () => {} });
  link.fail('crashed');
  await expect(lost).rejects.toThrow('lost');
});
