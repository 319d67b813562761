import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getManifest } from 'workbox-build';
import { bundle } from './bundle.js';

const HASH_IN_NAME = /[-.][\da-f]{32}[.@]/;

/** Writes the service worker that keeps every file of `webAppFolder` for use with no network. */
export async function buildServiceWorker(webAppFolder, outFolder) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: webAppFolder,
    globPatterns: ['**/*'],
    // By default Workbox skips node_modules, which is in the path of Metro's fonts.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: HASH_IN_NAME,
    maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  // With these, a browser refuses the whole update while a server has part of another build.
  const files = manifestEntries.map((entry) => {
    const hash = createHash('sha256').update(readFileSync(path.join(webAppFolder, entry.url)));
    return { ...entry, integrity: `sha256-${hash.digest('base64')}` };
  });
  const define = { APP_FILES: JSON.stringify(files) };
  await writeFile(
    path.join(outFolder, 'serviceWorker.js'),
    await bundle('src/services/offline/serviceWorker.js', { define })
  );
}
