import { useMemo } from 'react';
import { usePatchStore } from '../../store/patchStore.js';
import { heldPitch, outcomeOf, ownPitch } from '../../store/sequencer/stepOutcome.js';

const useSequence = (select) => usePatchStore((state) => select(state.patch.seq));

/** A step's fields and its outcome. It re-renders only when one of these changes. */
export default function useStep(index, transposition = 0) {
  const step = useSequence(({ steps }) => steps[index]);
  const own = useSequence((sequence) => ownPitch(sequence, index, transposition));
  const held = useSequence((sequence) => heldPitch(sequence, index, transposition));
  const isInLoop = useSequence(({ length }) => index < length);
  const tiesToRight = useSequence(({ direction }) => direction === 'reverse');
  return useMemo(
    () => ({ ...step, ...outcomeOf(own, held), isInLoop, tiesToRight }),
    [step, own, held, isInLoop, tiesToRight]
  );
}
