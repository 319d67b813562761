import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../constants/theme.js';
import { FILLED_GLYPHS, OUTLINE_GLYPHS } from './glyphPaths.js';

/** A drawn icon: one of glyphPaths.js by `name`, or any outline `path` on the same grid. */
function Glyph({ name, path, size = 18, color = palette.textSoft }) {
  const filled = FILLED_GLYPHS[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path ?? filled ?? OUTLINE_GLYPHS[name]}
          fill={filled ? color : 'none'}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export default memo(Glyph);
