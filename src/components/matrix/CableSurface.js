import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { usePatchValue } from '../../store/patchStore.js';
import useLatest from '../controls/useLatest.js';
import { distanceBetween } from '../graphs/plot.js';
import useGraphDrag from '../graphs/useGraphDrag.js';
import { jackAt } from './bayLayout.js';
import Cable from './Cable.js';
import { cableColor, GREYED_CABLE, useCableColors } from './cableColors.js';
import { cableAt, hangCable, layOutCables } from './cableGeometry.js';
import { isSlotFree } from './cableRules.js';
import { removeCable } from './patchCables.js';

const DRAG_START_POINTS = 10;

/** The bay's cables and the gestures that add and remove them. `children` lie over the cables. */
export default function CableSurface({ bay, onJoin, children }) {
  const matrix = usePatchValue('matrix');
  const cables = useMemo(() => layOutCables(matrix, bay), [matrix, bay]);
  const colors = useCableColors();
  const [loose, setLoose] = useState(null);
  const freeIndex = matrix.findIndex(isSlotFree);
  const plugRadius = bay.socketRadius * 0.72;

  const drag = useGraphDrag({
    startPoints: DRAG_START_POINTS,
    onGrab: (point) => jackAt(bay, point),
    onMove(from, movement, point) {
      const target = jackAt(bay, point);
      setLoose({ from, to: target && target.isSource !== from.isSource ? target : point });
    },
    onDrop(from, point) {
      setLoose(null);
      const target = point && jackAt(bay, point);
      if (target && target.isSource !== from.isSource) onJoin(from, target);
    },
  });
  const removeUnder = useLatest((point) => {
    // A finger resting on a socket is about to drag a new cable from it.
    if (bay.jacks.some((jack) => distanceBetween(jack, point) <= bay.socketRadius)) return;
    const cable = cableAt(cables, point);
    if (cable) removeCable(cable.slot.index);
  });
  const gesture = useMemo(
    () => Gesture.Simultaneous(drag, Gesture.LongPress().runOnJS(true).onStart(removeUnder)),
    [drag, removeUnder]
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} testID="patch-bay">
        <Svg width={bay.width} height={bay.height} aria-hidden>
          {cables.map(({ slot, points }) => (
            <Cable
              key={slot.index}
              points={points}
              color={colors[slot.index]}
              radius={plugRadius}
              testID={`cable-${slot.index}`}
            />
          ))}
          {loose && (
            <Cable
              points={hangCable(loose.from, loose.to, Math.max(freeIndex, 0), bay.height)}
              color={freeIndex < 0 ? GREYED_CABLE : cableColor(freeIndex)}
              radius={plugRadius}
            />
          )}
        </Svg>
        {children}
      </View>
    </GestureDetector>
  );
}
