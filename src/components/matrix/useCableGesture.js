import { useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { tapHaptic } from '../../services/haptics.js';
import useFingers from '../controls/useFingers.js';
import useLatest from '../controls/useLatest.js';
import { distanceBetween } from '../graphs/plot.js';
import { isOnJack, jackAt } from './bayLayout.js';
import { cableAt } from './cableGeometry.js';
import { removeCable } from './patchCables.js';

const DRAG_START_POINTS = 10;

const claim = () => Gesture.Pan().minDistance(DRAG_START_POINTS);

/**
 * One finger on the patch bay. A drag from a jack leads a `loose` cable, `{ from, to }`. A long
 * press between the jacks picks up the cable in `heldSlot`, which is removed only if the finger lifts where it is:
 * one that goes on to drag had only paused.
 */
export default function useCableGesture({ bay, cables, onJoin }) {
  const [loose, setLoose] = useState(null);
  const [heldSlot, setHeldSlot] = useState(null);
  const finger = useRef(null);

  const follow = (landing) => {
    const from = jackAt(bay, landing);
    let isDragging = false;
    let held = null;
    const otherEndAt = (point) => {
      const jack = jackAt(bay, point);
      return jack && jack.isSource !== from.isSource ? jack : null;
    };
    finger.current = from && {
      hold() {
        held = isDragging || isOnJack(bay, from, landing) ? null : cableAt(cables, landing);
        if (!held) return;
        tapHaptic();
        setHeldSlot(held.slot.index);
      },
      move(touch) {
        isDragging ||= distanceBetween(landing, touch) >= DRAG_START_POINTS;
        if (!isDragging) return;
        setHeldSlot(null);
        setLoose({ from, to: otherEndAt(touch) ?? touch });
      },
      lift(touch) {
        finger.current = null;
        setLoose(null);
        setHeldSlot(null);
        if (!touch) return;
        if (isDragging && otherEndAt(touch)) onJoin(from, otherEndAt(touch));
        if (!isDragging && held) removeCable(held.slot.index);
      },
    };
    return finger.current;
  };

  const drag = useFingers(follow, { isSingle: true, claim, testID: 'patch-bay' });
  const hold = useLatest(() => finger.current?.hold());
  const gesture = useMemo(
    () => Gesture.Simultaneous(drag, Gesture.LongPress().runOnJS(true).onStart(hold)),
    [drag, hold]
  );
  return { gesture, loose, heldSlot };
}
