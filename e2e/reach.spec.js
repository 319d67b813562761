import { expect, test } from './support/fixtures.js';
import { findControlsOutOfReach } from './support/reach.js';
import { walkThroughApp } from './support/walk.js';

// What a browser's toolbars leave of a large and a small phone.
const VIEWPORTS = [
  { width: 844, height: 300 },
  { width: 667, height: 331 },
];

test('no control is out of reach under a browser’s toolbars', async ({ page, site, touch }) => {
  await walkThroughApp({ page, site, touch }, async (shown) => {
    // Each stop starts at the size at which the last one ended.
    for (const viewport of VIEWPORTS.reverse()) {
      await page.setViewportSize(viewport);
      // Displays are drawn a frame after they are measured.
      await page.evaluate(async () => {
        for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
      });
      const message = `${shown} at ${viewport.width}×${viewport.height}`;
      await expect.soft
        .poll(() => page.evaluate(findControlsOutOfReach), { message, timeout: 3000 })
        .toEqual([]);
    }
  });
});
