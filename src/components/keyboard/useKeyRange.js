import { useMemo } from 'react';
import { whole } from '../../preset/fields.js';
import { clamp } from '../../preset/taper.js';
import { setOctaveShift, useInterfaceStore } from '../../store/interfaceStore.js';
import useMeasuredSize from '../chassis/useMeasuredSize.js';
import { layOutKeys, LOWEST_NOTE } from './keyLayout.js';

/** The keys that fit the view given `onLayout`, and the notes that the octave shift puts on them. */
export default function useKeyRange() {
  const [bed, onLayout] = useMeasuredSize();
  const keys = useMemo(() => (bed ? layOutKeys(bed) : []), [bed]);
  const highestShift = Math.min(4, Math.floor((128 - LOWEST_NOTE - keys.length) / 12));
  const shiftField = whole(-3, highestShift, 0, 'octaves');
  const shift = Math.min(
    useInterfaceStore((state) => state.octaveShift),
    highestShift
  );
  return {
    keys,
    onLayout,
    lowestNote: LOWEST_NOTE + shift * 12,
    shift,
    shiftField,
    shiftBy: (direction) => setOctaveShift(clamp(shift + direction, shiftField.min, highestShift)),
  };
}
