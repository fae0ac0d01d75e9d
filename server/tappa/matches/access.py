"""Loads a match for a write, and authorizes the write."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.errors import ForbiddenError
from tappa.matches.actions import MatchAction, list_match_actions
from tappa.matches.errors import ActingForBothClubsError, MatchActionUnavailableError
from tappa.matches.models import Match, MatchCaptain
from tappa.matches.participants import Participant, list_participants
from tappa.matches.state import MatchState, get_match_state
from tappa.matches.transitions import apply_due_transitions


@dataclass(frozen=True)
class MatchActor:
    """The user behind a request, and the match and club that the request names."""

    match_id: UUID
    club_id: UUID
    user_id: UUID


@dataclass(frozen=True)
class MatchAccess:
    state: MatchState
    participant: Participant

    @property
    def match(self) -> Match:
        return self.state.match

    def require_action(self, action: MatchAction, now: datetime) -> None:
        if action not in list_match_actions(self.state, self.participant, now):
            raise MatchActionUnavailableError(
                f"action={action} is unavailable for match_id={self.match.id}, "
                f"status={self.match.status}"
            )


async def get_member_access(session: AsyncSession, actor: MatchActor, now: datetime) -> MatchAccess:
    """Also applies the match's due transitions."""
    state = await get_match_state(session, actor.match_id)
    await apply_due_transitions(session, state, now)

    participants = await list_participants(
        session, user_id=actor.user_id, match_ids=[actor.match_id]
    )
    for participant in participants:
        if participant.club_id == actor.club_id:
            return MatchAccess(state, participant)
    raise ForbiddenError(f"club_id={actor.club_id} is not the user's club in this match")


async def get_captain_access(
    session: AsyncSession, actor: MatchActor, now: datetime
) -> MatchAccess:
    """Also binds the user to `actor.club_id` for the rest of the match."""
    access = await get_member_access(session, actor, now)
    if access.participant.has_acted_for_opponent:
        raise ActingForBothClubsError(f"user_id={actor.user_id} has acted for the other club")
    if not access.participant.is_captain:
        raise ForbiddenError(f"user_id={actor.user_id} is not a captain of club_id={actor.club_id}")

    if access.participant.captaincy is None:
        session.add(
            MatchCaptain(match_id=actor.match_id, user_id=actor.user_id, club_id=actor.club_id)
        )
    return access
