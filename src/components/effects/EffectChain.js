import { useCallback, useState } from 'react';

import { tapHaptic } from '../../services/haptics.js';
import { setPatchValues, usePatchStore } from '../../store/patchStore.js';
import { useSectionGap } from '../sections/SectionFrame.js';
import SlidingCard from './SlidingCard.js';
import { moveEffectEdit, moveItem, placeAfterMove } from './slotOrder.js';

/** The three slots from left to right, in the order that the sound passes them. */
export default function EffectChain({ width }) {
  const gap = useSectionGap();
  // A card keeps its key as it moves, so that it slides, and keeps the keyboard's focus.
  const [keys, setKeys] = useState([0, 1, 2]);
  const [drag, setDrag] = useState(null);
  const count = keys.length;

  const move = useCallback((from, to) => {
    if (from === to) return;
    tapHaptic();
    setPatchValues(moveEffectEdit(usePatchStore.getState().patch, from, to));
    setKeys((old) => moveItem(old, from, to));
  }, []);
  const hover = (from, to) => {
    if (to === null) setDrag(null);
    else if (from !== drag?.from || to !== drag.to) setDrag({ from, to });
  };

  return keys.map((key, index) => (
    <SlidingCard
      key={key}
      {...{ index, count, gap }}
      place={drag ? placeAfterMove(index, drag.from, drag.to) : index}
      width={(width - (count - 1) * gap) / count}
      isDragged={drag?.from === index}
      onHover={hover}
      onMove={move}
    />
  ));
}
