import { memo } from 'react';
import Svg from 'react-native-svg';

import { spreadSamples } from '../graphs/plot.js';
import Trace from '../graphs/Trace.js';
import { EMBLEMS } from './emblems.js';

const POINTS = 320;
const INSET_SHARE = 0.16;

function EffectEmblem({ algorithm, color, width, height }) {
  const samples = Array.from({ length: POINTS }, (_, index) => EMBLEMS[algorithm](index / POINTS));
  return (
    <Svg width={width} height={height}>
      <Trace
        points={spreadSamples(samples, { width, height }, INSET_SHARE * height)}
        color={color}
      />
    </Svg>
  );
}

export default memo(EffectEmblem);
