from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.actions import ChallengeAction, find_pairing_refusal, require_challenge_action
from tappa.challenges.captains import get_blocked_club_ids, get_captained_club
from tappa.challenges.context import load_challenge_context
from tappa.challenges.errors import SelfChallengeError, TermsUnchangedError
from tappa.challenges.models import Challenge, ChallengeStatus
from tappa.challenges.notifications import notify_clubs, publish_challenge_change
from tappa.challenges.schemas import ChallengeRequest, CounterRequest
from tappa.clubs.visibility import get_visible_club
from tappa.matches.terms import NegotiableTerms, require_valid_start_time
from tappa.notifications.models import NotificationType


async def post_challenge(
    session: AsyncSession, *, request: ChallengeRequest, user_id: UUID, now: datetime
) -> Challenge:
    club = await get_captained_club(session, club_id=request.from_club_id, user_id=user_id)
    if request.to_club_id == club.id:
        raise SelfChallengeError("to_club_id equals from_club_id")
    require_valid_start_time(request.start_at, now)
    is_opponent_available = await _is_opponent_available(session, request, user_id)
    if refusal := find_pairing_refusal(club, is_opponent_available=is_opponent_available):
        raise refusal

    challenge = Challenge(**request.model_dump(by_alias=False), created_by=user_id, created_at=now)
    session.add(challenge)
    await notify_clubs(
        session, NotificationType.CHALLENGE_RECEIVED, challenge, actor_id=user_id, now=now
    )
    return challenge


async def counter_challenge(
    session: AsyncSession,
    *,
    challenge_id: UUID,
    request: CounterRequest,
    user_id: UUID,
    now: datetime,
) -> Challenge:
    context = await load_challenge_context(session, challenge_id=challenge_id, user_id=user_id)
    parent, actor = context.challenge, context.get_actor(request.club_id)
    require_challenge_action(ChallengeAction.COUNTER, parent, actor, now)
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
        created_by=user_id,
        created_at=now,
    )
    session.add(counter)
    await session.flush()
    parent.close(ChallengeStatus.COUNTERED, now)
    parent.next_challenge_id = counter.id

    await publish_challenge_change(session, parent)
    await notify_clubs(
        session, NotificationType.CHALLENGE_COUNTERED, counter, actor_id=user_id, now=now
    )
    return counter


async def _is_opponent_available(
    session: AsyncSession, request: ChallengeRequest, user_id: UUID
) -> bool:
    if request.to_club_id is None:
        return True
    opponent = await get_visible_club(session, club_id=request.to_club_id, viewer_id=user_id)
    blocked_club_ids = await get_blocked_club_ids(session, request.from_club_id)
    return not opponent.is_archived and opponent.id not in blocked_club_ids
