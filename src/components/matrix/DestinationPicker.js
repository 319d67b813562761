import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette } from '../../constants/theme.js';
import { usePatchStore } from '../../store/patchStore.js';
import Glyph from '../chassis/Glyph.js';
import Legend from '../chassis/Legend.js';
import ButtonCap from '../controls/ButtonCap.js';
import TouchSurface from '../controls/TouchSurface.js';
import { isParameterIdle } from '../sections/idleParameters.js';
import { useSelectedLayer } from '../sections/useSelectedLayer.js';
import { describeDestination } from './destinationNames.js';
import DestinationSheets from './DestinationSheets.js';
import { useEffectAlgorithms } from './useEffectAlgorithms.js';

/** A slot's destination, greyed while it can't be heard. */
export default function DestinationPicker({ value, onChange, accent, style, testID }) {
  const { t } = useTranslation();
  const layer = useSelectedLayer();
  const algorithms = useEffectAlgorithms();
  const [sheet, setSheet] = useState(null);
  const label = t('parameters.names.destination');
  const { letter, part, name } = value
    ? describeDestination(t, value, algorithms)
    : { part: label, name: '—' };
  const isIdle = usePatchStore(({ patch }) => value !== null && isParameterIdle(patch, value));
  const place = letter ? `${letter} · ${part}` : part;

  return (
    <>
      <TouchSurface
        label={value ? `${label}: ${place} ${name}` : label}
        onPress={() => setSheet({ partId: null })}
        style={style}
        testID={testID}
      >
        {({ pressed }) => (
          <ButtonCap pressed={pressed} style={isIdle && styles.idle}>
            <View style={styles.lines}>
              <Legend color={palette.textSoft}>{place}</Legend>
              <Legend kind="body" size={14} color={palette.text}>
                {name}
              </Legend>
            </View>
            <Glyph name="down" size={12} color={accent} />
          </ButtonCap>
        )}
      </TouchSurface>
      {sheet && (
        <DestinationSheets
          {...{ layer, value, onChange }}
          partId={sheet.partId}
          onChoosePart={(partId) => setSheet({ partId })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  idle: { opacity: 0.55 },
});
