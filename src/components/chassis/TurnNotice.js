import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import Glyph from './Glyph.js';
import Legend from './Legend.js';

// In less than this, the rows of knobs are cut off.
const NARROWEST_POINTS = 660;

/** A browser cannot be locked to landscape, nor can a tablet's window, so a narrow one asks for room. */
export default function TurnNotice() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  if (width >= NARROWEST_POINTS || width >= height) return null;
  return (
    <View role="alert" style={[StyleSheet.absoluteFill, styles.notice]} testID="turn-notice">
      <Glyph name="turn" size={64} color={palette.violet} />
      <Legend kind="body" size={18} numberOfLines={3} style={styles.text}>
        {t('common.turn')}
      </Legend>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.wide,
    padding: gaps.section,
    backgroundColor: palette.chassisDeep,
  },
  text: { textAlign: 'center' },
});
