import { coerceValue } from '../../preset/coerce.js';
import { PARAMETERS } from '../../preset/parameters.js';
import { passLength } from './stepOrder.js';

const STEP_FIELD = PARAMETERS.get('seq.steps.0');

/** A note that is exactly one step long, but for rounding, must not tie into the next. */
const OVERHANG_FRAMES = 1;

/** A recorded note plays back as it was played, whatever the step did before. */
const playedStep = ({ velocity }, note, tie) => ({
  note,
  velocity,
  probability: 100,
  ratchet: 1,
  tie,
});

export const isInitialStep = (step) =>
  Object.entries(STEP_FIELD.children).every(([name, field]) => step[name] === field.initial);

/** Writes played notes into the engine's own sequence, and reports each step that it changes. */
export class Recorder {
  constructor({ clock, patch, player, sequence, emit }) {
    this.clock = clock;
    this.patch = patch;
    this.player = player;
    this.sequence = sequence;
    this.emit = emit;
    this.mode = 'off';
    this.cursor = 0;
    // The real-time note whose length isn't known yet: { key, tick, indices, frame }.
    this.take = null;
  }

  setMode(mode) {
    this.finishTake();
    this.mode = mode;
    const { steps } = this.patch.seq;
    if (mode === 'realtime' && steps.every(isInitialStep)) {
      steps.forEach((_, index) => this.write(index, { note: null }));
    }
  }

  keyPressed(key, overlaps) {
    if (this.mode === 'step') this.fillCursorStep(key, overlaps);
    else if (this.mode === 'realtime' && this.player.pattern === this.sequence) this.beginTake(key);
  }

  /** Ends the open note once its key is up or gone, or the pattern has stopped. */
  follow() {
    if (this.take && !(this.take.key.down && this.player.pattern)) this.finishTake();
  }

  /** The open note belongs to a sequence that is no longer there. */
  abandonTake() {
    this.take = null;
    this.sequence.openStep = null;
  }

  fillCursorStep(key, tie) {
    const { length } = this.patch.seq;
    const index = this.cursor < length ? this.cursor : 0;
    this.write(index, playedStep(key, key.pitch, tie));
    this.cursor = (index + 1) % length;
    this.emit?.({ type: 'recordCursor', index: this.cursor });
  }

  beginTake(key) {
    const { clock, sequence } = this;
    // The player answers to what they hear, which left the engine a moment ago.
    const tick = this.player.grid.nearestTo(clock.beat - (clock.latencySeconds * clock.bpm) / 60);
    this.finishTake(tick);
    // No step follows another in the random direction, so a tie there would belong to any note.
    const { seq } = this.patch;
    const length = seq.direction === 'random' ? 1 : passLength(seq);
    // The steps are noted now, since a host's loop may move the playhead.
    const indices = Array.from({ length }, (_, offset) => sequence.stepIndexAt(tick + offset));
    this.take = { key, tick, indices, frame: clock.frame };
    sequence.openStep = indices[0];
    this.write(indices[0], playedStep(key, key.pitch, false));
    this.muteAhead(tick, indices[0]);
  }

  /** Writes the open note's length: its gate, and ties up to the following note's tick. */
  finishTake(followingTick = null) {
    if (!this.take) return;
    const { key, tick, indices, frame } = this.take;
    const { clock } = this;
    const { grid } = this.player;
    this.abandonTake();

    const endBeat = grid.startOf(tick) + (clock.frame - frame) / clock.framesPerBeat;
    const tieBeforeBeat = endBeat - OVERHANG_FRAMES / clock.framesPerBeat;
    // After a ping-pong turn the note meets its own step, and can go on only if that is tied too.
    // Such a tie is harmless after a rest, but would turn the attack after a note into a slide.
    const before = this.patch.seq.steps[indices[indices.length - 1]];
    const followsRest = before.note === null && !before.tie;
    let offset = 0;
    for (; offset < indices.length; offset++) {
      const start = grid.startOf(tick + offset);
      const isOwnStep = indices[offset] === indices[0];
      const isOver = start >= tieBeforeBeat || (isOwnStep && !followsRest);
      if (tick + offset === followingTick || (offset > 0 && isOver)) break;
      const gate = (endBeat - start) / (grid.startOf(tick + offset + 1) - start);
      const note = isOwnStep ? key.pitch : null;
      this.write(indices[offset], { ...playedStep(key, note, offset > 0), gate });
      if (offset > 0) this.muteAhead(tick + offset, indices[offset]);
    }
    this.untie(indices.slice(offset), indices.slice(0, offset));
  }

  /** Old ties that follow a new note would draw it out. They become rests, or fresh notes. */
  untie(followingIndices, ownIndices) {
    for (const index of followingIndices) {
      const { tie, note } = this.patch.seq.steps[index];
      if (!tie || ownIndices.includes(index)) return;
      this.write(index, { tie: false });
      if (note !== null) return;
    }
  }

  /** A tick that is still to come has been heard from the keyboard already. */
  muteAhead(tick, index) {
    if (tick === this.player.nextTick) this.sequence.mutedStep = index;
  }

  write(index, changes) {
    const step = this.patch.seq.steps[index];
    Object.assign(step, coerceValue(STEP_FIELD, changes, step));
    this.emit?.({ type: 'recorded', index, step: { ...step } });
  }
}
