import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useMeasuredSize from '../components/chassis/useMeasuredSize.js';
import usePanelScale from '../components/chassis/usePanelScale.js';
import WindowOverlay from '../components/chassis/WindowOverlay.js';
import TouchSurface from '../components/controls/TouchSurface.js';
import { placeCard } from '../components/tour/placeCard.js';
import Spotlight from '../components/tour/Spotlight.js';
import TourCard from '../components/tour/TourCard.js';
import TourKeys from '../components/tour/TourKeys.js';
import { TOUR_STEPS } from '../components/tour/tourSteps.js';
import { coverBox } from '../components/tour/tourTargets.js';
import useTargetBox from '../components/tour/useTargetBox.js';
import { updateSettings } from '../store/settingsStore.js';

const CARD_POINTS = 350;

export default function TourScreen({ navigation }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [area, onAreaLayout] = useMeasuredSize();
  const { targets, isPlayable } = TOUR_STEPS[index];
  const box = useTargetBox(targets, area);
  const [card, onCardLayout] = useMeasuredSize();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const width = CARD_POINTS * (1 + (usePanelScale() - 1) / 2);

  const end = () => {
    updateSettings({ tourDone: true });
    if (navigation.isFocused()) navigation.goBack();
  };

  const goOn = () => (index === TOUR_STEPS.length - 1 ? end() : setIndex(index + 1));

  // The stack keeps a closing screen for a moment, in which it would swallow the first note.
  if (!isFocused) return null;

  const place = area && card ? placeCard({ area, insets, card, box }) : styles.unplaced;
  return (
    <WindowOverlay label={t('tour.name')} onClose={end}>
      <View style={styles.area} onLayout={onAreaLayout}>
        {area ? <Spotlight area={area} box={box} isLive={isPlayable} /> : null}
        {isPlayable ? <TourKeys box={box} /> : null}
        {box && !isPlayable ? (
          <TouchSurface
            aria-hidden
            tabIndex={-1}
            onPress={goOn}
            style={coverBox(box)}
            testID="tour-lit"
          />
        ) : null}
        <TourCard
          index={index}
          onBack={() => setIndex(index - 1)}
          onNext={goOn}
          onEnd={end}
          onLayout={onCardLayout}
          style={[{ width }, place]}
        />
      </View>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  // Out of sight until it has been measured.
  unplaced: { top: '100%' },
});
