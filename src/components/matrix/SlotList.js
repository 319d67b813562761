import range from 'lodash/range.js';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { SLOT_COUNT } from '../../session/edits/cables.js';
import Panel from '../chassis/Panel.js';
import SlotRow from './SlotRow.js';

const SLOTS = range(SLOT_COUNT);
// As many as a phone shows. Mounting all sixteen in one frame makes the page slow to open.
const ROWS_AT_ONCE = 5;

const renderSlot = ({ item }) => <SlotRow index={item} />;

export default function SlotList() {
  return (
    <Panel style={styles.list}>
      <FlatList
        data={SLOTS}
        keyExtractor={String}
        renderItem={renderSlot}
        initialNumToRender={ROWS_AT_ONCE}
        maxToRenderPerBatch={ROWS_AT_ONCE}
        testID="matrix-slots"
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
