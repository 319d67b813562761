import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { depth, palette, radii } from '../../constants/theme.js';
import { clamp } from '../../preset/taper.js';
import { useSequencerStore } from '../../store/sequencerStore.js';
import Legend from '../chassis/Legend.js';
import { laneText } from './stepText.js';
import useStep from './useStep.js';

const WIDTH = 84;
const HEIGHT = 30;
const FINGER_CLEARANCE = 34;

/**
 * The value above a finger. Its ref has `show(index, x, y)` and `hide()`, so that a drag
 * re-renders nothing around it. With no `headroom` left, it steps to the side of the finger.
 */
export default function ValueBubble({ ref, lane, surfaceWidth, headroom }) {
  const { t } = useTranslation();
  const [finger, setFinger] = useState(null);
  const transposition = useSequencerStore((state) => state.transposition);
  const step = useStep(finger?.index ?? 0, transposition);
  useImperativeHandle(
    ref,
    () => ({ show: (index, x, y) => setFinger({ index, x, y }), hide: () => setFinger(null) }),
    []
  );
  if (!finger) return null;

  const top = finger.y - FINGER_CLEARANCE - HEIGHT;
  const sidestep = top < -headroom ? WIDTH * Math.sign(surfaceWidth / 2 - finger.x) : 0;
  const transform = [
    { translateX: clamp(finger.x + sidestep - WIDTH / 2, 0, surfaceWidth - WIDTH) },
    { translateY: Math.max(top, -headroom) },
  ];
  return (
    <View aria-hidden style={[styles.bubble, { transform }]} testID="value-bubble">
      <Legend kind="readout" size={14} color={palette.textOnLight}>
        {laneText(t, lane, step)}
      </Legend>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: palette.text,
    pointerEvents: 'none',
    ...depth.raised,
  },
});
