import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { LinkedPlayerListItem } from '../../components/LinkedPlayerListItem';
import {
  InviteAnswerButtons,
  JoinRequestAnswerButtons,
} from '../../components/MembershipAnswerButtons';
import { ListItem } from '../../components/ui';
import { Routes } from '../../navigation/routes';
import { avatarSizes, useStyles } from '../../theme';

export function InviteItem({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  return (
    <>
      <ListItem
        leading={<ClubLogo club={club} />}
        title={t('home.pending.invite', { club: club.name })}
        subtitle={club.locality}
        onPress={() => navigation.navigate(Routes.CLUB_DETAIL, { clubId: club.id })}
      />
      <View style={styles.buttons}>
        <InviteAnswerButtons club={club} />
      </View>
    </>
  );
}

export function JoinRequestItem({ club, player, isClubNamed }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <>
      <LinkedPlayerListItem
        player={player}
        title={
          isClubNamed
            ? t('home.pending.joinRequestForClub', { player: player.displayName, club: club.name })
            : t('home.pending.joinRequest', { player: player.displayName })
        }
        detail={player.homeLocality}
      />
      <View style={styles.buttons}>
        <JoinRequestAnswerButtons club={club} player={player} />
      </View>
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    buttons: {
      marginTop: -spacing.xs,
      marginBottom: spacing.sm,
      marginLeft: avatarSizes.md + spacing.md,
    },
  });
