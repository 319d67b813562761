import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LAYER_LETTERS, layerAccents, palette } from '../../constants/theme.js';
import { selectLayer, showToast, useInterfaceStore } from '../../store/interfaceStore.js';
import Led from '../chassis/Led.js';
import Legend from '../chassis/Legend.js';
import ButtonCap from '../controls/ButtonCap.js';
import TouchSurface from '../controls/TouchSurface.js';
import useTouchSize from '../controls/useTouchSize.js';
import useLayerStatus from '../layers/useLayerStatus.js';

const SILENCES = { off: 'layerOff', silenced: 'layerSilenced' };

/** Selects a layer for editing. Its lamp gives way to the reason when the layer cannot be heard. */
export default function LayerButton({ index }) {
  const { t } = useTranslation();
  const size = useTouchSize();
  const isSelected = useInterfaceStore((state) => state.selectedLayer === index);
  const silence = SILENCES[useLayerStatus(index)];
  const letter = LAYER_LETTERS[index];
  const accent = layerAccents[index];
  const select = () => {
    selectLayer(index);
    if (silence) showToast(`common.header.${silence}Advice`, { letter });
  };
  return (
    <TouchSurface
      role="radio"
      label={t(silence ? `common.header.${silence}Name` : 'common.layer', { letter })}
      aria-checked={isSelected}
      onPress={select}
      style={{ width: size, height: size }}
      testID={`layer-${letter.toLowerCase()}`}
    >
      {({ pressed }) => (
        <ButtonCap pressed={pressed} lit={isSelected ? accent : null} style={styles.cap}>
          <Legend
            kind="title"
            size={16}
            color={isSelected ? accent : palette.textSoft}
            style={styles.text}
          >
            {letter}
          </Legend>
          {silence ? (
            <Legend
              color={isSelected ? palette.amber : palette.textMuted}
              style={[styles.text, styles.reason]}
            >
              {t(`common.header.${silence}`)}
            </Legend>
          ) : (
            <Led color={accent} size={3} width={16} style={styles.lamp} />
          )}
        </ButtonCap>
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  cap: { flexDirection: 'column', gap: 0, paddingHorizontal: 0 },
  text: { letterSpacing: 0 },
  reason: { marginTop: -2 },
  lamp: { marginTop: 3, marginBottom: 5 },
});
