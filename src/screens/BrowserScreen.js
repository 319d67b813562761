import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Display from '../components/chassis/Display.js';
import Panel from '../components/chassis/Panel.js';
import usePanelScale from '../components/chassis/usePanelScale.js';
import BrowserToolbar from '../components/library/BrowserToolbar.js';
import CategoryChips from '../components/library/CategoryChips.js';
import DeletePrompt from '../components/library/DeletePrompt.js';
import EmptyList from '../components/library/EmptyList.js';
import PresetGrid from '../components/library/PresetGrid.js';
import RenameSheet from '../components/library/RenameSheet.js';
import UnreadableNotice from '../components/library/UnreadableNotice.js';
import { gaps } from '../constants/theme.js';
import { clamp } from '../preset/taper.js';
import {
  listPresets,
  refreshLibrary,
  revealPatch,
  useLibraryStore,
} from '../store/libraryStore.js';
import { onLoad } from '../store/patchStore.js';
import { onNewPreset } from '../store/presetFlow.js';
import { useStarStore } from '../store/starStore.js';

const MIN_COLUMN_POINTS = { factory: 240, user: 310 };
const MAX_COLUMNS = 3;

export default function BrowserScreen({ navigation }) {
  const filter = useLibraryStore((state) => state.filter);
  const userPresets = useLibraryStore((state) => state.userPresets);
  const stars = useStarStore((state) => state.stars);
  const scale = usePanelScale();
  const [presetToRename, setPresetToRename] = useState(null);
  const [enteredById, setEnteredById] = useState({});
  const [presetToDelete, setPresetToDelete] = useState(null);

  // The list follows the search field at its own pace, so typing never waits for it.
  const shown = useDeferredValue(filter);
  const presets = useMemo(
    () => listPresets(shown, userPresets, stars),
    [shown, userPresets, stars]
  );

  useEffect(() => void refreshLibrary(), []);
  useEffect(() => {
    revealPatch();
    return onLoad(revealPatch);
  }, []);
  useEffect(() => onNewPreset(() => navigation.popToTop()), [navigation]);

  const renderGrid = ({ width, height }) => {
    const columns = clamp(
      Math.floor(width / scale / MIN_COLUMN_POINTS[shown.origin]),
      1,
      MAX_COLUMNS
    );
    return (
      <PresetGrid
        key={JSON.stringify([shown, columns])}
        presets={presets}
        columns={columns}
        height={height}
        onRename={setPresetToRename}
        onDelete={setPresetToDelete}
      />
    );
  };

  return (
    <Panel style={styles.panel} testID="browser">
      <BrowserToolbar filter={filter} count={presets.length} />
      <CategoryChips chosen={filter.category} />
      <Display style={styles.list} testID="preset-display">
        {(size) =>
          presets.length > 0 ? (
            renderGrid(size)
          ) : (
            <EmptyList filter={shown} onSave={() => navigation.navigate('Save')} />
          )
        }
      </Display>
      <UnreadableNotice />
      {presetToRename ? (
        <RenameSheet
          preset={presetToRename}
          entered={enteredById[presetToRename.id]}
          onEnter={(entered) => setEnteredById({ [presetToRename.id]: entered })}
          onClose={() => setPresetToRename(null)}
        />
      ) : null}
      {presetToDelete ? (
        <DeletePrompt preset={presetToDelete} onClose={() => setPresetToDelete(null)} />
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, margin: gaps.tight, paddingTop: 0 },
  list: { flex: 1 },
});
