import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClubListItem } from '../../../components/ClubListItem';
import { ListCard, SectionHeader } from '../../../components/ui';

export function ClubsSection({ match, onClubPress }) {
  const { t } = useTranslation();

  return (
    <View>
      <SectionHeader title={t('matches.detail.clubs')} />
      <ListCard>
        {[match.homeClub, match.awayClub].map(club => (
          <ClubListItem key={club.id} club={club} hasChevron onPress={() => onClubPress(club)} />
        ))}
      </ListCard>
    </View>
  );
}
