import { Text } from 'react-native';
import { textStyles } from '../../constants/theme.js';
import usePanelScale from './usePanelScale.js';

// Legends sit in fixed places on the panel, so the system's text size can only go so far.
const MAX_SYSTEM_SCALE = 1.15;

/** One line of panel text, in one of the theme's text styles, that grows on large screens. */
export default function Legend({ kind = 'label', size, color, style, ...textProps }) {
  const growth = 1 + (usePanelScale() - 1) / 2;
  const fontSize = Math.round((size ?? textStyles[kind].fontSize) * growth);
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_SYSTEM_SCALE}
      style={[textStyles[kind], { fontSize }, color && { color }, style]}
      {...textProps}
    />
  );
}
