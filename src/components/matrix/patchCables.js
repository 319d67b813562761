import { refusalHaptic, tapHaptic } from '../../services/haptics.js';
import { EMPTY_CABLE, isSlotFree } from '../../session/edits/cables.js';
import { showToast } from '../../store/interfaceStore.js';
import {
  getPatchValue,
  setPatchValue,
  setPatchValues,
  usePatchStore,
} from '../../store/patchStore.js';
import { newCableEdit } from './cableRules.js';

/** Whether a slot is free for one more cable. If none is, the player is told. */
export function checkRoomForCable() {
  if (getPatchValue('matrix').some(isSlotFree)) return true;
  refusalHaptic();
  showToast('modulation.matrix.full');
  return false;
}

export function addCable(source, destination) {
  if (!checkRoomForCable()) return;
  tapHaptic();
  setPatchValues(newCableEdit(usePatchStore.getState().patch, source, destination));
}

export function removeCable(slotIndex) {
  tapHaptic();
  setPatchValue(`matrix.${slotIndex}`, EMPTY_CABLE);
  showToast('modulation.matrix.removed', { number: slotIndex + 1 });
}
