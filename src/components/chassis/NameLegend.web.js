import toArray from 'lodash/toArray.js';
import { StyleSheet, View } from 'react-native';
import Legend from './Legend.js';

const LONGEST_WHOLE_LENGTH = 14;
const ENDING_LETTERS = 8;
const RIGHT_TO_LEFT = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** Where the ending begins: at a word if one is near, so that joined scripts stay joined. */
function findEnding(name) {
  if (name.length <= LONGEST_WHOLE_LENGTH) return name.length;
  // Unlike a spread, toArray keeps an accent with its letter, and an emoji in one piece.
  const index = toArray(name).slice(0, -ENDING_LETTERS).join('').length;
  const space = name.indexOf(' ', index - 1);
  return space < 0 ? index : space + 1;
}

/** CSS can only cut a line's end, so a long name is two lines side by side, and the first gives way. */
export default function NameLegend({ name, style, testID, ...legendProps }) {
  const start = findEnding(name);
  const renderPiece = (text, pieceStyle) => (
    <Legend kind="body" {...legendProps} style={[styles.piece, pieceStyle]}>
      {text}
    </Legend>
  );
  return (
    <View
      style={[RIGHT_TO_LEFT.test(name) ? styles.reversedLine : styles.line, style]}
      testID={testID}
    >
      {renderPiece(name.slice(0, start), styles.beginning)}
      {start < name.length ? renderPiece(name.slice(start)) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  reversedLine: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  piece: { flexShrink: 0, whiteSpace: 'pre' },
  beginning: { flexShrink: 1 },
});
