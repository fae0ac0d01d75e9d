import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeferredRefetch } from '../../hooks/useDeferredRefetch';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearchCenter } from '../../hooks/useSearchCenter';
import { api, LeaderboardScope } from '../../services/api';
import { buildClubEntry, buildPlayerEntry } from './entries';

export const LeaderboardSegment = Object.freeze({ CLUBS: 'clubs', PLAYERS: 'players' });

const SEGMENT_SOURCES = {
  [LeaderboardSegment.CLUBS]: {
    endpoint: api.endpoints.getClubLeaderboard,
    buildEntry: buildClubEntry,
  },
  [LeaderboardSegment.PLAYERS]: {
    endpoint: api.endpoints.getPlayerLeaderboard,
    buildEntry: buildPlayerEntry,
  },
};

/** Returns the paged `query`, its rows as `entries`, and the viewer's `ownEntry` when ranked. */
export function useLeaderboard({ segment, scope, period }) {
  const { t } = useTranslation();
  const { center } = useSearchCenter();
  const { endpoint, buildEntry } = SEGMENT_SOURCES[segment];
  const query = usePagedQuery(endpoint, {
    scope,
    period,
    ...(scope === LeaderboardScope.NEARBY && center),
  });
  const entries = useMemo(
    () => query.items.map(row => buildEntry(t, row)),
    [buildEntry, query.items, t],
  );
  const ownRow = query.firstPage?.ownRow;
  useDeferredRefetch('leaderboards');

  return { query, entries, ownEntry: ownRow && buildEntry(t, ownRow) };
}
