import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { gaps, palette } from '../../../constants/theme.js';
import { closeTransfer, useTransferStore } from '../../../store/transferStore.js';
import Legend from '../../chassis/Legend.js';
import Well from '../../chassis/Well.js';
import PanelButton from '../../controls/PanelButton.js';

const MOST_LINES_OF_A_KIND = 20;

function listSome(t, items, color, describe) {
  const texts = items.slice(0, MOST_LINES_OF_A_KIND).map(describe);
  const count = items.length - texts.length;
  if (count > 0) texts.push(t('library.import.more', { count }));
  return texts.map((text) => ({ text, color }));
}

/** Why the counts are what they are, the gravest first. */
function listReasons(t, { addedCount, skippedCount, renamed, unreadable, stoppedBy }) {
  const describeFault = ({ file, name, fault, field }) =>
    t(name ? 'library.import.entryFault' : 'library.import.fileFault', {
      file,
      name,
      reason: t(`library.import.faults.${fault}`, { field }),
    });
  return [
    stoppedBy && {
      text: t(`library.import.${stoppedBy}`, { added: addedCount }),
      color: palette.red,
    },
    ...listSome(t, unreadable, palette.amber, describeFault),
    skippedCount > 0 && { text: t('library.import.twins', { count: skippedCount }) },
    ...listSome(t, renamed, null, (names) => t('library.import.renamed', names)),
  ].filter(Boolean);
}

export default function ImportReport() {
  const { t } = useTranslation();
  const report = useTransferStore((state) => state.report);
  const reasons = listReasons(t, report);
  const counts = [
    ['added', report.addedCount, palette.green],
    ['skipped', report.skippedCount, palette.text],
    ['unreadable', report.unreadable.length, palette.amber],
  ].map(([kind, count, color]) => ({ kind, count, color, label: t(`library.import.${kind}`) }));

  const summary = counts.map(({ label, count }) => `${label}: ${count}`).join(', ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(summary), [summary]);

  return (
    <>
      <View role="status" style={styles.counts}>
        {counts.map(({ kind, count, color, label }) => (
          <View key={kind} accessible style={styles.count}>
            <Well />
            <Legend
              kind="readout"
              size={20}
              color={count > 0 ? color : palette.textMuted}
              testID={`import-${kind}`}
            >
              {count}
            </Legend>
            <Legend>{label}</Legend>
          </View>
        ))}
      </View>
      {reasons.length > 0 ? (
        <ScrollView tabIndex={0} style={styles.reasons} testID="import-reasons">
          {reasons.map(({ text, color }, index) => (
            <Legend key={index} kind="body" color={color} numberOfLines={3} style={styles.reason}>
              {text}
            </Legend>
          ))}
        </ScrollView>
      ) : null}
      <PanelButton
        label={t('common.close')}
        onPress={closeTransfer}
        style={styles.close}
        testID="transfer-close"
      />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: gaps.tight },
  count: { flex: 1, alignItems: 'center', paddingVertical: gaps.normal },
  reasons: { flexGrow: 0 },
  reason: { paddingVertical: 2 },
  close: { alignSelf: 'flex-end', minWidth: 96 },
});
