import { StyleSheet, View } from 'react-native';
import { palette, withAlpha } from '../../../constants/theme.js';
import Glyph from '../../chassis/Glyph.js';
import { STEP_GLYPHS } from '../sequencerGlyphs.js';
import { isJoined } from '../stepColors.js';
import { BAR_MARGIN, LANE_INSET } from './laneGeometry.js';

/** A step's tie switch. It is grey when there is no note before it to tie to. */
export default function TieCell({ step }) {
  const color = isJoined(step) && step.isInLoop ? palette.teal : palette.textMuted;
  const lit = { borderColor: withAlpha(color, 0.8), backgroundColor: withAlpha(color, 0.22) };
  const slide = step.rises === step.tiesToRight ? STEP_GLYPHS.slideDown : STEP_GLYPHS.slideUp;
  return (
    <View style={[styles.cell, step.tie && lit]}>
      <Glyph
        path={step.kind === 'slide' ? slide : STEP_GLYPHS.tie}
        color={step.tie ? color : palette.panelLight}
        size={22}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: BAR_MARGIN,
    marginVertical: LANE_INSET,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
});
