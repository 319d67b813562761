import { coerceValue } from '../../preset/coerce.js';
import { TEMPO } from '../../preset/parameters.js';
import { Arpeggio } from './arpeggio.js';
import { Audition } from './audition.js';
import { Clock } from './clock.js';
import { ClockFollower } from './clockFollower.js';
import * as inputs from './inputs.js';
import { DRIVES_UNLATCHED, patternLayerOf, plainRole } from './keyRole.js';
import { Keys, createExpression } from './keys.js';
import { Metronome } from './metronome.js';
import { PatternPlayer } from './patternPlayer.js';
import { PerformanceReporter, restoreLatches } from './performanceState.js';
import { Phrase } from './phrase.js';
import { Recorder } from './recorder.js';
import { StepSequence } from './stepSequence.js';
import { applyVelocityCurve } from './velocityCurves.js';

const { addressOf, orDefault } = inputs;

const PLAYING_PATH = /^(patternLayer|layerMode|splitNote|(seq|arp)(\.rate|\.swing)?)$/;

/**
 * The engine's playing calls, and the one owner of the keys. Whatever changes the keys, Play or
 * the play mode calls `settle`, which works out afresh what should sound. So no path through those
 * changes can leave a note behind.
 */
export class Performer {
  constructor({ sampleRate, seed = 1, loopTicks = null, patch, mixer, emit = null }) {
    const clock = new Clock(sampleRate);
    const keys = new Keys({ patch, mixer, emit });
    const player = new PatternPlayer({ clock, patch, mixer });
    const sequence = new StepSequence({ clock, patch, seed, loopTicks, emit });
    Object.assign(this, { patch, mixer, emit, clock, keys, player, sequence });
    this.arpeggio = new Arpeggio({ clock, patch, seed, keys });
    this.recorder = new Recorder({ clock, patch, player, sequence, emit });
    this.metronome = new Metronome({ clock, grid: player.grid, mixer });
    this.audition = new Audition({ clock, mixer });
    this.phrase = new Phrase({ clock, keys });
    this.clockFollower = new ClockFollower({ clock, transport: this, emit });
    this.reporter = new PerformanceReporter({ keys, emit });
    this.velocityCurve = inputs.PLAYING_SETTINGS.children.velocityCurve.initial;
    this.playing = false;
    this.learning = false;
    this.silenced = false;
  }

  noteOn(layer, note, velocity, channel) {
    this.pressKey(addressOf(null, layer, note, channel), velocity);
  }

  noteOff(layer, note, velocity, channel) {
    this.liftKey(addressOf(null, layer, note, channel), velocity);
  }

  /** As in MIDI, a note-on of velocity 0 is a note-off. */
  pressKey(address, velocity, expression = createExpression()) {
    if (velocity === 0) return this.liftKey(address);
    if (!address || this.silenced) return;
    const { keys, recorder } = this;
    const isKeyPress = address.layer === null;
    if (isKeyPress && this.learning) {
      this.learning = false;
      this.emit?.({ type: 'learned', note: address.note });
      return;
    }
    this.endPhrase();
    const isRecorded = isKeyPress && recorder.mode !== 'off';
    const curved = applyVelocityCurve(this.velocityCurve, orDefault(inputs.VELOCITY, velocity));
    const key = keys.press(address, curved, expression, isRecorded);
    const overlaps = (other) => other !== key && other.down && other.layer === null;
    if (isRecorded) recorder.keyPressed(key, keys.all.some(overlaps));
    this.settle();
    if (key.role.drivesPattern && this.player.pattern === this.arpeggio) this.arpeggio.keyAdded();
  }

  /** Controllers with no release sensor send 0, or nothing. */
  liftKey(address, velocity) {
    const releaseVelocity = orDefault(inputs.RELEASE_VELOCITY, velocity || null);
    if (address && this.keys.lift(address, releaseVelocity)) this.settle();
  }

  liftKeysOf(deviceId) {
    this.keys.liftWhere((key) => key.deviceId === deviceId);
    this.settle();
  }

  setPedal(deviceId, channel, down) {
    this.keys.setPedal(deviceId, channel, down);
    this.settle();
  }

  /** Ends a device's keys, latches and pedal, and stops following its clock. */
  forgetDevice(deviceId) {
    this.keys.removeWhere((key) => key.deviceId === deviceId);
    this.keys.pedals.delete(deviceId);
    this.settle();
    if (this.clockFollower.deviceId === deviceId) this.clockFollower.letGo();
  }

  auditionNote(note, velocity) {
    if (!inputs.isDataByte(note) || this.silenced || this.player.pattern) return;
    this.audition.start(patternLayerOf(this.patch), note, orDefault(inputs.VELOCITY, velocity));
  }

  /** `target` is a layer, null for where keys would sound, or 'pattern' to drive one that is idle. */
  playPhrase(notes, target) {
    this.endPhrase();
    if (!Array.isArray(notes) || this.silenced) return;
    if (target !== 'pattern') {
      this.phrase.start(notes, plainRole(target === 0 || target === 1 ? target : null));
    } else if (this.patch.playMode !== 'off' && !this.player.pattern) {
      this.phrase.start(notes, DRIVES_UNLATCHED);
    }
  }

  /** It settles by itself, so that a pattern which the player starts next begins at its top. */
  endPhrase() {
    if (this.phrase.end()) this.settle();
  }

  setHold(on) {
    this.keys.hold = Boolean(on);
    this.settle();
  }

