import times from 'lodash/times.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { TOUCH_POINTS } from '../../../constants/theme.js';
import { usePage } from '../../../store/sequencerStore.js';
import { PAGE_STEPS, onPage } from '../../../utils/stepPages.js';
import useMeasuredSize from '../../chassis/useMeasuredSize.js';
import { LIFTED } from '../../controls/isolation.js';
import ValueBubble from '../ValueBubble.js';
import StepPad from './StepPad.js';
import usePadTouch from './usePadTouch.js';

export default function PadRow({ style }) {
  const { t } = useTranslation();
  const page = usePage();
  const [size, onLayout, ref] = useMeasuredSize();
  const width = size?.width ?? 1;
  const bubble = useRef(null);
  const gesture = usePadTouch({ page, width, bubble });
  return (
    <View style={style}>
      <GestureDetector gesture={gesture}>
        <View
          role="radiogroup"
          aria-label={t('sequencer.steps')}
          ref={ref}
          onLayout={onLayout}
          style={styles.row}
          testID="pads"
        >
          {times(PAGE_STEPS, (column) => (
            <StepPad key={column} index={onPage(column, page)} />
          ))}
        </View>
      </GestureDetector>
      <ValueBubble ref={bubble} lane="note" surfaceWidth={width} headroom={TOUCH_POINTS} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', ...LIFTED },
});
