import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTINUE, PULSE, START, STOP, createClockSender } from './testing/clockSender.js';

const BAR_STEPS = 16;
const JITTERY = { jitterMs: 10, seed: 2027 };

function start(options) {
  const sender = createClockSender(options);
  sender.send(START);
  return sender;
}

function assertEachStepOnce(sender) {
  sender.steps().forEach((step, tick) => assert.equal(step, tick % 16));
}

/** How long after the sender's own time each step came, from `firstBar` on. */
const delaysMs = (sender, firstBar) =>
  sender
    .ofType('step')
    .map(({ ms }, tick) => ms - sender.pulseTimesMs[6 * tick])
    .slice(firstBar * BAR_STEPS);

const furthestMs = (delays) => Math.max(...delays.map(Math.abs));

/** From `firstBar` on: within 2 ms of a steady grid, within 10 of the sender's, at one tempo. */
function assertLocked(sender, firstBar, bpm) {
  const delays = delaysMs(sender, firstBar);
  assertEachStepOnce(sender);
  assert.ok(delays.length >= BAR_STEPS);
  assert.ok(Math.max(...delays) - Math.min(...delays) < 2, 'the grid is unsteady');
  assert.ok(furthestMs(delays) < 10, `${furthestMs(delays)} ms from the sender`);
  const lastChange = sender.ofType('tempo').at(-1);
  assert.equal(lastChange.bpm, bpm);
  assert.ok(lastChange.ms < sender.pulseTimesMs[96 * firstBar], 'the tempo still moves');
}

for (const bpm of [60, 126.5, 128, 200]) {
  test(`at ${bpm} BPM with 10 ms of jitter, it is locked from the fifth bar to the 64th`, () => {
    const sender = start(JITTERY);
    sender.pulse(256, bpm);
    assert.equal(sender.steps().length, 64 * BAR_STEPS);
    assertLocked(sender, 4, bpm);
  });
}

for (const [from, to] of [
  [100, 140],
  [140, 90],
]) {
  test(`it follows a ramp from ${from} to ${to} BPM, and locks again`, () => {
    const sender = start(JITTERY);
    sender.pulse(32, from);
    sender.pulse(32, (share) => from + share * (to - from));
    sender.pulse(32, to);
    assert.ok(furthestMs(delaysMs(sender, 4)) < 10);
    assertLocked(sender, 18, to);
  });
}

test('it is back in time a bar after a sudden change', () => {
  for (const [from, to] of [
    [120, 121],
    [120, 140],
    [200, 60],
    [60, 200],
  ]) {
    const sender = start(JITTERY);
    sender.pulse(32, from);
    sender.pulse(24, to);
    assert.ok(furthestMs(delaysMs(sender, 9)) < 10, `${from} to ${to}`);
    assertLocked(sender, 12, to);
  }
});

for (const stamped of [true, false]) {
  test(`pulses ${stamped ? 'with' : 'without'} a time, held up by a busy page, move nothing`, () => {
    const sender = start({ ...JITTERY, stamped });
    sender.pulse(16, 128);
    for (const stallMs of [60, 150, 700]) {
      sender.stall(stallMs);
      sender.pulse(8, 128);
    }
    assertLocked(sender, 4, 128);
  });
}

test('it plays early by the latency of the output', () => {
  const sender = start();
  sender.performer.setOutputLatency(0.04);
  sender.pulse(12, 120);
  assertEachStepOnce(sender);
  for (const delay of delaysMs(sender, 1).slice(0, -1)) assert.ok(Math.abs(delay + 40) < 2);
});

test('Start waits for its pulse, Stop turns Play off, and Continue goes on from there', () => {
  const sender = createClockSender();
  sender.pulse(2, 120);
  sender.send(START);
  assert.deepEqual(sender.steps(), []);
  sender.pulse(1.25, 120);
  assert.ok(sender.ofType('step')[0].ms - sender.pulseTimesMs[48] < 3);
  sender.send(STOP);
  assert.equal(sender.ofType('performance').at(-1).state.playing, false);
  sender.pulse(1, 120);
  sender.pause(5000);
  sender.send(CONTINUE);
  sender.pulse(0.5, 120);
  assert.deepEqual(sender.steps(), [0, 1, 2, 3, 4, 5, 6]);
});

test('Song Position sets where Continue starts, and Start returns to the top', () => {
  const sender = createClockSender();
  for (const messages of [[[0xf2, 13, 1], CONTINUE], [[0xf2, 4, 0]], [STOP, START]]) {
    messages.forEach((bytes) => sender.send(bytes));
    sender.pulse(10 / 24, 120);
  }
  assert.deepEqual(sender.steps(), [13, 14, 4, 5, 0, 1]);
});

test('it follows one device, and a Start wins over one that only sends pulses', () => {
  const sender = createClockSender();
  sender.send(PULSE, 'keyboard');
  sender.send(START);
  sender.pulse(24, 128, () =>
    [PULSE, START, STOP].forEach((bytes) => sender.send(bytes, 'keyboard'))
  );
  assertLocked(sender, 4, 128);
});

for (const [name, lose] of Object.entries({
  'the pulses stop': () => {},
  'the device is unplugged': (performer) =>
    performer.handleMidi({ type: 'deviceRemoved', deviceId: 'drums' }),
  'the switch is turned off': (performer) => performer.configure({ midiClock: false }),
})) {
  test(`when ${name}, the line goes on at the last tempo, which is then the player's`, () => {
    const sender = start(JITTERY);
    const { performer } = sender;
    sender.pulse(16, 150);
    performer.setTempo(90);
    lose(performer);
    sender.pause(3150);
    assertEachStepOnce(sender);
    const times = sender.ofType('step').map(({ ms }) => ms);
    assert.equal(times.length, 6 * BAR_STEPS);
    assert.ok(Math.abs(times[95] - times[65] - 3000) < 0.1);
    assert.deepEqual(
      sender.ofType('clock').map(({ following }) => following),
      [true, false]
    );
    performer.setTempo(90);
    assert.equal(performer.clock.bpm, 90);
  });
}

test('after pulses are lost it goes on from its own place', () => {
  const sender = start();
  sender.pulse(16, 120);
  sender.pause(1000);
  sender.pulse(8, 120);
  assertEachStepOnce(sender);
  assert.equal(sender.steps().length, 4 * (16 + 2 + 8));
  assert.ok(Math.abs(sender.ofType('step').at(-1).ms - sender.pulseTimesMs.at(-6)) < 3);
});

test('with pulses but no Start, an arpeggio starts at its key and never drifts', () => {
  const sender = createClockSender({ ...JITTERY, playMode: 'arp' });
  sender.pulse(16, 126.54);
  sender.performer.noteOn(null, 60, 100, 1);
  sender.pulse(128, 126.54);
  const onsetsMs = sender.log.flatMap(({ type, frame }) => (type === 'noteOn' ? frame / 48 : []));
  assert.ok(Math.abs(onsetsMs[504] - onsetsMs[4] - (500 * 15000) / 126.54) < 2);
});

test('with the switch off, the clock does nothing', () => {
  const sender = createClockSender();
  sender.performer.configure({ midiClock: false });
  sender.send(START);
  sender.pulse(2, 90);
  assert.deepEqual(sender.events, []);
});
