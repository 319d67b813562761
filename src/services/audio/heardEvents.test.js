import assert from 'node:assert/strict';
import { test } from 'node:test';
import { relayHeardEvents } from './heardEvents.js';

test('steps are reported when they are heard, in order, notes never, and other events at once', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const context = { baseLatency: 0, outputLatency: 0.2 };
  const sent = [];
  const heard = [];
  const relay = relayHeardEvents(context, {
    userAgent: 'Mozilla/5.0 (X11; Linux x86_64) Chrome/140.0.0.0',
    send: ({ call, args }) => sent.push([call, ...args]),
    emit: (event) => heard.push(event.type === 'step' ? event.step : event.type),
  });
  relay([{ type: 'step', step: 0 }, { type: 'noteOn' }, { type: 'key' }]);
  t.mock.timers.tick(100);
  assert.deepEqual(heard, ['key']);

  context.outputLatency = 0.01;
  relay([{ type: 'step', step: null }]);
  t.mock.timers.tick(100);
  assert.deepEqual(heard, ['key', 0, null]);
  assert.deepEqual(sent, [
    ['setOutputLatency', 0.2],
    ['setOutputLatency', 0.01],
  ]);
});

test('Firefox on Linux is never asked for its latency, which can freeze it', () => {
  const context = {
    get outputLatency() {
      return assert.fail('it was asked');
    },
  };
  const sent = [];
  const userAgent = 'Mozilla/5.0 (X11; Linux x86_64; rv:153.0) Gecko/20100101 Firefox/153.0';
  relayHeardEvents(context, { userAgent, send: (message) => sent.push(message) })([]);
  assert.deepEqual(sent, [{ call: 'setOutputLatency', args: [0.02] }]);
});
