import pick from 'lodash/pick.js';
import { temporal } from 'zundo';
import { createStore } from 'zustand/vanilla';
import { isSamePatch, listChanges, shareUnchanged } from './patchValues.js';

const MAX_ENTRIES = 500;

/** What saving decides. No edit or undo changes these. */
const SAVED_FIELDS = ['id', 'name', 'category', 'origin', 'createdAt', 'updatedAt', 'tempo'];

const OWN = { borrowed: null, tried: null };

/** `lineage` is one object for all the versions that descend from one load. */
const versionOf = (patch, baseline, lineage) => ({
  patch,
  baseline,
  lineage,
  dirty: !isSamePatch(patch, baseline),
});

/** A baseline made of the patch's own objects, so that comparing skips every untouched branch. */
const rebased = (patch, baseline, lineage) =>
  versionOf(patch, shareUnchanged(patch, baseline), lineage);

/**
 * The patch's versions. `store` holds the present one: `{ patch, baseline, dirty }`, where
 * `baseline` is the preset as it was loaded or saved, or null if it is stored nowhere. `borrowed`
 * names the preset that this very version took a part of, and `tried` the last such since a load
 * or a save. Each is `{ id, name, category, origin, part }` or null.
 */
export function createPatchHistory(firstPatch) {
  const store = createStore(
    temporal(() => ({ ...versionOf(firstPatch, firstPatch, {}), ...OWN }), { limit: MAX_ENTRIES })
  );
  const timeline = store.temporal;

  /** The group whose edits join the newest entry, or null once that entry is closed. */
  let openGroup = null;

  function amend(version) {
    timeline.getState().pause();
    store.setState(version);
    timeline.getState().resume();
  }

  /** Changes every version, past and future too, so that travelling never undoes what is stored. */
  function rewrite(findChanges) {
    const change = (version) => {
      const changes = findChanges(version);
      return changes ? { ...version, ...changes } : version;
    };
    timeline.setState(({ pastStates, futureStates }) => ({
      pastStates: pastStates.map(change),
      futureStates: futureStates.map(change),
    }));
    amend(change(store.getState()));
  }

  return {
    store,
    timeline,

    /** Edits that follow each other with the same `group` make one entry. */
    commit(patch, group, borrowed = null) {
      const { baseline, lineage, tried } = store.getState();
      const joins = group !== null && group === openGroup;
      openGroup = group;
      (joins ? amend : store.setState)({
        ...versionOf(patch, baseline, lineage),
        borrowed,
        tried: borrowed ?? tried,
      });
    },

    /** A gesture that ends where it began leaves no entry. */
    closeGroup(group) {
      if (group !== openGroup) return;
      openGroup = null;
      const { pastStates } = timeline.getState();
      if (listChanges(pastStates.at(-1).patch, store.getState().patch).length > 0) return;
      timeline.setState({ pastStates: pastStates.slice(0, -1) });
    },

    load(preset, baseline) {
      openGroup = null;
      const patch = shareUnchanged(store.getState().patch, preset);
      store.setState({ ...rebased(patch, baseline, {}), ...OWN });
    },

    /** `direction` is 'undo' or 'redo'. */
    travel(direction) {
      openGroup = null;
      timeline.getState()[direction]();
    },

    clear() {
      openGroup = null;
      timeline.getState().clear();
    },

    /**
     * `preset` is now in storage. `source` is the version that it was saved from, if any: an edit
     * made while it was being written stays dirty, and a patch loaded meanwhile is left alone.
     */
    markSaved(preset, source) {
      rewrite((version) =>
        version.lineage === source?.lineage || version.baseline?.id === preset.id
          ? {
              ...rebased(
                { ...version.patch, ...pick(preset, SAVED_FIELDS) },
                preset,
                version.lineage
              ),
              tried: null,
            }
          : null
      );
    },

    /** The preset with this id has left storage, so its sound now exists only here. */
    markUnsaved(id) {
      rewrite((version) =>
        version.baseline?.id === id ? versionOf(version.patch, null, version.lineage) : null
      );
    },
  };
}
