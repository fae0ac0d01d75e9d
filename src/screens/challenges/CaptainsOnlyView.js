import { useTranslation } from 'react-i18next';

import { CreateClubButton } from '../../components/CreateButtons';
import { EmptyView } from '../../components/ui';

export function CaptainsOnlyView() {
  const { t } = useTranslation();

  return (
    <EmptyView
      illustration="shield"
      title={t('challenges.captainsOnly.title')}
      message={t('challenges.captainsOnly.message')}
    >
      <CreateClubButton />
    </EmptyView>
  );
}
