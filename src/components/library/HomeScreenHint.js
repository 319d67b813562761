import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette } from '../../constants/theme.js';
import { closeHomeScreenHint, useHomeScreenHint } from '../../store/homeScreenHint.js';
import Dialog from '../chassis/Dialog.js';
import Legend from '../chassis/Legend.js';
import PanelButton from '../controls/PanelButton.js';

export default function HomeScreenHint() {
  const { t } = useTranslation();
  const isShown = useHomeScreenHint((state) => state.isShown);
  const paragraph = (name, color) => (
    <Legend kind="body" color={color} numberOfLines={4}>
      {t(`common.homeScreen.${name}`)}
    </Legend>
  );
  return (
    <Dialog
      visible={isShown}
      title={t('common.homeScreen.title')}
      width={540}
      onClose={closeHomeScreenHint}
      testID="home-screen-hint"
    >
      {paragraph('why')}
      {paragraph('how', palette.text)}
      {paragraph('move')}
      <PanelButton
        label={t('common.close')}
        onPress={closeHomeScreenHint}
        style={styles.close}
        testID="home-screen-close"
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-end', minWidth: 96 },
});
