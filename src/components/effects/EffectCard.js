import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gaps, palette } from '../../constants/theme.js';
import { EFFECT_CATALOG } from '../../preset/effectCatalog.js';
import Legend from '../chassis/Legend.js';
import Panel from '../chassis/Panel.js';
import useIsShort from '../chassis/useIsShort.js';
import { useSectionGap } from '../sections/SectionFrame.js';
import EffectControls from './EffectControls.js';
import EffectPicker from './EffectPicker.js';
import SlotHandle from './SlotHandle.js';
import SyncToggle from './SyncToggle.js';
import useEffectSlot from './useEffectSlot.js';

function EffectCard({ index, ...handleProps }) {
  const { t } = useTranslation();
  const gap = useSectionGap();
  const { path, algorithm, isOn, name, title } = useEffectSlot(index);
  const isShort = useIsShort();
  const syncedRow = EFFECT_CATALOG[algorithm]?.synced;
  const handle = <SlotHandle index={index} isCompact={isShort} {...handleProps} />;
  return (
    <Panel role="group" aria-label={title} style={[styles.fill, { padding: gap }]}>
      {isShort ? null : handle}
      <View style={[styles.heading, { marginTop: gap - gaps.tight }]}>
        {isShort ? handle : null}
        <EffectPicker index={index} style={styles.fill} />
        {syncedRow ? <SyncToggle path={path} row={syncedRow} owner={name} /> : null}
      </View>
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
  heading: { flexDirection: 'row' },
  vacancy: { flex: 1, justifyContent: 'center', paddingHorizontal: gaps.normal },
  hint: { textAlign: 'center' },
});
