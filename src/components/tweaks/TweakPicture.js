import { usePatchValue } from '../../store/patchStore.js';
import { LiveSvg } from '../graphs/liveShapes';
import Capacitors from './Capacitors.js';
import Resistors from './Resistors.js';
import SupplyMeter from './SupplyMeter.js';

const DRAWINGS = { tolerance: Resistors, wear: Capacitors, sag: SupplyMeter };

export const TWEAKS = Object.keys(DRAWINGS);

/** The parts that a tweak ages, as far as it has aged them. */
export default function TweakPicture({ name }) {
  const Drawing = DRAWINGS[name];
  return (
    <LiveSvg width="100%" height="100%" viewBox="0 0 160 100" aria-hidden>
      <Drawing amount={usePatchValue(`tweaks.${name}`)} />
    </LiveSvg>
  );
}
