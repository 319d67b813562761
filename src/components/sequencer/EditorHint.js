import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette, radii } from '../../constants/theme.js';
import { usePatchStore } from '../../store/patchStore.js';
import { isRest } from '../../store/sequencer/patternEdits.js';
import { useSequencerStore } from '../../store/sequencerStore.js';
import Legend from '../chassis/Legend.js';

function activityOf({ recording, heldSteps, areSettingsShown }) {
  if (areSettingsShown) return 'settings';
  if (recording !== 'off') return recording;
  return heldSteps.length > 0 ? 'held' : null;
}

const isSilent = ({ patch: { seq } }) => seq.steps.slice(0, seq.length).every(isRest);

/** A line over the lane that says what the keys do now, or how to fill an empty pattern. */
export default function EditorHint() {
  const { t } = useTranslation();
  const activity = useSequencerStore(activityOf);
  const isEmpty = usePatchStore(isSilent);
  const hint = activity ?? (isEmpty ? 'empty' : null);
  if (hint === null || hint === 'settings') return null;
  return (
    <View style={styles.plate}>
      <Legend kind="body" size={13} color={palette.textSoft} testID="editor-hint">
        {t(`sequencer.hints.${hint}`)}
      </Legend>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    position: 'absolute',
    top: gaps.tight,
    alignSelf: 'center',
    paddingHorizontal: gaps.normal,
    paddingVertical: 1,
    borderRadius: radii.control,
    backgroundColor: palette.scrim,
    pointerEvents: 'none',
  },
});
