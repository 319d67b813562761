import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette, radii, withAlpha } from '../../constants/theme.js';
import Legend from '../chassis/Legend.js';
import TouchSurface from '../controls/TouchSurface.js';

/** A jack's label and touch target. It lies over the cables, so that it can always be read. */
export default function Jack({ jack, socketRadius, isArmed, isIdle, onPress }) {
  const { t } = useTranslation();
  const name = t(jack.labelKey, jack.labelValues);
  const kind = jack.isSource ? 'source' : 'destination';
  const label = `${t(`parameters.names.${kind}`)}: ${name}`;
  const aboveSocket = jack.cell.top + jack.cell.height - jack.y + socketRadius + 2;
  return (
    <TouchSurface
      label={isIdle ? `${label}, ${t('modulation.matrix.idle')}` : label}
      aria-pressed={isArmed}
      onPress={onPress}
      style={[styles.jack, jack.cell, { paddingBottom: aboveSocket }, isArmed && styles.armed]}
      testID={`jack-${jack.id}`}
    >
      <Legend color={isIdle ? palette.textMuted : palette.text} style={styles.label}>
        {name}
      </Legend>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  jack: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.control,
  },
  armed: { backgroundColor: withAlpha(palette.amber, 0.22) },
  label: {
    maxWidth: '100%',
    flexShrink: 0,
    paddingHorizontal: 2,
    letterSpacing: 0.2,
    borderRadius: 3,
    backgroundColor: withAlpha(palette.panelDeep, 0.6),
  },
});
