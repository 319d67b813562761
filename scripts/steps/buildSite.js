import { existsSync, readFileSync } from 'node:fs';
import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { hashFiles } from '../tools/hashFiles.js';
import { listFiles } from '../tools/listFiles.js';
import { inProject } from '../tools/project.js';
import { buildPlugin } from './buildPlugin.js';
import { buildServiceWorker } from './buildServiceWorker.js';
import { exportApp } from './exportApp.js';

const SOURCE_FILES = [
  'App.js',
  'index.js',
  'app.json',
  'app.config.js',
  'metro.config.cjs',
  'package-lock.json',
];
const SOURCE_FOLDERS = ['src', 'assets', 'public', 'scripts/steps'];

// Only these are cleared, so that a mistyped `--out` costs nobody their files.
const BUILT_FOLDERS = ['_expo', 'plugin', 'plugin-host'];

const stampFile = (folder) => path.join(folder, '.source-hash');

const hashSources = () =>
  hashFiles([...SOURCE_FILES.map((name) => inProject(name)), ...SOURCE_FOLDERS.flatMap(listFiles)]);

export function isSiteCurrent(folder) {
  const stamp = stampFile(folder);
  return existsSync(stamp) && readFileSync(stamp, 'utf8') === hashSources();
}

/** Builds the web app into `folder`, with the plug-in inside it. */
export async function buildSite(folder) {
  const sourceHash = hashSources();
  await exportApp(['web'], async (webApp) => {
    for (const stale of [
      stampFile(folder),
      ...BUILT_FOLDERS.map((name) => path.join(folder, name)),
    ]) {
      await rm(stale, { recursive: true, force: true });
    }
    await cp(webApp, folder, { recursive: true });
    await buildPlugin(webApp, folder);
    await buildServiceWorker(webApp, folder);
  });
  await writeFile(stampFile(folder), sourceHash);
}
