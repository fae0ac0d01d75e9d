import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeferredRefetch } from '../../hooks/useDeferredRefetch';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearchCenter } from '../../hooks/useSearchCenter';
import { api, LeaderboardScope } from '../../services/api';
import { buildClubEntry, buildPlayerEntry } from './entries';

export const LeaderboardSegment = Object.freeze({ CLUBS: 'clubs', PLAYERS: 'players' });

// A row keeps its entry object when a page is appended, so the list does not render it again.
const SEGMENT_SOURCES = {
  [LeaderboardSegment.CLUBS]: {
    endpoint: api.endpoints.getClubLeaderboard,
    buildEntry: weakMapMemoize(buildClubEntry),
  },
  [LeaderboardSegment.PLAYERS]: {
    endpoint: api.endpoints.getPlayerLeaderboard,
    buildEntry: weakMapMemoize(buildPlayerEntry),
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
