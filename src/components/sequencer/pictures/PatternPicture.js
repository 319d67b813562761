import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette, withAlpha } from '../../../constants/theme.js';
import { clamp } from '../../../preset/taper.js';
import { stepOutcome } from '../../../store/sequencer/stepOutcome.js';
import { useSequencerStore } from '../../../store/sequencerStore.js';
import { isJoined } from '../stepColors.js';
import PlayheadBand from './PlayheadBand.js';

const FILLS = {
  bodies: withAlpha(palette.violet, 0.22),
  notes: palette.violet,
  ties: palette.teal,
  silent: palette.panelLight,
};

function picturePaths(sequence, { low, high }, { first, count, width, height }) {
  const paths = { bodies: '', notes: '', ties: '', silent: '' };
  const stepWidth = width / count;
  const gap = clamp(stepWidth / 6, 1, 3);
  const cap = clamp(height / 14, 3, 6);
  for (let column = 0; column < count; column++) {
    const block = (top, depth) =>
      `M${column * stepWidth + gap / 2} ${top}h${stepWidth - gap}v${depth}h${gap - stepWidth}z`;
    const outcome = stepOutcome(sequence, first + column);
    const top = (height - cap) * clamp((high - outcome.pitch) / (high - low), 0, 1);
    if (outcome.kind === 'rest') {
      paths.silent += block(height - 1, 1);
    } else if (first + column >= sequence.length) {
      paths.silent += block(top, cap);
    } else {
      paths.bodies += block(top, height - top);
      paths[isJoined(outcome) ? 'ties' : 'notes'] += block(top, cap);
    }
  }
  return paths;
}

/** A small live picture of `count` steps from `first`, with the playhead. */
export default function PatternPicture(frame) {
  const { width, height } = frame;
  const noteWindow = useSequencerStore((state) => state.noteWindow);
  const sequence = useSequencerStore((state) => state.settled);
  const paths = picturePaths(sequence, noteWindow, frame);
  return (
    <View aria-hidden style={[styles.picture, { width, height }]}>
      <Svg width={width} height={height}>
        {Object.entries(FILLS).map(([part, fill]) => (
          <Path key={part} d={paths[part]} fill={fill} />
        ))}
      </Svg>
      <PlayheadBand {...frame} opacity={0.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
