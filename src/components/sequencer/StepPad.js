import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { selectStep, useSequencerStore } from '../../store/sequencerStore.js';
import { pressAccess } from '../controls/accessProps';
import PadFace from './PadFace.js';
import { describeStep } from './stepText.js';
import useStep from './useStep.js';

function visitOf(playhead, index) {
  if (playhead?.step !== index) return null;
  return playhead.fired ? 'fired' : 'passed';
}

function ringColorOf({ selected, recording }, index) {
  if (selected !== index) return null;
  return recording === 'step' ? palette.red : palette.text;
}

/** One step. It watches only what is its own, so the playhead re-renders two pads at a time. */
function StepPad({ index }) {
  const { t } = useTranslation();
  const visit = useSequencerStore((state) => visitOf(state.playhead, index));
  const ringColor = useSequencerStore((state) => ringColorOf(state, index));
  const isHeld = useSequencerStore((state) => state.heldSteps.includes(index));
  const transposition = useSequencerStore((state) => state.transposition);
  const step = useStep(index, transposition);
  const label = useMemo(() => describeStep(t, index, step), [t, index, step]);
  return (
    <View
      role="radio"
      aria-label={label}
      aria-checked={ringColor !== null}
      {...pressAccess({ onPress: () => selectStep(index) })}
      style={[styles.pad, step.tie && styles.bridged]}
      testID={`step-${index}`}
    >
      <PadFace step={step} visit={visit} ringColor={ringColor} isHeld={isHeld} />
    </View>
  );
}

export default memo(StepPad);

const styles = StyleSheet.create({
  pad: { flex: 1, cursor: 'pointer', pointerEvents: 'box-only' },
  bridged: { zIndex: 1 },
});
