import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { clamp } from '../../preset/taper.js';
import { selectCurrentPreset } from '../../store/browsingStore.js';
import { usePatchStore } from '../../store/patchStore.js';
import useLatest from '../controls/useLatest.js';
import useTouchSize from '../controls/useTouchSize.js';
import PresetRow from './PresetRow.js';
import UserPresetRow from './UserPresetRow.js';

/** The presets in columns. Only the rows near the window exist, and it follows the loaded one. */
function PresetGrid({ presets, columns, height, onRename, onDelete }) {
  const rowHeight = useTouchSize();
  const list = useRef(null);
  const loadedId = usePatchStore((version) => selectCurrentPreset(version).id);
  const [revealedId, setRevealedId] = useState(null);

  const visibleRows = Math.ceil(height / rowHeight);
  const rowCount = Math.ceil(presets.length / columns);
  const loadedRow = Math.floor(presets.findIndex(({ id }) => id === loadedId) / columns);
  const [firstRow] = useState(() =>
    clamp(loadedRow - Math.floor((visibleRows - 1) / 2), 0, Math.max(0, rowCount - visibleRows))
  );
  const scrolled = useRef(firstRow * rowHeight);

  // Moves as little as it can, so that a row which was just tapped stays under the finger.
  const bringLoadedIntoView = useLatest(() => {
    if (loadedRow < 0) return;
    const top = loadedRow * rowHeight;
    const offset = clamp(scrolled.current, top + rowHeight - height, top);
    if (offset !== scrolled.current) list.current.scrollToOffset({ offset, animated: false });
  });
  useEffect(bringLoadedIntoView, [bringLoadedIntoView, loadedId]);

  const askToDelete = useCallback(
    (preset) => {
      setRevealedId(null);
      onDelete(preset);
    },
    [onDelete]
  );

  const renderPreset = useCallback(
    ({ item }) => (
      <View style={{ width: `${100 / columns}%`, height: rowHeight }}>
        {item.origin === 'user' ? (
          <UserPresetRow
            preset={item}
            isRevealed={item.id === revealedId}
            onReveal={setRevealedId}
            onRename={onRename}
            onDelete={askToDelete}
          />
        ) : (
          <PresetRow preset={item} />
        )}
      </View>
    ),
    [columns, rowHeight, revealedId, onRename, askToDelete]
  );

  return (
    <FlatList
      ref={list}
      data={presets}
      renderItem={renderPreset}
      numColumns={columns}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialScrollIndex={firstRow}
      initialNumToRender={visibleRows}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      onScroll={(event) => (scrolled.current = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="always"
      indicatorStyle="white"
      persistentScrollbar
      style={styles.list}
      testID="preset-list"
    />
  );
}

export default memo(PresetGrid);

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: 2 },
});
