// For other or longer runs: TOUCH_SEED=7 TOUCH_BURSTS=30 npx playwright test e2e/randomTouch.spec.js
import { Random } from '../src/engine/dsp/random.js';
import { expect, test } from './support/fixtures.js';
import { AUDIBLE_LEVEL } from './support/listen.js';

const SEED = Number(process.env.TOUCH_SEED ?? 1);
const BURSTS = Number(process.env.TOUCH_BURSTS ?? 9);
const GESTURES_PER_BURST = 25;
const TILES = 'filters matrix sequencer oscillators effects layers lfos envelopes tweaks'.split(
  ' '
);
const HEADER_POINTS = 44;
const DIALOG = '[aria-modal=true]';

async function playBurst({ page, ...touch }, random) {
  const { width, height } = page.viewportSize();
  const anywhere = () => ({ x: random() * width, y: random() * height });
  const inHeader = () => ({ x: random() * width, y: HEADER_POINTS / 2 });
  const tap = (point) => touch.tapQuickly(point);
  const drag = async (during) => {
    const finger = await touch.down(anywhere());
    await finger.moveTo(anywhere(), { steps: 1 });
    await during?.();
    await finger.moveTo(anywhere(), { steps: 1 });
    await finger.up();
  };
  const gestures = [
    () => tap(anywhere()),
    () => tap(anywhere()),
    () => touch.tapQuickly(...Array(2).fill(anywhere())),
    () => touch.tapQuickly(anywhere(), inHeader()),
    () => drag(),
    () => drag(() => tap(random() < 0.3 ? inHeader() : anywhere())),
    () => drag(drag),
  ];
  for (let count = 0; count < GESTURES_PER_BURST; count++) {
    await gestures[Math.floor(random() * gestures.length)]();
  }
  // When a second finger moves and lifts during a scroll, Chromium can list it as still down, and
  // sends no pointer events until its id is used again. Two fingers on the bare chassis do that.
  const first = await touch.down({ x: 1, y: 1 });
  await tap({ x: 1, y: HEADER_POINTS / 2 });
  await first.up();
}

/** Leaves as a user would. Escape is pressed only for a dialog that can be seen. */
async function returnToMainPanel(page) {
  await expect(async () => {
    const back = page.getByTestId('back');
    if (await page.locator(DIALOG).last().isVisible()) await page.keyboard.press('Escape');
    else if (await back.isVisible()) await back.tap({ timeout: 1000 });
    expect(await page.locator(DIALOG).count()).toBe(0);
    expect(await back.count()).toBe(0);
    await page.getByTestId('tile-layers').tap({ trial: true, timeout: 1000 });
  }).toPass({ intervals: [50], timeout: 20_000 });
}

/** The bursts may have silenced the patch or left notes running, so this starts from a new one. */
async function expectAKeyToSound({ page, audio, tap, down }) {
  const isDirty = await page.getByTestId('dirty').isVisible();
  await tap('browse');
  await tap('new');
  if (isDirty) await tap('prompt-discard');
  await expect(page.getByTestId('browser')).toHaveCount(0);
  await page.getByTestId('play').press('Shift+Enter');
  await expect.poll(() => audio.level(0.05)).toBeLessThan(AUDIBLE_LEVEL / 2);
  const finger = await down(page.getByTestId(/^key-/).nth(13), { y: 0.8 });
  await expect.poll(() => audio.level(0.05)).toBeGreaterThan(AUDIBLE_LEVEL);
  await finger.up();
}

test('after bursts of random touches, Back reaches the main panel and a key sounds', async ({
  app,
  page,
}) => {
  test.setTimeout(BURSTS * 20_000);
  const noise = new Random(SEED);
  await app.launch();
  for (let burst = 0; burst < BURSTS; burst++) {
    await app.tap(`tile-${TILES[burst % TILES.length]}`);
    await playBurst(app, () => noise.unipolar());
    await returnToMainPanel(page);
    await expect(page.locator('[data-down=true]')).toHaveCount(0);
    await expectAKeyToSound(app);
  }
});
