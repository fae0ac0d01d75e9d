import { useEffect, useState } from 'react';

import { Celebration } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { usePreferences } from '../../../hooks/usePreferences';
import { countCalendarDays } from '../../../utils/dates';

const RECENT_WIN_DAYS = 7;
// More wins than a player's clubs have in RECENT_WIN_DAYS.
const MAX_STORED_MATCH_COUNT = 30;

function isRecentOwnWin({ ownSide, result, startAt }, now) {
  const isOwnWin = ownSide !== null && result?.winnerClubId === ownSide.clubId;
  return isOwnWin && countCalendarDays(startAt, now) <= RECENT_WIN_DAYS;
}

export function MatchCelebration({ match, isNewlyAccepted }) {
  const now = useCurrentTime();

  if (isNewlyAccepted) {
    return <Celebration />;
  }
  return isRecentOwnWin(match, now) && <WinCelebration key={match.id} matchId={match.id} />;
}

function WinCelebration({ matchId }) {
  const { celebratedMatchIds, updatePreferences } = usePreferences();
  const isCelebrated = celebratedMatchIds.includes(matchId);
  const [isFirstView] = useState(!isCelebrated);

  useEffect(() => {
    if (!isCelebrated) {
      updatePreferences({
        celebratedMatchIds: [matchId, ...celebratedMatchIds].slice(0, MAX_STORED_MATCH_COUNT),
      });
    }
  }, [celebratedMatchIds, isCelebrated, matchId, updatePreferences]);

  return isFirstView && <Celebration />;
}
