import { expect, test } from './support/fixtures.js';

// For each step, a control that it must light.
const LIT = [
  'key-60',
  'browse',
  'layer-b',
  'tile-filters',
  'tile-matrix',
  'tile-sequencer',
  'play',
  'tile-tweaks',
  'undo',
  'save',
];

const overlaps = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

async function expectKeysToPlay({ page, audio, holdKeys }) {
  await expect(page.getByTestId('tour-keys')).toBeVisible();
  const lift = await holdKeys([60]);
  await expect
    .poll(() => audio.events('noteOn'))
    .toContainEqual(expect.objectContaining({ note: 60 }));
  await lift();
  await expect(page.getByTestId('key-60')).toHaveAttribute('data-down', 'false');
}

test('the tour lights each part, is offered once, and restarts from Settings', async ({
  app,
  page,
}) => {
  const boxOf = (testID) => page.getByTestId(testID).boundingBox();
  await page.setViewportSize({ width: 667, height: 375 });
  await app.launch({ skipTour: false });

  for (const [index, part] of LIT.entries()) {
    await app.tap('tour-next');
    await expect(page.getByTestId('tour-progress')).toHaveText(`${index + 1}/10`);
    await expect(async () => {
      const [highlight, card, target] = await Promise.all(
        ['tour-highlight', 'tour-card', part].map(boxOf)
      );
      expect([overlaps(highlight, target), overlaps(card, highlight)]).toEqual([true, false]);
    }).toPass({ timeout: 10_000 });
    await expect(page.getByTestId('tour-card')).toBeInViewport({ ratio: 1 });
    if (index === 0) await expectKeysToPlay(app);
  }
  await app.tap('tour-back');
  await expect(page.getByTestId('tour-progress')).toHaveText('9/10');
  await page.getByTestId('tour-next').press('Enter');
  // What is lit answers a tap, by going on.
  await app.tap('tour-lit');
  await expect(page.getByTestId('tour-card')).toBeHidden();

  await app.relaunch({ skipTour: false });
  await app.tap('tile-filters');
  await app.tap('settings');
  await expect(page.getByTestId('tour-card')).toBeHidden();
  await app.tap('tour-restart');
  await app.tap('tour-next');
  await expect(page.getByTestId('tour-progress')).toHaveText('1/10');
  await expect(page.getByTestId('screen-Filters')).toBeHidden();
  await app.tap('tour-skip');
  const nextTile = await app.pointOf('tile-lfos');
  await app.tap('tile-layers');
  await expect(page.getByTestId('screen-Layers')).toBeVisible();

  // A tile answers while the last section is still zooming back into its own.
  await app.tap('back');
  await expect(page.getByTestId('back')).toBeHidden();
  await app.tap(nextTile);
  await expect(page.getByTestId('screen-Lfos')).toBeVisible();
});
