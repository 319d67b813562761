import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette } from '../../constants/theme.js';
import { EFFECT_CATALOG } from '../../preset/effectCatalog.js';
import { PARAMETERS } from '../../preset/parameters.js';
import { usePatchValue } from '../../store/patchStore.js';
import usePanelScale from '../chassis/usePanelScale.js';
import PatchRotary from '../controls/PatchRotary.js';
import PatchToggle from '../controls/PatchToggle.js';
import DivisionPicker from './DivisionPicker.js';
import EffectRotary from './EffectRotary.js';

const LARGE_DIAL_POINTS = 58;

/** An effect's four parameters, with its mix and bypass beside them. */
export default function EffectControls({ path, algorithm, owner, dimmed }) {
  const { t } = useTranslation();
  const size = usePanelScale() > 1 ? LARGE_DIAL_POINTS : undefined;
  const { mix, params, synced } = EFFECT_CATALOG[algorithm];
  const isSynced = usePatchValue(`${path}.sync`) !== null;
  const knob = { size, dimmed, accent: palette.green, style: styles.cell };
  const [first, second, third, fourth] = params.map((row, index) =>
    isSynced && row === synced ? (
      <DivisionPicker
        key={index}
        path={`${path}.sync`}
        {...{ row, owner, dimmed }}
        style={styles.cell}
      />
    ) : (
      <EffectRotary key={index} path={`${path}.params.${index}`} {...{ row, owner }} {...knob} />
    )
  );
  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        {first}
        {second}
        <PatchRotary
          {...knob}
          path={`${path}.mix`}
          field={{ ...PARAMETERS.get(`${path}.mix`), initial: mix }}
          label={t('effects.mix')}
          accessibilityLabel={`${owner} ${t('effects.mix')}`}
          accent={palette.textSoft}
        />
      </View>
      <View style={styles.row}>
        {third}
        {fourth}
        <PatchToggle
          path={`${path}.bypass`}
          label={t('effects.bypass')}
          accessibilityLabel={`${owner} ${t('effects.bypass')}`}
          accent={palette.amber}
          style={styles.cell}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1, justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, minWidth: 0 },
});
