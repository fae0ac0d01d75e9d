from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Float, Text, any_, bindparam, cast
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import Club
from tappa.core.statements import CLUB_IDS, USER_IDS
from tappa.leaderboards.models import LeaderboardPeriod
from tappa.leaderboards.player_rankings import build_ranking_insertion, delete_player_rankings
from tappa.matches.filters import IS_COMPLETED, build_club_filter
from tappa.matches.models import Appearance, Match

IS_IN_PERIOD = and_(IS_COMPLETED, col(Match.start_at) > bindparam("cutoff"))

TOTALS_BY_CLUB = (
    select(Appearance.user_id, Appearance.club_id, func.count().label("match_count"))
    .join(Match)
    .where(Appearance.user_id == any_(USER_IDS), col(Appearance.attended), IS_IN_PERIOD)
    .group_by(col(Appearance.user_id), col(Appearance.club_id))
    .cte()
)
WIN_COUNT = func.count().filter(col(Match.winner_club_id) == Club.id)
WIN_SHARE = (
    select(cast(WIN_COUNT, Float[float]) / cast(func.count(), Float[float]))
    .where(build_club_filter(col(Club.id)), IS_IN_PERIOD)
    .scalar_subquery()
)
# Materialized, so that PostgreSQL calculates a club's share once and not for each of its players.
CLUB_WIN_SHARES = (
    select(Club.id, WIN_SHARE.label("win_share"))
    .where(col(Club.id).in_(select(TOTALS_BY_CLUB.c.club_id)))
    .cte()
    .prefix_with("MATERIALIZED")
)
PLAYER_TOTALS = (
    select(
        TOTALS_BY_CLUB.c.user_id,
        bindparam("period", type_=Text).label("period"),
        func.sum(TOTALS_BY_CLUB.c.match_count).label("match_count"),
        func.max(CLUB_WIN_SHARES.c.win_share).label("win_share"),
    )
    .join_from(TOTALS_BY_CLUB, CLUB_WIN_SHARES, CLUB_WIN_SHARES.c.id == TOTALS_BY_CLUB.c.club_id)
    .group_by(TOTALS_BY_CLUB.c.user_id)
    .subquery()
)
INSERT_RANKINGS = build_ranking_insertion(PLAYER_TOTALS)

SELECT_ATTENDEE_IDS = (
    select(Appearance.user_id)
    .where(Appearance.club_id == any_(CLUB_IDS), col(Appearance.attended))
    .distinct()
)


async def refresh_player_standings(
    session: AsyncSession, club_ids: Sequence[UUID], now: datetime
) -> None:
    """Recompute all who have played for `club_ids`: a club's win share is part of their score."""
    user_ids = (await session.exec(SELECT_ATTENDEE_IDS, params={"club_ids": club_ids})).all()
    await delete_player_rankings(session, user_ids)
    for period in LeaderboardPeriod:
        parameters = {
            "user_ids": user_ids,
            "period": period.value,
            "cutoff": period.get_cutoff(now),
        }
        await session.exec(INSERT_RANKINGS, params=parameters)
