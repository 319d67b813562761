import { Arpeggio } from './arpeggio.js';
import { Clock } from './clock.js';
import { Keys } from './keys.js';
import { Metronome } from './metronome.js';
import { PatternPlayer } from './patternPlayer.js';
import { PerformanceReporter } from './performanceState.js';
import { Recorder } from './recorder.js';
import { StepSequence } from './stepSequence.js';

/**
 * Holds the parts that play, and keeps them in agreement. Whatever changes the keys, Play or the
 * play mode calls `settle`, which works out afresh what should sound. So no path through those
 * changes can leave a note behind.
 */
export class Conductor {
  constructor({ sampleRate, seed, patch, sound, emit }) {
    const clock = new Clock(sampleRate);
    const keys = new Keys({ sound, emit });
    const player = new PatternPlayer({ clock, patch, sound });
    const sequence = new StepSequence({ patch, seed, emit });
    this.patch = patch;
    this.emit = emit;
    this.clock = clock;
    this.keys = keys;
    this.player = player;
    this.sequence = sequence;
    this.arpeggio = new Arpeggio({ patch, seed, keys });
    this.recorder = new Recorder({ clock, patch, player, sequence, emit });
    this.metronome = new Metronome({ clock, sound });
    this.reporter = new PerformanceReporter({ keys, emit });
    this.playing = false;
    this.learning = false;
    this.silenced = false;
  }

  pressKey(address, velocity, expression) {
    if (this.silenced) return;
    const { keys, recorder } = this;
    const isKeyPress = address.layer === null;
    if (isKeyPress && this.learning) {
      this.learning = false;
      this.emit?.({ type: 'learned', note: address.note });
      return;
    }
    const isRecorded = isKeyPress && recorder.mode !== 'off';
    const key = keys.press(address, velocity, expression, isKeyPress && !isRecorded);
    if (isRecorded) {
      const overlaps = keys.all.some(
        (other) => other !== key && other.down && other.layer === null
      );
      recorder.keyPressed(key, overlaps);
    }
    this.settle();
  }

  liftKey(address, releaseVelocity) {
    if (this.keys.lift(address, releaseVelocity)) this.settle();
  }

  setRecording(mode) {
    if (mode === this.recorder.mode) return;
    this.recorder.setMode(mode);
    if (mode === 'realtime') this.playing = true;
    if (mode === 'step' || mode === 'realtime') {
      // What is recorded must come back at the pitch that was played.
      this.keys.removeWhere((key) => key.inChord);
      this.sequence.transposingKey = null;
    }
    this.settle();
  }

  /** `beat` is null while the host is stopped. */
  followHost(beat) {
    const { clock } = this;
    const jumped = beat !== null && clock.followHost(beat);
    if (beat === null && clock.hosted) {
      clock.hosted = false;
      this.playing = false;
      this.settle();
    }
    this.clockChanged(jumped);
  }

  clockChanged(jumped) {
    this.player.clockChanged(jumped);
    this.followWithClick(jumped);
  }

  settle() {
    const { keys, player, sequence } = this;
    const wanted = this.wantedPattern();
    if (wanted === sequence) sequence.offerKey(keys.chord[keys.chord.length - 1]);
    else sequence.transposingKey = null;

    const pattern = this.silenced ? null : wanted;
    if (pattern !== player.pattern) {
      player.stop();
      if (pattern) player.start(pattern);
    }
    keys.voice(!this.silenced && this.patch.playMode === 'off');
    this.recorder.follow();
    this.followWithClick(false);
    this.reporter.report(this.playing);
  }

  wantedPattern() {
    const hasKeys = this.keys.chord.length > 0;
    if (this.patch.playMode === 'seq') return hasKeys || this.playing ? this.sequence : null;
    return this.patch.playMode === 'arp' && hasKeys ? this.arpeggio : null;
  }

  followWithClick(jumped) {
    const { player } = this;
    const running = this.recorder.mode === 'realtime' && player.pattern !== null;
    this.metronome.follow(running, jumped || player.startFrame === this.clock.frame);
  }

  fireDueEvents(maxFrames) {
    const { player, metronome } = this;
    const { frame } = this.clock;
    if (player.dueFrame <= frame) player.fireDueEvents();
    if (metronome.dueFrame <= frame) metronome.click();
    return Math.min(maxFrames, player.dueFrame - frame, metronome.dueFrame - frame) | 0;
  }
}
