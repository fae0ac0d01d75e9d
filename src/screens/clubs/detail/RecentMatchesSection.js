import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MatchListItem } from '../../../components/MatchListItem';
import { RecentForm } from '../../../components/RecentForm';
import { Button, SectionHeader } from '../../../components/ui';
import { Routes } from '../../../navigation/routes';

export function RecentMatchesSection({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <SectionHeader
        title={t('clubs.detail.recentMatches')}
        trailing={<RecentForm outcomes={club.recentForm} />}
      />
      {club.recentMatches.map(match => (
        <MatchListItem key={match.id} match={match} clubId={club.id} variant="logo" />
      ))}
      {club.hasMoreMatches && (
        <Button
          variant="text"
          size="small"
          label={t('common.seeAllMatches')}
          onPress={() => navigation.navigate(Routes.CLUB_MATCHES, { clubId: club.id })}
        />
      )}
    </View>
  );
}
