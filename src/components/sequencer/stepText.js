import { laneField } from '../../store/sequencer/lanes.js';
import { noteName } from '../../utils/noteNames.js';
import { formatValue } from '../../utils/valueText.js';

/** One property of a step's view, as text. A note reads as the pitch that sounds. */
export function laneText(t, lane, step) {
  if (lane === 'note') return step.pitch === null ? t('sequencer.rest') : noteName(step.pitch);
  if (lane === 'tie') return t(step.tie ? 'sequencer.tied' : 'sequencer.untied');
  if (lane === 'ratchet') return `×${step.ratchet}`;
  return formatValue(laneField(lane), step[lane]);
}

/** All that a pad shows, for a screen reader. */
export function describeStep(t, index, step) {
  const [note, gate] = ['note', 'gate'].map((lane) => laneText(t, lane, step));
  const property = (lane) => `${t(`sequencer.lanes.${lane}`)} ${laneText(t, lane, step)}`;
  const sounds = step.kind !== 'rest';
  return [
    t(`sequencer.outcomes.${step.kind}`, {
      number: index + 1,
      note,
      velocity: step.velocity,
      gate,
    }),
    sounds && step.probability < 100 && property('probability'),
    sounds && step.ratchet > 1 && property('ratchet'),
    !step.isInLoop && t('sequencer.outsideLoop'),
  ]
    .filter(Boolean)
    .join(', ');
}
