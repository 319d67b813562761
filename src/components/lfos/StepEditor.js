import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { gaps, palette } from '../../constants/theme.js';
import { paintLfoSteps } from '../../session/edits/lfoSteps.js';
import { getPatchValue, setPatchValue, usePatchValue } from '../../store/patchStore.js';
import { Stroke } from '../../utils/stroke.js';
import Legend from '../chassis/Legend.js';
import useFingers from '../controls/useFingers.js';
import StepBar from './StepBar.js';

const INSET = gaps.normal;
const CAPTION_POINTS = 18;

/** The bars of a stepped LFO. A tap sets one, and a stroke paints across them. */
export default function StepEditor({ path, accent, width, height }) {
  const { t } = useTranslation();
  const steps = usePatchValue(path);
  const middle = (height - CAPTION_POINTS) / 2;
  const reach = middle - INSET;
  const paint = (painted) => setPatchValue(path, paintLfoSteps(getPatchValue(path), painted));

  const gesture = useFingers(
    (landing) => {
      const stroke = new Stroke({ width, count: steps.length }, landing);
      const move = (touch) =>
        paint(
          stroke.extendTo(touch).map(({ column, y }) => ({ column, value: (middle - y) / reach }))
        );
      move(landing);
      return { move };
    },
    { testID: 'lfo-steps' }
  );

  return (
    <>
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
              {...{ index, value, accent, reach }}
              onChange={(next) => paint([{ column: index, value: next }])}
            />
          ))}
        </View>
      </GestureDetector>
      <Legend kind="body" size={12} style={styles.caption}>
        {t('modulation.lfos.cycle', { steps: steps.length })}
      </Legend>
    </>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, flexDirection: 'row', cursor: 'pointer' },
  caption: { height: CAPTION_POINTS, lineHeight: CAPTION_POINTS, textAlign: 'center' },
  zeroLine: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: 1,
    backgroundColor: palette.litEdge,
  },
});
