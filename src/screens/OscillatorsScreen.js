import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PatchSegments from '../components/controls/PatchSegments.js';
import PatchStepper from '../components/controls/PatchStepper.js';
import SegmentedChoice from '../components/controls/SegmentedChoice.js';
import OperatorEnvelopePage from '../components/oscillators/OperatorEnvelopePage.js';
import OperatorPage from '../components/oscillators/OperatorPage.js';
import OscillatorPage from '../components/oscillators/OscillatorPage.js';
import SectionFrame from '../components/sections/SectionFrame.js';
import useKeptPage from '../components/sections/useKeptPage.js';
import { useSelectedLayer } from '../components/sections/useSelectedLayer.js';
import { changeMethod } from '../session/edits/methods.js';
import { usePatchValue } from '../store/patchStore.js';
import { editSettingAside } from '../store/setAside.js';

const FM_PAGES = ['operators', 'mixer'];

export default function OscillatorsScreen() {
  const { t } = useTranslation();
  const { index, path, accent } = useSelectedLayer();
  const isFm = usePatchValue(`${path}.engine`) === 'fm';
  const [fmPage, setFmPage] = useKeptPage('fm', 'operators');
  const [openOperator, setOpenOperator] = useKeptPage('operator', null);
  const isOperatorOpen = usePatchValue(`${path}.fm.operatorCount`) > (openOperator ?? Infinity);
  const layer = { layerPath: path, accent };

  const showFmPage = (page) => {
    setFmPage(page);
    setOpenOperator(null);
  };
  const chooseMethod = (method) => {
    editSettingAside(path, (patch, waves) => changeMethod(patch, index, method, waves));
    showFmPage('operators');
  };
  const renderPage = () => {
    if (!isFm || fmPage === 'mixer') return <OscillatorPage {...layer} />;
    if (!isOperatorOpen) return <OperatorPage {...layer} onOpenEnvelope={setOpenOperator} />;
    return (
      <OperatorEnvelopePage
        {...layer}
        layerIndex={index}
        index={openOperator}
        onClose={() => setOpenOperator(null)}
      />
    );
  };

  return (
    <SectionFrame>
      <View style={styles.toolbar}>
        <PatchSegments
          path={`${path}.engine`}
          label={t('parameters.names.engine')}
          labelOf={(method) => t(`parameters.engine.${method}`)}
          onChange={chooseMethod}
          accent={accent}
          style={styles.methods}
        />
        {isFm && (
          <>
            <PatchStepper
              path={`${path}.fm.operatorCount`}
              label={t('parameters.names.operatorCount')}
              accent={accent}
              style={styles.grow}
            />
            <SegmentedChoice
              label={t('sound.oscillators.page')}
              options={FM_PAGES.map((value) => ({ value, label: t(`sound.oscillators.${value}`) }))}
              value={fmPage}
              onChange={showFmPage}
              accent={accent}
              style={styles.grow}
              testID="fm-page"
            />
          </>
        )}
      </View>
      {renderPage()}
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  methods: { width: '56%' },
  grow: { flexGrow: 1 },
});
