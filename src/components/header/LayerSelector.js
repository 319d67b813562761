import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAYER_LETTERS } from '../../constants/theme.js';
import { tourTarget } from '../tour/tourTargets.js';
import LayerButton from './LayerButton.js';

export default function LayerSelector() {
  const { t } = useTranslation();
  return (
    <View
      ref={tourTarget('layers')}
      collapsable={false}
      role="radiogroup"
      aria-label={t('common.header.layers')}
      style={styles.row}
    >
      {LAYER_LETTERS.map((letter, index) => (
        <LayerButton key={letter} index={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
