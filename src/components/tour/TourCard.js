import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import { pluginHost } from '../../services/pluginHost';
import Legend from '../chassis/Legend.js';
import Panel from '../chassis/Panel.js';
import PanelButton from '../controls/PanelButton.js';
import { TOUR_STEPS } from './tourSteps.js';

export default function TourCard({ index, onBack, onNext, onEnd, style, onLayout }) {
  const { t } = useTranslation();
  const { name } = TOUR_STEPS[index];
  const isLast = index === TOUR_STEPS.length - 1;
  const nextLabel = t(isLast ? 'common.done' : index === 0 ? 'tour.start' : 'tour.next');
  return (
    <Panel style={[styles.card, style]} onLayout={onLayout} testID="tour-card">
      <View aria-live="polite" style={styles.words}>
        <View style={styles.row}>
          <Legend kind="title" role="heading" style={styles.grow} testID="tour-title">
            {t(`tour.steps.${name}.title`)}
          </Legend>
          {index > 0 ? (
            <Legend kind="readout" color={palette.amber} testID="tour-progress">
              {t('tour.progress', { step: index, total: TOUR_STEPS.length - 1 })}
            </Legend>
          ) : null}
        </View>
        <Legend kind="body" numberOfLines={0}>
          {t(`tour.steps.${name}.body`, { context: pluginHost ? 'plugin' : undefined })}
        </Legend>
      </View>
      <View style={styles.row}>
        <PanelButton
          label={t('tour.skip')}
          onPress={onEnd}
          style={styles.button}
          testID="tour-skip"
        />
        <View style={styles.grow} />
        {index > 0 ? (
          <PanelButton
            label={t('common.back')}
            onPress={onBack}
            style={styles.button}
            testID="tour-back"
          />
        ) : null}
        <PanelButton
          active
          accent={palette.amber}
          label={nextLabel}
          onPress={onNext}
          style={styles.button}
          testID="tour-next"
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    gap: gaps.tight,
    padding: gaps.normal,
    borderColor: palette.litEdge,
  },
  words: { gap: gaps.tight, padding: gaps.tight },
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  button: { minWidth: 72 },
});
