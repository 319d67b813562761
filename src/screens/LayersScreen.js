import { StyleSheet } from 'react-native';

import Display from '../components/chassis/Display.js';
import Panel from '../components/chassis/Panel.js';
import useIsShort from '../components/chassis/useIsShort.js';
import KeyZones from '../components/layers/KeyZones.js';
import LayerStrip from '../components/layers/LayerStrip.js';
import MorphControls from '../components/layers/MorphControls.js';
import SplitControls from '../components/layers/SplitControls.js';
import SectionFrame, { useSectionGap } from '../components/sections/SectionFrame.js';
import { LAYERS } from '../components/sections/useSelectedLayer.js';
import { SHORT_STAGE_POINTS } from '../constants/theme.js';

export default function LayersScreen() {
  const isShort = useIsShort(SHORT_STAGE_POINTS);
  const padding = useSectionGap();
  return (
    <SectionFrame row>
      <LayerStrip layer={LAYERS[0]} />
      <Panel style={[styles.between, { paddingVertical: padding, paddingHorizontal: padding / 2 }]}>
        {isShort ? null : (
          <Display style={styles.zones}>{(size) => <KeyZones {...size} />}</Display>
        )}
        <SplitControls />
        <MorphControls />
      </Panel>
      <LayerStrip layer={LAYERS[1]} />
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  between: { flex: 1.09, justifyContent: 'space-between' },
  zones: { flex: 1, margin: 2 },
});
