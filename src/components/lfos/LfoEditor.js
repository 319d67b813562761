import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LFO_DIVISIONS } from '../../preset/enumerations.js';
import { usePatchValue } from '../../store/patchStore.js';
import Display from '../chassis/Display.js';
import Panel from '../chassis/Panel.js';
import PatchPicker from '../controls/PatchPicker.js';
import PatchToggle from '../controls/PatchToggle.js';
import GraphNotice from '../graphs/GraphNotice.js';
import { LiveSvg } from '../graphs/liveShapes';
import ParameterRotary from '../sections/ParameterRotary.js';
import { useSectionGap } from '../sections/SectionFrame.js';
import LfoPicture from './LfoPicture.js';
import LfoPlayhead from './LfoPlayhead.js';
import LfoShapeRow from './LfoShapeRow.js';
import StepEditor from './StepEditor.js';

const SWITCHES = ['sync', 'retrigger', 'followSwing'];
const DIVISION_OPTIONS = LFO_DIVISIONS.map((value) => ({ value, label: value }));

/** Every setting of the LFO at `path`. */
export default function LfoEditor({ path, owner, accent, notice }) {
  const { t } = useTranslation();
  const gap = useSectionGap();
  const isStepped = usePatchValue(`${path}.shape`) === 'stepped';
  const isSynced = usePatchValue(`${path}.sync`);
  const knob = { path, owner, accent };

  return (
    <Panel style={[styles.fill, { gap, padding: gap }]}>
      <LfoShapeRow path={path} accent={accent} />
      <View style={styles.fill}>
        <Display style={styles.fill}>
          {(size) =>
            isStepped ? (
              <>
                <StepEditor path={`${path}.steps`} accent={accent} {...size} />
                <View style={styles.overlay}>
                  <LiveSvg {...size}>
                    <LfoPlayhead path={path} {...size} />
                  </LiveSvg>
                </View>
              </>
            ) : (
              <LfoPicture path={path} color={accent} hasPlayhead {...size} />
            )
          }
        </Display>
        {notice ? <GraphNotice testID="lfo-notice">{notice}</GraphNotice> : null}
      </View>
      <View style={styles.controls}>
        {isSynced ? (
          <PatchPicker
            path={`${path}.syncDivision`}
            label={t('parameters.names.syncDivision')}
            options={DIVISION_OPTIONS}
            columns={5}
            accent={accent}
            style={styles.rate}
          />
        ) : (
          <ParameterRotary {...knob} name="rateHz" style={styles.rate} />
        )}
        <ParameterRotary {...knob} name="depth" />
        <ParameterRotary {...knob} name="phase" />
        {SWITCHES.map((name) => (
          <PatchToggle
            key={name}
            path={`${path}.${name}`}
            label={t(`parameters.names.${name}`)}
            accent={accent}
            style={styles[name]}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  rate: { width: '17%' },
  sync: { width: '15%' },
  retrigger: { width: '18%' },
  followSwing: { width: '21%' },
});
