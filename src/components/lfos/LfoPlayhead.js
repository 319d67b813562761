import Playhead from '../readings/Playhead.js';

/** Where the LFO at `path` is, among `cycleCount` cycles from `startCycles`. Goes inside an Svg. */
export default function LfoPlayhead({ path, startCycles = 0, cycleCount = 1, width, height }) {
  function locate([cycles]) {
    const pictures = (cycles - startCycles) / cycleCount;
    return { x: width * (pictures - Math.floor(pictures)) };
  }
  return <Playhead readings={[`${path}.cycles`]} {...{ locate, height }} testID="lfo-playhead" />;
}
