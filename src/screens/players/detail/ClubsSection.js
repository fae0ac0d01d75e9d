import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClubListItem } from '../../../components/ClubListItem';
import { IconTile, ListItem, SectionHeader } from '../../../components/ui';
import { useOpenDiscover } from '../../../hooks/useOpenDiscover';
import { DiscoverSegment, Routes } from '../../../navigation/routes';
import { PlayerAction } from '../../../services/api';
import { formatMonthYear } from '../../../utils/dates';

export function ClubsSection({ player: { clubs: memberships, allowedActions } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDiscover = useOpenDiscover();
  const isOwnProfile = allowedActions.includes(PlayerAction.EDIT);
  const hasNoClub = memberships.length === 0;

  return (
    <View>
      <SectionHeader
        title={t('players.detail.clubs')}
        actionLabel={isOwnProfile && hasNoClub && t('common.findClub')}
        onAction={() => openDiscover(DiscoverSegment.CLUBS)}
      />
      {memberships.map(({ club, role, joinedAt }) => (
        <ClubListItem
          key={club.id}
          club={club}
          subtitle={t(`players.detail.memberships.${role}`, { month: formatMonthYear(joinedAt) })}
          onPress={() => navigation.navigate(Routes.CLUB_DETAIL, { clubId: club.id })}
        />
      ))}
      {hasNoClub && (
        <ListItem
          leading={<IconTile icon="account-group-outline" tone="neutral" />}
          title={t('players.detail.noClubs')}
        />
      )}
    </View>
  );
}
