import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { Routes } from '../../../navigation/routes';

export function DirectedChallengeButton({ club, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, thumbnailUrl, locality, trustScore, isNew } = club;
  const toClub = { id, name, thumbnailUrl, locality, trustScore, isNew };

  return (
    <Button
      label={t('clubs.detail.challenge')}
      icon="cricket"
      onPress={() => navigation.navigate(Routes.POST_CHALLENGE, { toClub })}
      {...buttonProps}
    />
  );
}

export function OpenChallengeButton({ club, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('common.postChallenge')}
      onPress={() => navigation.navigate(Routes.POST_CHALLENGE, { fromClubId: club.id })}
      {...buttonProps}
    />
  );
}

export function InvitePlayersButton({ club, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('common.invite')}
      icon="account-plus-outline"
      onPress={() => navigation.navigate(Routes.INVITE_PLAYERS, { clubId: club.id })}
      {...buttonProps}
    />
  );
}
