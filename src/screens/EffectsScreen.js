import { StyleSheet, View } from 'react-native';

import useMeasuredSize from '../components/chassis/useMeasuredSize.js';
import EffectChain from '../components/effects/EffectChain.js';
import SectionFrame from '../components/sections/SectionFrame.js';

export default function EffectsScreen() {
  const [size, onLayout, ref] = useMeasuredSize();
  return (
    <SectionFrame>
      <View ref={ref} onLayout={onLayout} style={styles.fill}>
        {size && <EffectChain width={size.width} />}
      </View>
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
