import { useTranslation } from 'react-i18next';

import { FormTextField, SubmitButton } from '../../../components/form';
import { Banner, FormLayout, NavigationHeader } from '../../../components/ui';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { api } from '../../../services/api';

export function InviteCodeForm({ onValidCode }) {
  const { t } = useTranslation();
  const [getClubByInviteCode] = api.endpoints.getClubByInviteCode.useLazyQuery();

  const form = useSubmitForm({
    defaultValues: { code: '' },
    onSubmit: ({ code }) => getClubByInviteCode({ code }).unwrap(),
    onSuccess: (club, { code }) => onValidCode(code),
  });

  return (
    <FormLayout
      header={<NavigationHeader title={t('clubs.join.title')} />}
      footer={
        <SubmitButton
          form={form}
          label={t('clubs.join.find')}
          retryMessage={t('clubs.join.lookupFailed')}
        />
      }
    >
      <Banner
        icon="ticket-confirmation-outline"
        title={t('clubs.join.heading')}
        message={t('clubs.join.message')}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t('clubs.join.code')}
        placeholder={t('clubs.join.codePlaceholder')}
        hint={t('clubs.join.codeHint')}
        isProminent
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        rules={{ validate: code => code.trim() !== '' || t('clubs.join.codeRequired') }}
      />
    </FormLayout>
  );
}
