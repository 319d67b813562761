import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { formatValue } from '../../utils/valueText.js';
import Legend from '../chassis/Legend.js';
import PanelButton from '../controls/PanelButton.js';

/** Two buttons under the shift that they set: side by side on a phone, stacked where they fit. */
export default function OctaveShift({ field, value, onShift, isStacked, showValue }) {
  const { t } = useTranslation();
  const renderButton = (direction, name, icon, limit) => (
    <PanelButton
      icon={icon}
      label={t(`common.keyboard.${name}`)}
      active={Math.sign(value) === direction}
      disabled={value === limit}
      onPress={() => onShift(direction)}
      style={isStacked && styles.tall}
      testID={direction < 0 ? 'octave-down' : 'octave-up'}
    />
  );
  return (
    <View style={styles.column}>
      {showValue ? (
        <View style={[styles.reading, isStacked ? styles.heading : styles.tall]}>
          <Legend
            kind="readout"
            color={value ? palette.violet : palette.textMuted}
            testID="octave-value"
          >
            {formatValue(field, value)}
          </Legend>
        </View>
      ) : null}
      <View style={isStacked ? styles.stack : styles.row}>
        {renderButton(-1, 'octaveDown', 'minus', field.min)}
        {renderButton(1, 'octaveUp', 'plus', field.max)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'center' },
  heading: { height: 26 },
  reading: { paddingTop: 4, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
  stack: { flex: 1, flexDirection: 'column-reverse' },
  tall: { flex: 1 },
});
