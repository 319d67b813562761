// Working the share menu, in the app or in the plug-in's panel.
import { readFile } from 'node:fs/promises';
import range from 'lodash/range.js';
import { loadFactoryPresets } from '../../src/preset/factory.js';

/** As many different user presets as asked for, with the sounds of the factory's. */
export function createLibrary(count) {
  const sounds = loadFactoryPresets();
  return range(count).map((index) => ({
    ...sounds[index % sounds.length],
    id: `user-${index}`,
    name: `${sounds[index % sounds.length].name} ${index}`,
    origin: 'user',
  }));
}

export const asFile = (name, value) => ({
  name,
  mimeType: 'application/json',
  buffer: Buffer.from(JSON.stringify(value)),
});

/** `panel` is the page, or the plug-in's frame. Its browser must be open. */
export async function exportFile({ page, tap, panel = page }, testID) {
  await tap(panel.getByTestId('share'));
  const downloading = page.waitForEvent('download');
  await tap(panel.getByTestId(testID));
  const download = await downloading;
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/json', buffer };
}

export async function chooseFiles({ page, tap, panel = page }, files) {
  await tap(panel.getByTestId('share'));
  const choosing = page.waitForEvent('filechooser');
  await tap(panel.getByTestId('import'));
  await (await choosing).setFiles(files);
}

/** Waits for an import's report and closes it. Returns how many were added, skipped, unreadable. */
export async function takeCounts({ page, tap, panel = page }) {
  const counts = await Promise.all(
    ['added', 'skipped', 'unreadable'].map((kind) =>
      panel.getByTestId(`import-${kind}`).textContent()
    )
  );
  await tap(panel.getByTestId('transfer-close'));
  return counts.map(Number);
}
