"""Recomputes all that is derived from completed matches: records, trust scores and rankings."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import Club, MatchOutcome
from tappa.leaderboards.models import RECENT_PERIOD_DURATION
from tappa.matches.club_records import RECENT_FORM_LENGTH, ClubRecord, get_club_records
from tappa.matches.models import StandingsExpiry
from tappa.matches.rankings import refresh_club_rankings, refresh_player_rankings
from tappa.trust_score.formula import PARTICIPATION_WINDOW, calculate_trust_score

INSERT_EXPIRY = insert(StandingsExpiry)
UPSERT_EXPIRY = INSERT_EXPIRY.on_conflict_do_update(
    index_elements=["club_id"], set_={"expires_at": INSERT_EXPIRY.excluded.expires_at}
)


async def refresh_standings(session: AsyncSession, clubs: Sequence[Club], now: datetime) -> None:
    records = await refresh_club_standings(session, clubs, now)
    await refresh_player_rankings(session, records.keys(), now)
    expiries = [
        {"club_id": club_id, "expires_at": _find_expiry_time(record, now)}
        for club_id, record in records.items()
    ]
    await session.exec(UPSERT_EXPIRY, params=expiries)


async def refresh_club_standings(
    session: AsyncSession, clubs: Sequence[Club], now: datetime
) -> dict[UUID, ClubRecord]:
    """Recompute the clubs but not their players, whom a no-show does not affect."""
    records = await get_club_records(session, [club.id for club in clubs])
    for club in clubs:
        _update_club(club, records[club.id], now)
    await refresh_club_rankings(session, records.keys(), now)
    return records


async def list_expired_club_ids(session: AsyncSession, now: datetime) -> Sequence[UUID]:
    statement = select(StandingsExpiry.club_id).where(col(StandingsExpiry.expires_at) <= now)
    return (await session.exec(statement)).all()


async def refresh_expired_club(session: AsyncSession, club_id: UUID, now: datetime) -> None:
    expiry = await session.get_one(StandingsExpiry, club_id)
    if expiry.expires_at and expiry.expires_at <= now:
        await refresh_standings(session, [await session.get_one(Club, club_id)], now)


def _update_club(club: Club, record: ClubRecord, now: datetime) -> None:
    outcomes = record.outcomes
    club.wins = outcomes.count(MatchOutcome.WIN)
    club.losses = outcomes.count(MatchOutcome.LOSS)
    club.draws = outcomes.count(MatchOutcome.DRAW)
    club.recent_form = outcomes[:RECENT_FORM_LENGTH]
    if outcomes:
        club.trust_score = calculate_trust_score(record.build_trust_inputs(now))


def _find_expiry_time(record: ClubRecord, now: datetime) -> datetime | None:
    exit_times = [
        match.start_at + window
        for match in record.matches
        for window in (RECENT_PERIOD_DURATION, PARTICIPATION_WINDOW)
    ]
    return min((exit_time for exit_time in exit_times if exit_time > now), default=None)
