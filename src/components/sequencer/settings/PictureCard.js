import { StyleSheet, View } from 'react-native';
import { gaps, palette, withAlpha } from '../../../constants/theme.js';
import Display from '../../chassis/Display.js';
import Led from '../../chassis/Led.js';
import Legend from '../../chassis/Legend.js';
import Panel from '../../chassis/Panel.js';
import TouchSurface from '../../controls/TouchSurface.js';

/** A large button with a display. `children` is a function of the picture's size. */
export default function PictureCard({ label, caption, isLit, children, style, ...surfaceProps }) {
  return (
    <TouchSurface
      label={caption ? `${label}. ${caption}` : label}
      style={[styles.fill, style]}
      {...surfaceProps}
    >
      <Panel style={[styles.card, isLit && styles.lit]}>
        <Display style={styles.fill}>
          {({ width, height }) => {
            const inset = Math.min(width, height) / 7;
            const size = { width: width - 2 * inset, height: height - 2 * inset };
            return <View style={{ margin: inset }}>{children(size)}</View>;
          }}
        </Display>
        <View style={styles.title}>
          <Led on={isLit} color={palette.violet} />
          <Legend size={caption ? 15 : 11} color={isLit || caption ? palette.text : undefined}>
            {label}
          </Legend>
        </View>
        {caption ? (
          <Legend kind="body" size={14} numberOfLines={2} style={styles.caption}>
            {caption}
          </Legend>
        ) : null}
      </Panel>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flex: 1, gap: gaps.tight },
  lit: {
    borderColor: palette.violet,
    borderTopColor: palette.violet,
    boxShadow: `0 0 10px ${withAlpha(palette.violet, 0.4)}`,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: gaps.tight },
  caption: { paddingHorizontal: gaps.tight, paddingBottom: 2 },
});
