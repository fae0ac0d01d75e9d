"""What a participant may do in a match. Services and responses share these rules."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from tappa.matches.models import Match, MatchProposal, ProposalKind
from tappa.matches.participants import Participant
from tappa.matches.state import MatchState
from tappa.matches.statuses import MatchStatus
from tappa.matches.summaries import MatchSummary

NO_SHOW_GRACE_PERIOD = timedelta(minutes=30)
PHONE_SHARING_RETENTION = timedelta(hours=48)


class MatchAction(StrEnum):
    ANSWER_AVAILABILITY = "answer_availability"
    MARK_AVAILABILITY = "mark_availability"
    REMIND_SQUAD = "remind_squad"
    CANCEL = "cancel"
    SUBMIT_RESULT = "submit_result"
    CLAIM_NO_SHOW = "claim_no_show"
    WITHDRAW_NO_SHOW_CLAIM = "withdraw_no_show_claim"
    ADMIT_NO_SHOW = "admit_no_show"
    DENY_NO_SHOW = "deny_no_show"
    PROPOSE_CALL_OFF = "propose_call_off"
    PROPOSE_RESCHEDULE = "propose_reschedule"
    ACCEPT_PROPOSAL = "accept_proposal"
    DECLINE_PROPOSAL = "decline_proposal"
    WITHDRAW_PROPOSAL = "withdraw_proposal"
    SHARE_PHONE = "share_phone"
    REMATCH = "rematch"


Conditions = dict[MatchAction, bool]


def list_match_actions(
    state: MatchState, participant: Participant, now: datetime
) -> list[MatchAction]:
    match, club_id = state.match, participant.club_id
    conditions = {MatchAction.ANSWER_AVAILABILITY: can_answer_availability(match, participant, now)}
    if participant.is_captain:
        conditions[MatchAction.SHARE_PHONE] = is_phone_sharing_open(match, now)
        conditions[MatchAction.REMATCH] = match.is_final
    if participant.is_captain and not match.is_final:
        conditions |= _evaluate_timed_conditions(match, now)
        conditions |= _evaluate_no_show_conditions(state, club_id, now)
        conditions |= _evaluate_proposal_conditions(state, club_id, now)
    return [action for action in MatchAction if conditions.get(action)]


def can_answer_availability(
    match: Match | MatchSummary, participant: Participant, now: datetime
) -> bool:
    if participant.is_available_to_opponent:
        return False
    appearance = participant.own_appearance
    is_marked = appearance is not None and appearance.is_marked_by_captain
    is_upcoming = match.status == MatchStatus.SCHEDULED and now < match.start_at
    return is_upcoming and (participant.is_captain or not is_marked)


def is_phone_sharing_open(match: Match, now: datetime) -> bool:
    if match.status == MatchStatus.CANCELLED:
        return False
    return match.finalized_at is None or now < match.finalized_at + PHONE_SHARING_RETENTION


def _evaluate_timed_conditions(match: Match, now: datetime) -> Conditions:
    is_before_start = now < match.start_at
    return {
        MatchAction.MARK_AVAILABILITY: is_before_start,
        MatchAction.REMIND_SQUAD: is_before_start,
        MatchAction.CANCEL: is_before_start,
        MatchAction.SUBMIT_RESULT: now >= match.result_due_at,
    }


def _evaluate_no_show_conditions(state: MatchState, club_id: UUID, now: datetime) -> Conditions:
    claim = state.no_show_claim
    if claim is None:
        is_opponent_overdue = now >= state.match.start_at + NO_SHOW_GRACE_PERIOD
        return {MatchAction.CLAIM_NO_SHOW: is_opponent_overdue and club_id not in state.submissions}
    if claim.club_id == club_id:
        return {MatchAction.WITHDRAW_NO_SHOW_CLAIM: state.match.status != MatchStatus.DISPUTED}
    return {MatchAction.ADMIT_NO_SHOW: True, MatchAction.DENY_NO_SHOW: not claim.is_denied}


def _evaluate_proposal_conditions(state: MatchState, club_id: UUID, now: datetime) -> Conditions:
    proposal = state.pending_proposal
    if proposal is None:
        return {
            MatchAction.PROPOSE_CALL_OFF: True,
            MatchAction.PROPOSE_RESCHEDULE: _can_reschedule(state),
        }
    if proposal.club_id == club_id:
        return {MatchAction.WITHDRAW_PROPOSAL: True}
    return {
        MatchAction.ACCEPT_PROPOSAL: _can_apply_proposal(state, proposal, now),
        MatchAction.DECLINE_PROPOSAL: True,
    }


def _can_reschedule(state: MatchState) -> bool:
    return not state.submissions and state.no_show_claim is None


def _can_apply_proposal(state: MatchState, proposal: MatchProposal, now: datetime) -> bool:
    if proposal.kind == ProposalKind.CALL_OFF:
        return True
    keeps_start_time = proposal.start_at == state.match.start_at
    return _can_reschedule(state) and (keeps_start_time or now < proposal.start_at)
