import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gaps } from '../../constants/theme.js';
import Display from '../chassis/Display.js';
import Legend from '../chassis/Legend.js';
import Panel from '../chassis/Panel.js';
import PanelButton from '../controls/PanelButton.js';
import EnvelopeEditor from '../envelopes/EnvelopeEditor.js';
import useEnvelopeNotice from '../envelopes/useEnvelopeNotice.js';
import SectionFrame from '../sections/SectionFrame.js';
import AlgorithmDiagram from './AlgorithmDiagram.js';
import { useOperatorRole } from './useOperatorRole.js';

/** One operator's envelope. It opens in place of the grid, so the keyboard stays playable. */
export default function OperatorEnvelopePage({ layerPath, layerIndex, index, accent, onClose }) {
  const { t } = useTranslation();
  const owner = t('sound.oscillators.operator', { number: index + 1 });
  const role = useOperatorRole(layerPath, index + 1);
  const envelope = `fm.operators.${index}.env`;
  const notice = useEnvelopeNotice(layerIndex, envelope);
  return (
    <SectionFrame inner row>
      <Panel style={styles.heading}>
        <Legend kind="title" role="heading" style={styles.line}>
          {owner}
        </Legend>
        <Legend color={accent} style={styles.line}>
          {t(`sound.oscillators.${role}`)}
        </Legend>
        <Display style={styles.diagram}>
          {(size) => <AlgorithmDiagram layerPath={layerPath} color={accent} {...size} />}
        </Display>
        <PanelButton label={t('common.done')} onPress={onClose} testID="operator-envelope-done" />
      </Panel>
      <EnvelopeEditor path={`${layerPath}.${envelope}`} {...{ owner, accent, notice }} />
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 0.35 },
  line: { marginLeft: gaps.tight },
  diagram: { flex: 1, marginTop: gaps.tight },
});
