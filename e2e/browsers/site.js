import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildServiceWorker } from '../../scripts/steps/buildServiceWorker.js';
import { inProject } from '../../scripts/tools/project.js';
import { serveFolder } from '../../scripts/tools/serveFolder.js';
import { SAMPLE_RATE } from '../../src/engine/testing/measure.js';
import { DIST } from '../support/fixtures.js';
import { installTap } from '../support/tapScript.js';
import { copyWebApp, PLUGIN_FOLDERS } from '../support/webApp.js';
import { keepBridgeMessages, keepDownloads, keepFaults } from './probes.js';

function withProbes(html, ...probes) {
  const calls = [keepFaults, ...probes].map((probe) => `(${probe})(${SAMPLE_RATE});`);
  return html.replace('<script', () => `<script>${calls.join('')}</script><script`);
}

/**
 * Serves a copy of the build, with the phone's page as phone.html. WebKit's driver can't run a
 * script before a page's own, so the probes are written into the pages.
 */
export async function serveSite(folder) {
  async function probe(page, ...probes) {
    const html = await readFile(path.join(DIST, page), 'utf8');
    await writeFile(path.join(folder, page), withProbes(html, ...probes));
  }

  await copyWebApp(folder);
  await probe('index.html', installTap, keepDownloads);
  // The built worker would refuse the changed page.
  await buildServiceWorker(folder, folder);

  for (const name of PLUGIN_FOLDERS) {
    await cp(path.join(DIST, name), path.join(folder, name), { recursive: true });
  }
  await probe('plugin-host/index.html', installTap);

  const phonePage = JSON.parse(await readFile(inProject('generated/webViewPage.json'), 'utf8'));
  await writeFile(
    path.join(folder, 'phone.html'),
    withProbes(phonePage, installTap, keepBridgeMessages)
  );
  return serveFolder(folder);
}
