import { StyleSheet, View } from 'react-native';
import { layerAccents, palette } from '../../constants/theme.js';
import Legend from '../chassis/Legend.js';

// The pale accents would be lost on ivory.
const STAIR_COLORS = [palette.violetDeep, palette.tealDeep];
const STAIR_RISES = [0, 3, 6];

/**
 * A bar in the colour of the layer that a key plays, and stairs if it drives a layer's pattern.
 * A key that shows its `name` has no room for the stairs, and the name takes their colour.
 */
export default function KeyMarks({ playedLayer, patternLayer, isBlack, name }) {
  const stairColor = (isBlack ? layerAccents : STAIR_COLORS)[patternLayer];
  return (
    <>
      {name ? (
        <Legend color={stairColor ?? palette.panelLight} style={styles.name}>
          {name}
        </Legend>
      ) : null}
      {name || patternLayer === null ? null : (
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
  name: { marginBottom: 4, letterSpacing: 0.4 },
  stairs: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: 6 },
  stair: { width: 4, height: 2.5, borderRadius: 1 },
  bar: { position: 'absolute', left: 3, right: 3, bottom: 1.5, height: 3, borderRadius: 1.5 },
});
