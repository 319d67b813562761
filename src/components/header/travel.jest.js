import { showToast, useInterfaceStore } from '../../store/interfaceStore.js';
import { setPatchValue } from '../../store/patchStore.js';
import { travel } from './travel.js';

const shown = () => useInterfaceStore.getState().toast?.key;

test('an undo’s message leaves at the next edit, and any other stays', () => {
  setPatchValue('seq.steps.0.note', 60);
  travel('undo');
  travel('redo');
  expect(shown()).toBe('history.done.redo');
  setPatchValue('seq.steps.1.note', 62);
  expect(shown()).toBeUndefined();

  travel('undo');
  showToast('export.failed');
  setPatchValue('seq.steps.1.note', 64);
  expect(shown()).toBe('export.failed');
});
