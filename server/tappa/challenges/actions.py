"""What a captain may do with a challenge. Services and responses share these rules."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from tappa.challenges.errors import (
    ActingClubHiddenError,
    ChallengeClosedError,
    ChallengeExpiredError,
    OpponentUnavailableError,
    RepeatedCounterError,
)
from tappa.challenges.models import Challenge, ChallengeStatus
from tappa.clubs.models import Club
from tappa.core.errors import DomainError, ForbiddenError
from tappa.matches.errors import ActingForBothClubsError


class ChallengeAction(StrEnum):
    ACCEPT = "accept"
    COUNTER = "counter"
    DECLINE = "decline"
    CANCEL = "cancel"


@dataclass(frozen=True)
class ChallengeActor:
    """A captain who acts for `club` on one challenge."""

    club: Club
    has_creator_rights: bool
    has_acted_for_other_club: bool
    has_declined: bool
    # True when a captain of `club` shares a block with a captain of the challenge's club.
    is_blocked: bool


def list_challenge_actions(
    challenge: Challenge, actor: ChallengeActor, now: datetime
) -> list[ChallengeAction]:
    return [action for action in ChallengeAction if not find_refusal(action, challenge, actor, now)]


def find_refusal(
    action: ChallengeAction, challenge: Challenge, actor: ChallengeActor, now: datetime
) -> DomainError | None:
    """Return the error that `action` would raise, or None if it is allowed."""
    return (
        _find_role_refusal(action, challenge, actor)
        or _find_status_refusal(challenge, now)
        or _find_answer_refusal(action, challenge, actor)
    )


def find_pairing_refusal(club: Club, *, is_opponent_available: bool) -> DomainError | None:
    """Return the error that stops `club` from challenging, countering or accepting an opponent."""
    if club.hidden_reason is not None:
        return ActingClubHiddenError(f"club_id={club.id} is hidden")
    if not is_opponent_available:
        return OpponentUnavailableError(f"club_id={club.id} cannot play this opponent")
    return None


def _find_role_refusal(
    action: ChallengeAction, challenge: Challenge, actor: ChallengeActor
) -> DomainError | None:
    if action == ChallengeAction.CANCEL and not actor.has_creator_rights:
        return ForbiddenError(f"Only its creator can cancel challenge_id={challenge.id}")
    if action != ChallengeAction.CANCEL and not challenge.is_addressed_to(actor.club.id):
        return ForbiddenError(f"club_id={actor.club.id} cannot answer challenge_id={challenge.id}")
    if actor.has_acted_for_other_club:
        return ActingForBothClubsError(f"The user acts for the opponent of club_id={actor.club.id}")
    return None


def _find_status_refusal(challenge: Challenge, now: datetime) -> DomainError | None:
    status = challenge.get_status(now)
    if status == ChallengeStatus.EXPIRED:
        return ChallengeExpiredError(
            f"challenge_id={challenge.id} expired at {challenge.expires_at}"
        )
    if status != ChallengeStatus.OPEN:
        return ChallengeClosedError(f"challenge_id={challenge.id} is {status}")
    return None


def _find_answer_refusal(
    action: ChallengeAction, challenge: Challenge, actor: ChallengeActor
) -> DomainError | None:
    club = actor.club
    if action == ChallengeAction.DECLINE and actor.has_declined:
        return ChallengeClosedError(f"club_id={club.id} has already declined")
    if action == ChallengeAction.COUNTER and club.id in challenge.countered_by_club_ids:
        return RepeatedCounterError(f"club_id={club.id} has already countered these terms")
    if action in (ChallengeAction.ACCEPT, ChallengeAction.COUNTER):
        return find_pairing_refusal(club, is_opponent_available=not actor.is_blocked)
    return None
