import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Display from '../components/chassis/Display.js';
import Legend from '../components/chassis/Legend.js';
import Panel from '../components/chassis/Panel.js';
import useIsShort from '../components/chassis/useIsShort.js';
import SegmentedChoice from '../components/controls/SegmentedChoice.js';
import PatchBay from '../components/matrix/PatchBay.js';
import SlotList from '../components/matrix/SlotList.js';
import SectionFrame from '../components/sections/SectionFrame.js';
import useKeptPage from '../components/sections/useKeptPage.js';
import { useSelectedLayer } from '../components/sections/useSelectedLayer.js';
import { gaps, palette, radii, SHORT_STAGE_POINTS } from '../constants/theme.js';
import { isSlotFree, SLOT_COUNT } from '../session/edits/cables.js';
import { usePatchStore } from '../store/patchStore.js';

const PAGES = ['bay', 'slots'];

export default function MatrixScreen() {
  const { t } = useTranslation();
  const { accent } = useSelectedLayer();
  const [page, setPage] = useKeptPage('matrix', 'bay');
  const [armed, setArmed] = useState(null);
  const free = usePatchStore(({ patch }) => patch.matrix.filter(isSlotFree).length);
  const counts = { used: SLOT_COUNT - free, total: SLOT_COUNT };
  // Under the toolbar, the bay's four rows would be less than a finger high.
  const isShort = useIsShort(SHORT_STAGE_POINTS);
  const hint = armed ? (armed.isSource ? 'needsDestination' : 'needsSource') : page;

  const showPage = (next) => {
    setPage(next);
    setArmed(null);
  };

  return (
    <SectionFrame row={isShort}>
      <View style={isShort ? styles.sidebar : styles.toolbar}>
        <SegmentedChoice
          label={t('modulation.matrix.page')}
          options={PAGES.map((value) => ({
            value,
            label: t(`modulation.matrix.${value}`, counts),
          }))}
          value={page}
          onChange={showPage}
          accent={accent}
          isStacked={isShort}
          style={!isShort && styles.pages}
          testID="matrix-page"
        />
        <Legend
          kind="body"
          size={13}
          color={armed ? palette.amber : palette.textMuted}
          numberOfLines={isShort ? 7 : 2}
          aria-live="polite"
          style={styles.fill}
        >
          {t(`modulation.hints.${hint}`)}
        </Legend>
      </View>
      {page === 'slots' ? (
        <SlotList />
      ) : (
        <Panel style={[styles.fill, styles.plate]}>
          <Display style={[styles.fill, styles.bay]}>
            {(size) => <PatchBay armedId={armed?.id} onArm={setArmed} {...size} />}
          </Display>
        </Panel>
      )}
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: gaps.normal },
  sidebar: { width: 124, gap: gaps.tight },
  pages: { width: '36%' },
  plate: { padding: 0 },
  bay: { borderRadius: radii.panel - 1, backgroundColor: 'transparent', boxShadow: 'none' },
});
