import { build } from 'esbuild';
import { PROJECT_ROOT } from '../tools/project.js';

/** Bundles one entry file and returns the script's text. */
export async function bundle(entry, options) {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [entry],
    bundle: true,
    write: false,
    minify: true,
    format: 'iife',
    target: ['chrome100', 'safari16'],
    logLevel: 'silent',
    ...options,
  });
  return outputFiles[0].text;
}
