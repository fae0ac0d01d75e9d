import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardHeader } from '../../../components/CardHeader';
import { ProfileAvatar } from '../../../components/ProfileAvatar';
import { Card, InlineNote, StatusBadge } from '../../../components/ui';
import { Routes } from '../../../navigation/routes';
import { useStyles } from '../../../theme';
import { formatLocalityName } from '../../../utils/formatters';
import { formatLocalityDistance } from './formatLocalityDistance';

/** @param {{ player: import('../../../services/api/generated/types').NearbyPlayer }} props */
export function NearbyPlayerCard({ player }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  return (
    <Card
      onPress={() => navigation.navigate(Routes.PLAYER_PROFILE, { playerId: player.id })}
      style={styles.card}
    >
      <CardHeader
        leading={<ProfileAvatar player={player} size="lg" />}
        title={player.displayName}
        subtitle={formatLocalityName(player.homeLocality)}
        detail={formatLocalityDistance(player.distanceKm)}
        badge={<StatusBadge label={t(`cricket.roles.${player.role}`)} />}
      />
      <View style={styles.playingStyles}>
        <InlineNote icon="cricket" color="onSurfaceVariant" weight="semiBold">
          {t(`cricket.battingStyles.${player.battingStyle}`)}
        </InlineNote>
        {player.bowlingStyle && (
          <InlineNote icon="tennis-ball" color="onSurfaceVariant" weight="semiBold">
            {t(`cricket.bowlingStyles.${player.bowlingStyle}`)}
          </InlineNote>
        )}
      </View>
    </Card>
  );
}

const createStyles = ({ colors, borderRadii, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    playingStyles: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.lg,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: borderRadii.field,
      backgroundColor: colors.surfaceVariant,
    },
  });
