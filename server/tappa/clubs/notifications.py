"""Notifies users of a change to a club, and refreshes its members' open screens."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import list_captain_ids, list_member_ids
from tappa.clubs.models import Membership
from tappa.notifications.models import NotificationType
from tappa.notifications.service import create_notifications
from tappa.realtime.publishing import publish_event
from tappa.realtime.schemas import EventType


async def publish_club_change(session: AsyncSession, club_id: UUID, *other_user_ids: UUID) -> None:
    user_ids = {*await list_member_ids(session, club_id), *other_user_ids}
    await publish_event(session, EventType.CLUB_CHANGED, user_ids=user_ids, ref_id=club_id)


async def notify_players(
    session: AsyncSession,
    notification_type: NotificationType,
    *,
    club_id: UUID,
    player_ids: Sequence[UUID],
    now: datetime,
) -> None:
    """Pass no actor, so that a player who blocked the acting captain is still notified."""
    await create_notifications(
        session,
        notification_type,
        recipient_ids=player_ids,
        ref_id=club_id,
        club_id=club_id,
        now=now,
    )
    await publish_club_change(session, club_id)


async def notify_player(
    session: AsyncSession,
    notification_type: NotificationType,
    membership: Membership,
    now: datetime,
) -> None:
    await notify_players(
        session,
        notification_type,
        club_id=membership.club_id,
        player_ids=[membership.user_id],
        now=now,
    )


async def notify_captains(
    session: AsyncSession,
    notification_type: NotificationType,
    membership: Membership,
    now: datetime,
) -> None:
    """Notify the captains of an action by the player of `membership`."""
    await create_notifications(
        session,
        notification_type,
        recipient_ids=await list_captain_ids(session, membership.club_id),
        ref_id=membership.club_id,
        club_id=membership.club_id,
        actor_id=membership.user_id,
        now=now,
    )
    await publish_club_change(session, membership.club_id, membership.user_id)
