// A Web Lock is not enough. Each tab reads its own copy of localStorage, which another tab's writes
// reach in order, but sometimes after the lock does. So a holder ends by storing the number of its
// turn, and announces that number as the name of a second lock. The next holder waits to read it.
import { KEY_PREFIX, readText, writeText } from './keyValueStorage.js';

const TURN_KEY = 'turn';
const LOCK_NAME = `${KEY_PREFIX}twinlayer-storage`;
const ANNOUNCEMENT_START = `${LOCK_NAME}:`;

// Far longer than a write takes to arrive, and the longest wait if storage has just been cleared.
const ANNOUNCEMENT_MILLISECONDS = 3000;
const POLL_MILLISECONDS = 4;

const sleep = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

async function findAnnouncedTurn() {
  const { held } = await navigator.locks.query();
  const turns = held
    .filter(({ name }) => name.startsWith(ANNOUNCEMENT_START))
    .map(({ name }) => Number(name.slice(ANNOUNCEMENT_START.length)));
  return Math.max(0, ...turns);
}

/** The last turn's number, once this tab's copy of storage has all that was written in it. */
async function catchUp() {
  for (;;) {
    const announced = await findAnnouncedTurn();
    const stored = Number(await readText(TURN_KEY)) || 0;
    if (stored >= announced) return stored;
    await sleep(POLL_MILLISECONDS);
  }
}

async function endTurn(turn) {
  await writeText(TURN_KEY, String(turn));
  await new Promise((resolve, reject) => {
    const hold = () => {
      resolve();
      return sleep(ANNOUNCEMENT_MILLISECONDS);
    };
    navigator.locks.request(ANNOUNCEMENT_START + turn, { mode: 'shared' }, hold).catch(reject);
  });
}

/**
 * Runs `operation` while no other tab runs one, and with all that the earlier ones wrote in view.
 * Not for launch or leaving: an insecure page has no locks, and a closing page is granted none.
 */
export function withStorageLock(operation) {
  return navigator.locks.request(LOCK_NAME, async () => {
    const lastTurn = await catchUp();
    const result = await operation();
    // What the operation wrote stands, even if storage now has no room for the number.
    await endTurn(lastTurn + 1).catch(() => {});
    return result;
  });
}
