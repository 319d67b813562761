import { useTranslation } from 'react-i18next';

import { palette } from '../../constants/theme.js';
import { EFFECT_FAMILIES } from '../../preset/effectCatalog.js';
import { replaceEffect } from '../../session/edits/effects.js';
import { showToast } from '../../store/interfaceStore.js';
import { setPatchValues, usePatchStore } from '../../store/patchStore.js';
import OptionPicker from '../controls/OptionPicker.js';
import useEffectSlot from './useEffectSlot.js';

/** The name of a slot's effect, which opens all of them by family. */
export default function EffectPicker({ index, style }) {
  const { t } = useTranslation();
  const { path, algorithm, title } = useEffectSlot(index);
  const option = (value, group) => ({ value, group, label: t(`effects.algorithms.${value}`) });
  const effects = Object.entries(EFFECT_FAMILIES).flatMap(([family, members]) =>
    members.map((member) => option(member, t(`effects.families.${family}`)))
  );

  function choose(chosen) {
    // Choosing the same effect again keeps its settings.
    if (chosen === algorithm) return;
    const { edits, removedCables } = replaceEffect(usePatchStore.getState().patch, index, chosen);
    setPatchValues(edits);
    if (removedCables > 0) showToast('effects.cablesRemoved', { count: removedCables });
  }

  return (
    <OptionPicker
      label={title}
      showLabel={false}
      options={[option('empty'), ...effects]}
      columns={5}
      isCompact
      value={algorithm}
      onChange={choose}
      accent={palette.green}
      style={style}
      testID={`${path}.algorithm`}
    />
  );
}
