import { AppState } from 'react-native';
import { synthEngine } from '../services/audio/synthEngine.js';
import { keepAwakeWhileInUse, noteTouch } from './wakefulness.js';

const mockScreen = { isAwake: false, refuses: false };

jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync() {
    if (mockScreen.refuses) throw new Error('NotAllowedError');
    mockScreen.isAwake = true;
  },
  deactivateKeepAwake: async () => void (mockScreen.isAwake = false),
}));

async function isAwakeAfter(minutes) {
  await jest.advanceTimersByTimeAsync(minutes * 60_000);
  return mockScreen.isAwake;
}

const perform = (state) =>
  synthEngine.emit({
    type: 'performance',
    state: { hold: false, playing: false, latched: [], ...state },
  });

let stop;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  synthEngine.setStatus({ state: 'running', reason: null });
  perform();
  stop = keepAwakeWhileInUse();
});

afterEach(() => stop());

test.each([
  ['a touch', noteTouch],
  [
    'a MIDI note',
    () => [true, false].forEach((down) => synthEngine.emit({ type: 'key', note: 60, down })),
  ],
])('%s keeps the screen on for three minutes', async (_, play) => {
  play();
  expect(await isAwakeAfter(2.9)).toBe(true);
  play();
  expect(await isAwakeAfter(2.9)).toBe(true);
  expect(await isAwakeAfter(0.2)).toBe(false);
});

test.each([
  ['running', { playing: true }],
  ['latched', { hold: true, latched: [{ note: 60, velocity: 100 }] }],
])('a %s line keeps it on for as long as it can be heard', async (_, state) => {
  perform(state);
  expect(await isAwakeAfter(60)).toBe(true);
  synthEngine.setStatus({ state: 'interrupted', reason: null });
  expect(await isAwakeAfter(3)).toBe(false);
});

test('a lock that was refused, or lost in the background, is asked for again', async () => {
  mockScreen.refuses = true;
  noteTouch();
  expect(await isAwakeAfter(0.1)).toBe(false);
  mockScreen.refuses = false;
  noteTouch();
  expect(await isAwakeAfter(0.1)).toBe(true);

  const appBecomes = AppState.addEventListener.mock.lastCall[1];
  appBecomes('background');
  expect(await isAwakeAfter(0.1)).toBe(false);
  appBecomes('active');
  expect(await isAwakeAfter(0.1)).toBe(true);
});
