import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { FormTextField, SubmitButton } from '../../../components/form';
import { Banner, FormLayout } from '../../../components/ui';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { LANGUAGES } from '../../../locales';
import { useDeleteAccountMutation } from '../../../services/api';
import { endSession, SignOutReason } from '../../../store/sessionSlice';
import { DeletionEffects } from './DeletionEffects';
import { OwnershipChanges } from './OwnershipChanges';

// The keyboard's script can differ from the app's language, so every language's word counts.
function isConfirmationWord(t, text) {
  const words = LANGUAGES.map(lng => t('settings.deletion.confirmationWord', { lng }));
  return words.includes(text.trim().toUpperCase());
}

export function DeletionForm({ header, ownershipChanges }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useSubmitForm({
    defaultValues: { confirmation: '' },
    onSubmit: () => deleteAccount().unwrap(),
    onSuccess: () => dispatch(endSession(SignOutReason.ACCOUNT_DELETED)),
  });
  const word = t('settings.deletion.confirmationWord');
  const requiredMessage = t('settings.deletion.confirmRequired', { word });

  return (
    <FormLayout
      header={header}
      footer={
        <SubmitButton
          form={form}
          icon="delete-outline"
          label={t('settings.deletion.submit')}
          variant="danger"
          retryMessage={t('settings.deletion.failed')}
          isAllowedWhenSuspended
        />
      }
    >
      <Banner
        tone="warning"
        title={t('settings.deletion.warningTitle')}
        message={t('settings.deletion.warningMessage')}
      />
      {ownershipChanges.length > 0 && <OwnershipChanges changes={ownershipChanges} />}
      <DeletionEffects />
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t('settings.deletion.confirmLabel', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        rules={{ validate: text => isConfirmationWord(t, text) || requiredMessage }}
      />
    </FormLayout>
  );
}
