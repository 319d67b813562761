import { refusalHaptic, tapHaptic } from '../../services/haptics.js';
import { i18n } from '../../services/translation.js';
import { cableEndsEdit } from '../../session/edits/cableEnds.js';
import {
  EMPTY_CABLE,
  findTwin,
  hasBothEnds,
  isSlotFree,
  takesFirstLayersLfo,
} from '../../session/edits/cables.js';
import { showToast, useInterfaceStore } from '../../store/interfaceStore.js';
import {
  getPatchValue,
  setPatchValue,
  setPatchValues,
  usePatchStore,
} from '../../store/patchStore.js';
import { whyUnheard } from '../sections/idleParameters.js';
import { describeDestination } from './destinationNames.js';

function refuse(key, values) {
  refusalHaptic();
  showToast(key, values);
}

/** Whether a slot is free for one more cable. If none is, the player is told. */
export function checkRoomForCable() {
  const hasRoom = getPatchValue('matrix').some(isSlotFree);
  if (!hasRoom) refuse('modulation.matrix.full');
  return hasRoom;
}

/** Says the first thing about a new cable that the player would not expect. */
function explainCable(cable, hasMovedDestination) {
  const { patch } = usePatchStore.getState();
  const reason = whyUnheard(patch, cable.destination);
  if (reason) return showToast(`unheard.${reason}`);
  if (takesFirstLayersLfo(cable) && useInterfaceStore.getState().selectedLayer !== 0)
    return showToast('modulation.matrix.firstLayersLfo');
  if (!hasMovedDestination) return;
  const algorithms = patch.effects.map(({ algorithm }) => algorithm);
  const { name } = describeDestination(i18n.t, cable.destination, algorithms);
  showToast('modulation.matrix.madeRoom', { name });
}

/** Gives a slot a `source`, a `destination` or both, unless another slot joins those already. */
export function setCableEnds(slotIndex, ends) {
  const { patch } = usePatchStore.getState();
  const cable = { ...patch.matrix[slotIndex], ...ends };
  const twin = findTwin(patch, cable);
  if (twin) return refuse('modulation.matrix.twin', { number: twin.index + 1 });
  const edit = cableEndsEdit(patch, slotIndex, ends);
  tapHaptic();
  setPatchValues(edit);
  if (hasBothEnds(cable)) explainCable(cable, cable.destination in edit);
}

export function addCable(source, destination) {
  if (!checkRoomForCable()) return;
  const slotIndex = getPatchValue('matrix').findIndex(isSlotFree);
  setCableEnds(slotIndex, { source, destination, enabled: true });
}

export function removeCable(slotIndex) {
  tapHaptic();
  setPatchValue(`matrix.${slotIndex}`, EMPTY_CABLE);
  showToast('modulation.matrix.removed', { number: slotIndex + 1 });
}
