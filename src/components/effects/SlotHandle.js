import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { gaps, palette, TOUCH_POINTS } from '../../constants/theme.js';
import { clamp } from '../../preset/taper.js';
import Display from '../chassis/Display.js';
import Glyph from '../chassis/Glyph.js';
import Legend from '../chassis/Legend.js';
import useMeasuredSize from '../chassis/useMeasuredSize.js';
import usePanelScale from '../chassis/usePanelScale.js';
import { adjustAccess } from '../controls/accessProps';
import EffectEmblem from './EffectEmblem.js';
import useEffectSlot from './useEffectSlot.js';

const LARGE_HEIGHT = 140;

/**
 * The display at the top of a card, by which it is dragged, or stepped, to another slot. A compact
 * one has no emblem, and fits beside the effect's name.
 */
export default function SlotHandle({ index, count, isCompact, gesture, onMove }) {
  const { t } = useTranslation();
  const { algorithm, name, title, color } = useEffectSlot(index);
  const [size, onLayout, ref] = useMeasuredSize();
  const height = usePanelScale() > 1 ? LARGE_HEIGHT : TOUCH_POINTS;
  const access = adjustAccess({
    label: t('effects.position', { name }),
    text: title,
    min: 1,
    max: count,
    value: index + 1,
    onStep: (steps) => onMove(index, clamp(index + steps, 0, count - 1)),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...access}
        collapsable={false}
        testID={`effects.${index}-handle`}
        style={styles.handle}
      >
        <Display aria-hidden style={[styles.display, isCompact && styles.compact, { height }]}>
          <Legend kind="readout" size={15} color={palette.textSoft}>
            {index + 1}
          </Legend>
          {isCompact ? null : (
            <View ref={ref} onLayout={onLayout} style={styles.emblem}>
              {size && (
                <View style={StyleSheet.absoluteFill}>
                  <EffectEmblem {...{ algorithm, color }} {...size} />
                </View>
              )}
            </View>
          )}
          <Glyph name="grip" size={20} />
        </Display>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { cursor: 'pointer' },
  display: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.normal,
    paddingLeft: gaps.normal,
    paddingRight: gaps.tight,
  },
  compact: { width: TOUCH_POINTS, gap: 0, justifyContent: 'space-between' },
  emblem: { flex: 1, alignSelf: 'stretch' },
});
