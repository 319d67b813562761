import { palette } from '../../constants/theme.js';
import { setMorph } from '../../store/performanceStore.js';
import ParameterRotary from '../sections/ParameterRotary.js';
import useHeardMorph from './useHeardMorph.js';

/** Follows the morph's controller until it is turned by hand. */
export default function MorphRotary({ style }) {
  return (
    <ParameterRotary
      name="morphAmount"
      value={useHeardMorph()}
      onChange={setMorph}
      accent={palette.text}
      style={style}
    />
  );
}
