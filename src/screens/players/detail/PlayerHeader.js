import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  MoreOptionsButton,
  NavigationHeader,
  useIsHeroCollapsed,
} from '../../../components/ui';
import { Routes } from '../../../navigation/routes';
import { usePlayerMenuActions } from './usePlayerMenuActions';

export function PlayerHeader({ player, isOwnProfile }) {
  const title = useIsHeroCollapsed() ? player.displayName : null;

  return isOwnProfile ? (
    <NavigationHeader title={title} trailing={<EditButton />} />
  ) : (
    <NavigationHeader title={title} actions={<PlayerMenuButton player={player} />} />
  );
}

function EditButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      variant="tonal"
      size="small"
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate(Routes.EDIT_PROFILE)}
    />
  );
}

function PlayerMenuButton({ player }) {
  const actions = usePlayerMenuActions(player);

  return <MoreOptionsButton title={player.displayName} actions={actions} />;
}
