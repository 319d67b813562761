import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette } from '../../../constants/theme.js';
import { clearPattern, copyPage, rotatePattern } from '../../../store/sequencer/stepEdits.js';
import { usePage } from '../../../store/sequencerStore.js';
import PanelButton from '../../controls/PanelButton.js';

/** The buttons that edit the whole pattern. */
export default function PatternActions() {
  const { t } = useTranslation();
  const page = usePage();
  const action = (name, icon, onPress, props) => (
    <PanelButton
      showLabel
      label={t(`sequencer.actions.${name}`, { from: page + 1, to: 2 - page })}
      style={styles.action}
      testID={`pattern-${name}`}
      {...{ icon, onPress, ...props }}
    />
  );
  return (
    <>
      {action('rotateLeft', 'left', () => rotatePattern(-1), {
        accessibilityLabel: t('sequencer.actions.rotateLeftName'),
      })}
      {action('rotateRight', 'right', () => rotatePattern(1), {
        accessibilityLabel: t('sequencer.actions.rotateRightName'),
      })}
      {action('copy', 'copy', () => copyPage(page))}
      {action('clear', 'trash', clearPattern, { color: palette.red })}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
