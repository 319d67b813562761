import round from 'lodash/round.js';
import { useTranslation } from 'react-i18next';

import { PITCH_DESTINATION } from '../../preset/parameters.js';
import { clamp } from '../../preset/taper.js';
import { isPitch, SEMITONES_PER_AMOUNT, stepSemitones } from '../../session/edits/cables.js';
import PatchSlider from '../controls/PatchSlider.js';
import usePatchControl from '../controls/usePatchControl.js';
import ValueStepper from '../controls/ValueStepper.js';

const { min, max } = PITCH_DESTINATION;

/** A slot's amount. Pitch is stepped in semitones, which a slider this short could not hit. */
export default function CableAmount({ path, destination, ...controlProps }) {
  const { t } = useTranslation();
  const { value, onChange, testID } = usePatchControl(path);
  const shared = { label: t('parameters.names.amount'), showLabel: false, ...controlProps };
  if (!isPitch(destination)) return <PatchSlider path={path} {...shared} />;

  // A stored amount may ask for more than the pitch can give. It stays so until it is edited.
  const asked = round(value * SEMITONES_PER_AMOUNT, 1);
  const semitones = clamp(asked, min, max);
  const setSemitones = (next) => onChange(clamp(next, min, max) / SEMITONES_PER_AMOUNT);
  return (
    <ValueStepper
      field={PITCH_DESTINATION}
      value={semitones}
      onChange={setSemitones}
      onStep={(direction) => setSemitones(stepSemitones(semitones, direction))}
      testID={testID}
      {...shared}
      accessibilityLabel={shared.label}
      label={t('modulation.matrix.capped')}
      showLabel={asked !== semitones}
    />
  );
}
