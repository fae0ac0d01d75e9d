import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkedPlayerListItem } from '../../../components/LinkedPlayerListItem';
import { IconButton, SectionHeader, StatusBadge } from '../../../components/ui';
import { ClubRole, PlayerRole } from '../../../services/api';
import { useStyles } from '../../../theme';
import { getPlayerName } from '../../../utils/players';
import { MemberActionsSheet } from './MemberActionsSheet';

export function SquadSection({ club }) {
  const { t } = useTranslation();
  // The member is kept after closing, so that the sheet keeps its content while it slides away.
  const [menu, setMenu] = useState(null);

  return (
    <View>
      <SectionHeader title={t('clubs.members.squad')} />
      {club.members.map(member => (
        <MemberListItem
          key={member.player.id}
          member={member}
          onOpenMenu={() => setMenu({ member, isVisible: true })}
        />
      ))}
      {menu && (
        <MemberActionsSheet
          clubId={club.id}
          member={menu.member}
          isVisible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </View>
  );
}

function formatSpeciality(t, { role, battingStyle, bowlingStyle }) {
  if (role === PlayerRole.BATTER) {
    return t(`cricket.battingStyles.${battingStyle}`);
  }
  return role === PlayerRole.BOWLER && bowlingStyle
    ? t(`cricket.bowlingStyles.${bowlingStyle}`)
    : null;
}

function MemberListItem({ member: { player, role, allowedActions }, onOpenMenu }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const menuButton = allowedActions.length > 0 && (
    <IconButton
      icon="dots-vertical"
      color="onSurfaceMuted"
      label={t('clubs.members.manage', { name: getPlayerName(player) })}
      onPress={onOpenMenu}
      style={styles.menuButton}
    />
  );

  return (
    <LinkedPlayerListItem
      player={player}
      detail={formatSpeciality(t, player)}
      trailing={role !== ClubRole.PLAYER && <StatusBadge label={t(`cricket.clubRoles.${role}`)} />}
      action={menuButton}
      hasChevron={false}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    // Offsets the touch target's padding, so that the icon lines up with the screen margin.
    menuButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  });
