import { PARAMETERS } from '../../preset/parameters.js';
import { setPatchValues } from '../../store/patchStore.js';
import { roundValue } from '../../utils/valueText.js';

/** Sets parameters under `path`, each rounded as its knob would round it. */
export function setDraggedValues(path, valuesByName) {
  const edits = Object.entries(valuesByName).map(([name, value]) => {
    const leaf = `${path}.${name}`;
    return [leaf, roundValue(PARAMETERS.get(leaf), value)];
  });
  setPatchValues(Object.fromEntries(edits));
}
