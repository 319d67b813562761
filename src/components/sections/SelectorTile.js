import { StyleSheet } from 'react-native';

import { gaps, palette, withAlpha } from '../../constants/theme.js';
import Display from '../chassis/Display.js';
import Legend from '../chassis/Legend.js';
import Panel from '../chassis/Panel.js';
import TouchSurface from '../controls/TouchSurface.js';

/** One of a column of small live pictures that choose what a view edits. */
export default function SelectorTile({ label, isChosen, accent, children, ...surfaceProps }) {
  const lit = { borderColor: withAlpha(accent, 0.7), borderTopColor: accent };
  return (
    <TouchSurface
      role="radio"
      label={label}
      aria-checked={isChosen}
      style={styles.fill}
      {...surfaceProps}
    >
      <Panel style={[styles.fill, styles.plate, isChosen && lit]}>
        <Legend color={isChosen ? accent : palette.textMuted} style={styles.label}>
          {label}
        </Legend>
        <Display style={styles.fill}>
          {(size) => children({ ...size, color: isChosen ? accent : palette.textMuted })}
        </Display>
      </Panel>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  plate: { gap: gaps.tight },
  label: { marginLeft: gaps.tight },
});
