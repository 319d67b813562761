import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { gaps, palette, radii, textStyles } from '../../constants/theme.js';
import { CATEGORIES } from '../../preset/enumerations.js';
import { cleanName, MAX_NAME_LENGTH } from '../../preset/schema.js';
import Legend from '../chassis/Legend.js';
import PanelButton from '../controls/PanelButton.js';
import useTouchSize from '../controls/useTouchSize.js';
import { TEXT_FIELD_PROPS } from '../controls/textFieldProps.js';

/** The props of a dialog that holds this form. */
export const NAMING_SHEET = { atTop: true, width: 720 };

// Room for a name that is too long to be seen and refused, but not for a whole pasted document.
const MAX_TYPED_LENGTH = 400;

/** Asks for a name and a category. The name, its buttons and its message sit above a phone's keyboard. */
export default function NamingForm({ title, hint, form, onCancel }) {
  const { t } = useTranslation();
  const rowHeight = useTouchSize();
  const input = useRef(null);
  const { refusal } = form;
  const collides = refusal?.outcome === 'collision';
  const length = [...cleanName(form.name)].length;
  const faultColor = refusal && (collides ? palette.amber : palette.red);

  const rename = () => {
    form.dismissRefusal();
    input.current.focus();
  };

  return (
    <>
      <View style={styles.row}>
        <Legend kind="title" role="heading" style={styles.grow}>
          {title}
        </Legend>
        <Legend kind="readout" color={length > MAX_NAME_LENGTH ? palette.red : palette.textMuted}>
          {`${length}/${MAX_NAME_LENGTH}`}
        </Legend>
      </View>
      <View style={styles.row}>
        <Legend style={styles.fieldLabel}>{t('library.name')}</Legend>
        <TextInput
          {...TEXT_FIELD_PROPS}
          ref={input}
          autoFocus
          selectTextOnFocus
          autoCapitalize="words"
          enterKeyHint="done"
          submitBehavior="submit"
          blurOnSubmit={false}
          maxLength={MAX_TYPED_LENGTH}
          aria-label={t('library.name')}
          aria-invalid={refusal?.outcome === 'badName'}
          value={form.name}
          onChangeText={form.setName}
          onSubmitEditing={form.save}
          style={[
            styles.input,
            { height: rowHeight - 6, borderColor: faultColor ?? palette.violet },
          ]}
          testID="save-name"
        />
        {/* Cancel stays put and Rename takes Save's place, so no tap for either can overwrite. */}
        {collides ? (
          <PanelButton
            label={t('library.overwrite')}
            color={palette.red}
            onPress={form.overwrite}
            testID="save-overwrite"
          />
        ) : null}
        <PanelButton label={t('library.cancel')} onPress={onCancel} testID="save-cancel" />
        <PanelButton
          active
          label={t(collides ? 'library.rename' : 'library.save')}
          onPress={collides ? rename : form.save}
          style={styles.confirm}
          testID={collides ? 'save-rename' : 'save-confirm'}
        />
      </View>
      <Legend
        kind="body"
        size={14}
        numberOfLines={2}
        role={refusal ? 'alert' : undefined}
        aria-live="polite"
        color={faultColor ?? palette.textMuted}
        testID="save-message"
      >
        {refusal
          ? t(`library.saveFaults.${refusal.reason}`, { name: refusal.name, max: MAX_NAME_LENGTH })
          : hint}
      </Legend>
      <View role="radiogroup" aria-label={t('library.category')} style={styles.categories}>
        <Legend style={styles.categoryCell}>{t('library.category')}</Legend>
        {CATEGORIES.map((category) => (
          <PanelButton
            key={category}
            role="radio"
            label={t(`library.categories.${category}`)}
            aria-checked={category === form.category}
            active={category === form.category}
            onPress={() => form.setCategory(category)}
            style={styles.categoryCell}
            testID={`save-category-${category}`}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.tight },
  grow: { flex: 1 },
  fieldLabel: { marginRight: gaps.tight },
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: gaps.normal,
    paddingVertical: 0,
    fontSize: 18,
    color: palette.text,
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: palette.display,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  confirm: { minWidth: 112 },
  categories: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  categoryCell: { width: '16.6%' },
});
