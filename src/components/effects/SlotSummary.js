import { StyleSheet, View } from 'react-native';

import { gaps, palette } from '../../constants/theme.js';
import Legend from '../chassis/Legend.js';
import EffectEmblem from './EffectEmblem.js';
import useEffectSlot from './useEffectSlot.js';

const EMBLEM_SHARE = 0.36;

/** One line of the Effects tile: a slot's emblem and its effect's name. */
export default function SlotSummary({ index, width, height }) {
  const { algorithm, isOn, name, color } = useEffectSlot(index);
  return (
    <View style={[styles.line, { height }]}>
      <EffectEmblem {...{ algorithm, color, height }} width={EMBLEM_SHARE * width} />
      <Legend
        kind="body"
        size={12}
        color={isOn ? palette.text : palette.textMuted}
        style={styles.name}
      >
        {name}
      </Legend>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: gaps.tight },
  name: { flex: 1 },
});
