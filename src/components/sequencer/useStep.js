import { useShallow } from 'zustand/react/shallow';
import { usePatchStore } from '../../store/patchStore.js';
import { stepOutcome } from '../../store/sequencer/stepOutcome.js';

/** A step's fields and its outcome. It re-renders only when one of these changes. */
export default function useStep(index, transposition = 0) {
  return usePatchStore(
    useShallow(({ patch: { seq } }) => ({
      ...seq.steps[index],
      ...stepOutcome(seq, index, transposition),
      isInLoop: index < seq.length,
      tiesToRight: seq.steps[index].tie && seq.direction === 'reverse',
    }))
  );
}
