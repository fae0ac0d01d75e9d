import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BadgeRow,
  IconTile,
  InlineNote,
  ListItem,
  SectionHeader,
  StatusBadge,
} from '../../../components/ui';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { Routes } from '../../../navigation/routes';
import { MatchAction } from '../../../services/api';
import { useStyles } from '../../../theme';
import { AVAILABILITY_STATES } from '../availabilityStates';
import { isActionAllowed } from '../matchSelectors';
import { FULL_SIDE_PLAYER_COUNT } from '../sideSizes';
import { MatchActionButton } from './MatchActionButton';
import { MarkableSquadItem, SquadItem } from './squadItems';

function countPlayersByState(squad) {
  return AVAILABILITY_STATES.map(state => ({
    ...state,
    playerCount: squad.filter(({ available }) => available === state.value).length,
  })).filter(({ playerCount }) => playerCount > 0);
}

export function SquadSection({ match }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const restriction = useWriteRestriction();
  const { clubId, squad } = match.ownSide;
  const canMark = isActionAllowed(match, MatchAction.MARK_AVAILABILITY);

  return (
    <View>
      <SectionHeader
        title={t('matches.squad.title')}
        trailing={isActionAllowed(match, MatchAction.REMIND_SQUAD) && <Reminder match={match} />}
      />
      <BadgeRow style={styles.counts}>
        {countPlayersByState(squad).map(({ key, tone, playerCount }) => (
          <StatusBadge
            key={key}
            tone={tone}
            label={t(`matches.squad.counts.${key}`, { playerCount })}
          />
        ))}
      </BadgeRow>
      {canMark && (
        <InlineNote style={styles.hint}>{restriction ?? t('matches.squad.markHint')}</InlineNote>
      )}
      {squad.map(squadPlayer =>
        canMark ? (
          <MarkableSquadItem key={squadPlayer.player.id} match={match} squadPlayer={squadPlayer} />
        ) : (
          <SquadItem key={squadPlayer.player.id} squadPlayer={squadPlayer} />
        ),
      )}
      {canMark && squad.length < FULL_SIDE_PLAYER_COUNT && <InviteItem clubId={clubId} />}
    </View>
  );
}

function InviteItem({ clubId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListItem
      leading={<IconTile icon="account-plus-outline" />}
      title={t('common.invitePlayers')}
      subtitle={t('matches.squad.inviteHint')}
      onPress={() => navigation.navigate(Routes.INVITE_PLAYERS, { clubId })}
    />
  );
}

function Reminder({ match }) {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const { squad, nextReminderAt } = match.ownSide;
  const hasRecipients = squad.some(
    ({ player, available }) => available === null && player.id !== user.id,
  );

  if (!hasRecipients) {
    return null;
  }
  if (nextReminderAt) {
    return <InlineNote icon="bell-check-outline">{t('matches.squad.reminded')}</InlineNote>;
  }
  return <MatchActionButton match={match} action={MatchAction.REMIND_SQUAD} variant="text" />;
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    counts: { marginBottom: spacing.sm },
    hint: { marginBottom: spacing.xs },
  });
