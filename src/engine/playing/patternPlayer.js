import { DIVISION_BEATS } from '../../preset/enumerations.js';
import { RELEASE_VELOCITY } from './inputs.js';
import { patternLayerOf } from './keyRole.js';
import { NO_NOTE } from './keys.js';
import { TickGrid } from './tickGrid.js';

const BEAT_TOLERANCE = 1e-9;

/**
 * Times the sequencer or the arpeggiator: ticks, ratchet hits, gates and ties. What each tick
 * plays comes from a pattern, which has:
 *   rate                     its division
 *   begin(), end()           called as it starts (or the host jumps) and as it stops
 *   fill(tick, hit)          describes a tick in `hit`, and returns false for silence
 *   isTied(tick)             whether that tick will take over the note before it
 *   isSameStep(tick, other)  whether a host's jump between the two repeats a step
 */
export class PatternPlayer {
  constructor({ clock, patch, mixer }) {
    this.clock = clock;
    this.patch = patch;
    this.mixer = mixer;
    this.grid = new TickGrid();
    this.pattern = null;
    this.hit = { pitch: 0, velocity: 1, gate: 0.5, ratchet: 1, tie: false, expression: null };
    this.hitCount = 0;
    this.hitsPlayed = 0;
    this.gateOpen = false;
    this.noteId = NO_NOTE;
    this.notePitch = 0;
    this.noteLayer = null;
    this.startFrame = -1;
    // The frame of the tick in progress, or −Infinity while waiting for the first.
    this.tickFrame = -Infinity;
    this.tickBeat = 0;
    this.tickEndBeat = 0;
    this.nextTick = 0;
    this.nextTickBeat = 0;
    this.dueFrame = Infinity;
  }

  start(pattern) {
    this.pattern = pattern;
    this.startFrame = this.clock.frame;
    if (!this.clock.hosted) this.clock.moveTo(0);
    pattern.begin();
    this.joinGrid();
  }

  stop() {
    if (!this.pattern) return;
    this.release();
    this.pattern.end();
    this.pattern = null;
    this.dueFrame = Infinity;
  }

  /** Follows a change of tempo or host position. */
  clockChanged(jumped) {
    if (!this.pattern) return;
    // A start and a host report on one frame mean the same in either order.
    if (this.startFrame === this.clock.frame) this.start(this.pattern);
    else if (jumped) this.followJump();
    else this.schedule();
  }

  /** Follows a change of rate or swing, without losing its place. */
  patchChanged() {
    if (!this.pattern) return;
    const { grid } = this;
    const rateChanged = grid.divisionBeats !== DIVISION_BEATS[this.pattern.rate];
    if (!rateChanged && grid.swing === this.patch.seq.swing) return;
    if (this.clock.hosted && this.tickFrame === -Infinity) return this.joinGrid();

    this.readTiming();
    if (!rateChanged) this.followSwing();
    else if (!this.clock.hosted) grid.pin(this.nextTick, this.nextTickBeat);
    else {
      const earliestBeat = Math.max(this.tickEndBeat, this.clock.earliestDueBeat());
      this.aimAt(grid.firstFrom(earliestBeat - BEAT_TOLERANCE));
    }
    this.schedule();
  }

  fireDueEvents() {
    while (this.dueFrame <= this.clock.frame) {
      if (this.gateOpen) this.closeGate();
      else if (this.hitsPlayed < this.hitCount) this.playHit();
      else this.beginTick();
      this.schedule();
    }
  }

  readTiming() {
    this.grid.divisionBeats = DIVISION_BEATS[this.pattern.rate];
    this.grid.swing = this.patch.seq.swing;
  }

  aimAt(tick) {
    this.nextTick = tick;
    this.nextTickBeat = this.grid.startOf(tick);
  }

  /** Drops whatever was in progress and waits for the clock's next tick, counted from beat 0. */
  joinGrid() {
    this.release();
    this.hitCount = 0;
    this.tickFrame = -Infinity;
    this.grid.originBeat = 0;
    this.readTiming();
    this.aimAt(this.grid.firstFrom(this.clock.earliestDueBeat()));
    this.schedule();
  }

  followJump() {
    const { clock, grid } = this;
    grid.originBeat = 0;
    const tick = grid.firstFrom(clock.earliestDueBeat());
    // A host that reports its loop a moment late has let this very step begin already.
    const hasJustPlayed =
      clock.frame - this.tickFrame <= clock.graceFrames &&
      clock.frameAt(grid.startOf(tick)) <= clock.frame &&
      this.pattern.isSameStep(tick, this.nextTick - 1);
    if (hasJustPlayed) {
      this.enterTick(tick, grid.startOf(tick));
      this.schedule();
    } else {
      this.pattern.begin();
      this.joinGrid();
    }
  }

  /** The next tick moves to its new place, unless that is past or would crowd the last hit. */
  followSwing() {
    const beat = this.grid.startOf(this.nextTick);
    const isClear = this.hitCount === 0 || beat >= this.beatOfHit(this.hitCount - 0.5);
    if (isClear && beat >= this.clock.earliestDueBeat()) this.nextTickBeat = beat;
  }

  /** Written so that the end of the last hit is exactly the end of the tick. */
  beatOfHit(position) {
    const share = position / this.hitCount;
    return this.tickBeat * (1 - share) + this.tickEndBeat * share;
  }

  schedule() {
    let beat = this.nextTickBeat;
    if (this.gateOpen) beat = Math.min(beat, this.beatOfHit(this.hitsPlayed - 1 + this.hit.gate));
    else if (this.hitsPlayed < this.hitCount) beat = this.beatOfHit(this.hitsPlayed);
    this.dueFrame = this.clock.frameAt(beat);
  }

  enterTick(tick, beat) {
    this.tickBeat = beat;
    this.aimAt(tick + 1);
    this.tickEndBeat = this.nextTickBeat;
  }

  beginTick() {
    const { hit, nextTick: tick } = this;
    this.tickFrame = this.clock.frame;
    this.enterTick(tick, this.nextTickBeat);
    const plays = this.pattern.fill(tick, hit);
    const canTie = this.noteId !== NO_NOTE && this.noteLayer === patternLayerOf(this.patch);
    const takesOver = plays && hit.tie && canTie;
    this.hitsPlayed = 0;
    this.hitCount = takesOver || (plays && hit.pitch !== null) ? hit.ratchet : 0;
    if (!takesOver) return this.release();

    hit.pitch ??= this.notePitch;
    if (hit.pitch !== this.notePitch) this.mixer.slideNote(this.noteId, hit.pitch);
    this.openGate();
  }

  playHit() {
    const { pitch, velocity, expression } = this.hit;
    this.noteLayer = patternLayerOf(this.patch);
    this.noteId = this.mixer.startNote(this.noteLayer, pitch, velocity, expression);
    this.openGate();
  }

  openGate() {
    this.notePitch = this.hit.pitch;
    this.gateOpen = true;
    this.hitsPlayed++;
  }

  closeGate() {
    this.gateOpen = false;
    const isLastHit = this.hitsPlayed === this.hitCount;
    if (!isLastHit || !this.pattern.isTied(this.nextTick)) this.release();
  }

  release() {
    if (this.noteId !== NO_NOTE) this.mixer.releaseNote(this.noteId, RELEASE_VELOCITY.initial);
    this.noteId = NO_NOTE;
    this.gateOpen = false;
  }
}
