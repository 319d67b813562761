import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LFO_SHAPES } from '../../preset/enumerations.js';
import { whole } from '../../preset/fields.js';
import { LFO_STEPS, resizeLfoSteps } from '../../session/edits/lfoSteps.js';
import { usePatchValue } from '../../store/patchStore.js';
import { editSettingAside } from '../../store/setAside.js';
import Legend from '../chassis/Legend.js';
import PatchSegments from '../controls/PatchSegments.js';
import ValueStepper from '../controls/ValueStepper.js';

const STEP_COUNT = whole(
  LFO_STEPS.minLength,
  LFO_STEPS.maxLength,
  LFO_STEPS.initial.length,
  'count'
);

const SHAPE_ICONS = {
  sine: 'M2 12C5 2 9 2 12 12s7 10 10 0',
  triangle: 'M2 12l5-7 10 14 5-7',
  saw: 'M2 19L12 5v14L22 5v14',
  square: 'M2 19V5h10v14h10V5',
  sampleHold: 'M2 14h5V5h5v14h5V9h5',
  smoothRandom: 'M2 15c3 0 2-10 5-10s2 14 6 14 2-9 5-9 2 4 4 4',
  stepped: 'M3 19v-5M9 19V5M15 19v-8M21 19V8',
};

/** An LFO's shape, and for the stepped one its number of steps. */
export default function LfoShapeRow({ path, accent }) {
  const { t } = useTranslation();
  const shape = usePatchValue(`${path}.shape`);
  const stepsPath = `${path}.steps`;
  const stepCount = usePatchValue(`${stepsPath}.length`);
  return (
    <View style={styles.row}>
      <PatchSegments
        path={`${path}.shape`}
        label={t('parameters.names.shape')}
        options={LFO_SHAPES.map((value) => ({
          value,
          label: t(`parameters.shape.${value}`),
          iconPath: SHAPE_ICONS[value],
        }))}
        accent={accent}
        style={styles.shapes}
      />
      {shape === 'stepped' ? (
        <ValueStepper
          label={t('parameters.names.steps')}
          field={STEP_COUNT}
          value={stepCount}
          onChange={(count) =>
            editSettingAside(stepsPath, (patch, bars) =>
              resizeLfoSteps(patch, stepsPath, count, bars)
            )
          }
          accent={accent}
          style={styles.rest}
          testID="lfo-step-count"
        />
      ) : (
        <Legend size={12} color={accent} style={[styles.rest, styles.name]}>
          {t(`parameters.shape.${shape}`)}
        </Legend>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  shapes: { width: '68%' },
  rest: { flex: 1 },
  name: { textAlign: 'center' },
});
