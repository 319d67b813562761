import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, LAYER_LETTERS, layerAccents, palette } from '../../../constants/theme.js';
import { choosePatternLayer } from '../../../store/sequencer/playMode.js';
import Legend from '../../chassis/Legend.js';
import PatchSegments from '../../controls/PatchSegments.js';
import useTouchSize from '../../controls/useTouchSize.js';

const WIDTH_IN_BUTTONS = 3.5;

/** The layer on which the pattern sounds. Its name is at its left, or above it if `isStacked`. */
export default function PatternLayerChoice({ isStacked = false }) {
  const { t } = useTranslation();
  const size = useTouchSize();
  const layers = LAYER_LETTERS.map((letter, index) => ({
    value: letter.toLowerCase(),
    label: letter,
    accessibilityLabel: t('sequencer.patternLayer.one', { letter }),
    accent: layerAccents[index],
  }));
  return (
    <View style={isStacked ? styles.stacked : styles.inline}>
      <Legend style={styles.name}>{t('sequencer.patternLayer.short')}</Legend>
      <PatchSegments
        path="patternLayer"
        label={t('sequencer.patternLayer.name')}
        options={[{ value: 'both', label: t('sequencer.patternLayer.both') }, ...layers]}
        onChange={choosePatternLayer}
        accent={palette.text}
        style={{ minWidth: WIDTH_IN_BUTTONS * size }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  stacked: { flexGrow: 1 },
  name: { marginHorizontal: gaps.normal },
});
