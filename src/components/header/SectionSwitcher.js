import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import Glyph from '../chassis/Glyph.js';
import Legend from '../chassis/Legend.js';
import { SECTIONS } from '../chassis/sections.js';
import ButtonCap from '../controls/ButtonCap.js';
import OptionSheet from '../controls/OptionSheet.js';
import PanelButton from '../controls/PanelButton.js';
import TouchSurface from '../controls/TouchSurface.js';
import useTouchSize from '../controls/useTouchSize.js';

/** Back, and the name of the screen on show, which offers every section. */
export default function SectionSwitcher({ section, isNarrow, onBack, onSwitch }) {
  const { t } = useTranslation();
  const size = useTouchSize();
  const [isOpen, setOpen] = useState(false);
  const nameOf = (route) => t(`common.screen.${route}`);
  const name = nameOf(section);
  return (
    <View style={styles.row}>
      <PanelButton
        icon="back"
        label={t('common.header.back', { section: name })}
        color={palette.text}
        onPress={onBack}
        testID="back"
      />
      <TouchSurface
        label={t('common.header.switchFrom', { section: name })}
        onPress={() => setOpen(true)}
        style={{ minWidth: size }}
        testID="section"
      >
        {({ pressed }) => (
          <ButtonCap pressed={pressed} style={isNarrow && styles.narrowCap}>
            <Legend size={isNarrow ? 11 : 12} color={palette.text} style={isNarrow && styles.tight}>
              {name}
            </Legend>
            <Glyph name="down" size={12} />
          </ButtonCap>
        )}
      </TouchSurface>
      {isOpen ? (
        <OptionSheet
          label={t('common.header.sections')}
          options={SECTIONS.map(({ route }) => ({ value: route, label: nameOf(route) }))}
          value={section}
          onChange={onSwitch}
          onClose={() => setOpen(false)}
          testID="section"
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The arrow goes under the name, so that the preset's name keeps its room.
  narrowCap: { flexDirection: 'column', gap: 0, paddingHorizontal: gaps.tight },
  tight: { letterSpacing: 0 },
});