  setPlaying(on) {
    this.endPhrase();
    if (this.playing && !on && this.patch.playMode === 'seq') return this.stopPattern();
    this.playing = Boolean(on);
    this.settle();
  }

  stopPattern() {
    this.phrase.end();
    this.keys.removeWhere((key) => key.latched && key.role.drivesPattern);
    this.playing = false;
    this.settle();
  }

  stopAll() {
    this.keys.removeWhere(() => true);
    this.keys.pedals.clear();
    this.audition.end();
    this.stopPattern();
  }

  cutAll() {
    this.stopAll();
    this.mixer.cutAll();
  }

  /** A playing host or a MIDI clock sets the tempo itself. */
  setTempo(bpm) {
    if (this.clock.hosted || this.clockFollower.isFollowing) return;
    this.clock.setTempo(coerceValue(TEMPO, bpm, this.clock.bpm));
    this.clockChanged(false);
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
    if (!playing && clock.hosted) {
      clock.hosted = false;
      this.playing = false;
      this.settle();
    }
    this.clockChanged(Boolean(playing) && clock.followHost(beat));
  }

  setLearning(on) {
    this.learning = Boolean(on);
  }

  setRecording(requestedMode) {
    const mode = coerceValue(inputs.RECORDING_MODE, requestedMode, this.recorder.mode);
    if (mode === this.recorder.mode) return;
    this.endPhrase();
    this.recorder.setMode(mode);
    if (mode === 'realtime') this.playing = true;
    if (mode === 'step' || mode === 'realtime') {
      // What is recorded must come back at the pitch that was played.
      this.keys.removeWhere((key) => key.role.drivesPattern);
      this.sequence.transposingKey = null;
    }
    this.settle();
  }

  setRecordCursor(stepIndex) {
    this.recorder.cursor = coerceValue(inputs.STEP_INDEX, stepIndex, this.recorder.cursor);
  }

  setOutputLatency(seconds) {
    const { clock } = this;
    clock.latencySeconds = coerceValue(inputs.LATENCY_SECONDS, seconds, clock.latencySeconds);
  }

  restorePerformance(state) {
    if (typeof state !== 'object' || state === null) return;
    this.keys.hold = Boolean(state.hold);
    this.playing = Boolean(state.playing);
    restoreLatches(this.keys, state.latched);
    this.settle();
  }

  /** Note-offs may never arrive during an interruption, so only latches and Play outlive it. */
  silence() {
    this.silenced = true;
    this.phrase.end();
    this.keys.liftWhere(() => true);
    this.keys.pedals.clear();
    this.audition.end();
    this.settle();
  }

  resume() {
    this.silenced = false;
    this.settle();
  }

  patchChanged(path) {
    // Play belongs to the sequencer. Left on, it would start the next sequence by itself.
    if (path === 'playMode') this.playing &&= this.patch.playMode === 'seq';
    else if (!PLAYING_PATH.test(path)) return;
    this.phrase.end();
    this.settle();
    this.player.patchChanged();
    this.followWithClick(false);
  }

  presetLoaded() {
    this.recorder.abandonTake();
    this.patchChanged('playMode');
  }

  /** Fires what is due on this frame. Returns the frames, up to `maxFrames`, until more is. */
  fireDueEvents(maxFrames) {
    const { player, metronome, audition, phrase, clockFollower } = this;
    const { frame } = this.clock;
    if (clockFollower.dueFrame <= frame) clockFollower.letGo();
    if (audition.dueFrame <= frame) audition.end();
    if (phrase.dueFrame <= frame) {
      phrase.fireDueEvents();
      this.settle();
    }
    if (player.dueFrame <= frame) player.fireDueEvents();
    if (metronome.dueFrame <= frame) metronome.click();
    const patternFrame = Math.min(player.dueFrame, metronome.dueFrame, phrase.dueFrame);
    const dueFrame = Math.min(patternFrame, audition.dueFrame, clockFollower.dueFrame);
    return Math.min(maxFrames, dueFrame - frame) | 0;
  }

  advance(frames) {
    this.clock.advance(frames);
  }

  clockChanged(jumped) {
    this.player.clockChanged(jumped);
    this.followWithClick(jumped);
  }

  settle() {
    const { keys, player, sequence } = this;
    keys.followPatch();
    const wanted = this.wantedPattern();
    // A phrase plays a sequence as written, and that is no running line, whose tempo would be kept.
    const isAuditioned = this.phrase.drivesPattern;
    if (wanted === sequence && !isAuditioned) sequence.offerKey(keys.chord[keys.chord.length - 1]);
    else sequence.transposingKey = null;

    const pattern = this.silenced ? null : wanted;
    if (pattern !== player.pattern) {
      this.audition.end();
      player.stop();
      if (pattern) player.start(pattern);
    }
    keys.voice(this.silenced);
    this.recorder.follow();
    this.followWithClick(false);
    this.reporter.report(this.playing, pattern !== null && !isAuditioned);
  }

  wantedPattern() {
    const hasKeys = this.keys.chord.length > 0;
    if (this.patch.playMode === 'seq') return hasKeys || this.playing ? this.sequence : null;
    return hasKeys ? this.arpeggio : null;
  }

  followWithClick(jumped) {
    const { player } = this;
    const running = this.recorder.mode === 'realtime' && player.pattern !== null;
    this.metronome.follow(running, jumped || player.startFrame === this.clock.frame);
  }
}
