import { memo, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { palette, radii } from '../../constants/theme.js';
import { clamp } from '../../preset/taper.js';
import Legend from '../chassis/Legend.js';
import TouchSurface from '../controls/TouchSurface.js';
import PresetRow from './PresetRow.js';
import RowButton from './RowButton.js';

const REVEAL_POINTS = 88;
const SWIPE_START_POINTS = 12;
const SETTLE = { duration: 140 };

/**
 * A preset that can be renamed or deleted. A swipe to the left reveals Delete; the bin does the same job for
 * a mouse, a keyboard or a screen reader. `onReveal` is given the id of the open row, or null.
 */
function UserPresetRow({ preset, isRevealed, onReveal, onRename, onDelete }) {
  const { t } = useTranslation();
  const resting = isRevealed ? REVEAL_POINTS : 0;
  const revealed = useSharedValue(resting);
  const plateStyle = useAnimatedStyle(() => ({ width: revealed.get() }));

  useEffect(() => {
    if (revealed.get() !== resting) revealed.set(withTiming(resting, SETTLE));
  }, [revealed, resting]);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SWIPE_START_POINTS, SWIPE_START_POINTS])
        .failOffsetY([-SWIPE_START_POINTS, SWIPE_START_POINTS])
        .onUpdate((event) => revealed.set(clamp(resting - event.translationX, 0, REVEAL_POINTS)))
        .onEnd((event, isComplete) => {
          const opens = isComplete && resting - event.translationX > REVEAL_POINTS / 2;
          revealed.set(withTiming(opens ? REVEAL_POINTS : 0, SETTLE));
          onReveal(opens ? preset.id : null);
        })
        .withTestId(`swipe-${preset.id}`),
    [revealed, resting, onReveal, preset.id]
  );

  const deleteProps = {
    label: t('library.deleteNamed', { name: preset.name }),
    onPress: () => onDelete(preset),
  };

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.row} collapsable={false}>
        <PresetRow preset={preset}>
          {isRevealed ? null : (
            <>
              <RowButton
                icon="pencil"
                label={t('library.renameNamed', { name: preset.name })}
                onPress={() => onRename(preset)}
                testID={`rename-${preset.id}`}
              />
              <RowButton icon="trash" {...deleteProps} testID={`bin-${preset.id}`} />
            </>
          )}
        </PresetRow>
        <Animated.View style={[styles.window, plateStyle]}>
          {isRevealed ? (
            <TouchSurface {...deleteProps} style={styles.plate} testID="delete">
              <Legend size={12} color={palette.textOnLight}>
                {t('library.delete')}
              </Legend>
            </TouchSurface>
          ) : (
            <View style={styles.plate} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export default memo(UserPresetRow);

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  window: { overflow: 'hidden' },
  plate: {
    flex: 1,
    width: REVEAL_POINTS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: palette.display,
    backgroundColor: palette.red,
  },
});
