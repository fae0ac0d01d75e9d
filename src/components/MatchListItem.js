import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../hooks/useCurrentTime';
import { Routes } from '../navigation/routes';
import { MatchEndReason, MatchStatus } from '../services/api';
import { convertToIst, formatShortDate, formatTimeOfDay } from '../utils/dates';
import { joinDetails } from '../utils/formatters';
import { formatScoreline, getMatchOutcome, getMatchSides } from '../utils/matches';
import { ClubLogo } from './ClubLogo';
import { DateTile } from './DateTile';
import { OutcomeMark } from './RecentForm';
import { ListItem } from './ui';

const PENALIZED_END_REASONS = [MatchEndReason.LATE_CANCELLATION, MatchEndReason.NO_SHOW];

function formatMatchSummary(t, match, clubId) {
  if (match.result) {
    return formatScoreline(match, clubId);
  }
  if (match.status === MatchStatus.SCHEDULED) {
    return joinDetails(formatTimeOfDay(match.startAt), match.venueName);
  }
  if (PENALIZED_END_REASONS.includes(match.endReason)) {
    const { club: penalizedClub } = getMatchSides(match, match.cancelledByClubId);
    return t(`matches.endReasons.titles.${match.endReason}`, { club: penalizedClub.name });
  }
  return t(`cricket.matchStatuses.${match.status}`);
}

/**
 * A row that opens `match`, described from the side of `clubId`.
 *
 * @param {object} props
 * @param {'date' | 'logo'} [props.variant] Leads with the date or with the opponent's logo.
 * @param {boolean} [props.isClubNamed] Adds "for <club>", in lists that span several clubs.
 */
export function MatchListItem({ match, clubId, variant = 'date', isClubNamed = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { club, opponent } = getMatchSides(match, clubId);
  const outcome = match.result ? getMatchOutcome(match.result, club.id) : 'undecided';
  const isThisMonth = convertToIst(match.startAt).isSame(now, 'month');
  const dateCaption = match.status === MatchStatus.SCHEDULED && isThisMonth ? 'weekday' : 'month';

  return (
    <ListItem
      leading={
        variant === 'logo' ? (
          <ClubLogo club={opponent} />
        ) : (
          <DateTile date={match.startAt} caption={dateCaption} />
        )
      }
      title={t(`cricket.matchTitles.${outcome}`, { opponent: opponent.name })}
      subtitle={joinDetails(
        formatMatchSummary(t, match, club.id),
        variant === 'logo' && formatShortDate(match.startAt),
        isClubNamed && t('cricket.forClub', { club: club.name }),
      )}
      trailing={match.result && <OutcomeMark outcome={outcome} />}
      hasChevron
      onPress={() => navigation.navigate(Routes.MATCH_DETAIL, { matchId: match.id })}
    />
  );
}
