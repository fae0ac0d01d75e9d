"""Loads a match for a write, and authorizes the write."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.errors import ForbiddenError
from tappa.matches.actions import MatchAction, list_match_actions
from tappa.matches.errors import ActingForBothClubsError, MatchActionUnavailableError
from tappa.matches.models import MatchCaptain
from tappa.matches.participants import Participant, list_participants
from tappa.matches.state import MatchState, get_match_state
from tappa.matches.transitions import apply_due_transitions


@dataclass(frozen=True)
class MatchActor:
    """The user behind a request, and the match and club that the request names."""

    match_id: UUID
    club_id: UUID
    user_id: UUID


async def load_as_member(
    session: AsyncSession, actor: MatchActor, now: datetime
) -> tuple[MatchState, Participant]:
    state = await get_match_state(session, actor.match_id)
    await apply_due_transitions(session, state, now)
    participants = await list_participants(
        session, user_id=actor.user_id, match_ids=[actor.match_id]
    )
    for participant in participants:
        if participant.club_id == actor.club_id:
            return state, participant
    raise ForbiddenError(f"club_id={actor.club_id} is not the user's club in this match")


async def load_as_captain(
    session: AsyncSession, actor: MatchActor, now: datetime
) -> tuple[MatchState, Participant]:
    """Also binds the user to `actor.club_id` for the rest of the match."""
    state, participant = await load_as_member(session, actor, now)
    if participant.has_acted_for_opponent:
        raise ActingForBothClubsError(f"user_id={actor.user_id} has acted for the other club")
    if not participant.is_captain:
        raise ForbiddenError(f"user_id={actor.user_id} is not a captain of club_id={actor.club_id}")

    if participant.captaincy is None:
        session.add(
            MatchCaptain(match_id=actor.match_id, user_id=actor.user_id, club_id=actor.club_id)
        )
    return state, participant


def require_match_action(
    state: MatchState, participant: Participant, action: MatchAction, now: datetime
) -> None:
    if action not in list_match_actions(state, participant, now):
        raise MatchActionUnavailableError(
            f"action={action} is unavailable for match_id={state.match.id}, "
            f"status={state.match.status}"
        )
