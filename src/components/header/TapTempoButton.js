import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette } from '../../constants/theme.js';
import { addTap, tappedTempo } from '../../utils/tapTempo.js';
import PanelButton from '../controls/PanelButton.js';

/** Gives `onChange` the tempo at which it is tapped, from the second tap on. */
export default function TapTempoButton({ onChange }) {
  const { t } = useTranslation();
  const tapsMs = useRef([]);
  const isFingerDown = useRef(false);

  const tap = () => {
    tapsMs.current = addTap(tapsMs.current, performance.now());
    const tempo = tappedTempo(tapsMs.current);
    if (tempo !== null) onChange(tempo);
  };

  return (
    <PanelButton
      label={t('settings.tempo.tap')}
      accessibilityLabel={t('settings.tempo.tapLabel')}
      color={palette.amber}
      // The beat is where the finger lands. A keyboard or a screen reader only presses.
      onPressIn={() => {
        isFingerDown.current = true;
        tap();
      }}
      onPress={() => isFingerDown.current || tap()}
      onPressOut={() => (isFingerDown.current = false)}
      style={styles.button}
      testID="tap-tempo"
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 104 },
});
