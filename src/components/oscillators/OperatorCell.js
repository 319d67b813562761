import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, SHORT_STAGE_POINTS } from '../../constants/theme.js';
import { setPatchValue, usePatchValue } from '../../store/patchStore.js';
import Display from '../chassis/Display.js';
import Legend from '../chassis/Legend.js';
import useIsShort from '../chassis/useIsShort.js';
import usePanelScale from '../chassis/usePanelScale.js';
import PatchToggle from '../controls/PatchToggle.js';
import TouchSurface from '../controls/TouchSurface.js';
import EnvelopePicture from '../envelopes/EnvelopePicture.js';
import ParameterRotary from '../sections/ParameterRotary.js';
import { useOperatorRole } from './useOperatorRole.js';

const INACTIVE_OPACITY = 0.5;

/** One operator. A tap on its envelope's picture opens that envelope. */
export default function OperatorCell({ layerPath, index, accent, onOpenEnvelope, style }) {
  const { t } = useTranslation();
  const isRoomy = usePanelScale() > 1;
  const isShort = useIsShort(SHORT_STAGE_POINTS);
  const number = index + 1;
  const path = `${layerPath}.fm.operators.${index}`;
  const owner = t('sound.oscillators.operator', { number });
  const role = useOperatorRole(layerPath, number);
  const isFixed = usePatchValue(`${path}.mode`) === 'fixed';
  const disabled = role === 'inactive';
  const color = role === 'carrier' ? accent : palette.textSoft;
  // An inactive cell is dimmed as a whole.
  const inactive = disabled && { disabled, dimmed: false };
  const knob = { path, owner, accent, ...inactive };

  const envelope = (
    <TouchSurface
      label={t('sound.oscillators.openEnvelope', { number })}
      onPress={() => onOpenEnvelope(index)}
      disabled={disabled}
      style={styles.envelope}
      testID={`operator-${number}-envelope`}
    >
      <Display style={styles.screen}>
        {(size) => <EnvelopePicture path={`${path}.env`} color={color} {...size} />}
      </Display>
      <Legend color={palette.textOnLight} style={[styles.badge, { backgroundColor: color }]}>
        {number}
      </Legend>
    </TouchSurface>
  );

  return (
    <View
      role="group"
      aria-label={`${owner}, ${t(`sound.oscillators.${role}`)}`}
      testID={`operator-${number}`}
      style={[styles.cell, disabled && styles.inactive, style]}
    >
      {isRoomy && envelope}
      <View style={[styles.row, !isRoomy && styles.fill]}>
        <View style={[styles.buttons, isShort && styles.abreast]}>
          {!isRoomy && envelope}
          <PatchToggle
            path={`${path}.mode`}
            label={t('parameters.operatorMode.fixed')}
            accessibilityLabel={t('sound.oscillators.fixedFrequency', { number })}
            value={isFixed}
            onChange={(on) => setPatchValue(`${path}.mode`, on ? 'fixed' : 'ratio')}
            {...{ accent, disabled }}
          />
        </View>
        <ParameterRotary {...knob} name={isFixed ? 'fixedHz' : 'ratio'} style={styles.frequency} />
        <ParameterRotary {...knob} name="level" style={styles.level} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cell: { flex: 1, paddingHorizontal: 1 },
  inactive: { opacity: INACTIVE_OPACITY },
  row: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  abreast: { flex: 2, flexDirection: 'row', alignSelf: 'center' },
  // On a small phone a reading in kilohertz needs more than its third.
  frequency: { flex: 1.1, minWidth: 0 },
  level: { flex: 0.9, minWidth: 0 },
  envelope: { flex: 1, padding: 2 },
  screen: { flex: 1 },
  badge: {
    position: 'absolute',
    left: 2,
    bottom: 2,
    width: 16,
    overflow: 'hidden',
    textAlign: 'center',
    letterSpacing: 0,
    borderBottomLeftRadius: 6,
    borderTopRightRadius: 6,
  },
});
