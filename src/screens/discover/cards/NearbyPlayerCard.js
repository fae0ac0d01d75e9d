import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileAvatar } from '../../../components/ProfileAvatar';
import { Card, InlineNote, StatusBadge, ThemedText } from '../../../components/ui';
import { Routes } from '../../../navigation/routes';
import { useStyles } from '../../../theme';
import { formatNearbyPlace } from './formatNearbyPlace';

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
      <View style={styles.header}>
        <ProfileAvatar player={player} size="lg" />
        <View style={styles.identity}>
          <ThemedText weight="bold" numberOfLines={2}>
            {player.displayName}
          </ThemedText>
          <ThemedText variant="subtitle" color="onSurfaceMuted">
            {formatNearbyPlace(player.homeLocality, player.distanceKm)}
          </ThemedText>
        </View>
        <StatusBadge label={t(`cricket.roles.${player.role}`)} />
      </View>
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

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    identity: { flex: 1 },
    playingStyles: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.lg,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.field,
      backgroundColor: colors.surfaceVariant,
    },
  });
