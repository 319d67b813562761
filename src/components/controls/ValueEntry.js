import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { gaps, palette, radii, textStyles } from '../../constants/theme.js';
import { refusalHaptic } from '../../services/haptics.js';
import { readValue } from '../../utils/valueText.js';
import Dialog from '../chassis/Dialog.js';
import Legend from '../chassis/Legend.js';
import { rememberFocus } from './accessProps';
import { TEXT_FIELD_PROPS } from './textFieldProps.js';
import PanelButton from './PanelButton.js';

const MAX_TYPED_LENGTH = 24;

/** The dialog in which a value is typed. It is two rows high, to clear a phone's keyboard. */
export default function ValueEntry({
  label,
  field,
  value,
  format,
  accent,
  Accessory,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(() => format(value));
  const [text, setText] = useState(shown);
  const [refusal, setRefusal] = useState(null);
  const [restoreFocus] = useState(rememberFocus);
  useEffect(() => restoreFocus, [restoreFocus]);

  // The readout is rounded, so reading it back could move a value that nobody edited.
  const reading = text === shown ? null : readValue(field, text, value ?? 0);

  const submit = () => {
    if (!reading) return onClose();
    if (reading.fault) {
      refusalHaptic();
      return setRefusal(reading);
    }
    onClose();
    onChange(reading.value);
  };

  const setAtOnce = (next) => {
    onChange(next);
    setShown(format(next));
    setText(format(next));
    setRefusal(null);
  };

  return (
    <Dialog atTop label={label} onClose={onClose} width={520} testID="value-entry">
      <View style={styles.row}>
        <Legend color={palette.text} size={13} style={styles.label}>
          {label}
        </Legend>
        <Legend kind="readout" color={palette.textMuted}>
          {t('common.control.range', { min: format(field.min), max: format(field.max) })}
        </Legend>
      </View>
      <View style={styles.row}>
        {Accessory ? <Accessory onChange={setAtOnce} /> : null}
        <TextInput
          {...TEXT_FIELD_PROPS}
          autoFocus
          selectTextOnFocus
          autoCapitalize="none"
          keyboardType="numbers-and-punctuation"
          enterKeyHint="done"
          submitBehavior="submit"
          blurOnSubmit={false}
          maxLength={MAX_TYPED_LENGTH}
          aria-label={label}
          aria-invalid={refusal !== null}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            setRefusal(null);
          }}
          onSubmitEditing={submit}
          style={[styles.input, { borderColor: refusal ? palette.red : accent }]}
          testID="value-input"
        />
        <PanelButton label={t('common.cancel')} onPress={onClose} testID="value-cancel" />
        <PanelButton
          active
          accent={accent}
          label={t('common.control.set')}
          onPress={submit}
          style={styles.confirm}
          testID="value-confirm"
        />
      </View>
      {reading && !reading.fault ? (
        <Legend
          kind="body"
          size={14}
          aria-live="polite"
          color={reading.outOfRange ? palette.amber : palette.text}
          testID="value-result"
        >
          {t(`common.control.${reading.outOfRange ? 'clamped' : 'result'}`, {
            asked: reading.outOfRange,
            value: format(reading.value),
          })}
        </Legend>
      ) : null}
      {refusal ? (
        <Legend
          kind="body"
          size={14}
          role="alert"
          color={palette.red}
          numberOfLines={2}
          testID="value-error"
        >
          {t(`common.fault.${refusal.fault}`, {
            symbol: refusal.symbol,
            example: format(value ?? field.initial),
          })}
        </Legend>
      ) : null}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.tight },
  label: { flex: 1 },
  confirm: { minWidth: 64 },
  input: {
    ...textStyles.readout,
    flex: 1,
    minWidth: 0,
    height: 40,
    paddingHorizontal: gaps.normal,
    paddingVertical: 0,
    fontSize: 18,
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: palette.display,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
