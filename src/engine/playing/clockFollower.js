import { clamp } from '../../preset/taper.js';
import { PulseFit } from './pulseFit.js';

const PULSES_PER_BEAT = 24;
const PULSES_PER_SIXTEENTH = 6;
const SLOWEST_BPM = 10;
const FASTEST_BPM = 600;

/** With no pulse for this long the clock has gone, and the tempo is ours again. */
const GIVE_UP_SECONDS = 2;

/** Each pulse takes up this share of our distance from the fitted line, and at most half a pulse. */
const CORRECTION_SHARE = 1 / 2;
const LARGEST_CORRECTION_PULSES = 0.5;

/** The tempo changes only when the fitted one is this far off it, so that echoes hold still. */
const TEMPO_DEVIATIONS = 3.5;
const TEMPO_SLACK_BPM = 0.06;

/** Lets the shortest delay rise again, faster than two crystals drift apart. */
const DELAY_RISE_SECONDS_PER_PULSE = 1e-5;

const bpmOf = (periodSeconds) => 60 / (PULSES_PER_BEAT * Math.max(periodSeconds, 0));

/**
 * Makes a host's transport out of one device's MIDI clock. The tempo moves seldom, in tenths, and
 * small corrections of the position keep us on the line that is fitted through the pulses.
 */
export class ClockFollower {
  constructor({ clock, transport, emit }) {
    this.clock = clock;
    this.transport = transport;
    this.emit = emit;
    this.fit = new PulseFit();
    this.deviceId = undefined;
    this.isFollowing = false;
    this.dueFrame = Infinity;
    // 'stopped', 'running', or 'cued' from a Start or Continue until the pulse that acts on it.
    this.state = 'stopped';
    this.nextPulse = 0;
    // The shortest delay seen between a pulse's own time and its arrival.
    this.delaySeconds = Infinity;
  }

  /** Takes a clock, start, continue, stop or songPosition event. */
  handle(deviceId, { type, position, timeMs }) {
    if (deviceId !== this.deviceId) {
      // Many keyboards send pulses all day, which must not shut out a device that starts.
      const takesOver = this.state === 'stopped' && type !== 'clock' && type !== 'stop';
      if (this.deviceId !== undefined && !takesOver) return;
      this.deviceId = deviceId;
      this.delaySeconds = Infinity;
      this.fit.clear();
    }
    this.dueFrame = this.clock.frame + Math.round(GIVE_UP_SECONDS * this.clock.sampleRate);
    if (type === 'clock') this.followPulse(timeMs);
    else if (type === 'stop') this.stop();
    else if (type === 'songPosition') this.seek(position);
    else if (type === 'start') this.cue(0);
    else if (this.state === 'stopped') this.cue(this.nextPulse);
  }

  /** What is playing goes on by itself, at the last tempo. */
  letGo() {
    if (this.state !== 'stopped') this.clock.hosted = false;
    this.state = 'stopped';
    this.deviceId = undefined;
    this.dueFrame = Infinity;
    this.report(false);
  }

  cue(pulse) {
    this.nextPulse = pulse;
    this.state = 'cued';
  }

  seek(sixteenths) {
    if (!Number.isInteger(sixteenths)) return;
    this.nextPulse = PULSES_PER_SIXTEENTH * clamp(sixteenths, 0, 16383);
    if (this.state === 'running') this.state = 'cued';
  }

  stop() {
    this.state = 'stopped';
    this.transport.setTransport({ playing: false });
    // Play may have been pressed here, without a Start.
    this.transport.setPlaying(false);
  }

  followPulse(timeMs) {
    const { clock, fit, transport } = this;
    const nowSeconds = clock.frame / clock.sampleRate;
    // A message's own time has none of the delays of a busy page, or of audio made in blocks.
    const seconds = Number.isFinite(timeMs) ? timeMs / 1000 : nowSeconds;
    // Many senders begin their pulses afresh when they start.
    if (this.state === 'cued') fit.clear();
    const isBreak = fit.add(seconds);
    const risenDelay = isBreak ? Infinity : this.delaySeconds + DELAY_RISE_SECONDS_PER_PULSE;
    this.delaySeconds = Math.min(risenDelay, nowSeconds - seconds);
    this.report(true);

    if (this.state === 'cued') {
      this.state = 'running';
      transport.setTransport({ playing: true, beat: this.nextPulse++ / PULSES_PER_BEAT });
      if (transport.patch.playMode === 'seq') transport.setPlaying(true);
    } else {
      this.followTempo();
      this.followPosition(nowSeconds, isBreak);
    }
  }

  followTempo() {
    const { periodSeconds, periodDeviation } = this.fit;
    const margin = TEMPO_DEVIATIONS * periodDeviation;
    const slowest = bpmOf(periodSeconds + margin) - TEMPO_SLACK_BPM;
    const fastest = bpmOf(periodSeconds - margin) + TEMPO_SLACK_BPM;
    const fits = (bpm) => bpm >= slowest && bpm <= fastest;
    if (fits(this.clock.bpm)) return;
    const bpm = clamp(bpmOf(periodSeconds), SLOWEST_BPM, FASTEST_BPM);
    // Most tempos are whole, so the nearest is right long before the tenths can be told.
    const rounded = fits(Math.round(bpm)) ? Math.round(bpm) : Math.round(10 * bpm) / 10;
    this.transport.setTransport({ bpm: rounded });
  }

  followPosition(nowSeconds, isBreak) {
    const { clock } = this;
    // We play early by the output's latency, to be heard together with the sender.
    const secondsPast =
      nowSeconds + clock.latencySeconds - this.fit.sentSeconds - this.delaySeconds;
    const ourPulse = PULSES_PER_BEAT * (clock.beat - (secondsPast * clock.bpm) / 60);
    // With no count to go by, keeping to the nearest pulse still keeps us from drifting.
    const isCounted = this.state === 'running' && !isBreak;
    const pulse = isCounted ? this.nextPulse : Math.round(ourPulse);
    if (this.state === 'running') this.nextPulse = pulse + 1;
    const correction = CORRECTION_SHARE * (pulse - ourPulse);
    const pulses = clamp(correction, -LARGEST_CORRECTION_PULSES, LARGEST_CORRECTION_PULSES);
    clock.moveTo(clock.beat + pulses / PULSES_PER_BEAT);
    this.transport.clockChanged(false);
  }

  report(following) {
    if (following !== this.isFollowing) this.emit?.({ type: 'clock', following });
    this.isFollowing = following;
  }
}
