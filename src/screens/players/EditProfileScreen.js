import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../components/form';
import { FormLayout, NavigationHeader } from '../../components/ui';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { Routes } from '../../navigation/routes';
import { ProfileFields } from './form/ProfileFields';
import { ProfilePhotoField } from './form/ProfilePhotoField';
import { RemovablePhoto } from './form/RemovablePhoto';
import { useProfileForm } from './form/useProfileForm';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const form = useProfileForm({
    successMessage: t('players.form.saved'),
    onSuccess: () => navigation.popTo(Routes.MAIN_TABS, { screen: Routes.HOME }),
  });

  return (
    <FormLayout
      header={<NavigationHeader variant="close" title={t('common.editProfile')} />}
      footer={
        <SubmitButton
          form={form}
          label={t('common.save')}
          retryMessage={t('players.form.saveFailed')}
        />
      }
    >
      {user.suspension ? (
        <RemovablePhoto user={user} />
      ) : (
        <ProfilePhotoField control={form.control} />
      )}
      <ProfileFields control={form.control} />
    </FormLayout>
  );
}
