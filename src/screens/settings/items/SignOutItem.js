import { useTranslation } from 'react-i18next';

import { ListItem, Spinner } from '../../../components/ui';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useSignOut } from '../../../hooks/useSignOut';

export function SignOutItem() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { signOut, isBusy } = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.confirm'),
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ListItem
      icon="logout"
      title={t('common.signOut')}
      trailing={isBusy && <Spinner />}
      disabled={isBusy}
      onPress={confirmSignOut}
    />
  );
}
