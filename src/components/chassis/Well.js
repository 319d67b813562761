import { StyleSheet } from 'react-native';
import { palette } from '../../constants/theme.js';
import Display from './Display.js';

/** A recess behind its siblings, inset like a button's cap so that the two line up in a row. */
export default function Well({ style }) {
  return <Display style={[styles.well, style]} />;
}

const styles = StyleSheet.create({
  well: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 2,
    right: 2,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
});
