import isEqual from 'lodash/isEqual.js';
import { memo, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { depth, palette, radii } from '../../constants/theme.js';
import { clamp } from '../../preset/taper.js';
import { LANES } from '../../store/sequencer/lanes.js';
import { useStep } from '../../store/sequencer/stepViews.js';
import Legend from '../chassis/Legend.js';
import { CONTAINED, LIFTED, MERGED } from '../controls/isolation.js';

const WIDTH = 84;
const HEIGHT = 30;
const FINGER_CLEARANCE = 34;

const Value = memo(function Value({ lane, index }) {
  const { t } = useTranslation();
  return (
    <Legend
      kind="readout"
      size={14}
      color={palette.textOnLight}
      numberOfLines={0}
      style={styles.value}
    >
      {LANES[lane].text(useStep('heard', index), t)}
    </Legend>
  );
});

/**
 * The value above a finger. Its ref has `show({ index, x, y })` and `hide()`, so that a drag
 * re-renders nothing around it. With no `headroom` left, it steps to the side of the finger.
 */
export default function ValueBubble({ ref, lane, surfaceWidth, headroom }) {
  const [finger, setFinger] = useState(null);
  useImperativeHandle(ref, () => {
    let shown = null;
    const show = (next) => isEqual(next, shown) || setFinger((shown = next));
    return { show, hide: () => show(null) };
  }, []);
  if (!finger) return null;

  const top = finger.y - FINGER_CLEARANCE - HEIGHT;
  const sidestep = top < -headroom ? WIDTH * Math.sign(surfaceWidth / 2 - finger.x) : 0;
  const place = {
    marginLeft: Math.round(clamp(finger.x + sidestep - WIDTH / 2, 0, surfaceWidth - WIDTH)),
    marginTop: Math.round(Math.max(0, top + headroom)),
  };
  return (
    <View aria-hidden style={[styles.reach, { top: -headroom }]} testID="value-bubble">
      <View style={[styles.bubble, place]}>
        <Value lane={lane} index={finger.index} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reach: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
    ...CONTAINED,
    ...LIFTED,
  },
  bubble: {
    width: WIDTH,
    height: HEIGHT,
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: palette.text,
    ...depth.raised,
    ...MERGED,
  },
  value: { textAlign: 'center', ...MERGED },
});
