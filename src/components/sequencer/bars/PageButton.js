import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, withAlpha } from '../../../constants/theme.js';
import { tapHaptic } from '../../../services/haptics.js';
import {
  choosePage,
  isFollowing,
  usePage,
  useSequencerStore,
} from '../../../store/sequencerStore.js';
import { PAGE_STEPS, onPage } from '../../../utils/stepPages.js';
import Display from '../../chassis/Display.js';
import TouchSurface from '../../controls/TouchSurface.js';
import PatternPicture from '../pictures/PatternPicture.js';

const INSET = 5;

/** Half of the 32-step overview. Its frame is amber while the page follows the playhead. */
export default function PageButton({ page }) {
  const { t } = useTranslation();
  const isShown = usePage() === page;
  const follows = useSequencerStore(isFollowing) && isShown;
  const first = onPage(0, page);
  const frameColor = follows ? palette.amber : palette.text;
  return (
    <TouchSurface
      role="radio"
      label={t(follows ? 'sequencer.pageFollowing' : 'sequencer.page', {
        first: first + 1,
        last: first + PAGE_STEPS,
      })}
      aria-checked={isShown}
      onPress={() => {
        tapHaptic();
        choosePage(page);
      }}
      style={styles.button}
      testID={`page-${page}`}
    >
      <Display style={[styles.display, isShown && { borderColor: withAlpha(frameColor, 0.75) }]}>
        {({ width, height }) => (
          <View style={styles.picture}>
            <PatternPicture
              first={first}
              count={PAGE_STEPS}
              width={width - 2 * INSET}
              height={height - 2 * INSET}
            />
          </View>
        )}
      </Display>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingVertical: 3, paddingHorizontal: 2 },
  display: { flex: 1, borderWidth: 1, borderColor: palette.hairline },
  picture: { margin: INSET },
});
