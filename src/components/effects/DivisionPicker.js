import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette } from '../../constants/theme.js';
import { LFO_DIVISIONS } from '../../preset/enumerations.js';
import { syncedValue } from '../../preset/syncedTime.js';
import { usePatchValue } from '../../store/patchStore.js';
import { usePerformanceStore } from '../../store/performanceStore.js';
import { formatValue } from '../../utils/valueText.js';
import Legend from '../chassis/Legend.js';
import PatchPicker from '../controls/PatchPicker.js';

const OPTIONS = LFO_DIVISIONS.map((value) => ({ value, label: value }));

/** Stands in for the knob of a synced `row`. Below it is what is heard, which may be halved to fit. */
export default function DivisionPicker({ path, row, owner, dimmed, style }) {
  const { t } = useTranslation();
  const division = usePatchValue(path);
  const tempo = usePerformanceStore((state) => state.tempo);
  const label = t(`effects.params.${row.name}`);
  return (
    <View style={[styles.cell, style]}>
      <Legend aria-hidden style={styles.text}>
        {label}
      </Legend>
      <PatchPicker
        path={path}
        label={`${owner} ${label}`}
        showLabel={false}
        options={OPTIONS}
        columns={5}
        accent={palette.green}
      />
      <Legend
        kind="readout"
        color={dimmed ? palette.textMuted : palette.text}
        style={styles.text}
        testID={`${path}-value`}
      >
        {formatValue(row, syncedValue(row, division, tempo))}
      </Legend>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'flex-start' },
  text: { textAlign: 'center' },
});
