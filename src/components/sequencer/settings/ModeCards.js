import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../../constants/theme.js';
import { usePatchValue } from '../../../store/patchStore.js';
import { setPlayMode } from '../../../store/sequencer/playMode.js';
import { ARP_FIGURES } from '../pictures/arpFigures.js';
import FigurePicture from '../pictures/FigurePicture.js';
import PatternPicture from '../pictures/PatternPicture.js';
import PictureCard from './PictureCard.js';

/** What Off mode shows: the two ways to begin. */
export default function ModeCards() {
  const { t } = useTranslation();
  const length = usePatchValue('seq.length');
  const card = (mode) => ({
    label: t(`sequencer.begin.${mode}`),
    caption: t(`sequencer.begin.${mode}Caption`),
    onPress: () => setPlayMode(mode),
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
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, flexDirection: 'row', gap: gaps.normal, margin: 2, marginBottom: gaps.tight },
});
