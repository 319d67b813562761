import { StyleSheet, View } from 'react-native';
import { layerAccents, palette } from '../../constants/theme.js';

// The pale accents would be lost on ivory.
const STAIR_COLORS = [palette.violetDeep, palette.tealDeep];
const STAIR_RISES = [0, 3, 6];

/** A bar in the colour of the layer that a key plays, and stairs if it drives a layer's pattern. */
export default function ZoneMarks({ playedLayer, patternLayer, isBlack }) {
  const stairColor = (isBlack ? layerAccents : STAIR_COLORS)[patternLayer];
  return (
    <>
      {patternLayer === null ? null : (
        <View style={styles.stairs}>
          {STAIR_RISES.map((rise) => (
            <View
              key={rise}
              style={[styles.stair, { marginBottom: rise, backgroundColor: stairColor }]}
            />
          ))}
        </View>
      )}
      {playedLayer === null ? null : (
        <View style={[styles.bar, { backgroundColor: layerAccents[playedLayer] }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stairs: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: 6 },
  stair: { width: 4, height: 2.5, borderRadius: 1 },
  bar: { position: 'absolute', left: 3, right: 3, bottom: 1.5, height: 3, borderRadius: 1.5 },
});
