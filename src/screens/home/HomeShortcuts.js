import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { Chip, ChipRow } from '../../components/ui';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { Routes } from '../../navigation/routes';

const MAX_CLUB_CHIP_WIDTH = 200;

export function HomeShortcuts({ isCaptain }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clubs } = useSignedInUser();

  if (clubs.length === 0) {
    return null;
  }

  return (
    <ChipRow isScrollable>
      {clubs.map(({ club }) => (
        <View key={club.id} style={styles.clubChip}>
          <Chip
            label={club.name}
            leading={<ClubLogo club={club} size="xs" />}
            onPress={() => navigation.navigate(Routes.CLUB_DETAIL, { clubId: club.id })}
          />
        </View>
      ))}
      <Chip
        label={t('common.matches')}
        icon="calendar-month-outline"
        onPress={() => navigation.navigate(Routes.USER_MATCHES)}
      />
      {isCaptain && (
        <Chip
          label={t('home.shortcuts.challenges')}
          icon="cricket"
          onPress={() => navigation.navigate(Routes.USER_CHALLENGES)}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  clubChip: { maxWidth: MAX_CLUB_CHIP_WIDTH },
});
