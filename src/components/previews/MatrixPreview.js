import Svg, { Circle } from 'react-native-svg';

import { palette } from '../../constants/theme.js';
import { usePatchValue } from '../../store/patchStore.js';
import { layOutBay } from '../matrix/bayLayout.js';
import Cable from '../matrix/Cable.js';
import { useCableColors } from '../matrix/cableColors.js';
import { layOutCables } from '../matrix/cableGeometry.js';
import { useSelectedLayer } from '../sections/useSelectedLayer.js';

export default function MatrixPreview({ width, height }) {
  const bay = layOutBay(useSelectedLayer(), { width, height: height * 0.92 });
  const cables = layOutCables(usePatchValue('matrix'), bay);
  const colors = useCableColors();
  const radius = bay.socketRadius * 0.7;
  return (
    <Svg width={width} height={height}>
      {bay.jacks.map(({ id, x, y }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={radius}
          fill="none"
          stroke={palette.panelLight}
          strokeWidth={1.5}
        />
      ))}
      {cables.map(({ slot, points }) => (
        <Cable key={slot.index} points={points} color={colors[slot.index]} radius={radius} />
      ))}
    </Svg>
  );
}
