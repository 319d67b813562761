import { rms } from '../src/engine/testing/measure.js';
import { expect, test } from './support/fixtures.js';
import { loadInitialPatch } from './support/library.js';
import { AUDIBLE_LEVEL, findNote, noteAmplitude, SILENT_LEVEL } from './support/listen.js';

const expectNote = (app, note) =>
  expect.poll(async () => findNote(await app.audio.capture(0.2))).toBe(note);

const expectSilence = (app) => expect.poll(() => app.audio.level()).toBeLessThan(SILENT_LEVEL);

test.beforeEach(async ({ app }) => {
  await app.launch();
  await loadInitialPatch(app);
});

test('fingers play chords, dynamics and glissandos, and a cancel ends them', async ({
  app,
  page,
}) => {
  await app.holdKeys([60, 64, 67]);
  await expect(page.locator('[data-down=true]')).toHaveCount(3);
  const chord = await app.audio.capture(0.7);
  for (const note of [60, 64, 67])
    expect(noteAmplitude(chord, note)).toBeGreaterThan(AUDIBLE_LEVEL);
  expect(noteAmplitude(chord, 62)).toBeLessThan(noteAmplitude(chord, 60) / 30);
  await app.cancel();
  await expectSilence(app);
  await expect(page.locator('[data-down=true]')).toHaveCount(0);

  const levels = [];
  for (const y of [0.1, 0.95]) {
    const finger = await app.down('key-48', { y });
    await expectNote(app, 48);
    levels.push(rms(await app.audio.capture(0.2)));
    await finger.up();
    await expectSilence(app);
  }
  expect(levels[1]).toBeGreaterThan(levels[0] * 1.5);

  await app.audio.clearEvents();
  const finger = await app.down('key-48', { y: 0.8 });
  await finger.moveTo('key-53', { at: { y: 0.8 }, steps: 12 });
  await expectNote(app, 53);
  await finger.up();
  await expectSilence(app);
  expect((await app.audio.events('noteOn')).map(({ note }) => note)).toEqual([48, 50, 52, 53]);
});

test('a note ends across an octave shift, by finger or computer key', async ({ app, page }) => {
  const finger = await app.down('key-48', { y: 0.8 });
  await app.tap('octave-up');
  await expect(page.getByTestId('key-84')).toBeVisible();
  await finger.moveBy(3, 0);
  await expectNote(app, 48);
  await finger.up();
  await expectSilence(app);

  await page.keyboard.down('a');
  await expectNote(app, 60);
  await page.keyboard.press('z');
  await page.keyboard.up('a');
  await expectSilence(app);

  await page.keyboard.down('w');
  await expectNote(app, 49);
  await page.evaluate(() => window.dispatchEvent(new Event('blur')));
  await expectSilence(app);
  await page.keyboard.up('w');

  await app.tap('tempo');
  await expect(page.getByTestId('value-input')).toBeFocused();
  await page.keyboard.down('d');
  await expect(page.getByTestId('value-input')).toHaveValue(/d/);
  await expect(page.locator('[data-down=true]')).toHaveCount(0);
});

test('tiles, knobs and the wheel all work while keys are held', async ({ app, page }) => {
  const brightness = async () => {
    const samples = await app.audio.capture(0.2);
    return noteAmplitude(samples, 48 + 48) / noteAmplitude(samples, 48);
  };
  const lift = await app.holdKeys([48]);
  await app.tap('tile-filters');
  await expectNote(app, 48);
  const open = await brightness();

  const wheel = await app.down('mod-wheel');
  const cutoff = await app.down('layers.0.filters.0.cutoff');
  await cutoff.moveBy(0, 125);
  await wheel.moveBy(0, -90);
  await cutoff.up();
  await wheel.up();
  await expect(page.getByTestId('mod-wheel')).toHaveAttribute('aria-valuetext', '100%');
  await expect.poll(brightness).toBeLessThan(open / 4);
  await expectNote(app, 48);
  await lift();
  await expectSilence(app);
});

test('Hold latches a note, and a long press on Play ends it', async ({ app, page }) => {
  await app.tap('hold');
  await expect(page.getByTestId('hold')).toBeChecked();
  await app.tap('key-55', { y: 0.8 });
  expect(rms((await app.audio.capture(0.6)).slice(-4800))).toBeGreaterThan(AUDIBLE_LEVEL);
  const finger = await app.down('play');
  await expect(page.getByTestId('toast')).toHaveText('All notes stopped');
  await finger.up();
  await expectSilence(app);
  await expect(page.getByTestId('play')).toHaveAccessibleName('Play');
});
