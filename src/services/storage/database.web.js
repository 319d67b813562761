// What keyValueStorage.js stands on, on the web. Chromium puts localStorage on disk up to a minute
// late, so records live in IndexedDB. Until a leftover has moved there, reads see it in its place.
import { openDB } from 'idb';
import attempt from 'lodash/attempt.js';
import chunk from 'lodash/chunk.js';
import noop from 'lodash/noop.js';
import zip from 'lodash/zip.js';
import { createSignal } from '../../utils/signal.js';
import { KEY_PREFIX } from './keyPrefix.js';
import {
  listLeftoverKeys,
  planMove,
  readLeftovers,
  removeLeftovers,
  removeTurnCount,
  writeLeftover,
} from './leftovers.js';
import { createRecordId } from './recordId.js';

const NAME = 'twinlayer';
const STORES = ['records', 'stamps', 'receipts'];

// The move waits until the launch is over, and then goes in steps that hold up no key.
const MOVE_DELAY_MILLISECONDS = 1500;
const KEYS_PER_MOVE = 25;

// Firefox refuses the channel where it forbids storage, and the app must launch there too.
const channel = attempt(() => new BroadcastChannel(NAME));

let connection = null;

function connect() {
  const forget = () => (connection = null);
  connection ??= openDB(NAME, 1, {
    upgrade: (database) => STORES.forEach((store) => database.createObjectStore(store)),
    // Clearing the site's data ends a connection, and a later release may need it closed.
    terminated: forget,
    blocking(_version, _wantedVersion, { target }) {
      target.close();
      forget();
    },
  }).catch((error) => {
    forget();
    throw error;
  });
  return connection;
}

// WebKit freezes a page in its back-forward cache with its transactions open, and these then block
// every other page for good. So such a page gives them up, and starts none until it is shown again.
const openTransactions = new Set();
let thawed = null;

window.addEventListener('pagehide', ({ persisted }) => {
  if (!persisted) return;
  thawed = new Promise((resolve) => window.addEventListener('pageshow', resolve, { once: true }));
  // One that is already committing refuses, and needs no more from this page.
  for (const transaction of openTransactions) attempt(() => transaction.abort());
});

/** Runs `work(transaction)`, which may await nothing else, and resolves once that has committed. */
async function transact(mode, work) {
  await thawed;
  const transaction = (await connect()).transaction(STORES, mode, { durability: 'strict' });
  openTransactions.add(transaction);
  const [outcome, commit] = await Promise.allSettled([
    work(transaction).catch((error) => {
      if (mode === 'readwrite' && !transaction.error) transaction.abort();
      throw error;
    }),
    transaction.done,
  ]);
  openTransactions.delete(transaction);
  const failure = [outcome, commit].find(({ status }) => status === 'rejected');
  if (failure) throw transaction.error ?? failure.reason;
  return outcome.value;
}

const get = async (transaction, key) => (await transaction.objectStore('records').get(key)) ?? null;

function put(transaction, key, text) {
  const values = Object.entries({ records: text, stamps: createRecordId() });
  return Promise.all(
    values.map(async ([name, value]) => {
      const store = transaction.objectStore(name);
      return text === null ? store.delete(key) : store.put(value, key);
    })
  );
}

/** Moves the leftovers of `keys` and then does `work`, all in one transaction. */
async function write(keys, work, { replacesAll = false } = {}) {
  // Read at once: one that a closing page leaves after this call is newer than what it writes.
  const leftovers = readLeftovers(keys);
  await transact('readwrite', async (transaction) => {
    for (const [key, text] of leftovers) {
      const move = await planMove(transaction, key, text);
      if (!move) continue;
      // A full storage must still be able to remove one.
      if (!replacesAll || move.key !== key) await put(transaction, move.key, move.text);
      await transaction.objectStore('receipts').put(move.receipts, key);
    }
    await work?.(transaction);
  });
  removeLeftovers(leftovers);
  channel.postMessage?.(keys);
}

export const writeTexts = (entries) =>
  write(
    entries.map(([key]) => key),
    (transaction) => Promise.all(entries.map(([key, text]) => put(transaction, key, text))),
    { replacesAll: true }
  );

export const updateText = (key, change) =>
  write([key], async (transaction) => put(transaction, key, change(await get(transaction, key))));

export const leaveText = writeLeftover;

export function readTexts(keys) {
  const leftovers = new Map(readLeftovers(keys));
  async function read(transaction, key) {
    const move = leftovers.has(key) && (await planMove(transaction, key, leftovers.get(key)));
    return move?.key === key ? move.text : get(transaction, key);
  }
  return transact('readonly', (transaction) =>
    Promise.allSettled(keys.map((key) => read(transaction, key)))
  );
}

export async function listStamps(start) {
  // A leftover is its own stamp.
  const leftovers = readLeftovers(listLeftoverKeys().filter((key) => key.startsWith(start)));
  const range = IDBKeyRange.bound(start, `${start}\uffff`);
  const [keys, stampedKeys, stamps] = await transact('readonly', (transaction) =>
    Promise.all([
      transaction.objectStore('records').getAllKeys(range),
      transaction.objectStore('stamps').getAllKeys(range),
      transaction.objectStore('stamps').getAll(range),
    ])
  );
  const stampsByKey = new Map(zip(stampedKeys, stamps));
  return [...keys.map((key) => [key, stampsByKey.get(key)]), ...leftovers];
}

const writes = createSignal();

export const subscribeToWrites = writes.subscribe;

async function moveLeftovers(keys) {
  try {
    for (const some of chunk(keys, KEYS_PER_MOVE)) await write(some);
  } catch {
    // What cannot move now stays readable where it is, and moves at a later launch.
  }
  writes.emit(keys);
}

// It opens while the rest of the app loads. The first read reports a failure.
attempt(() => connect().catch(noop));
channel.onmessage = ({ data }) => writes.emit(data);
window.addEventListener('storage', ({ key, newValue }) => {
  // A 1.0.0 tab is still open, and has saved.
  if (newValue !== null && key.startsWith(`${KEY_PREFIX}preset:`)) moveLeftovers([key]);
});
setTimeout(() => moveLeftovers(listLeftoverKeys()).then(removeTurnCount), MOVE_DELAY_MILLISECONDS);
