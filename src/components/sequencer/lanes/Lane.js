import times from 'lodash/times.js';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { palette, TOUCH_POINTS } from '../../../constants/theme.js';
import { usePatchValue } from '../../../store/patchStore.js';
import { LANES } from '../../../store/sequencer/lanes.js';
import { usePage, useSequencerStore } from '../../../store/sequencerStore.js';
import { PAGE_STEPS, onPage } from '../../../utils/stepPages.js';
import Display from '../../chassis/Display.js';
import useMeasuredSize from '../../chassis/useMeasuredSize.js';
import { LIFTED } from '../../controls/isolation.js';
import ValueBubble from '../ValueBubble.js';
import PlayheadBand from '../pictures/PlayheadBand.js';
import LaneColumn from './LaneColumn.js';
import LaneGrid from './LaneGrid.js';
import TieLines from './TieLines.js';
import useLanePainting from './useLanePainting.js';

const UNMEASURED = { width: 0, height: 0 };

/** One property of the page's sixteen steps, painted by dragging across it. */
export default function Lane({ lane }) {
  const { t } = useTranslation();
  const page = usePage();
  const scale = usePatchValue('seq.scale');
  const root = usePatchValue('seq.root');
  const noteWindow = useSequencerStore((state) => state.noteWindow);
  const rows = useMemo(
    () => LANES[lane].rowsIn({ scale, root }, noteWindow),
    [lane, scale, root, noteWindow]
  );
  const [size, onLayout, ref] = useMeasuredSize();
  const { width, height } = size ?? UNMEASURED;
  const bubble = useRef(null);
  const gesture = useLanePainting({ lane, page, rows, width, height, bubble });
  const first = onPage(0, page);
  const isNotes = LANES[lane].picture === 'notes';

  return (
    <View style={styles.fill}>
      <Display style={styles.display}>
        <GestureDetector gesture={gesture}>
          <View
            role="group"
            aria-label={t(`sequencer.lanes.${lane}`)}
            ref={ref}
            onLayout={onLayout}
            style={styles.columns}
            testID={`lane-${lane}`}
          >
            {size ? (
              <>
                <LaneGrid noteRows={isNotes ? rows : undefined} {...{ root, width, height }} />
                <PlayheadBand first={first} count={PAGE_STEPS} {...{ width, height }} />
                {times(PAGE_STEPS, (column) => (
                  <LaneColumn
                    key={column}
                    index={onPage(column, page)}
                    width={width / PAGE_STEPS}
                    {...{ lane, rows, height }}
                  />
                ))}
                {isNotes ? <TieLines {...{ page, rows, width, height }} /> : null}
              </>
            ) : null}
          </View>
        </GestureDetector>
      </Display>
      <ValueBubble ref={bubble} lane={lane} surfaceWidth={width} headroom={2 * TOUCH_POINTS} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  display: { flex: 1, borderWidth: 1, borderColor: palette.hairline },
  columns: { flex: 1, flexDirection: 'row', ...LIFTED },
});
