import { palette } from '../../constants/theme.js';
import ParameterRotary from '../sections/ParameterRotary.js';
import useHeardMorph from './useHeardMorph.js';

/** Follows the morph's controller until it is turned by hand. */
export default function MorphRotary({ style }) {
  const { amount, isLive } = useHeardMorph();
  return (
    <ParameterRotary
      name="morphAmount"
      value={amount}
      isMoving={isLive}
      accent={palette.text}
      style={style}
    />
  );
}
