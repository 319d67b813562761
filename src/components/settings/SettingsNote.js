import { StyleSheet } from 'react-native';
import { gaps } from '../../constants/theme.js';
import Legend from '../chassis/Legend.js';

/** A few lines of explanation. */
export default function SettingsNote(textProps) {
  return <Legend kind="body" numberOfLines={0} style={styles.note} {...textProps} />;
}

const styles = StyleSheet.create({
  note: { padding: gaps.normal, textAlign: 'center' },
});
