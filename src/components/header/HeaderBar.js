import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { gaps, palette, shading } from '../../constants/theme.js';
import Shading from '../chassis/Shading.js';
import PanelButton from '../controls/PanelButton.js';
import useTouchSize from '../controls/useTouchSize.js';
import { tourTarget } from '../tour/tourTargets.js';
import HistoryButtons from './HistoryButtons.js';
import LayerSelector from './LayerSelector.js';
import PresetStrip from './PresetStrip.js';
import SectionSwitcher from './SectionSwitcher.js';
import TransportStrip from './TransportStrip.js';
import useHistoryKeys from './useHistoryKeys';
import Wordmark from './Wordmark.js';

const NARROW_BELOW_POINTS = 780;

/**
 * `section` is the route on show, or null on the main panel. `onOpen` opens a route over it, and
 * `onSwitch` in its place.
 */
export default function HeaderBar({ section, editsLayer, onOpen, onSwitch, onBack }) {
  const { t } = useTranslation();
  const height = useTouchSize();
  const isNarrow = useWindowDimensions().width < NARROW_BELOW_POINTS;
  useHistoryKeys();
  return (
    <View role="banner" style={[styles.bar, { height }]}>
      <Shading colors={shading.bar} />
      <View style={isNarrow ? null : { minWidth: Math.round(height * 2.7) }}>
        {section ? (
          <SectionSwitcher {...{ section, isNarrow, onSwitch, onBack }} />
        ) : (
          <Wordmark hasName={!isNarrow} />
        )}
      </View>
      {editsLayer ? <LayerSelector /> : null}
      <PresetStrip onOpen={onOpen} />
      <View ref={tourTarget('history')} collapsable={false} style={styles.row}>
        <HistoryButtons />
      </View>
      <TransportStrip onOpen={onOpen} />
      <PanelButton
        icon="settings"
        label={t('common.screen.Settings')}
        active={section === 'Settings'}
        onPress={() => onOpen('Settings')}
        testID="settings"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    paddingHorizontal: gaps.tight,
    boxShadow: `0 1px 0 ${palette.hairline}, 0 2px 6px rgba(0, 0, 0, 0.6)`,
  },
});
