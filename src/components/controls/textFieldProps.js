import { palette } from '../../constants/theme.js';

/** What all text fields share. Preset names and values are not words for a spelling checker. */
export const TEXT_FIELD_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  // Android would otherwise cover the whole of a landscape screen with its own editor.
  disableFullscreenUI: true,
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: 1.3,
  placeholderTextColor: palette.textMuted,
};
