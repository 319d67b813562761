import { PARAMETERS } from '../../preset/parameters.js';
import { setPatchValue, usePatchValue } from '../../store/patchStore.js';
import { explainUnheard } from '../sections/explainUnheard.js';

/** The props that tie a control to one path of the patch. Only that path re-renders it. */
export default function usePatchControl(path) {
  return {
    field: PARAMETERS.get(path),
    value: usePatchValue(path),
    onChange: (value) => {
      setPatchValue(path, value);
      explainUnheard(path);
    },
    testID: path,
  };
}
