import { LANES } from '../../../store/sequencer/lanes.js';

/** All that a pad shows, for a screen reader. */
export function describeStep(t, index, step) {
  const property = (lane) =>
    LANES[lane].isUsed(step) && `${t(`sequencer.lanes.${lane}`)} ${LANES[lane].text(step, t)}`;
  const properties = [
    property('velocity'),
    property('gate'),
    step.probability < 100 && property('probability'),
    step.ratchet > 1 && property('ratchet'),
  ];
  return [
    t(`sequencer.outcomes.${step.kind}`, { number: index + 1, note: step.name }),
    ...(step.kind === 'rest' ? [] : properties),
    !step.isInLoop && t('sequencer.outsideLoop'),
  ]
    .filter(Boolean)
    .join(', ');
}
