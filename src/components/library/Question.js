import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps } from '../../constants/theme.js';
import Legend from '../chassis/Legend.js';
import PanelButton from '../controls/PanelButton.js';

/**
 * The contents of a dialog that asks before something is lost. `answers` are the props of the
 * buttons after Cancel. Its dialog goes at the top, clear of the list, so that the second half of
 * a double tap cannot land on an answer.
 */
export default function Question({ message, answers, onCancel, cancelTestID }) {
  const { t } = useTranslation();
  const cancel = { label: t('library.cancel'), onPress: onCancel, testID: cancelTestID };
  return (
    <>
      <Legend kind="body" numberOfLines={4} style={styles.message}>
        {message}
      </Legend>
      <View style={styles.answers}>
        {[cancel, ...answers].map(({ style, ...button }) => (
          <PanelButton key={button.testID} {...button} style={[styles.answer, style]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: gaps.tight },
  answers: { flexDirection: 'row', justifyContent: 'flex-end', gap: gaps.tight },
  answer: { minWidth: 96 },
});
