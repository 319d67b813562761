import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { inProject } from '../tools/project.js';
import { bundle } from './bundle.js';

// A bundler may be reading the file, so it is replaced in one move, and only if it differs.
async function writeGenerated(name, text) {
  const file = inProject('generated', name);
  const json = JSON.stringify(text);
  if (json === (await readFile(file, 'utf8').catch(() => null))) return;
  const partial = `${file}.${process.pid}.partial`;
  await mkdir(inProject('generated'), { recursive: true });
  await writeFile(partial, json);
  await rename(partial, file);
}

/** Writes the scripts that run outside Metro's bundle as JSON strings, which the app imports. */
export async function generateAudioScripts() {
  await writeGenerated('worklet.json', await bundle('src/services/audio/processor.worklet.js'));
  // Node takes the `main` of `wavefile`, whose exports differ from its `module`'s.
  const worker = await bundle('src/services/export/export.worker.js', { mainFields: ['main'] });
  await writeGenerated('exportWorker.json', worker);
  // esbuild escapes any `</script` in the text.
  const script = await bundle('src/services/audio/webViewPage.js');
  await writeGenerated(
    'webViewPage.json',
    `<!doctype html><meta charset="utf-8"><title>Twinlayer engine</title><link rel="icon" href="data:,"><script>${script}</script>`
  );
}
