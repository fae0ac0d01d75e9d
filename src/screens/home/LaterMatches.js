import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MatchListItem } from '../../components/MatchListItem';
import { ListCard, SectionHeader } from '../../components/ui';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { Routes } from '../../navigation/routes';

export function LaterMatches({ userMatches }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clubs } = useSignedInUser();

  return (
    <View>
      <SectionHeader
        title={t('home.later')}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate(Routes.USER_MATCHES)}
      />
      <ListCard>
        {userMatches.map(({ match, clubId }) => (
          <MatchListItem
            key={match.id}
            match={match}
            clubId={clubId}
            isClubNamed={clubs.length > 1}
          />
        ))}
      </ListCard>
    </View>
  );
}
