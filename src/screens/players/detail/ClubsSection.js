import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClubListItem } from '../../../components/ClubListItem';
import { IconTile, ListItem, SectionHeader } from '../../../components/ui';
import { useOpenDiscover } from '../../../hooks/useOpenDiscover';
import { DiscoverSegment, Routes } from '../../../navigation/routes';
import { formatMonthYear } from '../../../utils/dates';

export function ClubsSection({ memberships, isOwnProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <SectionHeader title={t('players.detail.clubs')} />
      {memberships.map(({ club, role, joinedAt }) => (
        <ClubListItem
          key={club.id}
          club={club}
          subtitle={t(`players.detail.memberships.${role}`, { month: formatMonthYear(joinedAt) })}
          onPress={() => navigation.navigate(Routes.CLUB_DETAIL, { clubId: club.id })}
        />
      ))}
      {memberships.length === 0 && <NoClubItem isOwnProfile={isOwnProfile} />}
    </View>
  );
}

function NoClubItem({ isOwnProfile }) {
  const { t } = useTranslation();
  const openDiscover = useOpenDiscover();

  return isOwnProfile ? (
    <ListItem
      leading={<IconTile icon="compass-outline" />}
      title={t('common.findClub')}
      subtitle={t('players.detail.clubHint')}
      onPress={() => openDiscover(DiscoverSegment.CLUBS)}
    />
  ) : (
    <ListItem
      leading={<IconTile icon="account-group-outline" tone="neutral" />}
      title={t('players.detail.noClubs')}
    />
  );
}
