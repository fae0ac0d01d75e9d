from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import all_
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.statements import CLUB_ID, MATCH_ID, USER_IDS
from tappa.matches.access import MatchActor, get_captain_access
from tappa.matches.actions import MatchAction
from tappa.matches.errors import WinnerNotInMatchError
from tappa.matches.finalization import complete_match
from tappa.matches.models import Appearance, Match, MatchSubmission
from tappa.matches.notifications import notify_opposing_captains, publish_match_change
from tappa.matches.results import MatchResult
from tappa.matches.schemas import SubmissionRequest
from tappa.matches.squads import get_or_create_appearance, get_squad
from tappa.matches.state import MatchState
from tappa.matches.statuses import MatchEndReason, MatchStatus
from tappa.matches.transitions import open_dispute, schedule_next_transition
from tappa.notifications.models import NotificationType

# A player who was available and then left the club must not count as absent.
DELETE_APPEARANCES_OUTSIDE_SQUAD = (
    delete(Appearance)
    .where(col(Appearance.match_id) == MATCH_ID, col(Appearance.club_id) == CLUB_ID)
    .where(col(Appearance.user_id) != all_(USER_IDS))
    .execution_options(synchronize_session=False)
)


async def submit_result(
    session: AsyncSession, *, actor: MatchActor, request: SubmissionRequest, now: datetime
) -> None:
    """Store or correct a club's submission. Repeating it after completion changes nothing."""
    access = await get_captain_access(session, actor, now)
    is_same_result = _is_same_result(access.state.submissions.get(actor.club_id), request)
    if is_same_result and access.match.status == MatchStatus.COMPLETED:
        return
    access.require_action(MatchAction.SUBMIT_RESULT, now)
    if request.winner_club_id not in (None, *access.match.club_ids):
        raise WinnerNotInMatchError(f"winner_club_id={request.winner_club_id} is not in the match")

    await _record_attendance(session, access.match, actor.club_id, request.attended_user_ids)
    await _save_submission(session, access.state, actor, request, now)
    if is_same_result:
        await publish_match_change(session, access.match)
    else:
        await _contradict_no_show_claim(session, access.state, actor.club_id)
        await _reconcile_submissions(session, access.state, actor, now)


def _is_same_result(submission: MatchSubmission | None, result: MatchResult) -> bool:
    if submission is None:
        return False
    return not MatchResult.model_validate(submission).list_differing_fields(result)


async def _record_attendance(
    session: AsyncSession, match: Match, club_id: UUID, attended_user_ids: Collection[UUID]
) -> None:
    squad = await get_squad(session, match, club_id)
    squad.require_players(attended_user_ids)
    parameters = {"match_id": match.id, "club_id": club_id, "user_ids": squad.player_ids}
    await session.exec(DELETE_APPEARANCES_OUTSIDE_SQUAD, params=parameters)

    for appearance in squad.appearances.values():
        appearance.attended = False
    for user_id in set(attended_user_ids):
        get_or_create_appearance(session, squad, user_id).attended = True


async def _save_submission(
    session: AsyncSession,
    state: MatchState,
    actor: MatchActor,
    request: SubmissionRequest,
    now: datetime,
) -> None:
    previous_submission = state.submissions.get(actor.club_id)
    submission = MatchSubmission(
        **request.model_dump(by_alias=False, exclude={"attended_user_ids"}),
        match_id=actor.match_id,
        club_id=actor.club_id,
        submitted_by=actor.user_id,
        submitted_at=previous_submission.submitted_at if previous_submission else now,
    )
    if previous_submission:
        previous_submission.sqlmodel_update(submission)
    else:
        session.add(submission)
        state.submissions[actor.club_id] = submission


async def _contradict_no_show_claim(
    session: AsyncSession, state: MatchState, club_id: UUID
) -> None:
    """A result says that the match was played: it withdraws an own claim and denies the other's."""
    claim = state.no_show_claim
    if claim is None:
        return
    if claim.club_id == club_id:
        await session.delete(claim)
        state.no_show_claim = None
    else:
        claim.is_denied = True


async def _reconcile_submissions(
    session: AsyncSession, state: MatchState, actor: MatchActor, now: datetime
) -> None:
    if state.differing_fields or state.no_show_claim:
        await open_dispute(session, state, disputed_at=now, actor_id=actor.user_id, now=now)
    elif state.has_both_submissions:
        await complete_match(
            session,
            state,
            MatchEndReason.RESULT_AGREED,
            submission=state.submissions[actor.club_id],
            actor_id=actor.user_id,
            now=now,
        )
    else:
        schedule_next_transition(state)
        await notify_opposing_captains(
            session,
            state.match,
            NotificationType.MATCH_RESULT_SUBMITTED,
            acting_club_id=actor.club_id,
            now=now,
        )
