import { Celebration } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { countCalendarDays } from '../../../utils/dates';

const RECENT_WIN_DAYS = 7;

function isRecentOwnWin({ ownSide, result, startAt }, now) {
  const isOwnWin = ownSide !== null && result?.winnerClubId === ownSide.clubId;
  return isOwnWin && countCalendarDays(startAt, now) <= RECENT_WIN_DAYS;
}

export function MatchCelebration({ match, isNewlyAccepted }) {
  const now = useCurrentTime();

  return isNewlyAccepted || isRecentOwnWin(match, now) ? <Celebration /> : null;
}
