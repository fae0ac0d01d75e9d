import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { ListCard, ListItem, SectionHeader } from '../../components/ui';
import { Routes } from '../../navigation/routes';

/** The `clubs` that have not answered the user's request to join. */
export function RequestedClubs({ clubs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (clubs.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader title={t('home.requested.title')} />
      <ListCard>
        {clubs.map(club => (
          <ListItem
            key={club.id}
            leading={<ClubLogo club={club} />}
            title={club.name}
            subtitle={t('home.requested.status')}
            onPress={() => navigation.navigate(Routes.CLUB_DETAIL, { clubId: club.id })}
          />
        ))}
      </ListCard>
    </View>
  );
}
