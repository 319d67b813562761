import { useTranslation } from 'react-i18next';
import { palette } from '../../constants/theme.js';
import { STARRED, useLibraryStore } from '../../store/libraryStore.js';
import { toggleStar, useIsStarred } from '../../store/starStore.js';
import { shieldSecondTap } from '../chassis/tapShieldStore.js';
import RowButton from './RowButton.js';

export default function StarButton({ preset }) {
  const { t } = useTranslation();
  const isStarred = useIsStarred(preset.id);
  const toggle = () => {
    // There the row leaves the list, and the next one's star takes its place.
    if (useLibraryStore.getState().filter.category === STARRED) shieldSecondTap();
    toggleStar(preset.id);
  };
  return (
    <RowButton
      role="switch"
      icon={isStarred ? 'starred' : 'star'}
      color={isStarred ? palette.amber : undefined}
      label={t('library.star', { name: preset.name })}
      aria-checked={isStarred}
      onPress={toggle}
      testID={`star-${preset.id}`}
    />
  );
}
