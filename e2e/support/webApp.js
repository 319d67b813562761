import { cp } from 'node:fs/promises';
import path from 'node:path';
import { DIST } from './fixtures.js';

export const PLUGIN_FOLDERS = ['plugin', 'plugin-host'];

/** Copies the part of the build that a service worker is made from. */
export function copyWebApp(folder) {
  const others = [...PLUGIN_FOLDERS, 'serviceWorker.js'];
  const filter = (file) => !others.includes(path.relative(DIST, file));
  return cp(DIST, folder, { recursive: true, filter });
}
