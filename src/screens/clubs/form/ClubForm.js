import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormTextField, SubmitButton } from '../../../components/form';
import { LocalityField } from '../../../components/places';
import { FormLayout, NavigationHeader, SwitchField } from '../../../components/ui';
import { limits } from '../../../services/api';
import { createTextRules } from '../../../utils/validation';
import { LogoField } from './LogoField';
import { RecruitingRolesField } from './RecruitingRolesField';

const { name: NAME_LIMITS, description: DESCRIPTION_LIMITS } = limits.ClubRequest;

/** The fields of a `useClubForm` form. `club` is the saved club, when editing one. */
export function ClubForm({ form, club, title, submitLabel }) {
  const { t } = useTranslation();
  const { control } = form;
  const isRecruiting = useWatch({ control, name: 'recruiting' });

  return (
    <FormLayout
      header={<NavigationHeader variant="close" title={title} />}
      footer={
        <SubmitButton form={form} label={submitLabel} retryMessage={t('clubs.form.saveFailed')} />
      }
    >
      <LogoField control={control} club={club} />
      <FormTextField
        control={control}
        name="name"
        label={t('clubs.form.name')}
        placeholder={t('clubs.form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        rules={createTextRules(NAME_LIMITS, t('clubs.form.nameLength', NAME_LIMITS))}
      />
      <FormField
        as={LocalityField}
        control={control}
        name="locality"
        label={t('clubs.form.locality')}
        rules={{ required: t('places.localityRequired') }}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('clubs.form.description')}
        placeholder={t('clubs.form.descriptionPlaceholder')}
        multiline
        characterLimit={DESCRIPTION_LIMITS.maxLength}
        rules={createTextRules(DESCRIPTION_LIMITS, t('form.maxLength', DESCRIPTION_LIMITS))}
      />
      <FormField
        as={SwitchField}
        control={control}
        name="recruiting"
        label={t('common.recruiting')}
        description={t('clubs.form.recruitingHint')}
      />
      {isRecruiting && (
        <FormField as={RecruitingRolesField} control={control} name="recruitingRoles" />
      )}
    </FormLayout>
  );
}
