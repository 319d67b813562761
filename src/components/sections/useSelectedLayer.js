import { LAYER_LETTERS, layerAccents } from '../../constants/theme.js';
import { useInterfaceStore } from '../../store/interfaceStore.js';

/** How the views refer to each layer. */
export const LAYERS = LAYER_LETTERS.map((letter, index) => ({
  index,
  letter,
  path: `layers.${index}`,
  accent: layerAccents[index],
}));

export function useSelectedLayer() {
  return LAYERS[useInterfaceStore((state) => state.selectedLayer)];
}
