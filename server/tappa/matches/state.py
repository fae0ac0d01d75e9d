from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tappa.core.errors import NotFoundError
from tappa.matches.models import (
    Match,
    MatchProposal,
    MatchSubmission,
    NoShowClaim,
    ProposalStatus,
)
from tappa.matches.results import ResultField, SubmittedResult
from tappa.matches.statuses import DisputeReason, MatchStatus


@dataclass
class MatchState:
    """A match with the rows on which its rules depend. `submissions` is keyed by club id."""

    match: Match
    no_show_claim: NoShowClaim | None = None
    pending_proposal: MatchProposal | None = None
    submissions: dict[UUID, MatchSubmission] = field(default_factory=dict)

    @property
    def has_both_submissions(self) -> bool:
        return all(club_id in self.submissions for club_id in self.match.club_ids)

    @property
    def submitted_results(self) -> list[SubmittedResult]:
        return [
            SubmittedResult.model_validate(self.submissions[club_id])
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


def select_match_states() -> Select[Match, NoShowClaim, MatchProposal]:
    is_pending_proposal = and_(
        MatchProposal.match_id == Match.id, MatchProposal.status == ProposalStatus.PENDING
    )
    return (
        select(Match, NoShowClaim, MatchProposal)
        .select_from(Match)
        .outerjoin(NoShowClaim)
        .outerjoin(MatchProposal, is_pending_proposal)
    )


async def list_match_states(
    session: AsyncSession, statement: Select[Match, NoShowClaim, MatchProposal]
) -> list[MatchState]:
    """Run a refinement of `select_match_states()`."""
    states = {
        match.id: MatchState(match, no_show_claim, proposal)
        for match, no_show_claim, proposal in await session.exec(statement)
    }
    submissions = select(MatchSubmission).where(col(MatchSubmission.match_id).in_(list(states)))
    for submission in await session.exec(submissions):
        states[submission.match_id].submissions[submission.club_id] = submission
    return list(states.values())


async def get_match_state(session: AsyncSession, match_id: UUID) -> MatchState:
    states = await list_match_states(session, select_match_states().where(Match.id == match_id))
    if not states:
        raise NotFoundError("match_id does not exist")
    return states[0]
