import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildServiceWorker } from '../scripts/steps/buildServiceWorker.js';
import { serveFolder } from '../scripts/tools/serveFolder.js';
import { DIST, expect, test } from './support/fixtures.js';
import { openUserTab, presetRow, saveAs, typeCutoff } from './support/library.js';
import { expectAKeyToSound } from './support/keys.js';
import { copyWebApp } from './support/webApp.js';

// Browsers trust any name under .localhost, and the service worker takes it for a distant server.
const DISTANT_HOST = 'distant.localhost';
const SCRIPTS = '_expo/static/js/web';

test.use({ serviceWorkers: 'allow' });

/** Serves a copy of the build under a subpath, and stops when told to or when the test ends. */
const withCopy = test.extend({
  copy: async ({ guard }, provide) => {
    const root = test.info().outputPath('www');
    const folder = path.join(root, 'music/my synth');
    await cp(DIST, folder, { recursive: true });
    const server = await serveFolder(root);
    const url = `${server.url}music/my%20synth/`;
    const distantUrl = url.replace('127.0.0.1', DISTANT_HOST);
    guard.origins = [url, distantUrl].map((each) => new URL(each).origin);
    await provide({ folder, url, distantUrl, stopServer: server.close });
    server.close();
  },
});

/**
 * Turns the build into another, whose script has a new name and says that it is the next one.
 * The plug-in's files stay, since an open page may still be fetching them.
 */
async function publishNextBuild(folder) {
  const next = test.info().outputPath('next');
  await copyWebApp(next);
  const [oldName] = await readdir(path.join(next, SCRIPTS));
  const newName = `index-${'a'.repeat(32)}.js`;
  const script = await readFile(path.join(next, SCRIPTS, oldName), 'utf8');
  const html = await readFile(path.join(next, 'index.html'), 'utf8');
  for (const root of [next, folder]) {
    await rm(path.join(root, SCRIPTS, oldName));
    await writeFile(path.join(root, SCRIPTS, newName), `window.build = 'next';${script}`);
    await writeFile(path.join(root, 'index.html'), html.replace(oldName, newName));
  }
  await buildServiceWorker(next, folder);
  return { restoreOldPage: () => writeFile(path.join(folder, 'index.html'), html) };
}

const buildOf = (page) => page.evaluate(() => window.build ?? 'first');

const waitUntilKept = (page) => page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));

/** Asks for an update, as the browser does after a launch, and resolves to how it ended. */
const update = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing ?? registration.waiting ?? registration.active;
    while (!['activated', 'redundant'].includes(worker.state)) {
      await new Promise((resolve) => (worker.onstatechange = resolve));
    }
    return worker.state;
  });

withCopy('with the server stopped, it opens, plays and saves', async ({ app, page, copy }) => {
  await app.launch({ url: copy.url });
  await waitUntilKept(page);

  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ display: 'fullscreen', orientation: 'landscape' });

  copy.stopServer();
  await app.launch({ url: `${copy.url}?from=home-screen` });
  await expectAKeyToSound(app);
  await saveAs(app, 'On the train');
  await app.launch({ url: copy.url });
  await openUserTab(app);
  await expect(presetRow(page, 'On the train')).toBeVisible();
});

withCopy(
  'an update waits for the next launch, and keeps the draft',
  async ({ app, page, copy }) => {
    await app.launch({ url: copy.distantUrl });
    await typeCutoff(app, 777);
    await waitUntilKept(page);

    await publishNextBuild(copy.folder);
    expect(await update(page)).toBe('activated');
    await expectAKeyToSound(app);
    expect(await buildOf(page)).toBe('first');

    copy.stopServer();
    await app.launch({ url: copy.distantUrl });
    expect(await buildOf(page)).toBe('next');
    await expect(page.getByTestId('dirty')).toBeVisible();
  }
);

withCopy('a half-published update is refused', async ({ page, copy, guard }) => {
  await page.goto(copy.distantUrl);
  await waitUntilKept(page);
  const { restoreOldPage } = await publishNextBuild(copy.folder);
  await restoreOldPage();
  expect(await update(page)).toBe('redundant');

  await page.reload();
  await expect(page.getByTestId('power')).toBeVisible();
  expect(await buildOf(page)).toBe('first');
  guard.faults = guard.faults.filter((fault) => !/integrity/.test(fault));
});

withCopy(
  'on this computer a new build shows at once, beside an old tab',
  async ({ page, copy }) => {
    await page.goto(copy.url);
    await waitUntilKept(page);
    const second = await page.context().newPage();
    const pluginPage = await second.goto(`${copy.url}plugin/panel/index.html`);
    expect(pluginPage.fromServiceWorker()).toBe(false);

    await publishNextBuild(copy.folder);
    await second.goto(copy.url);
    await expect(second.getByTestId('power')).toBeVisible();
    expect([await buildOf(page), await buildOf(second)]).toEqual(['first', 'next']);
  }
);
