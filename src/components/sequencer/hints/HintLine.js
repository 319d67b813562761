import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../../constants/theme.js';
import { usePage } from '../../../store/sequencerStore.js';
import { PAGE_STEPS, onPage } from '../../../utils/stepPages.js';
import Legend from '../../chassis/Legend.js';
import useEditorHint from './useEditorHint.js';

const BEAT_COLUMNS = range(0, PAGE_STEPS, 4);

/**
 * The line between the pads and the lane. It holds the hint, and otherwise numbers every fourth
 * step, so a hint neither covers a note nor moves the lane under a finger.
 */
export default function HintLine({ height, hasRuler }) {
  const page = usePage();
  const hint = useEditorHint();
  const line = { lineHeight: height };
  return (
    <View style={[styles.line, { height }]}>
      {hint ? (
        <Legend kind="body" size={13} style={[styles.hint, line]} testID="editor-hint">
          {hint}
        </Legend>
      ) : null}
      {!hint && hasRuler
        ? BEAT_COLUMNS.map((column) => (
            <Legend key={column} aria-hidden kind="readout" style={[styles.number, line]}>
              {onPage(column, page) + 1}
            </Legend>
          ))
        : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', pointerEvents: 'none' },
  hint: { flex: 1, textAlign: 'center' },
  number: { flex: 1, paddingLeft: gaps.tight, color: palette.textMuted },
});
