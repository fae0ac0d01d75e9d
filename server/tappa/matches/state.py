from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import and_, col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tappa.clubs.models import Club
from tappa.core.errors import NotFoundError
from tappa.core.statements import MATCH_ID
from tappa.matches.models import Match, MatchProposal, MatchSubmission, NoShowClaim, ProposalStatus
from tappa.matches.results import ResultField, SubmittedResult
from tappa.matches.statuses import DisputeReason, MatchStatus
from tappa.matches.summaries import (
    AwayClub,
    HomeClub,
    MatchSummary,
    build_match_summary,
    convert_row,
    join_clubs,
)

StateSelect = Select[*tuple[Any, ...]]

HomeSubmission = aliased(MatchSubmission)
AwaySubmission = aliased(MatchSubmission)

IS_PENDING_PROPOSAL = and_(
    MatchProposal.match_id == Match.id, MatchProposal.status == ProposalStatus.PENDING
)
IS_HOME_SUBMISSION = and_(
    HomeSubmission.match_id == Match.id, HomeSubmission.club_id == Match.home_club_id
)
IS_AWAY_SUBMISSION = and_(
    AwaySubmission.match_id == Match.id, AwaySubmission.club_id == Match.away_club_id
)
STATE_ENTITIES = (
    Match,
    HomeClub,
    AwayClub,
    NoShowClaim,
    MatchProposal,
    HomeSubmission,
    AwaySubmission,
)


def select_match_states(*extra_columns: ColumnElement[Any]) -> StateSelect:
    return (
        join_clubs(StateSelect(*STATE_ENTITIES, *extra_columns))
        .outerjoin(NoShowClaim, col(NoShowClaim.match_id) == Match.id)
        .outerjoin(MatchProposal, IS_PENDING_PROPOSAL)
        .outerjoin(HomeSubmission, IS_HOME_SUBMISSION)
        .outerjoin(AwaySubmission, IS_AWAY_SUBMISSION)
    )


SELECT_MATCH_STATES = select_match_states()
SELECT_MATCH_STATE = SELECT_MATCH_STATES.where(Match.id == MATCH_ID)


@dataclass
class MatchState:
    """A match with the rows on which its rules depend. `submissions` is keyed by club id."""

    match: Match
    home_club: Club
    away_club: Club
    no_show_claim: NoShowClaim | None
    pending_proposal: MatchProposal | None
    submissions: dict[UUID, MatchSubmission]

    @property
    def clubs(self) -> tuple[Club, Club]:
        return self.home_club, self.away_club

    @property
    def summary(self) -> MatchSummary:
        return build_match_summary(self.match, *self.clubs)

    @property
    def has_both_submissions(self) -> bool:
        return all(club_id in self.submissions for club_id in self.match.club_ids)

    @property
    def submitted_results(self) -> list[SubmittedResult]:
        return [
            convert_row(SubmittedResult, self.submissions[club_id])
            for club_id in self.match.club_ids
            if club_id in self.submissions
        ]

    @property
    def differing_fields(self) -> list[ResultField]:
        if not self.has_both_submissions:
            return []
        home_result, away_result = self.submitted_results
        return home_result.list_differing_fields(away_result)

    @property
    def dispute_reason(self) -> DisputeReason | None:
        if self.match.status != MatchStatus.DISPUTED:
            return None
        if self.has_both_submissions:
            return DisputeReason.RESULTS_DIFFER
        if self.no_show_claim:
            return DisputeReason.NO_SHOW_CLAIMED
        return DisputeReason.RESULT_UNCONFIRMED


def build_match_state(row: Sequence[Any]) -> MatchState:
    """`row` holds the STATE_ENTITIES."""
    match, home_club, away_club, claim, proposal, *submissions = row
    submissions_by_club_id = {item.club_id: item for item in submissions if item}
    return MatchState(match, home_club, away_club, claim, proposal, submissions_by_club_id)


async def list_match_states(
    session: AsyncSession, statement: StateSelect, parameters: Mapping[str, object] | None = None
) -> list[MatchState]:
    """Run a refinement of SELECT_MATCH_STATES."""
    return [build_match_state(row) for row in await session.exec(statement, params=parameters)]


async def get_match_state(session: AsyncSession, match_id: UUID) -> MatchState:
    row = (await session.exec(SELECT_MATCH_STATE, params={"match_id": match_id})).first()
    if row is None:
        raise NotFoundError("match_id does not exist")
    return build_match_state(row)
