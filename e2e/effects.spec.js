import {
  decibels,
  noteHz,
  rms,
  spectrum,
  strongestPartial,
} from '../src/engine/testing/measure.js';
import { createEffectSlot, createInitPreset } from '../src/preset/index.js';
import { expect, test } from './support/fixtures.js';
import { AUDIBLE_LEVEL, SILENT_LEVEL } from './support/listen.js';
import { startWithPreset } from './support/storedPreset.js';

const NOTE = 60;

/** Opens the Effects view on a pure sine, so that whatever else is heard is an effect's doing. */
async function openWithEffects(app, effects) {
  const preset = {
    ...createInitPreset(),
    id: 'user-effects',
    name: 'Sine',
    origin: 'user',
    effects,
  };
  preset.layers[0].osc[0].wave = 'sine';
  preset.layers[0].ampEnv.release = 10;
  await startWithPreset(app.page, preset);
  await app.launch({ skipTour: false });
  await app.tap('tile-effects');
}

async function choose(app, slot, algorithm) {
  await app.tap(`effects.${slot}.algorithm`);
  await app.tap(`effects.${slot}.algorithm-${algorithm}`);
  await expect(app.page.getByTestId('options-close')).toBeHidden();
}

async function toggleBypass(app, slot, isBypassed) {
  await app.tap(`effects.${slot}.bypass`);
  await expect(app.page.getByTestId(`effects.${slot}.bypass`)).toBeChecked({ checked: isBypassed });
}

/** Plays the note for at least `seconds` of audio, and returns what is heard after it has ended. */
async function tailOfNote(app, seconds, tailSeconds) {
  const lift = await app.holdKeys([NOTE]);
  await expect.poll(app.audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
  await app.audio.capture(seconds);
  await app.audio.clearEvents();
  await lift();
  await expect.poll(async () => (await app.audio.events('noteOff')).length).toBe(1);
  return (await app.audio.capture(tailSeconds + 0.05)).subarray(2400);
}

/** The strongest partial near a note, since a reverb blurs its pitch. */
const bandLevel = (samples, note) =>
  strongestPartial(spectrum(samples), noteHz(note - 1), noteHz(note + 1)).amplitude;

const expectOrder = (page, names) =>
  expect(page.getByTestId(/^effects\.\d\.algorithm$/)).toHaveText(names);

test('acceptance 12: Effect slots', async ({ app, page }) => {
  // The tremolo is a fast, deep square: it chops whatever comes before it, and nothing after.
  const chopper = createEffectSlot('tremolo', { rate: 10, depth: 1, shape: 1 });
  await openWithEffects(app, [chopper, createEffectSlot('empty'), createEffectSlot('chorus')]);
  await choose(app, 1, 'shimmer');
  await choose(app, 2, 'tapeDelay');
  await expectOrder(page, ['Tremolo', 'Shimmer', 'Tape delay']);

  await test.step('the tape delay alone repeats the note, with no octave', async () => {
    await toggleBypass(app, 1, true);
    const tail = await tailOfNote(app, 0.5, 0.7);
    expect(rms(tail)).toBeGreaterThan(AUDIBLE_LEVEL / 2);
    expect(bandLevel(tail, NOTE + 12)).toBeLessThan(0.01 * bandLevel(tail, NOTE));
    await toggleBypass(app, 2, true);
    await expect.poll(app.audio.level).toBeLessThan(SILENT_LEVEL);
    await toggleBypass(app, 2, false);
    await toggleBypass(app, 1, false);
  });

  /** A fresh tail, and the share of it that lies 30 dB under its average. */
  async function listenToTail() {
    const tail = await tailOfNote(app, 1.2, 1);
    const windows = Array.from({ length: 90 }, (_, i) => tail.subarray(480 * i, 480 * i + 960));
    const dipsDb = windows.map((window) => decibels(rms(window) / rms(tail)));
    return { tail, choppedShare: dipsDb.filter((dipDb) => dipDb < -30).length / dipsDb.length };
  }

  await test.step('Shimmer adds a smooth tail, an octave up', async () => {
    const { tail, choppedShare } = await listenToTail();
    expect(rms(tail)).toBeGreaterThan(AUDIBLE_LEVEL);
    expect(bandLevel(tail, NOTE + 12)).toBeGreaterThan(0.1 * bandLevel(tail, NOTE));
    expect(choppedShare).toBeLessThan(0.05);
  });

  await test.step('dragged to the end, the tremolo chops that tail', async () => {
    await app.drag('effects.0-handle', 'effects.2-handle');
    await expectOrder(page, ['Shimmer', 'Tape delay', 'Tremolo']);
    const { tail, choppedShare } = await listenToTail();
    expect(rms(tail)).toBeGreaterThan(AUDIBLE_LEVEL);
    expect(choppedShare).toBeGreaterThan(0.12);
  });
});

test('arrow keys move an effect, a cancelled drag or a second finger does not, and values are typed in their unit', async ({
  app,
  page,
}) => {
  await openWithEffects(
    app,
    ['hall', 'empty', 'phaser'].map((name) => createEffectSlot(name))
  );
  await page.getByTestId('effects.0-handle').focus();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowRight');
  await expectOrder(page, ['Empty', 'Phaser', 'Hall']);

  const first = await app.down('effects.0-handle');
  await first.moveBy(30, 0, { steps: 2 });
  await app.dragBy('effects.1-handle', 270, 0, { steps: 3 });
  await expectOrder(page, ['Empty', 'Phaser', 'Hall']);
  await first.moveBy(250, 0, { steps: 3 });
  await first.up();
  await expectOrder(page, ['Phaser', 'Empty', 'Hall']);
  await page.getByTestId('effects.1-handle').press('ArrowLeft');

  const finger = await app.down('effects.2-handle');
  await finger.moveBy(-500, 0);
  await app.cancel();
  await app.tap('effects.2.params.0-value');
  await page.getByTestId('value-input').fill('4,5 s');
  await app.tap('value-confirm');
  await expect(page.getByTestId('effects.2.params.0-value')).toHaveText('4.5 s');
  await expectOrder(page, ['Empty', 'Phaser', 'Hall']);
});

test('the picker shows every effect at once on the smallest screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 667, height: 331 });
  await openWithEffects(app, createInitPreset().effects);
  await app.tap('effects.0.algorithm');
  for (const algorithm of ['empty', 'chorus', 'resonator']) {
    await expect(page.getByTestId(`effects.0.algorithm-${algorithm}`)).toBeInViewport({ ratio: 1 });
  }
});
