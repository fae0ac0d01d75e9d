import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView } from '../../components/ui';
import { Routes } from '../../navigation/routes';

export function CaptainsOnlyView() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyView
      illustration="shield"
      title={t('challenges.captainsOnly.title')}
      message={t('challenges.captainsOnly.message')}
    >
      <Button
        label={t('common.createClub')}
        onPress={() => navigation.navigate(Routes.CREATE_CLUB)}
      />
    </EmptyView>
  );
}
