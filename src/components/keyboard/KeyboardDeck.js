import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gaps, palette, shading } from '../../constants/theme.js';
import Shading from '../chassis/Shading.js';
import { deckHeight } from './deckHeight.js';
import KeyBed from './KeyBed.js';
import ModWheel from './ModWheel.js';
import OctaveShift from './OctaveShift.js';
import useComputerKeys from './useComputerKeys';
import useKeyRange from './useKeyRange.js';

const STACKED_FROM_POINTS = 140;
const READING_FROM_POINTS = 60;

/** The mod wheel, the octave buttons and the keys. */
export default function KeyboardDeck() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const height = deckHeight(useWindowDimensions().height - insets.top - insets.bottom);
  const { keys, onLayout, lowestNote, shift, shiftField, shiftBy } = useKeyRange();
  useComputerKeys(lowestNote + 1, shiftBy);

  return (
    <View role="region" aria-label={t('common.keyboard.name')} style={[styles.deck, { height }]}>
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
