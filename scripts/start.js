import open from 'open';
import { buildSite, isSiteCurrent } from './steps/buildSite.js';
import { inProject } from './tools/project.js';
import { serveFolder } from './tools/serveFolder.js';

// A browser keeps saved presets by address, port included, so these never change.
const APP = { port: 8473, page: '', allowOtherOrigins: false };
const PLUGIN = { port: 8474, page: 'plugin-host/', allowOtherOrigins: true };

const { page, ...options } = process.argv.includes('--plugin') ? PLUGIN : APP;
const folder = inProject('dist');

const site = await serveFolder(folder, options).catch((error) => {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(
    `Port ${options.port} is taken. If Twinlayer is already running, open ` +
      `http://127.0.0.1:${options.port}/${page}. If not, stop the program that uses the port: ` +
      'your saved presets belong to this address, so Twinlayer does not move to another.'
  );
  process.exit(1);
});

if (!isSiteCurrent(folder)) {
  console.log('Building Twinlayer. The first time takes about a minute.');
  await buildSite(folder);
}

console.log(`Twinlayer is at ${site.url}${page} (Ctrl+C stops it).`);
if (page) console.log(`Other hosts can load ${site.url}plugin/index.js`);
if (process.env.BROWSER !== 'none') {
  await open(site.url + page).catch(() => console.log('Open that address in a browser.'));
}
