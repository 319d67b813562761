import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, layerAccents, palette, radii, shading } from '../../constants/theme.js';
import { tapHaptic } from '../../services/haptics.js';
import { useInterfaceStore } from '../../store/interfaceStore.js';
import { usePatchStore } from '../../store/patchStore.js';
import TouchSurface from '../controls/TouchSurface.js';
import { tourTarget } from '../tour/tourTargets.js';
import Display from './Display.js';
import Led from './Led.js';
import Legend from './Legend.js';
import Shading from './Shading.js';
import { shieldSecondTap } from './tapShieldStore.js';
import usePanelScale from './usePanelScale.js';

const SIDE_POINTS = 4;

/** A block that stands proud of the chassis, with a live picture of its section. */
export default function SectionTile({ section, frame, onPress }) {
  const { t } = useTranslation();
  const scale = usePanelScale();
  const layer = useInterfaceStore((state) => state.selectedLayer);
  const isInUse = usePatchStore((state) => section.isInUse(state.patch, layer));
  const { route, Preview, accent = layerAccents[layer] } = section;
  const title = t(`common.screen.${route}`);
  const testID = `tile-${route.toLowerCase()}`;
  return (
    <TouchSurface
      ref={tourTarget(testID)}
      label={title}
      onPress={() => {
        tapHaptic();
        shieldSecondTap();
        onPress();
      }}
      style={[styles.tile, frame]}
      testID={testID}
    >
      {({ pressed }) => (
        <>
          <View style={styles.side} />
          <View style={[styles.top, { padding: 6 * scale }, pressed && styles.pressed]}>
            <Shading colors={shading.tile} radius={radii.panel} />
            <View style={[StyleSheet.absoluteFill, styles.bevel]} />
            <View style={[styles.heading, { marginBottom: 5 * scale }]}>
              <Led on={isInUse} color={accent} size={Math.round(6 * scale)} />
              <Legend size={13} color={palette.text} style={styles.title}>
                {title}
              </Legend>
            </View>
            <Display aria-hidden style={styles.display}>
              {(size) => <Preview {...size} />}
            </Display>
          </View>
        </>
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', borderRadius: radii.panel },
  side: {
    position: 'absolute',
    top: SIDE_POINTS,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.panel,
    backgroundColor: palette.panelDeep,
    boxShadow: 'inset 0 -1px 1px rgba(0, 0, 0, 0.7), 0 4px 8px rgba(0, 0, 0, 0.9)',
  },
  top: { flex: 1, marginBottom: SIDE_POINTS, pointerEvents: 'none' },
  pressed: { transform: [{ translateY: SIDE_POINTS - 1 }] },
  bevel: {
    borderRadius: radii.panel,
    boxShadow: `inset 0 1px 0 ${palette.litEdge}, inset 0 0 0 1px ${palette.hairline}`,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: gaps.tight },
  title: { flex: 1, letterSpacing: 1 },
  display: { flex: 1 },
});
