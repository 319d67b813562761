import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO_WAVES } from '../../constants/logo.js';
import { gaps, layerAccents } from '../../constants/theme.js';
import Legend from '../chassis/Legend.js';
import useTouchSize from '../controls/useTouchSize.js';

export default function Wordmark({ hasName }) {
  const size = Math.round(useTouchSize() / 2);
  return (
    <View role="heading" aria-label="Twinlayer" accessible style={styles.row}>
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          {LOGO_WAVES.map((wave, layer) => (
            <Path
              key={wave}
              d={wave}
              fill="none"
              stroke={layerAccents[layer]}
              strokeWidth={2.6}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
      {hasName ? (
        <Legend kind="title" size={14} style={styles.name}>
          Twinlayer
        </Legend>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: gaps.tight + 2,
  },
  name: { letterSpacing: 1.2 },
});
