import { expect } from '@playwright/test';
import { rms, SAMPLE_RATE } from '../../src/engine/testing/measure.js';
import { createInitPreset } from '../../src/preset/index.js';
import { readWav } from '../../src/services/export/testing/readFiles.js';
import { readStored } from '../support/library.js';
import { AUDIBLE_LEVEL, findOnsets } from '../support/listen.js';
import { midi } from '../support/pluginFixtures.js';
import { startPlaying, stepFramesAt } from '../support/sequencerLine.js';
import { expectConcertA, test } from './fixtures.js';

const NAME = 'Night line';
const STEP_FRAMES = stepFramesAt(120);
const MILLISECOND_FRAMES = SAMPLE_RATE / 1000;

async function tapEach(app, ...targets) {
  for (const target of targets) await app.tap(target);
}

async function powerOn(app, url) {
  await app.page.goto(url);
  await app.tap('power');
}

async function expectSixteenStepsInTime(app) {
  const firstFrame = await startPlaying(app);
  const samples = await app.audio.read(firstFrame - STEP_FRAMES / 2, 2);
  const onsets = findOnsets(samples);
  expect(onsets).toHaveLength(16);
  const errors = onsets.map((frame, step) => Math.abs(frame - onsets[0] - step * STEP_FRAMES));
  expect(Math.max(...errors)).toBeLessThan(MILLISECOND_FRAMES);
  await app.picture('sequencer');
  await app.tap('play');
}

test('a line is played, saved, found again and exported', async ({ app, site }) => {
  await test.step('power on', async () => {
    await powerOn(app, site.url);
    await tapEach(app, 'tour-skip');
    await app.see('tile-sequencer');
    await app.picture('main');
  });

  await test.step('the A key sounds at 440 Hz', async () => {
    await tapEach(app, 'browse', 'new');
    const lift = await app.holdKey(69);
    await expectConcertA(app);
    await lift();
    await expect.poll(app.audio.level).toBe(0);
  });

  await test.step('a sequence keeps time', async () => {
    // A short release leaves silence between the steps.
    await tapEach(app, 'tile-envelopes', 'layers.0.ampEnv.release-value');
    await app.see('value-input');
    await app.page.type('5');
    await tapEach(app, 'value-confirm', 'back', 'tile-sequencer', 'begin-seq');
    await expectSixteenStepsInTime(app);
  });

  await test.step('save', async () => {
    await tapEach(app, 'back', 'save');
    await app.see('save-name');
    await app.page.type(NAME);
    await app.tap('save-confirm');
    await expect.poll(() => app.textOf('preset-name')).toBe(NAME);
    const stored = Object.values(await readStored(app.page, 'preset:'));
    expect(stored.map((text) => JSON.parse(text).name)).toEqual([NAME]);
  });

  await test.step('reload with the server stopped, and find it', async () => {
    await app.page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
    site.close();
    await powerOn(app, `${site.url}?again`);
    await tapEach(app, 'browse', 'tab-factory');
    await app.see('preset-factory-first-light');
    await app.picture('browser');
    await tapEach(app, 'tab-user', `[aria-label^="${NAME},"]`, 'back', 'tile-sequencer');
    await expectSixteenStepsInTime(app);
  });

  await test.step('export a WAV of the exact length', async () => {
    await tapEach(app, 'pattern-settings', 'export-wav');
    const { name, base64 } = await app.page.waitForFunction(() => window.download);
    const { left } = readWav(Buffer.from(base64, 'base64'));
    expect([name, left.length]).toEqual([`${NAME}.wav`, 16 * STEP_FRAMES]);
    expect(rms(left)).toBeGreaterThan(AUDIBLE_LEVEL);
  });

  await test.step('leave straight after an edit, and find that too', async () => {
    await app.tap('playMode-arp');
    await powerOn(app, `${site.url}?once-more`);
    await app.tap('tile-sequencer');
    await app.see('arp.mode-up');
  });
});

test('the plug-in plays a note in the demo host', async ({ app, site }) => {
  await app.page.goto(`${site.url}plugin-host/`);
  await app.page.waitForFunction(() => Boolean(window.host));
  await app.tap('#status');
  await app.page.waitForFunction(() => window.host.context.state === 'running');

  await app.page.evaluate(
    async ([state, event]) => {
      await window.host.plugin.audioNode.setState(state);
      window.host.plugin.audioNode.scheduleEvents(event);
    },
    [createInitPreset(), midi(0, 0x90, 69, 100)]
  );
  await expectConcertA(app);
  await app.page.waitForFunction(() => {
    const panel = document.querySelector('#panel iframe').contentDocument;
    return panel.querySelector('[data-testid=preset-name]')?.textContent === 'Init';
  });
});
