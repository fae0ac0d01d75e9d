"""The matches that wait for a captain's answer."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import select_captained_club_ids
from tappa.core.pagination import MAX_PAGE_SIZE
from tappa.core.schemas import Schema
from tappa.core.statements import USER_ID, build_any_of
from tappa.matches.actions import MatchAction, list_match_actions
from tappa.matches.filters import IS_NOT_FINAL, OLDEST_FIRST, build_club_filter
from tappa.matches.models import ProposalKind
from tappa.matches.participants import Participant, get_participants_by_match_id
from tappa.matches.state import SELECT_MATCH_STATES, MatchState, list_match_states
from tappa.matches.summaries import MatchSummary

SELECT_CAPTAINED_MATCH_STATES = (
    SELECT_MATCH_STATES.where(IS_NOT_FINAL)
    .where(build_club_filter(build_any_of(select_captained_club_ids(USER_ID))))
    .order_by(*OLDEST_FIRST)
    .limit(MAX_PAGE_SIZE)
)


class MatchTaskKind(StrEnum):
    SUBMIT_RESULT = "submit_result"
    CONFIRM_RESULT = "confirm_result"
    REVIEW_DISPUTE = "review_dispute"
    ANSWER_NO_SHOW_CLAIM = "answer_no_show_claim"
    ANSWER_CALL_OFF = "answer_call_off"
    ANSWER_RESCHEDULE = "answer_reschedule"


PROPOSAL_TASK_KINDS = {
    ProposalKind.CALL_OFF: MatchTaskKind.ANSWER_CALL_OFF,
    ProposalKind.RESCHEDULE: MatchTaskKind.ANSWER_RESCHEDULE,
}


class MatchTask(Schema):
    kind: MatchTaskKind
    match: MatchSummary
    club_id: UUID = Field(description="The user's side.")


async def list_match_tasks(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[MatchTask]:
    states = await list_match_states(session, SELECT_CAPTAINED_MATCH_STATES, {"user_id": user_id})
    participants = await get_participants_by_match_id(
        session, user_id=user_id, match_ids=[state.match.id for state in states]
    )
    tasks = []
    for state in states:
        participant = participants.get(state.match.id)
        if participant and (kind := _find_task_kind(state, participant, now)):
            tasks.append(MatchTask(kind=kind, match=state.summary, club_id=participant.club_id))
    return tasks


def _find_task_kind(
    state: MatchState, participant: Participant, now: datetime
) -> MatchTaskKind | None:
    actions = list_match_actions(state, participant, now)
    if MatchAction.DENY_NO_SHOW in actions:
        return MatchTaskKind.ANSWER_NO_SHOW_CLAIM
    if state.pending_proposal and MatchAction.ACCEPT_PROPOSAL in actions:
        return PROPOSAL_TASK_KINDS[state.pending_proposal.kind]
    if state.no_show_claim or MatchAction.SUBMIT_RESULT not in actions:
        return None
    if state.has_both_submissions:
        return MatchTaskKind.REVIEW_DISPUTE
    if participant.club_id in state.submissions:
        return None
    return MatchTaskKind.CONFIRM_RESULT if state.submissions else MatchTaskKind.SUBMIT_RESULT
