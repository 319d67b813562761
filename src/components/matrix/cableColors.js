import { useShallow } from 'zustand/react/shallow';

import { palette, withAlpha } from '../../constants/theme.js';
import { hasBothEnds } from '../../session/edits/cables.js';
import { usePatchStore } from '../../store/patchStore.js';
import { isParameterIdle } from '../sections/idleParameters.js';

const COLORS_IN_TURN = [palette.amber, palette.teal, palette.red, palette.violet, palette.green];

/** A cable keeps its slot's colour, in the patch bay and in the list. */
export const cableColor = (slotIndex) => COLORS_IN_TURN[slotIndex % COLORS_IN_TURN.length];

export const GREYED_CABLE = withAlpha(palette.textMuted, 0.55);

/** Each slot's colour as a cable: grey if it is off, or ends at something that can't be heard. */
export function useCableColors() {
  const isHeard = (patch, slot) =>
    slot.enabled && hasBothEnds(slot) && !isParameterIdle(patch, slot.destination);
  return usePatchStore(
    useShallow(({ patch }) =>
      patch.matrix.map((slot) => (isHeard(patch, slot) ? cableColor(slot.index) : GREYED_CABLE))
    )
  );
}
