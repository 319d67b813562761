import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { gaps, palette, radii, withAlpha } from '../../constants/theme.js';
import { usePatchStore } from '../../store/patchStore.js';
import { requestPreset } from '../../store/presetFlow.js';
import Glyph from '../chassis/Glyph.js';
import Legend from '../chassis/Legend.js';
import TouchSurface from '../controls/TouchSurface.js';
import { CATEGORY_GLYPHS } from './categoryGlyphs.js';

/** One preset of the browser. A tap loads it. */
function PresetRow({ preset, showsCategory, endInset = 12 }) {
  const { t } = useTranslation();
  const isLoaded = usePatchStore((state) => state.patch.id === preset.id);
  const category = t(`library.categories.${preset.category}`);
  const load = () => {
    // The search field's keyboard would hide the keys on which the preset is to be tried.
    Keyboard.dismiss();
    requestPreset(preset.id);
  };
  return (
    <TouchSurface
      label={t(isLoaded ? 'library.loadedRow' : 'library.row', { name: preset.name, category })}
      aria-current={isLoaded}
      onPress={load}
      style={({ pressed }) => [
        styles.row,
        { paddingRight: endInset },
        pressed && styles.pressed,
        isLoaded && styles.loaded,
      ]}
      testID={`preset-${preset.id}`}
    >
      <Glyph
        path={CATEGORY_GLYPHS[preset.category]}
        color={isLoaded ? palette.violet : palette.textMuted}
      />
      <Legend kind="body" size={16} color={isLoaded ? palette.text : null} style={styles.name}>
        {preset.name}
      </Legend>
      {showsCategory ? <Legend color={isLoaded ? palette.violet : null}>{category}</Legend> : null}
    </TouchSurface>
  );
}

export default memo(PresetRow);

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.normal,
    paddingLeft: 10,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: palette.display,
    backgroundColor: palette.panelDeep,
  },
  pressed: { backgroundColor: palette.panel },
  loaded: {
    backgroundColor: withAlpha(palette.violetDeep, 0.28),
    boxShadow: `inset 0 0 0 1px ${withAlpha(palette.violet, 0.75)}`,
  },
  name: { flex: 1 },
});
