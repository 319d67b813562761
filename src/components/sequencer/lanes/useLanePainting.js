import { tapHaptic } from '../../../services/haptics.js';
import { LANES, rowAt } from '../../../store/sequencer/lanes.js';
import { auditionStep, setLaneValues } from '../../../store/sequencer/stepEdits.js';
import { getStep } from '../../../store/sequencer/stepViews.js';
import { holdView, selectStep } from '../../../store/sequencerStore.js';
import { PAGE_STEPS, onPage } from '../../../utils/stepPages.js';
import { Stroke } from '../../../utils/stroke.js';
import useFingers from '../../controls/useFingers.js';
import { levelAt, rowY } from './laneGeometry.js';

// A touch this near the top of a bar only selects it, until the finger moves.
const GRAB_POINTS = 6;
const SLIP_POINTS = 4;

/** The gesture that paints one page of a lane. `bubble` is the ref of its ValueBubble. */
export default function useLanePainting({ lane, page, rows, width, height, bubble }) {
  return useFingers(
    (landing) => {
      const stroke = new Stroke({ width, count: PAGE_STEPS }, landing);
      const stepUnder = () => onPage(stroke.column, page);
      const before = LANES[lane].shown(getStep(stepUnder()));
      const isSwitch = LANES[lane].picture === 'switch';
      // A stroke through switches sets every step to the opposite of its first.
      const valueAt = (y) => (isSwitch ? !before : rowAt(rows, levelAt(y, height)));
      // The bubble keeps to the middle of a cell, so a move within one costs nothing.
      const showValue = (y) =>
        bubble.current.show({
          index: stepUnder(),
          x: ((stroke.column + 0.5) * width) / PAGE_STEPS,
          y: isSwitch ? landing.y : rowY(rows, valueAt(y), height),
        });
      let painted = {};
      const paintTo = (touch) => {
        const pairs = stroke
          .extendTo(touch)
          .map(({ column, y }) => [onPage(column, page), valueAt(y)]);
        const [index, value] = pairs.at(-1);
        if (index === painted.index && value === painted.value) return;
        setLaneValues(lane, pairs);
        auditionStep(lane, index);
        showValue(touch.y);
        if (index !== (painted.index ?? index)) tapHaptic();
        painted = { index, value };
      };

      const hasBar = !isSwitch && before !== null;
      const isOnBar = hasBar && Math.abs(rowY(rows, before, height) - landing.y) <= GRAB_POINTS;
      let isMoving = false;
      const releaseView = holdView();
      tapHaptic();
      selectStep(stepUnder(), lane);
      if (isOnBar) showValue(landing.y);
      else paintTo(landing);

      return {
        move(touch) {
          isMoving ||= Math.hypot(touch.x - landing.x, touch.y - landing.y) >= SLIP_POINTS;
          if (isMoving) paintTo(touch);
        },
        lift(touch) {
          if (touch) selectStep(stepUnder(), lane);
          bubble.current?.hide();
          releaseView();
        },
      };
    },
    { testID: `lane-${lane}` }
  );
}
