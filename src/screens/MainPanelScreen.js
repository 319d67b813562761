import { StyleSheet, View } from 'react-native';
import SectionTile from '../components/chassis/SectionTile.js';
import useMeasuredSize from '../components/chassis/useMeasuredSize.js';
import usePanelScale from '../components/chassis/usePanelScale.js';
import { layOutTiles } from '../components/chassis/tileLayout.js';
import { SECTIONS } from '../components/chassis/sections.js';
import { gaps } from '../constants/theme.js';

export default function MainPanelScreen({ navigation }) {
  const [stage, onLayout, ref] = useMeasuredSize();
  const gap = Math.round(gaps.normal * usePanelScale());
  const tiles = stage ? layOutTiles(stage, gap) : [];
  return (
    <View style={styles.stage} ref={ref} onLayout={onLayout}>
      {tiles.map(({ frame, zoomFrom }, index) => (
        <SectionTile
          key={SECTIONS[index].route}
          section={SECTIONS[index]}
          frame={frame}
          onPress={() => navigation.navigate(SECTIONS[index].route, { zoomFrom })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
