import times from 'lodash/times.js';
import { useTranslation } from 'react-i18next';
import { PARAMETERS } from '../../../preset/parameters.js';
import { usePatchValue } from '../../../store/patchStore.js';
import { spellingOf } from '../../../utils/keySpelling.js';
import PatchPicker from '../../controls/PatchPicker.js';

/** Each root is named as its key is, so the note between D and E is E♭ in a major scale. */
export default function RootPicker({ style }) {
  const { t } = useTranslation();
  const scale = usePatchValue('seq.scale');
  const options = times(PARAMETERS.get('seq.root').max + 1, (root) => ({
    value: root,
    label: spellingOf({ scale, root })[root],
  }));
  return <PatchPicker path="seq.root" label={t('sequencer.root')} {...{ options, style }} />;
}
