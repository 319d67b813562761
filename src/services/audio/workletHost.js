import workletSource from '../../../generated/worklet.json';
import { createSignal } from '../../utils/signal.js';
import { addWorkletSource } from './addWorkletSource.js';
import { relayHeardEvents } from './heardEvents.js';
import { watchClock } from './watchClock.js';

const RESUME_TIMEOUT_MS = 5000;

/** Runs the engine in this page's AudioWorklet: the browser's page, or the phone's WebView's. */
export function createWorkletHost() {
  const reports = createSignal();
  let state = 'off';
  let context = null;
  let port = null;
  let resumeTimer = null;
  let stopWatchingClock = null;
  let wasResumeTried = false;

  const send = (message) => port?.postMessage(message);

  function enter(next, reason = null) {
    state = next;
    wasResumeTried = false;
    reports.emit({ status: { state, reason } });
  }

  function dropContext() {
    clearTimeout(resumeTimer);
    stopWatchingClock?.();
    const dropped = context;
    context = port = null;
    if (dropped && dropped.state !== 'closed') dropped.close();
  }

  function fail(reason) {
    dropContext();
    enter('failed', reason);
  }

  // A refusal shows as a context that stays suspended, which followContext reports.
  const suspendContext = () => context?.suspend().catch(followContext);
  const resumeContext = () => context?.resume().catch(followContext);

  function recoverFromStall(stalls) {
    if (stalls === 1) return suspendContext().then(resumeContext);
    // Only a new context is left, and a browser starts one only inside a gesture.
    dropContext();
    enter('interrupted', 'stalled');
  }

  function followContext() {
    if (!port) return;
    if (context.state === 'closed') return fail('crashed');
    const isRunning = context.state === 'running';
    if (state === 'starting') {
      clearTimeout(resumeTimer);
      if (isRunning) enter('running');
      else resumeTimer = setTimeout(() => fail('blocked'), RESUME_TIMEOUT_MS);
    } else if (state === 'running' && !isRunning) {
      send({ call: 'silence', args: [] });
      enter('interrupted');
    } else if (state === 'interrupted' && isRunning) {
      send({ call: 'resume', args: [] });
      enter('running');
    }
  }

  async function openWorklet() {
    // Without this, an iPhone's silent switch mutes the instrument.
    if (navigator.audioSession) navigator.audioSession.type = 'playback';
    // A hint of 0 would shorten a key's wait by a few milliseconds, but drops out under load.
    const opened = (context = new AudioContext({ latencyHint: 'interactive' }));
    opened.onstatechange = followContext;
    await addWorkletSource(opened, workletSource);
    const node = new AudioWorkletNode(opened, 'twinlayer', {
      numberOfInputs: 0,
      outputChannelCount: [2],
      processorOptions: { seed: Math.floor(Math.random() * 2 ** 32) },
    });
    const relay = relayHeardEvents(opened, { send, emit: (event) => reports.emit({ event }) });
    node.onprocessorerror = () => fail('crashed');
    node.port.onmessage = ({ data }) => {
      if (opened !== context) return;
      if (data.events) return relay(data.events);
      port = node.port;
      node.connect(opened.destination);
      stopWatchingClock = watchClock({
        readSeconds: () => opened.currentTime,
        shouldMove: () => state === 'running' && !document.hidden,
        onStall: recoverFromStall,
      });
      followContext();
    };
  }

  /** Loads and warms the engine, which needs no gesture. */
  function prepare() {
    if (context) return;
    // Chromium has the node's class on an insecure page too, but no worklet to run it in.
    if (!isSecureContext) fail('insecure');
    else if (!globalThis.AudioWorkletNode) fail('unsupported');
    else openWorklet().catch(() => fail('notLoaded'));
  }

  /** Starts audio, or tries again. A browser allows this only inside a gesture. */
  function start() {
    // Safari can also leave a context paused for good, so a second try takes a new one.
    if (wasResumeTried) dropContext();
    wasResumeTried = state === 'interrupted';
    if (state === 'off' || !context) enter('starting');
    prepare();
    resumeContext();
    followContext();
  }

  // Safari leaves a context interrupted after the call or the other app has gone.
  document.addEventListener('visibilitychange', () => {
    if (state === 'interrupted' && !document.hidden) resumeContext();
  });

  return { prepare, start, suspendContext, resumeContext, send, subscribe: reports.subscribe };
}
