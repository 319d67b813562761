import range from 'lodash/range.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gaps, palette, SHORT_STAGE_POINTS } from '../../constants/theme.js';
import { PARAMETERS } from '../../preset/parameters.js';
import { countPlayableVoices } from '../../preset/polyphony.js';
import { usePatchStore } from '../../store/patchStore.js';
import Led from '../chassis/Led.js';
import Legend from '../chassis/Legend.js';
import useIsShort from '../chassis/useIsShort.js';
import useLayerStatus from './useLayerStatus.js';

const VOICE_LAMPS = range(PARAMETERS.get('layers.0.voices').max);

/** How many voices a layer can really play, or why it is silent. */
export default function LayerStatus({ layer: { index, accent } }) {
  const { t } = useTranslation();
  const status = useLayerStatus(index);
  const count = usePatchStore(({ patch }) => countPlayableVoices(patch, index));
  const isShort = useIsShort(SHORT_STAGE_POINTS);
  const isHeard = status === 'voices' || status === 'capped';
  const isWarning = status === 'capped' || status === 'silenced';
  return (
    <View style={styles.status}>
      <Legend
        kind="body"
        size={13}
        color={isWarning ? palette.amber : palette.textSoft}
        testID={`layer-status-${index}`}
      >
        {t(`sound.layers.${status}`, { count })}
      </Legend>
      {isShort ? null : (
        <View style={styles.lamps}>
          {VOICE_LAMPS.map((voice) => (
            <Led key={voice} on={isHeard && voice < count} color={accent} size={4} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: gaps.tight, paddingHorizontal: 6 },
  lamps: { flexDirection: 'row', justifyContent: 'space-between' },
});
