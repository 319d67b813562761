import { StyleSheet, View } from 'react-native';

import Display from '../chassis/Display.js';
import Panel from '../chassis/Panel.js';
import GraphNotice from '../graphs/GraphNotice.js';
import ParameterRotary from '../sections/ParameterRotary.js';
import { useSectionGap } from '../sections/SectionFrame.js';
import EnvelopeGraph from './EnvelopeGraph.js';

const STAGES = ['attack', 'decay', 'sustain', 'release'];

/** The graph and the four knobs of the envelope at `path`. */
export default function EnvelopeEditor({ path, owner, accent, notice }) {
  const gap = useSectionGap();
  return (
    <Panel style={[styles.fill, { gap, padding: gap }]}>
      <View style={styles.fill}>
        <Display style={styles.fill}>
          {(size) => <EnvelopeGraph path={path} accent={accent} {...size} />}
        </Display>
        {notice ? <GraphNotice testID="envelope-notice">{notice}</GraphNotice> : null}
      </View>
      <View style={styles.knobs}>
        {STAGES.map((name) => (
          <ParameterRotary key={name} {...{ path, name, owner, accent }} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  knobs: { flexDirection: 'row' },
});
