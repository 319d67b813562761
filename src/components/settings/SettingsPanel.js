import { StyleSheet } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import Legend from '../chassis/Legend.js';
import Panel from '../chassis/Panel.js';

/** One column of the Settings screen. `share` is its part of the width. */
export default function SettingsPanel({ title, share, children }) {
  return (
    <Panel role="group" aria-label={title} style={[styles.panel, { flex: share }]}>
      <Legend role="heading" size={12} color={palette.text} style={styles.title}>
        {title}
      </Legend>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: gaps.normal, gap: gaps.tight },
  title: { marginLeft: gaps.tight },
});
