import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gaps, palette } from '../../constants/theme.js';
import Display from '../chassis/Display.js';
import Panel from '../chassis/Panel.js';
import usePanelScale from '../chassis/usePanelScale.js';
import PatchStepper from '../controls/PatchStepper.js';
import ParameterRotary from '../sections/ParameterRotary.js';
import SectionFrame from '../sections/SectionFrame.js';
import AlgorithmDiagram from './AlgorithmDiagram.js';
import OperatorCell from './OperatorCell.js';

const ROWS = [
  [0, 1, 2],
  [3, 4, 5],
];

/** The FM algorithm and the grid of six operators. */
export default function OperatorPage({ layerPath, accent, onOpenEnvelope }) {
  const { t } = useTranslation();
  const isRoomy = usePanelScale() > 1;
  const path = `${layerPath}.fm`;
  return (
    <SectionFrame inner row>
      <Panel style={styles.fill}>
        <View style={[styles.fill, isRoomy ? styles.stacked : styles.row]}>
          <Display style={styles.fill}>
            {(size) => <AlgorithmDiagram layerPath={layerPath} color={accent} {...size} />}
          </Display>
          <ParameterRotary path={path} name="feedback" accent={accent} style={styles.feedback} />
        </View>
        <PatchStepper
          path={`${path}.algorithm`}
          label={t('parameters.names.algorithm')}
          accent={accent}
        />
      </Panel>
      <Panel style={[styles.grid, !isRoomy && styles.flush]}>
        {ROWS.map((row, rowIndex) => (
          <View key={rowIndex} style={[styles.fill, styles.row, rowIndex > 0 && styles.lowerRow]}>
            {row.map((index) => (
              <OperatorCell key={index} {...{ layerPath, index, accent, onOpenEnvelope }} />
            ))}
          </View>
        ))}
      </Panel>
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  stacked: { gap: gaps.normal },
  feedback: { alignSelf: 'center' },
  grid: { flex: 2.85 },
  flush: { paddingVertical: 0 },
  lowerRow: { borderTopWidth: 1, borderTopColor: palette.hairline },
});
