import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/query';
import { NavigationHeader, Screen } from '../../components/ui';
import { useGetDeletionPreviewQuery } from '../../services/api';
import { DeletionForm } from './deletion/DeletionForm';
import { DeletionPlaceholder } from './deletion/DeletionPlaceholder';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useGetDeletionPreviewQuery();
  const header = <NavigationHeader title={t('settings.deletion.title')} />;

  return (
    <Screen>
      <QueryView query={query} fallbackHeader={header} placeholder={<DeletionPlaceholder />}>
        {({ ownershipChanges }) => (
          <DeletionForm header={header} ownershipChanges={ownershipChanges} />
        )}
      </QueryView>
    </Screen>
  );
}
