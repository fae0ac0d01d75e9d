import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ProfileAvatar } from '../../../components/ProfileAvatar';
import { ScalingPressable, SectionHeader, ThemedText } from '../../../components/ui';
import { Routes } from '../../../navigation/routes';
import { ClubRole } from '../../../services/api';
import { useStyles } from '../../../theme';
import { getPlayerName, isPlayerVisible } from '../../../utils/players';
import { formatShortName } from './formatShortName';

const TILE_MIN_WIDTH = 68;
const TILE_MAX_WIDTH = 128;

export function SquadPreview({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  return (
    <View>
      <SectionHeader
        title={t('clubs.detail.squad', { memberCount: club.members.length })}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate(Routes.CLUB_MEMBERS, { clubId: club.id })}
      />
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={club.members}
        keyExtractor={member => member.player.id}
        renderItem={({ item }) => <MemberTile member={item} />}
        style={styles.list}
        contentContainerStyle={styles.tiles}
      />
    </View>
  );
}

function MemberTile({ member: { player, role } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const name = getPlayerName(player);
  const isVisible = isPlayerVisible(player);
  const isCaptain = role !== ClubRole.PLAYER;
  const playerRoleLabel = player.role ? t(`cricket.roles.${player.role}`) : '';
  const roleLabel = isCaptain ? t(`cricket.clubRoles.${role}`) : playerRoleLabel;

  return (
    <ScalingPressable
      aria-label={`${name} ${roleLabel}`}
      disabled={!isVisible}
      onPress={() => navigation.navigate(Routes.PLAYER_PROFILE, { playerId: player.id })}
      style={styles.tile}
    >
      <ProfileAvatar player={player} size="lg" />
      <ThemedText variant="caption" weight="bold" numberOfLines={1} style={styles.name}>
        {isVisible ? formatShortName(name) : name}
      </ThemedText>
      <ThemedText variant="caption" color={isCaptain ? 'primary' : 'onSurfaceMuted'} align="center">
        {roleLabel}
      </ThemedText>
    </ScalingPressable>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    list: { marginHorizontal: -spacing.screenMargin },
    tiles: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin },
    tile: { minWidth: TILE_MIN_WIDTH, maxWidth: TILE_MAX_WIDTH, alignItems: 'center' },
    name: { marginTop: spacing.iconGap },
  });
