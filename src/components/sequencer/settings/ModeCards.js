import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../../constants/theme.js';
import { usePatchValue } from '../../../store/patchStore.js';
import { setPlayMode } from '../../../store/sequencer/playMode.js';
import Legend from '../../chassis/Legend.js';
import Panel from '../../chassis/Panel.js';
import { shieldSecondTap } from '../../chassis/tapShieldStore.js';
import { ARP_FIGURES } from '../pictures/arpFigures.js';
import FigurePicture from '../pictures/FigurePicture.js';
import PatternPicture from '../pictures/PatternPicture.js';
import PictureCard from './PictureCard.js';
import SwingRotary from './SwingRotary.js';

/** What Off mode shows: the two ways to begin, and the swing. */
export default function ModeCards() {
  const { t } = useTranslation();
  const length = usePatchValue('seq.length');
  const card = (mode) => ({
    label: t(`sequencer.begin.${mode}`),
    caption: t(`sequencer.begin.${mode}Caption`),
    onPress: () => {
      shieldSecondTap();
      setPlayMode(mode);
    },
    testID: `begin-${mode}`,
  });
  return (
    <View style={styles.cards}>
      <PictureCard {...card('arp')}>
        {(size) => <FigurePicture figure={ARP_FIGURES.upDown} color={palette.violet} {...size} />}
      </PictureCard>
      <PictureCard {...card('seq')}>
        {(size) => <PatternPicture first={0} count={length} {...size} />}
      </PictureCard>
      <Panel style={styles.swing}>
        <SwingRotary />
        <Legend kind="body" size={13} numberOfLines={3} style={styles.caption}>
          {t('sequencer.swingCaption')}
        </Legend>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, flexDirection: 'row', gap: gaps.normal, margin: 2, marginBottom: gaps.tight },
  swing: { flex: 0.4, alignItems: 'center', justifyContent: 'center' },
  caption: { textAlign: 'center' },
});
