import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { LAYER_LETTERS } from '../../../constants/theme.js';
import { patternLayerOf } from '../../../engine/playing/keyRole.js';
import { usePatchStore } from '../../../store/patchStore.js';
import { noteName } from '../../../utils/noteNames.js';

const SPLIT_SIDES = ['Below', 'Above'];

/** What the keys do while the pattern has a layer of its own. Null if it has none. */
export default function usePlayOverHint() {
  const { t } = useTranslation();
  const [layer, playMode, layerMode, splitNote] = usePatchStore(
    useShallow(({ patch }) => [
      patternLayerOf(patch),
      patch.playMode,
      patch.layerMode,
      patch.splitNote,
    ])
  );
  if (layer === null) return null;
  const zone = layerMode === 'split' ? SPLIT_SIDES[layer] : 'Stack';
  return t(`sequencer.hints.${playMode}${zone}`, {
    pattern: LAYER_LETTERS[layer],
    other: LAYER_LETTERS[1 - layer],
    split: noteName(splitNote),
  });
}
