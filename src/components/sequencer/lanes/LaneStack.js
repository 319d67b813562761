import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette, TOUCH_POINTS } from '../../../constants/theme.js';
import { LANES, LANE_NAMES } from '../../../store/sequencer/lanes.js';
import { useSequencerStore } from '../../../store/sequencerStore.js';
import Legend from '../../chassis/Legend.js';
import Lane from './Lane.js';

export const LANE_NAME_POINTS = 104;

/** The lanes of a tall screen, named at their left. Notes and the tab's lane get most room. */
export default function LaneStack({ showsAll }) {
  const { t } = useTranslation();
  const chosen = useSequencerStore((state) => state.lane);
  const tallLane = useSequencerStore((state) => state.tallLane);
  const isRoomy = (lane) =>
    lane === 'note' || (lane === tallLane && LANES[lane].picture !== 'switch');
  return (showsAll ? LANE_NAMES : ['note']).map((lane) => (
    <View key={lane} style={[styles.row, isRoomy(lane) && styles.roomy]}>
      <Legend color={lane === chosen ? palette.violet : undefined} style={styles.name}>
        {t(`sequencer.lanes.${lane}`)}
      </Legend>
      <Lane lane={lane} />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexBasis: TOUCH_POINTS },
  roomy: { flexGrow: 1 },
  name: { width: LANE_NAME_POINTS, alignSelf: 'center', paddingLeft: gaps.tight },
});
