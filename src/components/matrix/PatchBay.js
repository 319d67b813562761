import { useMemo, useState } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { palette } from '../../constants/theme.js';
import { usePatchStore } from '../../store/patchStore.js';
import { isParameterIdle } from '../sections/idleParameters.js';
import { useSelectedLayer } from '../sections/useSelectedLayer.js';
import { layOutBay } from './bayLayout.js';
import CableSurface from './CableSurface.js';
import DestinationSheets from './DestinationSheets.js';
import Jack from './Jack.js';
import { addCable, checkRoomForCable } from './patchCables.js';
import Socket from './Socket.js';

const IDLE_OPACITY = 0.3;

/** The jacks of the selected layer. A tap arms a jack, and a tap on the other side joins them. */
export default function PatchBay({ armedId, onArm, width, height }) {
  const layer = useSelectedLayer();
  const bay = useMemo(() => layOutBay(layer, { width, height }), [layer, width, height]);
  const idleJacks = usePatchStore(
    useShallow(({ patch }) => bay.jacks.filter(({ id }) => isParameterIdle(patch, id)))
  );
  // A cable that was taken to an outlet, and waits for its destination to be chosen.
  const [waiting, setWaiting] = useState(null);
  const armed = bay.jacks.find((jack) => jack.id === armedId);

  const join = (first, second) => {
    const [source, end] = first.isSource ? [first, second] : [second, first];
    if (!end.isOutlet) addCable(source.id, end.id);
    else if (checkRoomForCable()) setWaiting({ source: source.id, layer: end.layer ?? layer });
  };
  const tap = (jack) => {
    const isOtherEnd = armed && armed.isSource !== jack.isSource;
    if (isOtherEnd) join(armed, jack);
    onArm(isOtherEnd || jack === armed ? null : jack);
  };

  return (
    <>
      <Svg width={width} height={height} aria-hidden>
        <Path d={bay.sourcesOutline} fill={palette.chassisDeep} fillOpacity={0.6} />
        {bay.jacks.map((jack) => (
          <Socket
            key={jack.id}
            x={jack.x}
            y={jack.y}
            radius={bay.socketRadius}
            color={jack.layer?.accent ?? palette.textSoft}
            opacity={idleJacks.includes(jack) ? IDLE_OPACITY : 1}
          />
        ))}
      </Svg>
      <CableSurface bay={bay} onJoin={join}>
        {bay.jacks.map((jack) => (
          <Jack
            key={jack.id}
            jack={jack}
            socketRadius={bay.socketRadius}
            isArmed={jack === armed}
            isIdle={idleJacks.includes(jack)}
            onPress={() => tap(jack)}
          />
        ))}
      </CableSurface>
      {waiting && (
        <DestinationSheets
          layer={waiting.layer}
          partId={waiting.partId}
          onChoosePart={(partId) => setWaiting({ ...waiting, partId })}
          onChange={(destination) => addCable(waiting.source, destination)}
          onClose={() => setWaiting(null)}
        />
      )}
    </>
  );
}
