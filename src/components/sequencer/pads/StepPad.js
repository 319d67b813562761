import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../../constants/theme.js';
import { useStep } from '../../../store/sequencer/stepViews.js';
import { selectStep, useSequencerStore } from '../../../store/sequencerStore.js';
import { pressAccess } from '../../controls/accessProps';
import { describeStep } from './describeStep.js';
import PadFace from './PadFace.js';

function visitOf(playhead, index) {
  if (playhead?.step !== index) return null;
  return playhead.fired ? 'fired' : 'passed';
}

function ringColorOf({ selected, recording }, index) {
  if (selected !== index) return null;
  return recording === 'step' ? palette.red : palette.text;
}

const LiveFace = memo(function LiveFace({ index, ringColor }) {
  const step = useStep('heard', index);
  const visit = useSequencerStore((state) => visitOf(state.playhead, index));
  return <PadFace {...{ step, visit, ringColor }} />;
});

/** One step. The playhead and a moving finger re-render only its face. */
function StepPad({ index }) {
  const { t } = useTranslation();
  const step = useStep('settledHeard', index);
  const isHeld = useSequencerStore((state) => state.heldSteps.includes(index));
  const ringColor = useSequencerStore((state) => ringColorOf(state, index));
  return (
    <View
      role="radio"
      aria-label={describeStep(t, index, step)}
      aria-checked={ringColor !== null}
      {...pressAccess({ onPress: () => selectStep(index) })}
      style={[styles.pad, step.tie && styles.bridged, isHeld && styles.held]}
      testID={`step-${index}`}
    >
      <LiveFace index={index} ringColor={ringColor} />
    </View>
  );
}

export default memo(StepPad);

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
    pointerEvents: 'box-only',
  },
  held: { transform: [{ scale: 0.92 }] },
  bridged: { zIndex: 1 },
});
