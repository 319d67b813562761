import { StyleSheet, View } from 'react-native';
import { palette, withAlpha } from '../../../constants/theme.js';
import { useSequencerStore } from '../../../store/sequencerStore.js';

/** The playhead over a picture of `count` steps from `first`. It is faint on a silent step. */
export default function PlayheadBand({ first, count, width, opacity = 0.2 }) {
  const playhead = useSequencerStore(({ playhead: at }) =>
    at && at.step >= first && at.step < first + count ? at : null
  );
  if (!playhead) return null;
  const stepWidth = width / count;
  return (
    <View
      style={[
        styles.band,
        {
          width: stepWidth,
          backgroundColor: withAlpha(palette.amber, playhead.fired ? opacity : opacity / 3),
          transform: [{ translateX: (playhead.step - first) * stepWidth }],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
