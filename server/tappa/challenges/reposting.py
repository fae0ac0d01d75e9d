"""A counter takes an open challenge off the lists. If no match follows, a repost restores it."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.access import get_declining_club_ids
from tappa.challenges.chains import Chain
from tappa.challenges.models import Challenge, ChallengeDecline, ChallengeStatus
from tappa.challenges.notifications import notify_clubs
from tappa.matches.terms import MatchTerms
from tappa.notifications.models import NotificationType


def is_repost_due(
    challenge: Challenge, chain: Chain, final_status: ChallengeStatus, now: datetime
) -> bool:
    """Tell whether closing `challenge` with `final_status` reposts the original of `chain`."""
    original = chain.original
    is_withdrawn_by_home_club = (
        final_status == ChallengeStatus.CANCELLED
        and challenge.from_club_id == original.from_club_id
    )
    return (
        challenge.parent_challenge_id is not None
        and original.to_club_id is None
        and original.hidden_reason is None
        and original.expires_at > now
        and not is_withdrawn_by_home_club
    )


async def repost_original(
    session: AsyncSession, chain: Chain, *, last_counter: Challenge, now: datetime
) -> None:
    original = chain.original
    countering_club_ids = set(chain.club_ids_by_captain_id.values()) - {original.from_club_id}
    repost = Challenge(
        **MatchTerms.model_validate(original).model_dump(by_alias=False),
        from_club_id=original.from_club_id,
        note=original.note,
        countered_by_club_ids=[*original.countered_by_club_ids, *countering_club_ids],
        created_by=original.created_by,
        created_at=now,
    )
    session.add(repost)
    await session.flush()

    last_counter.next_challenge_id = repost.id
    session.add_all(
        ChallengeDecline(challenge_id=repost.id, club_id=club_id)
        for club_id in await get_declining_club_ids(session, original.id)
    )
    await notify_clubs(session, NotificationType.CHALLENGE_REPOSTED, repost, now=now)
