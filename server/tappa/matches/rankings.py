"""Recomputes the leaderboard rows of clubs and their players, for every period at once."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import CTE, DateTime, Float, any_, bindparam, cast, literal, select, union_all
from sqlmodel import and_, col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import Club
from tappa.core.statements import CLUB_IDS, SqlUuid, build_any_of
from tappa.leaderboards.club_rankings import build_club_replacement
from tappa.leaderboards.models import LeaderboardPeriod
from tappa.leaderboards.player_rankings import build_player_replacement
from tappa.matches.filters import IS_COMPLETED, build_club_filter
from tappa.matches.models import Appearance, Match

# Takes one parameter per period, which is named after it and holds its cutoff.
PERIODS = union_all(
    *(
        select(
            literal(period.value).label("period"),
            bindparam(period.value, type_=DateTime(timezone=True)).label("cutoff"),
        )
        for period in LeaderboardPeriod
    )
).subquery()
IS_IN_PERIOD = and_(IS_COMPLETED, col(Match.start_at) > PERIODS.c.cutoff)


def _select_club_totals(club_id: SqlUuid) -> CTE:
    wins = func.count().filter(col(Match.winner_club_id) == Club.id)
    win_share = cast(wins, Float[float]) / cast(func.count(), Float[float])
    return (
        select(
            col(Club.id).label("club_id"),
            PERIODS.c.period,
            func.array_agg(Match.id).label("match_ids"),
            wins.label("wins"),
            win_share.label("win_share"),
        )
        .join_from(Club, Match, build_club_filter(col(Club.id)))
        .join(PERIODS, IS_IN_PERIOD)
        .where(col(Club.id) == club_id)
        .group_by(col(Club.id), PERIODS.c.period)
        .cte()
        # PostgreSQL may otherwise calculate a club's totals again for each of its players.
        .prefix_with("MATERIALIZED")
    )


ATTENDEES = (
    select(col(Appearance.user_id))
    .where(col(Appearance.club_id) == any_(CLUB_IDS), col(Appearance.attended))
    .distinct()
    .cte()
)
ANY_ATTENDEE_ID = build_any_of(select(ATTENDEES.c.user_id))
ATTENDANCE = (
    select(col(Appearance.user_id), col(Appearance.club_id), col(Appearance.match_id))
    .where(col(Appearance.user_id) == ANY_ATTENDEE_ID, col(Appearance.attended))
    .cte()
)
ATTENDED_CLUBS = _select_club_totals(build_any_of(select(ATTENDANCE.c.club_id).distinct()))
IS_ATTENDED_IN_PERIOD = and_(
    ATTENDANCE.c.club_id == ATTENDED_CLUBS.c.club_id,
    ATTENDANCE.c.match_id == any_(ATTENDED_CLUBS.c.match_ids),
)
PLAYER_TOTALS = (
    select(
        ATTENDANCE.c.user_id,
        ATTENDED_CLUBS.c.period,
        func.count().label("match_count"),
        func.max(ATTENDED_CLUBS.c.win_share).label("win_share"),
    )
    .join_from(ATTENDANCE, ATTENDED_CLUBS, IS_ATTENDED_IN_PERIOD)
    .group_by(ATTENDANCE.c.user_id, ATTENDED_CLUBS.c.period)
    .subquery()
)

REPLACE_CLUB_RANKINGS = build_club_replacement(any_(CLUB_IDS), _select_club_totals(any_(CLUB_IDS)))
REPLACE_PLAYER_RANKINGS = build_player_replacement(ANY_ATTENDEE_ID, PLAYER_TOTALS)


async def refresh_club_rankings(
    session: AsyncSession, club_ids: Collection[UUID], now: datetime
) -> None:
    await session.exec(REPLACE_CLUB_RANKINGS, params=_build_parameters(club_ids, now))


async def refresh_player_rankings(
    session: AsyncSession, club_ids: Collection[UUID], now: datetime
) -> None:
    """Recompute all who have played for `club_ids`: a club's win share is part of their score."""
    await session.exec(REPLACE_PLAYER_RANKINGS, params=_build_parameters(club_ids, now))


def _build_parameters(club_ids: Collection[UUID], now: datetime) -> dict[str, object]:
    cutoffs = {period.value: period.get_cutoff(now) for period in LeaderboardPeriod}
    return {"club_ids": list(club_ids), **cutoffs}
