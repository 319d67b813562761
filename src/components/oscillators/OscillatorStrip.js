import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gaps, palette } from '../../constants/theme.js';
import { effectiveWave, WAVES } from '../../preset/enumerations.js';
import { getPatchValue, usePatchStore, usePatchValue } from '../../store/patchStore.js';
import Display from '../chassis/Display.js';
import Led from '../chassis/Led.js';
import Legend from '../chassis/Legend.js';
import Panel from '../chassis/Panel.js';
import PatchPicker from '../controls/PatchPicker.js';
import useTouchSize from '../controls/useTouchSize.js';
import { hasPosition } from '../sections/idleParameters.js';
import ParameterRotary from '../sections/ParameterRotary.js';
import { useSectionGap } from '../sections/SectionFrame.js';
import OscillatorPicture from './OscillatorPicture.js';

const KNOBS = ['octave', 'semi', 'fine', 'level'];

/** One oscillator. Under FM the first has no wave of its own, and tunes the operators. */
export default function OscillatorStrip({ layerPath, index, accent, isTall }) {
  const { t } = useTranslation();
  const gap = useSectionGap();
  const height = useTouchSize();
  const path = `${layerPath}.osc.${index}`;
  const owner = t('sound.oscillators.name', { number: index + 1 });
  const method = usePatchValue(`${layerPath}.engine`);
  const wave = effectiveWave(method, usePatchValue(`${path}.wave`));
  const isSounding = usePatchStore(
    () => getPatchValue(`${layerPath}.enabled`) && getPatchValue(`${path}.level`) > 0
  );
  const hasWave = method !== 'fm' || index === 1;
  const isPositioned = usePatchStore(() => hasPosition(getPatchValue(layerPath), index));
  // What the position does depends on the method, and among the analog waves on the wave.
  const positionKind = WAVES[method] === WAVES.va ? wave : method;
  const color = isSounding ? accent : palette.textMuted;

  return (
    <Panel
      role="group"
      aria-label={owner}
      style={[styles.fill, isTall ? { gap, padding: gap } : styles.strip]}
    >
      <View style={isTall ? [styles.choiceAbove, { height }] : styles.choice}>
        <View style={styles.heading}>
          <Led on={isSounding} color={accent} />
          <Legend kind="title">{owner}</Legend>
        </View>
        {hasWave ? (
          <PatchPicker
            path={`${path}.wave`}
            label={t('parameters.names.wave')}
            value={wave}
            options={WAVES[method].map((value) => ({
              value,
              label: t(`parameters.wave.${value}`),
            }))}
            columns={WAVES[method].length === 4 ? 2 : 3}
            accent={accent}
            style={isTall && styles.half}
          />
        ) : (
          <Legend kind="body" size={13} numberOfLines={2} style={styles.note}>
            {t('sound.oscillators.fmVoice')}
          </Legend>
        )}
      </View>
      <Display style={styles.fill}>
        {(size) => <OscillatorPicture {...{ layerPath, index, color }} {...size} />}
      </Display>
      <View style={[styles.knobs, !isTall && styles.knobsBeside]}>
        <ParameterRotary
          {...{ path, owner, accent }}
          name="tablePos"
          label={hasWave ? t(`sound.oscillators.position.${positionKind}`) : undefined}
          disabled={!isPositioned}
        />
        {KNOBS.map((name) => (
          <ParameterRotary key={name} {...{ path, name, owner, accent }} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  half: { width: '50%' },
  strip: { flexDirection: 'row', gap: gaps.tight },
  choice: { width: '18%', justifyContent: 'space-evenly' },
  choiceAbove: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.normal,
    marginLeft: gaps.normal,
  },
  note: { marginLeft: gaps.normal },
  knobs: { flexDirection: 'row', alignItems: 'center' },
  knobsBeside: { width: '58%' },
});
