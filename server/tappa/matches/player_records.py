from uuid import UUID

from pydantic import Field
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import MatchOutcome
from tappa.core.schemas import Schema
from tappa.core.statements import PLAYER_ID
from tappa.matches.club_records import RECENT_FORM_LENGTH
from tappa.matches.filters import IS_COMPLETED, NEWEST_FIRST
from tappa.matches.models import Appearance, Match, MatchSubmission
from tappa.matches.results import get_outcome

IS_OWN_SUBMISSION = and_(
    MatchSubmission.match_id == Match.id, MatchSubmission.club_id == Appearance.club_id
)
# Without a submission from the player's club, `attended` is only a copy of `available`.
IS_ATTENDANCE_RECORDED = col(MatchSubmission.match_id).is_not(None)
SELECT_APPEARANCES = (
    select(Appearance, Match.winner_club_id, IS_ATTENDANCE_RECORDED)
    .join_from(Appearance, Match)
    .outerjoin(MatchSubmission, IS_OWN_SUBMISSION)
    .where(Appearance.user_id == PLAYER_ID, IS_COMPLETED)
    .order_by(*NEWEST_FIRST)
)


class PlayerStats(Schema):
    match_count: int
    wins: int
    win_rate: float | None = Field(description="From 0 to 1. Null before the first match.")
    attendance_rate: float | None = Field(
        description="The share attended of the matches for which the player was available."
    )
    recent_form: list[MatchOutcome] = Field(description="Newest first.")


async def get_player_stats(session: AsyncSession, player_id: UUID) -> PlayerStats:
    rows = (await session.exec(SELECT_APPEARANCES, params={"player_id": player_id})).all()
    outcomes = [
        get_outcome(winner_club_id, appearance.club_id)
        for appearance, winner_club_id, _ in rows
        if appearance.attended
    ]
    attendance = [
        appearance.attended
        for appearance, _, is_recorded in rows
        if is_recorded and appearance.available
    ]
    wins = outcomes.count(MatchOutcome.WIN)
    return PlayerStats(
        match_count=len(outcomes),
        wins=wins,
        win_rate=wins / len(outcomes) if outcomes else None,
        attendance_rate=attendance.count(True) / len(attendance) if attendance else None,
        recent_form=outcomes[:RECENT_FORM_LENGTH],
    )
