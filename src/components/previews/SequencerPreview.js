import { View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import { usePatchValue } from '../../store/patchStore.js';
import { ARP_FIGURES } from '../sequencer/pictures/arpFigures.js';
import FigurePicture from '../sequencer/pictures/FigurePicture.js';
import PatternPicture from '../sequencer/pictures/PatternPicture.js';

/** The arpeggio's figure, or the pattern with its playhead. It is dim in Off mode. */
export default function SequencerPreview({ width, height }) {
  const playMode = usePatchValue('playMode');
  const arpMode = usePatchValue('arp.mode');
  const length = usePatchValue('seq.length');
  const size = { width: width - 2 * gaps.normal, height: height - 2 * gaps.normal };
  return (
    <View style={{ margin: gaps.normal, opacity: playMode === 'off' ? 0.45 : 1 }}>
      {playMode === 'arp' ? (
        <FigurePicture figure={ARP_FIGURES[arpMode]} color={palette.violet} {...size} />
      ) : (
        <PatternPicture first={0} count={length} {...size} />
      )}
    </View>
  );
}
