import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { gaps, layerAccents, palette, radii, withAlpha } from '../../constants/theme.js';
import { LAYER_OF_PART, selectCurrentPreset } from '../../store/browsingStore.js';
import { usePatchStore } from '../../store/patchStore.js';
import { requestPreset } from '../../store/presetFlow.js';
import Glyph from '../chassis/Glyph.js';
import Legend from '../chassis/Legend.js';
import NameLegend from '../chassis/NameLegend';
import TouchSurface from '../controls/TouchSurface.js';
import { CATEGORY_GLYPHS } from './categoryGlyphs.js';
import StarButton from './StarButton.js';

/** How much of the preset with this id is in the patch, or null if it is not the current one. */
function findLoadedPart(version, id) {
  const current = selectCurrentPreset(version);
  return current.id === id ? (current.part ?? 'everything') : null;
}

/** One preset of the browser. A tap loads it. `children` are buttons that follow its star. */
function PresetRow({ preset, children }) {
  const { t } = useTranslation();
  const part = usePatchStore((version) => findLoadedPart(version, preset.id));
  const isTried = part !== null && part !== 'everything';
  const accent = layerAccents[LAYER_OF_PART[part] ?? 0];
  const category = t(`library.categories.${preset.category}`);
  const words = (preset.words ?? []).map((word) => t(`character.${word}`).split(',')[0]);
  const detail = isTried ? t(`library.tried.${part}`) : words.join(', ');
  const load = () => {
    // The search field's keyboard would hide the keys on which the preset is to be tried.
    Keyboard.dismiss();
    requestPreset(preset.id);
  };
  const label = isTried ? 'library.triedRow' : part ? 'library.loadedRow' : 'library.row';
  return (
    <View style={styles.row}>
      <View style={[styles.plate, part && markIn(accent)]} />
      <TouchSurface
        label={t(label, { name: preset.name, category, detail })}
        aria-current={part !== null}
        onPress={load}
        style={styles.face}
        testID={`preset-${preset.id}`}
      >
        <Glyph path={CATEGORY_GLYPHS[preset.category]} color={part ? accent : palette.textMuted} />
        <View style={styles.lines}>
          <NameLegend name={preset.name} size={16} color={part ? palette.text : null} />
          <Legend kind="body" size={12} color={part ? accent : palette.textMuted}>
            {detail ? `${category} · ${detail}` : category}
          </Legend>
        </View>
      </TouchSurface>
      <StarButton preset={preset} />
      {children}
    </View>
  );
}

export default memo(PresetRow);

const markIn = (accent) => ({
  backgroundColor: withAlpha(accent, 0.16),
  boxShadow: `inset 0 0 0 1px ${withAlpha(accent, 0.75)}`,
});

const styles = StyleSheet.create({
  row: { flex: 1, minWidth: 0, flexDirection: 'row' },
  plate: {
    position: 'absolute',
    inset: 2,
    borderRadius: radii.control - 2,
    backgroundColor: palette.panelDeep,
  },
  face: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: gaps.normal, paddingLeft: 12 },
  lines: { flex: 1 },
});
