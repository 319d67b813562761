import { StyleSheet, View } from 'react-native';

import { palette } from '../../constants/theme.js';
import { getPatchValue, usePatchStore } from '../../store/patchStore.js';
import Display from '../chassis/Display.js';
import Panel from '../chassis/Panel.js';
import { useSectionGap } from '../sections/SectionFrame.js';

/** The plate of the sub or the noise: its knobs, and where there is room its `Picture`. */
export default function ExtraSource({ layerPath, level, accent, Picture, children }) {
  const gap = useSectionGap();
  const isSounding = usePatchStore(
    () => getPatchValue(`${layerPath}.enabled`) && getPatchValue(`${layerPath}.${level}`) > 0
  );
  const color = isSounding ? accent : palette.textMuted;
  return (
    <Panel style={[styles.plate, Picture && { gap, padding: gap }]}>
      {Picture ? (
        <Display style={styles.picture}>
          {(size) => <Picture {...{ layerPath, color }} {...size} />}
        </Display>
      ) : null}
      <View style={styles.knobs}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  plate: { flex: 1, flexDirection: 'row' },
  picture: { flex: 1.5 },
  knobs: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
