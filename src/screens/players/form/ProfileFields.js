import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormTextField } from '../../../components/form';
import { LocalityField } from '../../../components/places';
import { limits } from '../../../services/api';
import { createTextRules } from '../../../utils/validation';
import { AchievementsField } from './AchievementsField';
import { RoleField } from './RoleField';
import { BattingStyleField, BowlingStyleField } from './StyleFields';

const NAME_LIMITS = limits.ProfileRequest.displayName;

/** Every field of a `useProfileForm` form but the photo. */
export function ProfileFields({ control }) {
  const { t } = useTranslation();
  const playerRole = useWatch({ control, name: 'role' });

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('players.form.name')}
        placeholder={t('players.form.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        rules={createTextRules(NAME_LIMITS, t('players.form.nameLength', NAME_LIMITS))}
      />
      <FormField
        as={LocalityField}
        control={control}
        name="locality"
        label={t('players.form.locality')}
        hint={t('players.form.localityHint')}
        hintIcon="lock-outline"
        rules={{ required: t('places.localityRequired') }}
      />
      <FormField
        as={RoleField}
        control={control}
        name="role"
        rules={{ required: t('players.form.roleRequired') }}
      />
      <FormField as={BattingStyleField} control={control} name="battingStyle" />
      <FormField
        as={BowlingStyleField}
        control={control}
        name="bowlingStyle"
        playerRole={playerRole}
      />
      <AchievementsField control={control} />
    </>
  );
}
