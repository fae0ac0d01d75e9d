import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvatarStack } from '../../../components/AvatarStack';
import { SectionHeader } from '../../../components/ui';
import { Routes } from '../../../navigation/routes';

const MAX_AVATAR_COUNT = 7;

export function AttendeesPreview({ match }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const players = match.attendees.map(({ player }) => player);

  return (
    <View>
      <SectionHeader
        title={t('matches.players.title')}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.push(Routes.MATCH_PLAYERS, { matchId: match.id })}
      />
      <AvatarStack players={players} maxCount={MAX_AVATAR_COUNT} totalCount={players.length} />
    </View>
  );
}
