// The web's storage module alone, in a bare page, over what release 1.0.0 left in localStorage.
import range from 'lodash/range.js';
import { bundle } from '../scripts/steps/bundle.js';
import { expect, test } from './support/fixtures.js';
import { readStored } from './support/library.js';

const OLD_RECORDS = {
  ...Object.fromEntries(range(4).map((index) => [`preset:${index}`, `{"number":${index}}`])),
  'preset:damaged': '{"numb',
  settings: '{"tempo":99,"tourDone":true}',
  draft: '{"revision":"a"}',
};

const leave = (page, records) =>
  page.evaluate((all) => void Object.assign(localStorage, all), records);

/** Runs in the page: write number `fatal` never happens, and nothing after it does. */
function dieAtWrite(fatal) {
  let count = 0;
  for (const [prototype, method] of [
    [IDBObjectStore.prototype, 'put'],
    [Storage.prototype, 'removeItem'],
  ]) {
    const write = prototype[method];
    prototype[method] = function countWrite(...args) {
      if (count++ < fatal) return write.apply(this, args);
      window.hasDied = true;
      throw new Error('killed');
    };
  }
}

/** Runs in the page: every record as the app would read it. */
async function readAll() {
  const keys = [...(await window.storage.listStamps('')).keys()];
  const entries = await Promise.all(
    keys.map(async (key) => [key, await window.storage.readText(key)])
  );
  return Object.fromEntries(entries.filter(([, text]) => text !== null));
}

/** Runs in the page: starts the module afresh, and returns once its move has ended either way. */
async function launchModule(source) {
  const { setTimeout } = window;
  let move;
  window.setTimeout = (start) => (move = start);
  document.head.append(Object.assign(document.createElement('script'), { text: source }));
  window.setTimeout = setTimeout;
  await move();
}

let source;

test.beforeEach(async ({ page, site }) => {
  const resolveExtensions = ['.web.js', '.js'];
  source ??= await bundle('src/services/storage/keyValueStorage.js', {
    globalName: 'storage',
    resolveExtensions,
  });
  await page.route(site.url, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(site.url);
});

test('a move that is interrupted at any write loses and doubles nothing', async ({ page }) => {
  let fatal = 0;
  for (let hasDied = true; hasDied; fatal++) {
    await page.evaluate(() => void indexedDB.deleteDatabase('twinlayer'));
    await leave(page, { ...OLD_RECORDS, unrelated: 'the host’s' });
    const revive = await page.evaluateHandle(() => {
      const [{ put }, { removeItem }] = [IDBObjectStore.prototype, Storage.prototype];
      window.hasDied = false;
      return () =>
        ([IDBObjectStore.prototype.put, Storage.prototype.removeItem] = [put, removeItem]);
    });
    await page.evaluate(dieAtWrite, fatal);
    await page.evaluate(launchModule, source);
    hasDied = await page.evaluate(() => window.hasDied);
    expect(await page.evaluate(readAll), `cut off at write ${fatal}`).toEqual(OLD_RECORDS);

    await revive.evaluate((restore) => void restore());
    await page.evaluate(launchModule, source);
    expect(await readStored(page, '')).toEqual(OLD_RECORDS);
    expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['unrelated']);
  }
  expect(fatal).toBeGreaterThan(4 * Object.keys(OLD_RECORDS).length);
});

test('what a kill brings back is ignored, and what 1.0.0 writes later is kept', async ({
  page,
}) => {
  await leave(page, OLD_RECORDS);
  await page.evaluate(launchModule, source);
  const changes = { 'preset:0': 'changed', 'preset:1': null, 'preset:2': 'changed', draft: null };
  await page.evaluate((entries) => window.storage.writeTexts(entries), Object.entries(changes));
  const expected = await readStored(page, '');

  // The removals from localStorage had not reached the disk.
  await leave(page, OLD_RECORDS);
  expect(await page.evaluate(readAll)).toEqual(expected);
  await page.evaluate(launchModule, source);
  expect(await readStored(page, '')).toEqual(expected);

  await leave(page, {
    'preset:2': 'old tab',
    'preset:3': 'old tab',
    'preset:new': 'old tab',
    settings: '{"tempo":80}',
  });
  await page.evaluate(launchModule, source);
  expect(await readStored(page, '')).toEqual({
    ...expected,
    'preset:2-old1': 'old tab',
    'preset:3': 'old tab',
    'preset:new': 'old tab',
    settings: '{"tempo":80,"tourDone":true}',
  });
});
