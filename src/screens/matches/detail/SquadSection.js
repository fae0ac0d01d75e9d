import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeRow, InlineNote, SectionHeader, StatusBadge } from '../../../components/ui';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { MatchAction } from '../../../services/api';
import { useStyles } from '../../../theme';
import { AVAILABILITY_STATES } from '../availabilityStates';
import { isActionAllowed } from '../matchSelectors';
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
  const { squad } = match.ownSide;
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
      {canMark && <InlineNote>{restriction ?? t('matches.squad.markHint')}</InlineNote>}
      {squad.map(squadPlayer =>
        canMark ? (
          <MarkableSquadItem key={squadPlayer.player.id} match={match} squadPlayer={squadPlayer} />
        ) : (
          <SquadItem key={squadPlayer.player.id} squadPlayer={squadPlayer} />
        ),
      )}
    </View>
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
  });
