import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MatchListItem } from '../../components/MatchListItem';
import { ListCard, SectionHeader } from '../../components/ui';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { Routes } from '../../navigation/routes';

/** The first `userMatches` of a `period`, with a link to all of them. */
export function MatchesSection({ period, userMatches }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clubs } = useSignedInUser();

  if (userMatches.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader
        title={t(`home.matchPeriods.${period}`)}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate(Routes.USER_MATCHES, { period })}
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
