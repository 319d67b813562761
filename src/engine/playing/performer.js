import { coerceValue } from '../../preset/coerce.js';
import { initialValue } from '../../preset/fields.js';
import { TEMPO } from '../../preset/parameters.js';
import { MidiReceiver } from '../midi/midiReceiver.js';
import { Conductor } from './conductor.js';
import * as inputs from './inputs.js';
import { createExpression } from './keys.js';
import { restoreLatches } from './performanceState.js';
import { applyVelocityCurve } from './velocityCurves.js';

const { addressOf, orDefault } = inputs;

const TIMING_PATH = /^(playMode|(seq|arp)(\.rate|\.swing)?)$/;

/** The engine's playing calls. Checks their arguments, which come from outside, and acts on them. */
export class Performer {
  constructor({ sampleRate, seed = 1, patch, sound, emit = null }) {
    this.emit = emit;
    this.settings = initialValue(inputs.PLAYING_SETTINGS);
    this.conductor = new Conductor({ sampleRate, seed, patch, sound, emit });
    this.clock = this.conductor.clock;
    this.midi = new MidiReceiver({ performer: this, patch, controls: sound.controls, emit });
  }

  noteOn(layer, note, velocity, channel) {
    this.pressKey(addressOf(null, layer, note, channel), velocity);
  }

  noteOff(layer, note, velocity, channel) {
    this.liftKey(addressOf(null, layer, note, channel), velocity);
  }

  handleMidi(event) {
    this.midi.handle(event);
  }

  configure(changes) {
    const before = this.settings;
    this.settings = coerceValue(inputs.PLAYING_SETTINGS, changes, before);
    this.midi.settingsChanged(before);
  }

  /** A playing host sets the tempo itself. */
  setTempo(bpm) {
    if (this.clock.hosted) return;
    this.clock.setTempo(coerceValue(TEMPO, bpm, this.clock.bpm));
    this.conductor.clockChanged(false);
  }

  setTransport(transport) {
    const { clock } = this;
    // Some hosts report a tempo of 0 until they first play.
    const bpm = coerceValue(inputs.HOST_TEMPO, transport?.bpm || null, clock.bpm);
    if (bpm !== clock.bpm) {
      clock.setTempo(bpm);
      this.emit?.({ type: 'tempo', bpm });
    }
    const playing = transport?.playing ?? clock.hosted;
    const beat = coerceValue(inputs.HOST_BEAT, transport?.beat, clock.beat);
    this.conductor.followHost(playing ? beat : null);
  }

  setHold(on) {
    this.conductor.keys.setHold(Boolean(on));
    this.conductor.settle();
  }

  setPlaying(on) {
    this.conductor.playing = Boolean(on);
    this.conductor.settle();
  }

  setModWheel(position) {
    const { controllers } = this.midi;
    const value = coerceValue(inputs.WHEEL, position, controllers.controls.modWheel);
    // A wheel replayed at rest to a fresh engine has not moved, and must not take over the morph.
    if (value !== controllers.controls.modWheel) controllers.setModWheel(value);
  }

  setLearning(on) {
    this.conductor.learning = Boolean(on);
  }

  stopAll() {
    this.conductor.keys.removeWhere(() => true);
    this.conductor.playing = false;
    this.midi.liftPedals();
    this.conductor.settle();
  }

  setRecording(mode) {
    const { conductor } = this;
    conductor.setRecording(coerceValue(inputs.RECORDING_MODE, mode, conductor.recorder.mode));
  }

  setRecordCursor(stepIndex) {
    const { recorder } = this.conductor;
    recorder.cursor = coerceValue(inputs.STEP_INDEX, stepIndex, recorder.cursor);
  }

  setOutputLatency(seconds) {
    const { recorder } = this.conductor;
    recorder.latencySeconds = coerceValue(inputs.LATENCY_SECONDS, seconds, recorder.latencySeconds);
  }

  restorePerformance(state) {
    if (typeof state !== 'object' || state === null) return;
    const { keys } = this.conductor;
    keys.setHold(Boolean(state.hold));
    restoreLatches(keys, state.latched);
    this.setPlaying(state.playing);
  }

  /** Note-offs may never arrive during an interruption, so only latches and Play outlive it. */
  silence() {
    this.conductor.silenced = true;
    this.conductor.keys.liftAll();
    this.midi.liftPedals();
    this.conductor.settle();
  }

  resume() {
    this.conductor.silenced = false;
    this.conductor.settle();
  }

  patchChanged(path) {
    if (TIMING_PATH.test(path)) this.followPatch();
  }

  presetLoaded() {
    this.conductor.recorder.abandonTake();
    this.followPatch();
  }

  /** Fires what is due on this frame. Returns the frames, up to `maxFrames`, until more is. */
  fireDueEvents(maxFrames) {
    return this.conductor.fireDueEvents(maxFrames);
  }

  advance(frames) {
    this.clock.advance(frames);
  }

  /** As in MIDI, a note-on of velocity 0 is a note-off. */
  pressKey(address, velocity, expression = createExpression()) {
    if (!address) return;
    if (velocity === 0) return this.liftKey(address);
    const played = orDefault(inputs.VELOCITY, velocity);
    const curved = applyVelocityCurve(this.settings.velocityCurve, played);
    this.conductor.pressKey(address, curved, expression);
  }

  /** Controllers with no release sensor send 0, or nothing. */
  liftKey(address, velocity) {
    if (!address) return;
    this.conductor.liftKey(address, orDefault(inputs.RELEASE_VELOCITY, velocity || null));
  }

  followPatch() {
    this.conductor.settle();
    this.conductor.player.patchChanged();
  }
}
