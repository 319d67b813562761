import { coerceValue } from '../../preset/coerce.js';
import { PARAMETERS } from '../../preset/parameters.js';

const STEP_FIELD = PARAMETERS.get('seq.steps.0');

/** A note that is exactly one step long, but for rounding, must not tie into the next. */
const OVERHANG_FRAMES = 1;

/** A recorded note plays back as it was played, whatever the step did before. */
const playedStep = ({ note, velocity }, tie) => ({
  note: tie ? null : note,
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
    this.latencySeconds = 0;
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
  }

  fillCursorStep({ note, velocity }, tie) {
    const { length } = this.patch.seq;
    const index = this.cursor < length ? this.cursor : 0;
    this.write(index, { note, velocity, tie });
    this.cursor = (index + 1) % length;
    this.emit?.({ type: 'recordCursor', index: this.cursor });
  }

  beginTake(key) {
    const { clock, sequence } = this;
    // The player answers to what they hear, which left the engine a moment ago.
    const tick = this.player.grid.nearestTo(clock.beat - (this.latencySeconds * clock.bpm) / 60);
    this.finishTake(tick);
    // The steps are noted now, since a host's loop may reroll a random direction.
    const indices = Array.from({ length: this.patch.seq.length }, (_, offset) =>
      sequence.stepIndexAt(tick + offset)
    );
    this.take = { key, tick, indices, frame: clock.frame };
    this.write(indices[0], playedStep(key, false));
    this.muteAhead(tick, indices[0]);
  }

  /** Writes the open note's length: its gate, and ties up to the following note's tick. */
  finishTake(followingTick = null) {
    if (!this.take) return;
    const { key, tick, indices, frame } = this.take;
    const { clock } = this;
    const { grid } = this.player;
    this.take = null;

    const endBeat = grid.startOf(tick) + (clock.frame - frame) / clock.framesPerBeat;
    const tieBeforeBeat = endBeat - OVERHANG_FRAMES / clock.framesPerBeat;
    for (let offset = 0; offset < indices.length; offset++) {
      const start = grid.startOf(tick + offset);
      const isOver = start >= tieBeforeBeat || indices[offset] === indices[0];
      if (tick + offset === followingTick || (offset > 0 && isOver)) break;
      const gate = (endBeat - start) / (grid.startOf(tick + offset + 1) - start);
      this.write(indices[offset], { ...playedStep(key, offset > 0), gate });
      if (offset > 0) this.muteAhead(tick + offset, indices[offset]);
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
