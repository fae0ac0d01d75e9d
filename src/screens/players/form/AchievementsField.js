import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, LabeledControl, TextInputField } from '../../../components/ui';
import { limits } from '../../../services/api';
import { useStyles } from '../../../theme';
import { countCharacters } from '../../../utils/validation';

const { maxItems: MAX_ITEM_COUNT, items: ITEM_LIMITS } = limits.ProfileRequest.achievements;

const isTooLong = text => countCharacters(text) > ITEM_LIMITS.maxLength;

/** One text input for each achievement. Blank ones are valid, and are dropped on saving. */
export function AchievementsField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({
    control,
    name: 'achievements',
    rules: { validate: texts => !texts.some(isTooLong) },
  });
  const { value: achievements, onChange } = field;
  const isFull = achievements.length >= MAX_ITEM_COUNT;
  const firstInvalidIndex = achievements.findIndex(isTooLong);

  const replaceItem = (itemIndex, text) =>
    onChange(achievements.map((item, index) => (index === itemIndex ? text : item)));
  const removeItem = itemIndex => onChange(achievements.filter((_, index) => index !== itemIndex));

  return (
    <LabeledControl
      label={t('players.achievements')}
      hint={isFull && t('players.form.achievementLimit', { maxItemCount: MAX_ITEM_COUNT })}
    >
      {achievements.map((text, index) => (
        <AchievementInput
          key={index}
          inputRef={index === firstInvalidIndex ? field.ref : null}
          number={index + 1}
          text={text}
          serverError={fieldState.error?.[index]?.message}
          onChangeText={nextText => replaceItem(index, nextText)}
          onRemove={() => removeItem(index)}
        />
      ))}
      {!isFull && (
        <Button
          variant="tonal"
          size="small"
          icon="plus"
          label={t('players.form.addAchievement')}
          onPress={() => onChange([...achievements, ''])}
          style={styles.addButton}
        />
      )}
    </LabeledControl>
  );
}

function AchievementInput({ inputRef, number, text, serverError, onChangeText, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <TextInputField
        ref={inputRef}
        aria-label={t('players.form.achievement', { number })}
        placeholder={t('players.form.achievementPlaceholder')}
        autoFocus={text === ''}
        enterKeyHint="done"
        value={text}
        error={isTooLong(text) ? t('form.maxLength', ITEM_LIMITS) : serverError}
        characterLimit={isTooLong(text) ? ITEM_LIMITS.maxLength : undefined}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <View style={styles.removeButton}>
        <IconButton
          icon="close"
          color="onSurfaceMuted"
          label={t('players.form.removeAchievement', { number })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    input: { flex: 1 },
    removeButton: { justifyContent: 'center', height: sizes.control },
    addButton: { alignSelf: 'flex-start' },
  });
