import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { gaps } from '../../constants/theme.js';
import Dialog from '../chassis/Dialog.js';
import Legend from '../chassis/Legend.js';
import usePanelScale from '../chassis/usePanelScale.js';
import PanelButton from './PanelButton.js';

const COLUMN_POINTS = 150;
const CAPTION_POINTS = 72;

/**
 * A dialog with a grid of `options`, each `{ value, label, group?, disabled? }`. `isCompact` saves
 * height: a group's name stands beside it, and an option with no group beside the title.
 */
export default function OptionSheet({
  label,
  options,
  value,
  onChange,
  onClose,
  accent,
  columns = options.length > 9 ? 4 : 3,
  isCompact = false,
  testID,
}) {
  const { t } = useTranslation();
  const scale = usePanelScale();
  const [besideTitle, listed] = partition(options, ({ group }) => isCompact && !group);
  const groups = Object.entries(groupBy(listed, (option) => option.group ?? ''));
  const choose = (option) => {
    onClose();
    onChange(option.value);
  };
  const renderOption = (option) => (
    <PanelButton
      key={String(option.value)}
      role="radio"
      label={option.label}
      aria-checked={option.value === value}
      active={option.value === value}
      accent={option.accent ?? accent}
      disabled={option.disabled}
      onPress={() => choose(option)}
      style={{ width: `${Math.floor(1000 / columns) / 10}%` }}
      testID={testID && `${testID}-${option.value}`}
    />
  );
  const captionPoints = isCompact ? CAPTION_POINTS : 0;
  return (
    <Dialog
      label={label}
      onClose={onClose}
      width={(Math.min(columns, 4) * COLUMN_POINTS + captionPoints + 32) * scale}
    >
      <View style={styles.heading}>
        <Legend kind="title" role="heading" style={styles.title}>
          {label}
        </Legend>
        {besideTitle.map(renderOption)}
        <PanelButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          testID="options-close"
        />
      </View>
      <ScrollView style={styles.list}>
        {groups.map(([group, members]) => (
          <View
            key={group}
            role="radiogroup"
            aria-label={group || label}
            style={isCompact && styles.compactGroup}
          >
            {group ? (
              <Legend
                numberOfLines={2}
                style={isCompact ? { width: captionPoints * scale } : styles.caption}
              >
                {group}
              </Legend>
            ) : null}
            <View style={[styles.grid, isCompact && styles.beside]}>
              {members.map(renderOption)}
            </View>
          </View>
        ))}
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -gaps.normal,
    marginBottom: -gaps.tight,
  },
  title: { flex: 1, marginLeft: 2 },
  list: { flexGrow: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  compactGroup: { flexDirection: 'row', alignItems: 'center', marginTop: 2 },
  beside: { flex: 1 },
  caption: { marginTop: gaps.normal, marginBottom: 2, marginLeft: 2 },
});
