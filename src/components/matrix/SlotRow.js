import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette } from '../../constants/theme.js';
import { EMPTY_CABLE, isSlotFree, takesFirstLayersLfo } from '../../session/edits/cables.js';
import { setPatchValue, usePatchValue } from '../../store/patchStore.js';
import PanelButton from '../controls/PanelButton.js';
import PatchPicker from '../controls/PatchPicker.js';
import PatchToggle from '../controls/PatchToggle.js';
import CableAmount from './CableAmount.js';
import { cableColor } from './cableColors.js';
import DestinationPicker from './DestinationPicker.js';
import { setCableEnds } from './patchCables.js';

/** One of the matrix's slots, in full. */
export default function SlotRow({ index }) {
  const { t } = useTranslation();
  const number = index + 1;
  const path = `matrix.${index}`;
  const source = usePatchValue(`${path}.source`);
  const destination = usePatchValue(`${path}.destination`);
  const isFree = isSlotFree({ source, destination });
  const accent = isFree ? palette.textMuted : cableColor(index);
  const name = t('modulation.matrix.slot', { number });
  const sourceName = source === 'none' ? '—' : t(`parameters.source.${source}`);

  return (
    <View role="group" aria-label={name} style={styles.row}>
      <PatchToggle
        path={`${path}.enabled`}
        label={String(number)}
        accessibilityLabel={name}
        accent={accent}
        disabled={isFree}
      />
      <PatchPicker
        path={`${path}.source`}
        label={t('parameters.names.source')}
        labelOf={(value) => t(`parameters.source.${value}`)}
        text={
          takesFirstLayersLfo({ source, destination })
            ? t('modulation.matrix.ofFirstLayer', { source: sourceName })
            : sourceName
        }
        onChange={(next) => setCableEnds(index, { source: next })}
        accent={accent}
        style={styles.source}
      />
      <DestinationPicker
        value={destination}
        onChange={(next) => setCableEnds(index, { destination: next })}
        accent={accent}
        style={styles.destination}
        testID={`${path}.destination`}
      />
      <CableAmount
        path={`${path}.amount`}
        {...{ destination, accent }}
        disabled={destination === null}
        style={styles.amount}
      />
      <PanelButton
        icon="trash"
        label={t('modulation.matrix.clear', { number })}
        onPress={() => setPatchValue(path, EMPTY_CABLE)}
        disabled={isFree}
        testID={`${path}-clear`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  source: { flex: 2 },
  destination: { flex: 3 },
  amount: { flex: 4, marginLeft: 4 },
});
