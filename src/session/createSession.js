import { createStore } from 'zustand/vanilla';
import { createInitPreset } from '../preset/initialPreset.js';
import { createHeardPatch } from './heardPatch.js';
import { createPatchHistory } from './patchHistory.js';
import { listChanges, withValues } from './patchValues.js';
import {
  CALL_CHANGES,
  EVENT_CHANGES,
  INITIAL_PERFORMANCE,
  PASSING,
  pickLasting,
} from './performance.js';

const isWriting = (recording) => recording === 'step' || recording === 'realtime';

/**
 * The one owner of the patch, its history and the performance. `send(call, ...args)` takes a call
 * to the engine, and the engine's events come back through `applyEvent`.
 */
export function createSession(send) {
  const history = createPatchHistory(createInitPreset());
  const patchStore = history.store;
  const performanceStore = createStore(() => INITIAL_PERFORMANCE);

  // Gestures that overlap, as two thumbs do, share one entry of the history.
  const gestures = new Set();
  let gestureGroup = null;
  /** What the engine records joins this group. It is null from a load until the next arming. */
  let takeGroup = null;

  function change(performance) {
    if (performance) performanceStore.setState(performance);
  }

  /** Makes any call of the engine but those that set the patch. */
  function perform(call, ...args) {
    if (call === 'setRecording' && isWriting(args[0])) takeGroup = {};
    send(call, ...args);
    change(CALL_CHANGES[call]?.(performanceStore.getState(), ...args));
  }

  function disarm() {
    if (isWriting(performanceStore.getState().recording)) perform('setRecording', 'off');
  }

  function endTake() {
    // Steps that are still on their way belong to the patch that is leaving.
    takeGroup = null;
    disarm();
  }

  const { compare, follow } = createHeardPatch({
    patchStore,
    performanceStore,
    send,
    perform,
    beforeLoad: endTake,
  });

  // Subscribed first, so that the engine has a change before any view acts on it.
  patchStore.subscribe(() => {
    follow();
    if (patchStore.getState().patch.playMode !== 'seq') disarm();
  });

  performanceStore.subscribe(({ playing, recording }, before) => {
    if (before.playing && !playing && recording === 'realtime') disarm();
  });

  function takeMorphBack() {
    if (performanceStore.getState().liveMorph !== null) perform('restoreMorph', null);
  }

  function edit(valuesByPath, group = null) {
    const before = patchStore.getState().patch;
    const patch = withValues(before, valuesByPath);
    if (patch !== before) history.commit(patch, gestureGroup ?? group);
    // Setting the morph takes it back from its controller, even to the amount that it had.
    if ('morphAmount' in valuesByPath) takeMorphBack();
  }

  /** An edit that takes a part of another preset, which `source` names. It is an undo of its own. */
  function borrow(valuesByPath, source) {
    const { patch: before, tried } = patchStore.getState();
    const patch = withValues(before, valuesByPath);
    if (patch === before && source.id === (tried ?? before).id) return;
    // A copy, since the caller's object would keep a plug-in's closed panel in memory.
    history.commit(patch, null, { ...source });
    takeMorphBack();
  }

  function endEdit(gesture) {
    if (!gestures.delete(gesture) || gestures.size > 0) return;
    history.closeGroup(gestureGroup);
    gestureGroup = null;
  }

  /** In step recording the cursor returns to a note that is taken back, and passes one put back. */
  function moveCursorWith(direction, paths) {
    const indices = new Set(paths.map((path) => /^seq\.steps\.(\d+)/.exec(path)?.[1]));
    const [index] = indices;
    if (performanceStore.getState().recording !== 'step' || indices.size > 1 || !index) return;
    const { length } = patchStore.getState().patch.seq;
    perform('setRecordCursor', (Number(index) + (direction === 'redo' ? 1 : 0)) % length);
  }

  /** Returns what changed, as `{ earlier, later, paths, isLoad, borrowed }`, or null if nothing did. */
  function travel(direction) {
    const from = patchStore.getState();
    history.travel(direction);
    const to = patchStore.getState();
    if (to === from) return null;
    const [earlier, later] = (direction === 'undo' ? [to, from] : [from, to]).map(
      ({ patch }) => patch
    );
    const paths = listChanges(earlier, later).map(([path]) => path);
    moveCursorWith(direction, paths);
    const { borrowed } = direction === 'undo' ? from : to;
    return { earlier, later, paths, isLoad: to.lineage !== from.lineage, borrowed };
  }

  /** Everything but the history, as JSON. An engine's `restore` takes it. */
  function snapshot() {
    const { patch, baseline } = patchStore.getState();
    return { patch, baseline, ...pickLasting(performanceStore.getState()) };
  }

  return {
    patchStore,
    performanceStore,
    timeline: history.timeline,
    perform,
    compare,
    snapshot,

    /** Sets leaves or branches by path, with numbers clamped. An unknown path throws. */
    edit: (valuesByPath) => edit(valuesByPath),

    borrow,

    /** Until `endEdit(gesture)`, all edits are one undo. `gesture` is any value that names it. */
    beginEdit(gesture) {
      gestures.add(gesture);
      gestureGroup ??= {};
    },
    endEdit,

    /** Ends whatever a finger or an open view was keeping up. */
    letGo() {
      [...gestures].forEach(endEdit);
      compare(false);
      perform('setRecording', 'off');
      perform('setLearning', false);
      perform('watch', []);
    },

    load: (patch, baseline = patch) => history.load(patch, baseline),
    undo: () => travel('undo'),
    redo: () => travel('redo'),
    clearHistory: history.clear,
    markSaved: history.markSaved,
    markUnsaved: history.markUnsaved,

    /** The one way in for what the engine decides. */
    applyEvent(event) {
      change(EVENT_CHANGES[event.type]?.(performanceStore.getState(), event));
      if (event.type === 'learned') edit({ splitNote: event.note });
      if (!takeGroup) return;
      // The step goes back to the engine like any edit, which settles a race with one.
      if (event.type === 'recorded') edit({ [`seq.steps.${event.index}`]: event.step }, takeGroup);
      // A live take is one entry, and so is each note of a step recording.
      if (event.type === 'recordCursor') takeGroup = {};
    },

    /** A new engine has started, in place of one that is lost or as the first. */
    restoreEngine() {
      compare(false);
      change(PASSING);
      send('restore', snapshot());
    },
  };
}
