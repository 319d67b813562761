import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../../constants/theme.js';
import Glyph from '../../chassis/Glyph.js';
import Legend from '../../chassis/Legend.js';
import ButtonCap from '../../controls/ButtonCap.js';
import TouchSurface from '../../controls/TouchSurface.js';
import useTouchSize from '../../controls/useTouchSize.js';

/** A wide button that says under its name what it will do. */
export default function ShareChoice({ icon, label, detail, ...surfaceProps }) {
  const height = useTouchSize() + 12;
  return (
    <TouchSurface label={`${label}. ${detail}`} style={{ height }} {...surfaceProps}>
      {({ pressed }) => (
        <ButtonCap pressed={pressed}>
          <View style={styles.row}>
            <Glyph name={icon} size={22} color={palette.violet} />
            <View style={styles.words}>
              <Legend size={12} color={palette.text}>
                {label}
              </Legend>
              <Legend kind="body" size={14}>
                {detail}
              </Legend>
            </View>
          </View>
        </ButtonCap>
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: gaps.tight,
  },
  words: { flex: 1 },
});
