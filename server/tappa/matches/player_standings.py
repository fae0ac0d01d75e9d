from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Float, Integer, ScalarSelect, SQLColumnExpression, cast
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tappa.leaderboards.models import LeaderboardPeriod, PlayerRanking
from tappa.leaderboards.player_rankings import replace_player_rankings
from tappa.matches.filters import IS_COMPLETED, build_club_filter
from tappa.matches.models import Appearance, Match
from tappa.places.models import Place
from tappa.users.models import User


async def refresh_player_standings(
    session: AsyncSession, club_ids: Sequence[UUID], now: datetime
) -> None:
    """Rank again everyone who has played for `club_ids`, because a club's win share is theirs."""
    statement = select(Appearance.user_id).where(
        col(Appearance.club_id).in_(club_ids), col(Appearance.attended)
    )
    user_ids = (await session.exec(statement.distinct())).all()
    rankings = []
    for period in LeaderboardPeriod:
        totals = await session.exec(_select_player_totals(user_ids, period.get_cutoff(now)))
        rankings += [
            PlayerRanking(
                user_id=user_id,
                period=period,
                match_count=match_count,
                win_share=win_share,
                locality_id=locality_id,
                city_key=city_key,
            )
            for user_id, locality_id, city_key, match_count, win_share in totals
        ]
    await replace_player_rankings(session, user_ids, rankings)


def _select_player_totals(
    user_ids: Sequence[UUID], cutoff: datetime
) -> Select[UUID, int, str, int, float]:
    club_totals = (
        select(Appearance.user_id, Appearance.club_id, func.count().label("match_count"))
        .join(Match)
        .where(col(Appearance.user_id).in_(user_ids), col(Appearance.attended))
        .where(IS_COMPLETED, Match.start_at > cutoff)
        .group_by(col(Appearance.user_id), col(Appearance.club_id))
        .subquery()
    )
    player_columns = (club_totals.c.user_id, col(User.locality_id), col(Place.city_key))
    match_count = cast(func.sum(club_totals.c.match_count), Integer)
    win_share = func.max(_select_win_share(club_totals.c.club_id, cutoff))
    return (
        Select[UUID, int, str, int, float](*player_columns, match_count, win_share)
        .join(User, col(User.id) == club_totals.c.user_id)
        # A deleted user has no locality, and therefore no row.
        .join(Place, col(Place.id) == User.locality_id)
        .group_by(*player_columns)
    )


def _select_win_share(club_id: SQLColumnExpression[UUID], cutoff: datetime) -> ScalarSelect[float]:
    win_count = func.count().filter(col(Match.winner_club_id) == club_id)
    return (
        select(cast(win_count, Float[float]) / cast(func.count(), Float[float]))
        .where(build_club_filter([club_id]), IS_COMPLETED, Match.start_at > cutoff)
        .scalar_subquery()
    )
