import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { palette } from '../../constants/theme.js';
import { isSlotFree } from '../../session/edits/cables.js';
import { usePatchValue } from '../../store/patchStore.js';
import Cable from './Cable.js';
import { cableColor, GREYED_CABLE, useCableColors } from './cableColors.js';
import { hangCable, layOutCables } from './cableGeometry.js';
import useCableGesture from './useCableGesture.js';

/** The bay's cables and the gestures that add and remove them. `children` lie over the cables. */
export default function CableSurface({ bay, onJoin, children }) {
  const matrix = usePatchValue('matrix');
  const cables = useMemo(() => layOutCables(matrix, bay), [matrix, bay]);
  const colors = useCableColors();
  const { gesture, loose, heldSlot } = useCableGesture({ bay, cables, onJoin });
  const freeIndex = matrix.findIndex(isSlotFree);
  const plugRadius = bay.socketRadius * 0.72;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} testID="patch-bay">
        <Svg width={bay.width} height={bay.height} aria-hidden>
          {cables.map(({ slot, points }) => (
            <Cable
              key={slot.index}
              points={points}
              color={slot.index === heldSlot ? palette.text : colors[slot.index]}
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
