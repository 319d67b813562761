import times from 'lodash/times.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Legend from '../../chassis/Legend.js';
import usePanelScale from '../../chassis/usePanelScale.js';

/** The probability above a pad's note and the ratchet's ticks below it, where they matter. */
function PadMarks({ probability, ratchet, ink }) {
  const scale = usePanelScale();
  return (
    <>
      {probability < 100 ? (
        <Legend color={ink} style={[styles.chance, { lineHeight: 13 * scale }]}>
          {Math.round(probability)}%
        </Legend>
      ) : null}
      {ratchet > 1 ? (
        <View style={[styles.ticks, { bottom: 3 + 4 * scale, height: 4 * scale }]}>
          {times(ratchet, (hit) => (
            <View key={hit} style={[styles.tick, { width: 5 * scale, backgroundColor: ink }]} />
          ))}
        </View>
      ) : null}
    </>
  );
}

export default memo(PadMarks);

const styles = StyleSheet.create({
  chance: { position: 'absolute', top: 3, letterSpacing: 0.3 },
  ticks: { position: 'absolute', flexDirection: 'row', gap: 2 },
  tick: { borderRadius: 1 },
});
