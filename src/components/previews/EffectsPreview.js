import { StyleSheet, View } from 'react-native';

import { gaps } from '../../constants/theme.js';
import SlotSummary from '../effects/SlotSummary.js';

const SLOTS = [0, 1, 2];

export default function EffectsPreview({ width, height }) {
  const lineHeight = (height - 2 * gaps.tight) / SLOTS.length;
  return (
    <View style={styles.lines}>
      {SLOTS.map((index) => (
        <SlotSummary key={index} index={index} width={width} height={lineHeight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { paddingVertical: gaps.tight },
});
