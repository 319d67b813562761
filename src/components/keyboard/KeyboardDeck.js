import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gaps, palette, shading } from '../../constants/theme.js';
import { whole } from '../../preset/fields.js';
import { clamp } from '../../preset/taper.js';
import Shading from '../chassis/Shading.js';
import useMeasuredSize from '../chassis/useMeasuredSize.js';
import { tourTarget } from '../tour/tourTargets.js';
import { deckHeight } from './deckHeight.js';
import KeyBed from './KeyBed.js';
import { layOutKeys, LOWEST_NOTE } from './keyLayout.js';
import ModWheel from './ModWheel.js';
import OctaveShift from './OctaveShift.js';
import useComputerKeys from './useComputerKeys';

const STACKED_FROM_POINTS = 140;
const READING_FROM_POINTS = 60;

/** The mod wheel, the octave buttons and the keys. */
export default function KeyboardDeck() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const height = deckHeight(useWindowDimensions().height - insets.top - insets.bottom);
  const [bed, onLayout] = useMeasuredSize();
  const keys = useMemo(() => (bed ? layOutKeys(bed) : []), [bed]);
  const [wantedShift, setShift] = useState(0);

  const shiftField = whole(
    -3,
    Math.min(4, Math.floor((128 - LOWEST_NOTE - keys.length) / 12)),
    0,
    'octaves'
  );
  const shift = Math.min(wantedShift, shiftField.max);
  const shiftBy = (direction) => setShift(clamp(shift + direction, shiftField.min, shiftField.max));
  const lowestNote = LOWEST_NOTE + shift * 12;
  useComputerKeys(lowestNote + 1, shiftBy);

  return (
    <View
      ref={tourTarget('keyboard')}
      collapsable={false}
      role="region"
      aria-label={t('common.keyboard.name')}
      style={[styles.deck, { height }]}
    >
      <Shading colors={shading.bar} />
      <ModWheel height={height} />
      <OctaveShift
        field={shiftField}
        value={shift}
        onShift={shiftBy}
        showValue={height >= READING_FROM_POINTS}
        isStacked={height >= STACKED_FROM_POINTS}
      />
      <View style={styles.cheek} />
      <KeyBed keys={keys} lowestNote={lowestNote} onLayout={onLayout} />
    </View>
  );
}

const styles = StyleSheet.create({
  deck: {
    flexDirection: 'row',
    paddingHorizontal: gaps.tight,
    boxShadow: `0 -1px 0 ${palette.litEdge}`,
  },
  cheek: { width: gaps.tight },
});
