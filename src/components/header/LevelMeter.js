import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { METER_FLOOR_DECIBELS } from '../../engine/report/meter.js';
import { LiveSvg, Path } from '../graphs/liveShapes';
import ReadingPath from '../readings/ReadingPath.js';

const HEIGHT = 3;
const MARGIN = 10;
const LAMP_POINTS = 16;

// Filled, since a stroke's bounds would reach past the fixed extent of so low a drawing.
const between = (from, to) => `M${Math.round(from)} 0v${HEIGHT}H${Math.round(to)}V0Z`;

/** The output's level, as a strip along its parent's foot. Its end lights while it is limited. */
export default function LevelMeter({ width }) {
  const barEnd = width - MARGIN - LAMP_POINTS - HEIGHT;
  const lamp = between(barEnd + HEIGHT, width - MARGIN);
  const drawLevel = ([decibels]) =>
    between(MARGIN, barEnd - ((barEnd - MARGIN) * decibels) / METER_FLOOR_DECIBELS);
  return (
    <View aria-hidden style={styles.strip}>
      <LiveSvg width={width} height={HEIGHT}>
        <Path d={between(MARGIN, barEnd) + lamp} fill={palette.hairline} />
        <ReadingPath readings={['level']} draw={drawLevel} fill={palette.green} testID="level" />
        <ReadingPath
          readings={['limiting']}
          draw={() => lamp}
          fill={palette.red}
          testID="limiting"
        />
      </LiveSvg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: HEIGHT,
    pointerEvents: 'none',
  },
});
