import { useTranslation } from 'react-i18next';

import LfoEditor from '../components/lfos/LfoEditor.js';
import LfoPicture from '../components/lfos/LfoPicture.js';
import { whySourceIdle } from '../components/sections/idleParameters.js';
import SectionFrame from '../components/sections/SectionFrame.js';
import SelectorColumn from '../components/sections/SelectorColumn.js';
import useKeptPage from '../components/sections/useKeptPage.js';
import { useSelectedLayer } from '../components/sections/useSelectedLayer.js';
import { LFOS } from '../preset/enumerations.js';
import { usePatchStore } from '../store/patchStore.js';

export default function LfosScreen() {
  const { t } = useTranslation();
  const layer = useSelectedLayer();
  const [chosen, setChosen] = useKeptPage('lfo', 'voiceLfo');
  const idleReason = usePatchStore(({ patch }) => whySourceIdle(patch, layer.index, chosen));
  const nameOf = (lfo) => t(`parameters.source.${lfo}`);

  return (
    <SectionFrame row>
      <SelectorColumn
        label={t('common.screen.Lfos')}
        layer={layer}
        names={LFOS}
        labelOf={nameOf}
        value={chosen}
        onChange={setChosen}
        Picture={LfoPicture}
      />
      <LfoEditor
        path={`${layer.path}.${chosen}`}
        owner={nameOf(chosen)}
        accent={layer.accent}
        notice={idleReason && t(`unheard.${idleReason}`)}
      />
    </SectionFrame>
  );
}
