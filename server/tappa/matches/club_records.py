"""A club's completed matches and no-shows, read from the source rows."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel import and_, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import MatchOutcome
from tappa.core.schemas import Schema
from tappa.core.statements import CLUB_ID
from tappa.matches.filters import IS_COMPLETED, IS_NO_SHOW, NEWEST_FIRST, build_club_filter
from tappa.matches.models import Match, MatchSubmission
from tappa.matches.results import get_outcome
from tappa.matches.statuses import MatchStatus
from tappa.trust_score.formula import (
    MAX_POINTS,
    PARTICIPATION_WINDOW,
    TrustInputs,
    calculate_trust_points,
)

RECENT_FORM_LENGTH = 5

IS_OPPONENT_SUBMISSION = and_(
    MatchSubmission.match_id == Match.id, MatchSubmission.club_id != CLUB_ID
)
IS_OWN_NO_SHOW = and_(IS_NO_SHOW, Match.cancelled_by_club_id == CLUB_ID)
SELECT_RATED_MATCHES = (
    select(Match, MatchSubmission.opponent_sportsmanship)
    .outerjoin(MatchSubmission, IS_OPPONENT_SUBMISSION)
    .where(build_club_filter(CLUB_ID), or_(IS_COMPLETED, IS_OWN_NO_SHOW))
    .order_by(*NEWEST_FIRST)
)


class TrustPoints(Schema):
    points: float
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


@dataclass(frozen=True)
class ClubRecord:
    # Newest first.
    matches: list[PlayedMatch]
    no_show_count: int

    @property
    def outcomes(self) -> list[MatchOutcome]:
        return [match.outcome for match in self.matches]

    def list_outcomes_after(self, cutoff: datetime) -> list[MatchOutcome]:
        return [match.outcome for match in self.matches if match.start_at > cutoff]

    def build_trust_inputs(self, now: datetime) -> TrustInputs:
        return TrustInputs(
            match_count=len(self.matches),
            recent_match_count=len(self.list_outcomes_after(now - PARTICIPATION_WINDOW)),
            win_count=self.outcomes.count(MatchOutcome.WIN),
            draw_count=self.outcomes.count(MatchOutcome.DRAW),
            no_show_count=self.no_show_count,
            ratings=tuple(match.received_rating for match in self.matches if match.received_rating),
        )


async def get_club_record(session: AsyncSession, club_id: UUID) -> ClubRecord:
    rows = (await session.exec(SELECT_RATED_MATCHES, params={"club_id": club_id})).all()
    played_matches = [
        PlayedMatch(
            start_at=match.start_at,
            opponent_id=match.get_opponent_id(club_id),
            outcome=get_outcome(match.winner_club_id, club_id),
            received_rating=rating,
        )
        for match, rating in rows
        if match.status == MatchStatus.COMPLETED
    ]
    return ClubRecord(played_matches, no_show_count=len(rows) - len(played_matches))


async def get_trust_breakdown(
    session: AsyncSession, club_id: UUID, now: datetime
) -> TrustBreakdown | None:
    """Return None before the club's first completed match."""
    record = await get_club_record(session, club_id)
    if not record.matches:
        return None

    components = {
        component.value: TrustPoints(points=float(points), max_points=MAX_POINTS[component])
        for component, points in calculate_trust_points(record.build_trust_inputs(now)).items()
    }
    return TrustBreakdown(
        **components,
        opponent_count=len({match.opponent_id for match in record.matches}),
        no_show_count=record.no_show_count,
    )
