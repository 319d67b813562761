import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import Legend from '../chassis/Legend.js';
import SegmentedChoice from '../controls/SegmentedChoice.js';

/** A row of segments with its name above it. */
export default function CaptionedChoice(choiceProps) {
  return (
    <View>
      <Legend aria-hidden style={styles.caption}>
        {choiceProps.label}
      </Legend>
      <SegmentedChoice accent={palette.green} {...choiceProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: gaps.tight, marginLeft: gaps.tight },
});
