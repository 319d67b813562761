import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { useTranslation } from 'react-i18next';

import { DESTINATIONS } from '../../preset/parameters.js';
import OptionSheet from '../controls/OptionSheet.js';
import { describeDestination } from './destinationNames.js';
import { useEffectAlgorithms } from './useEffectAlgorithms.js';

/** Offers every destination in two steps: a part of the instrument, then one of its parameters. */
export default function DestinationSheets({
  layer,
  partId,
  onChoosePart,
  value,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const algorithms = useEffectAlgorithms();
  const all = Array.from(DESTINATIONS.keys(), (path) => ({
    path,
    ...describeDestination(t, path, algorithms),
  }));
  const groupOf = ({ letter }) =>
    letter ? t('common.layer', { letter }) : t('modulation.matrix.shared');

  if (!partId) {
    // `layer` comes first, and the other one last.
    const rank = ({ letter }) => (letter === layer.letter ? 0 : letter ? 2 : 1);
    return (
      <OptionSheet
        label={t('parameters.names.destination')}
        options={sortBy(uniqBy(all, 'partId'), rank).map((each) => ({
          value: each.partId,
          label: each.part,
          group: groupOf(each),
        }))}
        value={all.find((each) => each.path === value)?.partId}
        onChange={onChoosePart}
        onClose={onClose}
        columns={5}
        accent={layer.accent}
        testID="destination-part"
      />
    );
  }
  const members = all.filter((each) => each.partId === partId);
  return (
    <OptionSheet
      label={`${groupOf(members[0])} · ${members[0].part}`}
      options={members.map((each) => ({ value: each.path, label: each.name }))}
      {...{ value, onChange, onClose }}
      accent={layer.accent}
      testID="destination"
    />
  );
}
