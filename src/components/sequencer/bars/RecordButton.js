import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, withAlpha } from '../../../constants/theme.js';
import { setRecordingMode } from '../../../store/sequencer/recording.js';
import { useSequencerStore } from '../../../store/sequencerStore.js';
import Led from '../../chassis/Led.js';
import Legend from '../../chassis/Legend.js';
import ButtonCap from '../../controls/ButtonCap.js';
import TouchSurface from '../../controls/TouchSurface.js';

/** Arms or disarms `mode`, which is 'step' or 'realtime'. */
export default function RecordButton({ mode }) {
  const { t } = useTranslation();
  const isArmed = useSequencerStore((state) => state.recording === mode);
  return (
    <TouchSurface
      role="switch"
      label={t(`sequencer.record.${mode}`)}
      aria-checked={isArmed}
      onPress={() => setRecordingMode(isArmed ? 'off' : mode)}
      testID={`record-${mode}`}
    >
      {({ pressed }) => (
        <ButtonCap pressed={pressed} lit={isArmed ? palette.red : null}>
          <Led size={9} on={isArmed} color={palette.red} style={!isArmed && styles.unlit} />
          <Legend size={12} color={isArmed ? palette.red : palette.textSoft}>
            {t(`sequencer.recordShort.${mode}`)}
          </Legend>
        </ButtonCap>
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  unlit: { backgroundColor: withAlpha(palette.red, 0.6) },
});
