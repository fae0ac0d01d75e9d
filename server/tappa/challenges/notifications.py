from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.models import Challenge
from tappa.clubs.membership_queries import list_captain_ids, list_member_ids
from tappa.notifications.models import NotificationType
from tappa.notifications.service import create_notifications
from tappa.realtime.publishing import publish_event
from tappa.realtime.schemas import EventType

# These go to the club that sent the challenge; the others go to the club that it is directed at.
SENDER_NOTIFICATION_TYPES = {
    NotificationType.CHALLENGE_DECLINED,
    NotificationType.CHALLENGE_EXPIRED,
    NotificationType.CHALLENGE_REPOSTED,
}


async def publish_challenge_change(session: AsyncSession, challenge: Challenge) -> None:
    club_ids = filter(None, [challenge.from_club_id, challenge.to_club_id])
    member_ids = await list_member_ids(session, *club_ids)
    await publish_event(
        session, EventType.CHALLENGE_CHANGED, user_ids=member_ids, ref_id=challenge.id
    )


async def notify_clubs(
    session: AsyncSession,
    notification_type: NotificationType,
    challenge: Challenge,
    *,
    actor_id: UUID | None = None,
    now: datetime,
) -> None:
    """Publish the change to the members of both clubs and notify the captains concerned."""
    await publish_challenge_change(session, challenge)

    is_for_sender = notification_type in SENDER_NOTIFICATION_TYPES
    recipient_club_id = challenge.from_club_id if is_for_sender else challenge.to_club_id
    if recipient_club_id is None:
        return

    is_decline = notification_type == NotificationType.CHALLENGE_DECLINED
    await create_notifications(
        session,
        notification_type,
        recipient_ids=await list_captain_ids(session, recipient_club_id),
        ref_id=challenge.id,
        club_id=challenge.to_club_id if is_decline else challenge.from_club_id,
        actor_id=actor_id,
        now=now,
    )
