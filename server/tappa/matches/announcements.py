"""Notifications and realtime events about a match.

A notification names the recipient's opponent and no user, so it is also sent across a block.
"""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import list_captain_ids, list_member_ids
from tappa.matches.models import Match
from tappa.notifications.models import NotificationType
from tappa.notifications.service import create_notifications
from tappa.realtime.publishing import publish_event
from tappa.realtime.schemas import EventType


async def publish_match_change(session: AsyncSession, match: Match) -> None:
    member_ids = await list_member_ids(session, *match.club_ids)
    await publish_event(session, EventType.MATCH_CHANGED, user_ids=member_ids, ref_id=match.id)


async def notify_side(
    session: AsyncSession,
    match: Match,
    notification_type: NotificationType,
    *,
    club_id: UUID,
    recipient_ids: Iterable[UUID],
    now: datetime,
) -> None:
    await create_notifications(
        session,
        notification_type,
        recipient_ids=recipient_ids,
        ref_id=match.id,
        club_id=match.get_opponent_id(club_id),
        now=now,
    )


async def notify_members(
    session: AsyncSession,
    match: Match,
    notification_type: NotificationType,
    *,
    captains_only: bool = False,
    excluded_user_ids: Iterable[UUID | None] = (),
    now: datetime,
) -> None:
    """Notify both clubs. A member of both gets one notification."""
    list_recipient_ids = list_captain_ids if captains_only else list_member_ids
    skipped_user_ids = set(excluded_user_ids)
    for club_id in match.club_ids:
        recipient_ids = set(await list_recipient_ids(session, club_id)) - skipped_user_ids
        await notify_side(
            session, match, notification_type, club_id=club_id, recipient_ids=recipient_ids, now=now
        )
        skipped_user_ids |= recipient_ids
    await publish_match_change(session, match)


async def notify_opposing_captains(
    session: AsyncSession,
    match: Match,
    notification_type: NotificationType,
    *,
    acting_club_id: UUID,
    now: datetime,
) -> None:
    club_id = match.get_opponent_id(acting_club_id)
    captain_ids = await list_captain_ids(session, club_id)
    await notify_side(
        session, match, notification_type, club_id=club_id, recipient_ids=captain_ids, now=now
    )
    await publish_match_change(session, match)
