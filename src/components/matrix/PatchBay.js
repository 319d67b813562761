import { useMemo } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { palette } from '../../constants/theme.js';
import { useSelectedLayer } from '../sections/useSelectedLayer.js';
import { layOutBay } from './bayLayout.js';
import CableSurface from './CableSurface.js';
import { effectSlotOf } from './destinationNames.js';
import Jack from './Jack.js';
import { connectJacks } from './patchCables.js';
import Socket from './Socket.js';
import { useEffectAlgorithms } from './useEffectAlgorithms.js';

const IDLE_OPACITY = 0.3;

/** The jacks of the selected layer. A tap arms a jack, and a tap on the other side joins them. */
export default function PatchBay({ armedId, onArm, width, height }) {
  const { path, accent } = useSelectedLayer();
  const algorithms = useEffectAlgorithms();
  const bay = useMemo(() => layOutBay(path, { width, height }), [path, width, height]);
  const isIdle = (id) => algorithms[effectSlotOf(id)] === 'empty';
  const armed = bay.jacks.find((jack) => jack.id === armedId);

  const tap = (jack) => {
    const isOtherEnd = armed && armed.isSource !== jack.isSource;
    if (isOtherEnd) connectJacks(armed, jack);
    onArm(isOtherEnd || jack === armed ? null : jack);
  };

  return (
    <>
      <Svg width={width} height={height} aria-hidden>
        <Rect
          width={bay.sourcesWidth}
          height={height}
          fill={palette.chassisDeep}
          fillOpacity={0.6}
        />
        {bay.jacks.map((jack) => (
          <Socket
            key={jack.id}
            x={jack.x}
            y={jack.y}
            radius={bay.socketRadius}
            color={jack.isOfLayer ? accent : palette.textSoft}
            opacity={isIdle(jack.id) ? IDLE_OPACITY : 1}
          />
        ))}
      </Svg>
      <CableSurface bay={bay} isIdle={isIdle}>
        {bay.jacks.map((jack) => (
          <Jack
            key={jack.id}
            jack={jack}
            socketRadius={bay.socketRadius}
            isArmed={jack === armed}
            isIdle={isIdle(jack.id)}
            onPress={() => tap(jack)}
          />
        ))}
      </CableSurface>
    </>
  );
}
