import { useTranslation } from 'react-i18next';
import { layerAccents } from '../../constants/theme.js';
import { choosePart, LAYER_OF_PART, useBrowsingStore } from '../../store/browsingStore.js';
import usePanelScale from '../chassis/usePanelScale.js';
import OptionPicker from '../controls/OptionPicker.js';

/** Says how much of a preset a tap loads. */
export default function LoadPicker() {
  const { t } = useTranslation();
  const scale = usePanelScale();
  const chosen = useBrowsingStore((state) => state.part);
  const options = Object.entries(LAYER_OF_PART).map(([part, layer]) => ({
    value: part,
    label: t(`library.load.${part}`),
    group: t(part === 'everything' ? 'library.load.replaces' : 'library.load.keeps'),
    accent: layerAccents[layer],
  }));
  return (
    <OptionPicker
      label={t('library.load.label')}
      options={options}
      value={chosen}
      onChange={choosePart}
      accent={layerAccents[LAYER_OF_PART[chosen]]}
      style={{ width: 100 * scale }}
      testID="load"
    />
  );
}
