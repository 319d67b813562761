import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EnvelopeEditor from '../components/envelopes/EnvelopeEditor.js';
import EnvelopePicture from '../components/envelopes/EnvelopePicture.js';
import { isSourcePatched } from '../components/matrix/cableRules.js';
import SectionFrame from '../components/sections/SectionFrame.js';
import SelectorColumn from '../components/sections/SelectorColumn.js';
import { useSelectedLayer } from '../components/sections/useSelectedLayer.js';
import { usePatchStore } from '../store/patchStore.js';

const ENVELOPES = ['ampEnv', 'filterEnv', 'modEnv'];

function isHeard(patch, layerIndex, envelope) {
  if (envelope === 'ampEnv' || isSourcePatched(patch, layerIndex, envelope)) return true;
  const { filters } = patch.layers[layerIndex];
  return envelope === 'filterEnv' && filters.some((each) => each.enabled && each.envAmount !== 0);
}

export default function EnvelopesScreen() {
  const { t } = useTranslation();
  const layer = useSelectedLayer();
  const [chosen, setChosen] = useState('ampEnv');
  const isInUse = usePatchStore(({ patch }) => isHeard(patch, layer.index, chosen));

  return (
    <SectionFrame row>
      <SelectorColumn
        label={t('common.screen.Envelopes')}
        layer={layer}
        names={ENVELOPES}
        labelOf={(name) => t(`sound.envelopes.${name}`)}
        value={chosen}
        onChange={setChosen}
        Picture={EnvelopePicture}
      />
      <EnvelopeEditor
        path={`${layer.path}.${chosen}`}
        owner={t(`parameters.source.${chosen}`)}
        accent={layer.accent}
        notice={isInUse ? null : t(`sound.envelopes.unused.${chosen}`)}
      />
    </SectionFrame>
  );
}
