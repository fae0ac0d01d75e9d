from uuid import UUID

from pydantic import Field
from sqlmodel import and_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import MatchOutcome
from tappa.core.schemas import Schema
from tappa.matches.club_records import RECENT_FORM_LENGTH
from tappa.matches.filters import IS_COMPLETED, NEWEST_FIRST
from tappa.matches.models import Appearance, Match, MatchSubmission
from tappa.matches.results import get_outcome


class PlayerStats(Schema):
    match_count: int
    wins: int
    win_rate: float | None = Field(description="From 0 to 1. Null before the first match.")
    attendance_rate: float | None = Field(
        description="The share attended of the matches for which the player was available."
    )
    recent_form: list[MatchOutcome] = Field(description="Newest first.")


async def get_player_stats(session: AsyncSession, player_id: UUID) -> PlayerStats:
    # Without a submission from the player's club, attendance was never recorded.
    has_attendance = and_(
        MatchSubmission.match_id == Match.id, MatchSubmission.club_id == Appearance.club_id
    )
    statement = (
        select(Appearance, Match.winner_club_id)
        .join(Match)
        .join(MatchSubmission, has_attendance)
        .where(Appearance.user_id == player_id, IS_COMPLETED)
        .order_by(*NEWEST_FIRST)
    )
    rows = (await session.exec(statement)).all()
    outcomes = [
        get_outcome(winner_club_id, appearance.club_id)
        for appearance, winner_club_id in rows
        if appearance.attended
    ]
    attendance = [appearance.attended for appearance, _ in rows if appearance.available]
    wins = outcomes.count(MatchOutcome.WIN)
    return PlayerStats(
        match_count=len(outcomes),
        wins=wins,
        win_rate=wins / len(outcomes) if outcomes else None,
        attendance_rate=attendance.count(True) / len(attendance) if attendance else None,
        recent_form=outcomes[:RECENT_FORM_LENGTH],
    )
