import { tapHaptic } from '../../../services/haptics.js';
import { getPatchValue } from '../../../store/patchStore.js';
import { setPadHeld } from '../../../store/sequencer/recording.js';
import { nudgeStep } from '../../../store/sequencer/stepEdits.js';
import { holdView, selectStep } from '../../../store/sequencerStore.js';
import { PAGE_STEPS, onPage } from '../../../utils/stepPages.js';
import { columnAt } from '../../../utils/stroke.js';
import useFingers from '../../controls/useFingers.js';

const POINTS_PER_DEGREE = 12;

/** A touch selects and holds a pad, and a drag up or down moves its note by scale degrees. */
export default function usePadTouch({ page, width, bubble }) {
  return useFingers((landing) => {
    const index = onPage(columnAt(landing.x, { width, count: PAGE_STEPS }), page);
    const readNote = () => getPatchValue(`seq.steps.${index}.note`);
    let draggedNote = readNote();
    let detentY = landing.y;
    const releaseView = holdView();
    tapHaptic();
    selectStep(index);
    setPadHeld(index, true);

    return {
      move({ x, y }) {
        const degrees = Math.trunc((detentY - y) / POINTS_PER_DEGREE);
        // Once a key has set the note, a thumb that drifts must not move it.
        if (degrees === 0 || readNote() !== draggedNote) return;
        detentY -= degrees * POINTS_PER_DEGREE;
        nudgeStep('note', index, degrees);
        draggedNote = readNote();
        tapHaptic();
        bubble.current.show({ index, x, y });
      },
      lift() {
        setPadHeld(index, false);
        bubble.current?.hide();
        releaseView();
      },
    };
  });
}
