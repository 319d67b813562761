import { refusalHaptic, tapHaptic } from '../../services/haptics.js';
import { showToast } from '../../store/interfaceStore.js';
import { setPatchValue, setPatchValues, usePatchStore } from '../../store/patchStore.js';
import { EMPTY_CABLE, newCableEdit } from './cableRules.js';

/** Joins a source jack and a destination jack, in either order. Two of a kind do nothing. */
export function connectJacks(first, second) {
  if (first.isSource === second.isSource) return;
  const [source, destination] = first.isSource ? [first, second] : [second, first];
  const edit = newCableEdit(usePatchStore.getState().patch, source.id, destination.id);
  if (edit === null) {
    refusalHaptic();
    showToast('modulation.matrix.full');
    return;
  }
  tapHaptic();
  setPatchValues(edit);
}

export function removeCable(slotIndex) {
  tapHaptic();
  setPatchValue(`matrix.${slotIndex}`, EMPTY_CABLE);
  showToast('modulation.matrix.removed', { number: slotIndex + 1 });
}
