import { useTranslation } from 'react-i18next';

import EnvelopeEditor from '../components/envelopes/EnvelopeEditor.js';
import EnvelopePicture from '../components/envelopes/EnvelopePicture.js';
import useEnvelopeNotice from '../components/envelopes/useEnvelopeNotice.js';
import SectionFrame from '../components/sections/SectionFrame.js';
import SelectorColumn from '../components/sections/SelectorColumn.js';
import useKeptPage from '../components/sections/useKeptPage.js';
import { useSelectedLayer } from '../components/sections/useSelectedLayer.js';
import { ENVELOPES } from '../preset/enumerations.js';

export default function EnvelopesScreen() {
  const { t } = useTranslation();
  const layer = useSelectedLayer();
  const [chosen, setChosen] = useKeptPage('envelope', 'ampEnv');
  const notice = useEnvelopeNotice(layer.index, chosen);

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
        notice={notice}
      />
    </SectionFrame>
  );
}
