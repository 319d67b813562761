import round from 'lodash/round.js';
import { useTranslation } from 'react-i18next';

import { continuous } from '../../preset/fields.js';
import PatchSlider from '../controls/PatchSlider.js';
import usePatchControl from '../controls/usePatchControl.js';
import ValueStepper from '../controls/ValueStepper.js';
import { isPitch, SEMITONES_PER_AMOUNT, stepSemitones } from './cableRules.js';

const SEMITONES = continuous(-SEMITONES_PER_AMOUNT, SEMITONES_PER_AMOUNT, 0, 'semitones');

/** A slot's amount. Pitch is stepped in semitones, which a slider this short could not hit. */
export default function CableAmount({ path, destination, ...controlProps }) {
  const { t } = useTranslation();
  const { value, onChange, testID } = usePatchControl(path);
  const shared = { label: t('parameters.names.amount'), showLabel: false, ...controlProps };
  if (!isPitch(destination)) return <PatchSlider path={path} {...shared} />;

  const semitones = round(value * SEMITONES_PER_AMOUNT, 1);
  const setSemitones = (next) => onChange(next / SEMITONES_PER_AMOUNT);
  return (
    <ValueStepper
      field={SEMITONES}
      value={semitones}
      onChange={setSemitones}
      onStep={(direction) => setSemitones(stepSemitones(semitones, direction))}
      testID={testID}
      {...shared}
    />
  );
}
