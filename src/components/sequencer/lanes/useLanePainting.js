import { soundingPitch } from '../../../engine/playing/scales.js';
import { tapHaptic } from '../../../services/haptics.js';
import { getPatchValue } from '../../../store/patchStore.js';
import { rowAt } from '../../../store/sequencer/lanes.js';
import { onPage } from '../../../store/sequencer/pages.js';
import { setLaneValues } from '../../../store/sequencer/stepEdits.js';
import { crossedColumns } from '../../../store/sequencer/stroke.js';
import { selectStep } from '../../../store/sequencerStore.js';
import { columnAt, levelAt, rowY } from './laneGeometry.js';
import useFingers from '../gestures/useFingers.js';

// A touch this near the top of a bar only selects it, until the finger moves.
const GRAB_POINTS = 6;
const SLIP_POINTS = 4;

function shownValue(lane, index) {
  const sequence = getPatchValue('seq');
  const value = sequence.steps[index][lane];
  return lane === 'note' && value !== null ? soundingPitch(value, sequence) : value;
}

/** The gesture that paints one page of a lane. `bubble` is the ref of its ValueBubble. */
export default function useLanePainting({ lane, page, rows, width, height, bubble }) {
  const pointAt = ({ x, y }) => ({ column: columnAt(x, width), level: levelAt(y, height) });

  return useFingers((landing) => {
    let last = pointAt(landing);
    const first = onPage(last.column, page);
    const before = shownValue(lane, first);
    // A stroke through the tie lane sets every step to the opposite of its first.
    const valueAt = (level) => (lane === 'tie' ? !before : rowAt(rows, level));
    const showValue = ({ x, y }) => bubble.current.show(onPage(last.column, page), x, y);
    const paintTo = (touch) => {
      const point = pointAt(touch);
      const crossed = crossedColumns(last, point);
      setLaneValues(
        lane,
        crossed.map(({ column, level }) => [onPage(column, page), valueAt(level)])
      );
      if (point.column !== last.column) tapHaptic();
      last = point;
    };

    const hasBar = lane !== 'tie' && before !== null;
    const isOnBar = hasBar && Math.abs(rowY(rows, before, height) - landing.y) <= GRAB_POINTS;
    let isMoving = false;
    tapHaptic();
    selectStep(first);
    if (!isOnBar) paintTo(landing);
    showValue(landing);

    return {
      move(touch) {
        isMoving ||= Math.hypot(touch.x - landing.x, touch.y - landing.y) >= SLIP_POINTS;
        if (!isMoving) return;
        paintTo(touch);
        showValue(touch);
      },
      lift() {
        selectStep(onPage(last.column, page));
        bubble.current?.hide();
      },
    };
  });
}
