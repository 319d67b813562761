import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { gaps, palette } from '../../constants/theme.js';
import { getPatchValue, setPatchValue, usePatchValue } from '../../store/patchStore.js';
import useGraphDrag from '../graphs/useGraphDrag.js';
import StepBar from './StepBar.js';
import { paintSteps, stepAt } from './stepEdits.js';

const INSET = gaps.normal;

/** The bars of a stepped LFO. A tap sets one, and a stroke paints across them. */
export default function StepEditor({ path, accent, width, height }) {
  const { t } = useTranslation();
  const steps = usePatchValue(path);
  const under = (point) => stepAt(point, steps.length, { width, height }, INSET);
  const paint = (from, to) => setPatchValue(path, paintSteps(getPatchValue(path), from, to));

  const gesture = useGraphDrag({
    onGrab(point) {
      const last = under(point);
      paint(last, last);
      return { last };
    },
    onMove(stroke, movement, point) {
      const next = under(point);
      paint(stroke.last, next);
      stroke.last = next;
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label={t('parameters.names.steps')}
        collapsable={false}
        style={styles.editor}
        testID="lfo-steps"
      >
        <View style={styles.zeroLine} />
        {steps.map((value, index) => (
          <StepBar
            key={index}
            {...{ index, value, accent }}
            reach={height / 2 - INSET}
            onChange={(next) => paint({ index, value: next }, { index, value: next })}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, flexDirection: 'row', cursor: 'pointer' },
  zeroLine: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: 1,
    backgroundColor: palette.litEdge,
  },
});
