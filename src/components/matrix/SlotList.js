import range from 'lodash/range.js';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import Panel from '../chassis/Panel.js';
import { SLOT_COUNT } from './cableRules.js';
import SlotRow from './SlotRow.js';

export default function SlotList() {
  return (
    <Panel style={styles.list}>
      <ScrollView testID="matrix-slots">
        {range(SLOT_COUNT).map((index) => (
          <SlotRow key={index} index={index} />
        ))}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
