import { expect } from '@playwright/test';
import { AUDIBLE_LEVEL } from './listen.js';

export async function expectAKeyToSound(app) {
  const lift = await app.holdKeys([60]);
  await expect.poll(app.audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
  await lift();
}
