"""A club's completed matches and no-shows, read from the source rows."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_
from sqlmodel import and_, case, col, or_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tappa.clubs.models import Club, MatchOutcome
from tappa.core.schemas import Schema
from tappa.core.statements import CLUB_IDS
from tappa.matches.filters import IS_COMPLETED, IS_NO_SHOW, NEWEST_FIRST, build_club_filter
from tappa.matches.models import Match, MatchSubmission
from tappa.matches.results import get_outcome
from tappa.trust_score.formula import (
    MAX_POINTS,
    PARTICIPATION_WINDOW,
    TrustInputs,
    calculate_trust_points,
)

RECENT_FORM_LENGTH = 5

OPPONENT_ID = case(
    (col(Match.home_club_id) == Club.id, Match.away_club_id), else_=Match.home_club_id
)
IS_OPPONENT_SUBMISSION = and_(
    MatchSubmission.match_id == Match.id, MatchSubmission.club_id == OPPONENT_ID
)
IS_OWN_NO_SHOW = and_(IS_NO_SHOW, Match.cancelled_by_club_id == Club.id)
SELECT_RECORD_ROWS = (
    Select[UUID, bool, datetime, UUID, UUID | None, int | None](
        col(Club.id),
        IS_COMPLETED,
        col(Match.start_at),
        OPPONENT_ID,
        col(Match.winner_club_id),
        col(MatchSubmission.opponent_sportsmanship),
    )
    .join_from(Club, Match, build_club_filter(col(Club.id)))
    .outerjoin(MatchSubmission, IS_OPPONENT_SUBMISSION)
    .where(Club.id == any_(CLUB_IDS), or_(IS_COMPLETED, IS_OWN_NO_SHOW))
    .order_by(*NEWEST_FIRST)
)


class TrustPoints(Schema):
    points: int
    max_points: int


class TrustBreakdown(Schema):
    participation: TrustPoints
    attendance: TrustPoints
    sportsmanship: TrustPoints
    performance: TrustPoints
    opponent_count: int
    no_show_count: int


class PlayedMatch(NamedTuple):
    start_at: datetime
    opponent_id: UUID
    outcome: MatchOutcome
    # None when a moderator adopted the result and the opponent had submitted nothing.
    received_rating: int | None


@dataclass
class ClubRecord:
    # Newest first.
    matches: list[PlayedMatch] = field(default_factory=list)
    no_show_count: int = 0

    @property
    def outcomes(self) -> list[MatchOutcome]:
        return [match.outcome for match in self.matches]

    def build_trust_inputs(self, now: datetime) -> TrustInputs:
        cutoff = now - PARTICIPATION_WINDOW
        return TrustInputs(
            match_count=len(self.matches),
            recent_match_count=sum(match.start_at > cutoff for match in self.matches),
            win_count=self.outcomes.count(MatchOutcome.WIN),
            draw_count=self.outcomes.count(MatchOutcome.DRAW),
            no_show_count=self.no_show_count,
            ratings=tuple(match.received_rating for match in self.matches if match.received_rating),
        )


async def get_club_records(
    session: AsyncSession, club_ids: Sequence[UUID]
) -> dict[UUID, ClubRecord]:
    records = {club_id: ClubRecord() for club_id in club_ids}
    rows = await session.exec(SELECT_RECORD_ROWS, params={"club_ids": club_ids})
    for club_id, is_completed, start_at, opponent_id, winner_id, rating in rows:
        if is_completed:
            outcome = get_outcome(winner_id, club_id)
            records[club_id].matches.append(PlayedMatch(start_at, opponent_id, outcome, rating))
        else:
            records[club_id].no_show_count += 1
    return records


async def get_trust_breakdown(
    session: AsyncSession, club_id: UUID, now: datetime
) -> TrustBreakdown | None:
    """Return None before the club's first completed match."""
    record = (await get_club_records(session, [club_id]))[club_id]
    if not record.matches:
        return None

    components = {
        component.value: TrustPoints(points=points, max_points=MAX_POINTS[component])
        for component, points in calculate_trust_points(record.build_trust_inputs(now)).items()
    }
    return TrustBreakdown(
        **components,
        opponent_count=len({match.opponent_id for match in record.matches}),
        no_show_count=record.no_show_count,
    )
