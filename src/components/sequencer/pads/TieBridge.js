import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../../constants/theme.js';
import usePanelScale from '../../chassis/usePanelScale.js';

/** The bar between a tied pad and its neighbour. A slide gives it a `slant`, 'up' or 'down'. */
function TieBridge({ side, slant, isLoose }) {
  const scale = usePanelScale();
  const place = { width: 14 * scale, [side]: -7 * scale };
  return <View style={[styles.bridge, place, slant && styles[slant], isLoose && styles.loose]} />;
}

export default memo(TieBridge);

const styles = StyleSheet.create({
  bridge: {
    position: 'absolute',
    top: '50%',
    height: 4,
    marginTop: -2,
    borderRadius: 2,
    backgroundColor: palette.teal,
    boxShadow: `0 0 5px ${palette.teal}`,
  },
  up: { transform: [{ rotate: '-40deg' }] },
  down: { transform: [{ rotate: '40deg' }] },
  loose: { backgroundColor: palette.textMuted, boxShadow: [] },
});
