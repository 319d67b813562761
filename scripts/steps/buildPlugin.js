import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { inProject } from '../tools/project.js';
import { bundle } from './bundle.js';

// The SDK sends its classes to the audio thread as text, so `keepNames` must stay off.
const MODULE = { format: 'esm', target: 'es2022' };

/**
 * Writes `plugin/`, which stands alone and has the web app as its panel, and `plugin-host/`,
 * a page to try it in.
 */
export async function buildPlugin(webAppFolder, outFolder) {
  const plugin = (name) => path.join(outFolder, 'plugin', name);
  const host = (name) => path.join(outFolder, 'plugin-host', name);
  const define = {
    PROCESSOR_SOURCE: JSON.stringify(await bundle('src/plugin/processor.worklet.js')),
    PANEL_HTML: JSON.stringify(await readFile(path.join(webAppFolder, 'index.html'), 'utf8')),
  };
  await cp(webAppFolder, plugin('panel'), { recursive: true });
  await cp(inProject('src/plugin/descriptor.json'), plugin('descriptor.json'));
  await cp(inProject('assets/plugin-thumbnail.png'), plugin('thumbnail.png'));
  await writeFile(plugin('index.js'), await bundle('src/plugin/index.js', { ...MODULE, define }));
  await mkdir(host('.'));
  await cp(inProject('src/plugin/demo/index.html'), host('index.html'));
  await writeFile(host('host.js'), await bundle('src/plugin/demo/host.js', MODULE));
}
