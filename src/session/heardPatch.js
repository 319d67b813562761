import { listChanges } from './patchValues.js';

/**
 * What the engine hears: the present version's patch, or its baseline while comparing. `beforeLoad`
 * is called when the engine is about to be given another preset.
 */
export function createHeardPatch({ patchStore, performanceStore, send, perform, beforeLoad }) {
  /** The version whose patch, or baseline while comparing, the engine has. */
  let heard = patchStore.getState();
  /** The tempo at which each loaded sound was left, for an undo that returns to it. */
  const partingTempos = new WeakMap();
  let playedBeforeComparing = false;

  function playLoaded(version, before) {
    const { tempo, running, isTempoExternal } = performanceStore.getState();
    beforeLoad();
    partingTempos.set(before.lineage, tempo);
    const wanted =
      partingTempos.get(version.lineage) ?? (version.dirty ? null : version.patch.tempo);
    if (wanted !== null && !running && !isTempoExternal) perform('setTempo', wanted);
    performanceStore.setState({ liveMorph: null });
    send('loadPreset', version.patch);
  }

  /** Brings the engine to a version. Short of a load, notes and tails go on. */
  function play(version) {
    const before = heard;
    heard = version;
    if (version.lineage !== before.lineage) return playLoaded(version, before);
    const changes = listChanges(before.patch, version.patch);
    if (changes.length === 1) send('setParam', ...changes[0]);
    // In one call, so that no block is rendered with half of them.
    else if (changes.length > 1) send('setParams', Object.fromEntries(changes));
  }

  /** Plays the baseline in place of the patch, until this is turned off or the patch changes. */
  function compare(on) {
    const version = patchStore.getState();
    const { comparing, playing } = performanceStore.getState();
    if (on === comparing || (on && !version.baseline)) return;
    const resumesSequence = heard.patch.playMode !== 'seq' && version.patch.playMode === 'seq';
    performanceStore.setState({ comparing: on });
    play(on ? { ...version, patch: version.baseline } : version);
    // A baseline with no sequence turns Play off.
    if (on) playedBeforeComparing = playing;
    else if (playedBeforeComparing && resumesSequence) perform('setPlaying', true);
  }

  /** Call it after each change of the patch. */
  function follow() {
    compare(false);
    play(patchStore.getState());
  }

  return { compare, follow };
}
