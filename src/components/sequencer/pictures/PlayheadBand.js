import { StyleSheet, View } from 'react-native';
import { palette } from '../../../constants/theme.js';
import { useSequencerStore } from '../../../store/sequencerStore.js';
import { LiveSvg, Rect } from '../../graphs/liveShapes';

function Band({ first, count, width, height, opacity = 0.2 }) {
  const playhead = useSequencerStore(({ playhead: at }) =>
    at && at.step >= first && at.step < first + count ? at : null
  );
  if (!playhead) return null;
  return (
    <Rect
      x={((playhead.step - first) * width) / count}
      width={width / count}
      height={height}
      fill={palette.amber}
      fillOpacity={playhead.fired ? opacity : opacity / 3}
    />
  );
}

/** The playhead over a picture of `count` steps from `first`. It is faint on a silent step. */
export default function PlayheadBand(frame) {
  return (
    <View aria-hidden style={styles.overlay}>
      <LiveSvg width={frame.width} height={frame.height}>
        <Band {...frame} />
      </LiveSvg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
