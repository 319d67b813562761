import Svg, { Circle, G, Path } from 'react-native-svg';

import { palette } from '../../constants/theme.js';
import { usePatchValue } from '../../store/patchStore.js';
import { TWEAKS } from '../tweaks/TweakPicture.js';

/** The three tweaks as faders. */
export default function TweaksPreview({ width, height }) {
  const tweaks = usePatchValue('tweaks');
  const [left, travel] = [width * 0.12, width * 0.76];
  return (
    <Svg width={width} height={height}>
      {TWEAKS.map((name, index) => {
        const y = (height * (index + 1)) / (TWEAKS.length + 1);
        const x = left + tweaks[name] * travel;
        return (
          <G key={name} strokeWidth={3} strokeLinecap="round">
            <Path d={`M${left} ${y}h${travel}`} stroke={palette.panelLight} />
            <Path d={`M${left} ${y}H${x}`} stroke={palette.amber} />
            <Circle cx={x} cy={y} r={Math.min(height / 15, 8)} fill={palette.amber} />
          </G>
        );
      })}
    </Svg>
  );
}
