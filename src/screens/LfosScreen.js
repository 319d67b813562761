import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LfoEditor from '../components/lfos/LfoEditor.js';
import LfoPicture from '../components/lfos/LfoPicture.js';
import { isSourcePatched } from '../components/matrix/cableRules.js';
import SectionFrame from '../components/sections/SectionFrame.js';
import SelectorColumn from '../components/sections/SelectorColumn.js';
import { useSelectedLayer } from '../components/sections/useSelectedLayer.js';
import { usePatchStore } from '../store/patchStore.js';

const LFOS = ['voiceLfo', 'globalLfo'];

export default function LfosScreen() {
  const { t } = useTranslation();
  const layer = useSelectedLayer();
  const [chosen, setChosen] = useState('voiceLfo');
  const isInUse = usePatchStore(({ patch }) => isSourcePatched(patch, layer.index, chosen));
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
        notice={isInUse ? null : t('modulation.lfos.unused')}
      />
    </SectionFrame>
  );
}
