from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.access import get_challenge_access
from tappa.challenges.actions import ChallengeAction, find_pairing_refusal
from tappa.challenges.captains import get_captained_club
from tappa.challenges.errors import (
    ChallengeLimitReachedError,
    SelfChallengeError,
    TermsUnchangedError,
)
from tappa.challenges.models import Challenge, ChallengeStatus
from tappa.challenges.notifications import notify_clubs, publish_challenge_change
from tappa.challenges.schemas import ChallengeRequest, CounterRequest
from tappa.clubs.opponents import can_arrange_match
from tappa.clubs.visibility import get_visible_club
from tappa.core.quotas import Quota, enforce_quota
from tappa.matches.terms import NegotiableTerms, require_valid_start_time
from tappa.notifications.models import NotificationType
from tappa.users.models import User

# Each directed challenge notifies the opposing captains, and so does its cancellation.
DIRECTED_CHALLENGE_QUOTA = Quota(
    max_count=5, window=timedelta(days=1), error_class=ChallengeLimitReachedError
)


async def post_challenge(
    session: AsyncSession, *, request: ChallengeRequest, current_user: User, now: datetime
) -> Challenge:
    club = await get_captained_club(session, club_id=request.from_club_id, user_id=current_user.id)
    if request.to_club_id == club.id:
        raise SelfChallengeError("to_club_id equals from_club_id")
    require_valid_start_time(request.start_at, now)
    is_opponent_available = await _is_opponent_available(session, request, current_user)
    if refusal := find_pairing_refusal(club, is_opponent_available=is_opponent_available):
        raise refusal
    if request.to_club_id is not None:
        await _enforce_directed_quota(session, request, current_user, now)

    challenge = Challenge(
        **request.model_dump(by_alias=False), created_by=current_user.id, created_at=now
    )
    session.add(challenge)
    await notify_clubs(
        session, NotificationType.CHALLENGE_RECEIVED, challenge, actor_id=current_user.id, now=now
    )
    return challenge


async def counter_challenge(
    session: AsyncSession,
    *,
    challenge_id: UUID,
    request: CounterRequest,
    current_user: User,
    now: datetime,
) -> Challenge:
    access = await get_challenge_access(session, challenge_id, current_user)
    parent = access.challenge
    access.require_action(ChallengeAction.COUNTER, request.club_id, now)
    require_valid_start_time(request.start_at, now)
    terms = request.model_dump(include=set(NegotiableTerms.model_fields), by_alias=False)
    if terms == NegotiableTerms.model_validate(parent).model_dump(by_alias=False):
        raise TermsUnchangedError("A counter must change start_at, overs, the venue or the fee")

    counter = Challenge(
        **terms,
        from_club_id=request.club_id,
        to_club_id=parent.from_club_id,
        ball_type=parent.ball_type,
        note=request.note,
        chain_id=parent.chain_id,
        parent_challenge_id=parent.id,
        created_by=current_user.id,
        created_at=now,
    )
    session.add(counter)
    await session.flush()
    parent.close(ChallengeStatus.COUNTERED, now)
    parent.next_challenge_id = counter.id

    await publish_challenge_change(session, parent)
    await notify_clubs(
        session, NotificationType.CHALLENGE_COUNTERED, counter, actor_id=current_user.id, now=now
    )
    return counter


async def _enforce_directed_quota(
    session: AsyncSession, request: ChallengeRequest, current_user: User, now: datetime
) -> None:
    """Count by club and by user, so that neither a second captain nor a second club resets it."""
    creation_times = select(Challenge.created_at).where(
        Challenge.to_club_id == request.to_club_id,
        or_(
            Challenge.from_club_id == request.from_club_id, Challenge.created_by == current_user.id
        ),
        col(Challenge.parent_challenge_id).is_(None),
        col(Challenge.status).not_in([ChallengeStatus.ACCEPTED, ChallengeStatus.COUNTERED]),
    )
    await enforce_quota(session, DIRECTED_CHALLENGE_QUOTA, creation_times, now)


async def _is_opponent_available(
    session: AsyncSession, request: ChallengeRequest, current_user: User
) -> bool:
    if request.to_club_id is None:
        return True
    opponent = await get_visible_club(
        session, club_id=request.to_club_id, viewer_id=current_user.id
    )
    return await can_arrange_match(session, request.from_club_id, opponent.id)
