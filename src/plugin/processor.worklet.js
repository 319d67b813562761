import { decodeMidi, warmUp } from '../engine/index.js';
import { buildMessageEngine } from '../services/audio/messageEngine.js';
import { identifier } from './descriptor.json';
import { createEventTimer, isPlaying, transportAt } from './hostTime.js';

// The same project must bounce to the same samples.
const SEED = 1;
// Firefox answers only once for each audio buffer, so short turns add up to many seconds.
const UNHEARD_TURN_MS = 25;
const SUSTAIN_PEDAL = 64;
const ALL_NOTES_OFF = 123;
const CONTROL_CHANGE = 0xb0;

const moduleScope = globalThis.webAudioModules.getModuleScope(identifier);
// One for all instances, which may be taking their steps in turn.
const warming = warmUp(sampleRate);

const decodeHostMidi = ({ bytes }) => decodeMidi(bytes, 'host');

const endsNotes = (midi) =>
  midi?.type === 'noteOff' || (midi?.controller === SUSTAIN_PEDAL && midi.value < 64);

/** The SDK cuts each block at the host's events, and `_process` renders the pieces. */
class PluginProcessor extends moduleScope.WamProcessor {
  constructor(options) {
    super(options);
    this.synth = null;
    this.preparing = null;
    this.timeEvent = createEventTimer(sampleRate);
    this.hasHostTempo = false;
    this.isHostPlaying = false;
    this.renderedFrames = 0;
  }

  *prepare(isLive) {
    if (isLive) while (!warming.next().done) yield;
    this.synth = yield* buildMessageEngine({ sampleRate, seed: SEED, port: this.port });
  }

  /**
   * The host's other tracks share this thread, so while they are heard an instance works only until
   * the clock's next millisecond, and is then asked again. True once the engine is ready.
   */
  prepareFurther({ isLive, isHeard }) {
    this.preparing ??= this.prepare(isLive);
    const endMs = Date.now() + (isHeard ? 1 : UNHEARD_TURN_MS);
    while (!this.preparing.next().done) if (isLive && Date.now() >= endMs) return false;
    return true;
  }

  _onMessage(message) {
    const { call, question, id, content } = message.data;
    if (call) return this.synth.receive(message.data);
    if (question) {
      this.synth?.flush();
      const answer = question === 'prepare' && this.prepareFurther(content);
      return this.port.postMessage({ id, response: question, content: answer });
    }
    if (content?.event) content.event = this.admit(content.event, false);
    return super._onMessage(message);
  }

  /** Other processors' events come in here, and the host's own as messages. */
  scheduleEvents(...events) {
    for (const event of events) super.scheduleEvents(this.admit(event, true));
  }

  /** The SDK sorts by time, and would leave an event with none waiting behind later ones. */
  admit(event, isFromProcessor) {
    const timed = this.timeEvent(event, currentTime, isFromProcessor);
    // Not every host takes back what it had scheduled when it stops.
    const isStop = timed.type === 'wam-transport' && !isPlaying(timed.data);
    if (isStop && this.isHostPlaying && timed.time <= currentTime) this.clearEvents();
    return timed;
  }

  /** A host that stops drops its scheduled note-offs too, which would leave those notes stuck. */
  clearEvents() {
    for (const { event } of this._eventQueue) {
      const midi = event.data?.bytes && decodeHostMidi(event.data);
      if (endsNotes(midi)) this.synth.engine.handleMidi(midi);
    }
    super.clearEvents();
  }

  _onMidi(data) {
    this.synth.engine.handleMidi(decodeHostMidi(data));
  }

  _onMpe(data) {
    this._onMidi(data);
  }

  _onSysex() {}

  _onOsc() {}

  _onTransport(data) {
    const seconds = (currentFrame + this.renderedFrames) / sampleRate;
    this.synth.engine.setTransport(transportAt(data, seconds));
    // The engine reports only a change, but the panel gives up the tempo even if it is the same.
    if (data.tempo > 0 && !this.hasHostTempo) this.synth.report({ type: 'tempo', bpm: data.tempo });
    this.hasHostTempo ||= data.tempo > 0;
    // The note-offs of a host that has stopped may never come.
    if (this.isHostPlaying && !isPlaying(data)) {
      this._onMidi({ bytes: [CONTROL_CHANGE, SUSTAIN_PEDAL, 0] });
      this._onMidi({ bytes: [CONTROL_CHANGE, ALL_NOTES_OFF, 0] });
    }
    this.isHostPlaying = isPlaying(data);
  }

  _process(startFrame, endFrame, inputs, outputs) {
    const [left, right] = outputs[0];
    this.synth.engine.render(
      left.subarray(startFrame, endFrame),
      right.subarray(startFrame, endFrame)
    );
    this.renderedFrames = endFrame;
  }

  /** Whether the block needs the SDK's slicing, which allocates. */
  hasEventsDue() {
    if (this._eventQueue.length === 0) return false;
    const endSeconds = currentTime + this._samplesPerQuantum / sampleRate;
    return this._eventQueueRequiresSort || this._eventQueue[0].event.time < endSeconds;
  }

  process(inputs, outputs, parameters) {
    if (this._destroyed) return false;
    if (this.synth === null) return true;
    this.renderedFrames = 0;
    if (this.hasEventsDue()) super.process(inputs, outputs, parameters);
    else this.synth.engine.render(outputs[0][0], outputs[0][1]);
    this.synth.postEvents();
    return true;
  }
}

// A host may load the plug-in from two addresses.
if (!moduleScope.isRegistered) registerProcessor(identifier, PluginProcessor);
moduleScope.isRegistered = true;
