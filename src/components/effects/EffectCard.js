import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gaps, palette } from '../../constants/theme.js';
import { createEffectSlot } from '../../preset/effectCatalog.js';
import { EFFECT_ALGORITHMS } from '../../preset/enumerations.js';
import { setPatchValue } from '../../store/patchStore.js';
import Legend from '../chassis/Legend.js';
import Panel from '../chassis/Panel.js';
import OptionPicker from '../controls/OptionPicker.js';
import { useSectionGap } from '../sections/SectionFrame.js';
import EffectControls from './EffectControls.js';
import SlotHandle from './SlotHandle.js';
import useEffectSlot from './useEffectSlot.js';

const CHOICES = [...EFFECT_ALGORITHMS, 'empty'];

function EffectCard({ index, ...handleProps }) {
  const { t } = useTranslation();
  const gap = useSectionGap();
  const { path, algorithm, isOn, name, title } = useEffectSlot(index);
  // Choosing the same effect again keeps its settings.
  const choose = (chosen) => chosen === algorithm || setPatchValue(path, createEffectSlot(chosen));
  return (
    <Panel role="group" aria-label={title} style={[styles.fill, { padding: gap }]}>
      <SlotHandle index={index} {...handleProps} />
      <OptionPicker
        label={title}
        showLabel={false}
        options={CHOICES.map((value) => ({ value, label: t(`effects.algorithms.${value}`) }))}
        value={algorithm}
        onChange={choose}
        accent={palette.green}
        style={{ marginTop: gap - gaps.tight }}
        testID={`${path}.algorithm`}
      />
      {algorithm === 'empty' ? (
        <View style={styles.vacancy}>
          <Legend kind="body" color={palette.textMuted} numberOfLines={0} style={styles.hint}>
            {t('effects.emptyHint')}
          </Legend>
        </View>
      ) : (
        <EffectControls {...{ path, algorithm }} owner={name} dimmed={!isOn} />
      )}
    </Panel>
  );
}

export default memo(EffectCard);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  vacancy: { flex: 1, justifyContent: 'center', paddingHorizontal: gaps.normal },
  hint: { textAlign: 'center' },
});
