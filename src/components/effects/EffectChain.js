import { useCallback, useRef, useState } from 'react';

import { tapHaptic } from '../../services/haptics.js';
import { moveEffectEdit, moveItem, placeAfterMove } from '../../session/edits/effects.js';
import { setPatchValues, usePatchStore } from '../../store/patchStore.js';
import { interruptGestures } from '../controls/useGestureLife.js';
import { useSectionGap } from '../sections/SectionFrame.js';
import DraggableCard from './DraggableCard.js';

/** The three slots from left to right, in the order that the sound passes them. */
export default function EffectChain({ width }) {
  const gap = useSectionGap();
  // A card keeps its key as it moves, so that the move is animated and the focus stays.
  const [keys, setKeys] = useState([0, 1, 2]);
  const [drag, setDrag] = useState(null);
  const isHeld = useRef(false);
  const count = keys.length;

  const move = useCallback((from, to) => {
    if (from === to || isHeld.current) return;
    // A finger on a knob would go on turning whatever moves into its slot.
    interruptGestures(({ editsPatch }) => editsPatch);
    tapHaptic();
    setPatchValues(moveEffectEdit(usePatchStore.getState().patch, from, to));
    setKeys((old) => moveItem(old, from, to));
  }, []);

  function grab(from) {
    if (isHeld.current) return null;
    isHeld.current = true;
    return {
      hover: (to) => setDrag((old) => (old?.to === to ? old : { from, to })),
      drop(to) {
        isHeld.current = false;
        if (to !== null) move(from, to);
        setDrag(null);
      },
    };
  }

  return keys.map((key, index) => (
    <DraggableCard
      key={key}
      {...{ index, count, gap }}
      place={drag ? placeAfterMove(index, drag.from, drag.to) : index}
      width={(width - (count - 1) * gap) / count}
      isDragged={drag?.from === index}
      onGrab={grab}
      onMove={move}
    />
  ));
}
