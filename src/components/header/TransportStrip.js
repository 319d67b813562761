import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { tapHaptic } from '../../services/haptics.js';
import { startAuditioning } from '../../store/browsingStore.js';
import { showToast, useInterfaceStore } from '../../store/interfaceStore.js';
import { getPatchValue } from '../../store/patchStore.js';
import { cutAll, setHold, usePerformanceStore } from '../../store/performanceStore.js';
import { togglePlay, useCanStop } from '../../store/sequencer/playMode.js';
import LedToggle from '../controls/LedToggle.js';
import PanelButton from '../controls/PanelButton.js';
import { tourTarget } from '../tour/tourTargets.js';
import TempoControl from './TempoControl.js';

function panic() {
  cutAll();
  tapHaptic();
  showToast('common.header.stoppedAll');
}

/** Hold, tempo and Play. */
export default function TransportStrip({ onOpen }) {
  const { t } = useTranslation();
  const hold = usePerformanceStore((state) => state.hold);
  const canStop = useCanStop();
  const pressPlay = () => {
    const hasNothingToRun = !canStop && getPatchValue('playMode') !== 'seq';
    const isBrowsing = useInterfaceStore.getState().section === 'Browser';
    if (hasNothingToRun && isBrowsing) return startAuditioning();
    // Play runs the sequencer, so a patch without one is taken to where it is switched on.
    if (hasNothingToRun) onOpen('Sequencer');
    togglePlay();
  };
  return (
    <View ref={tourTarget('transport')} collapsable={false} style={styles.row}>
      <LedToggle
        label={t('common.header.hold')}
        value={hold}
        onChange={setHold}
        accent={palette.amber}
        testID="hold"
      />
      <TempoControl />
      <PanelButton
        icon={canStop ? 'stop' : 'play'}
        label={t(canStop ? 'common.header.stop' : 'common.header.play')}
        active={canStop}
        accent={palette.green}
        color={palette.green}
        onPress={pressPlay}
        onLongPress={panic}
        longPressLabel={t('common.header.stopAll')}
        testID="play"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
