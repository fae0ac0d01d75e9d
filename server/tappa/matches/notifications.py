"""Notifications and realtime events about a match.

A notification names the recipient's opponent and no user, so it is also sent across a block.
"""

from collections.abc import Container, Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import IS_ACTIVE_MEMBER, list_member_ids
from tappa.clubs.models import CAPTAIN_ROLES, ClubRole, Membership
from tappa.core.statements import CLUB_IDS
from tappa.matches.models import Match
from tappa.notifications.models import NotificationType
from tappa.notifications.service import create_notifications, notify_recipients
from tappa.realtime.publishing import publish_event
from tappa.realtime.schemas import EventType

SELECT_MEMBERS = select(Membership.user_id, Membership.club_id, col(Membership.role)).where(
    Membership.club_id == any_(CLUB_IDS), IS_ACTIVE_MEMBER
)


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
    club_ids: Sequence[UUID] | None = None,
    roles: Container[ClubRole] = tuple(ClubRole),
    excluded_user_ids: Container[UUID | None] = (),
    now: datetime,
) -> None:
    """Notify the selected members, by default all, once each. The rest get only the event."""
    members = (await session.exec(SELECT_MEMBERS, params={"club_ids": match.club_ids})).all()
    opponent_ids_by_user_id: dict[UUID, UUID] = {}
    for club_id in club_ids or match.club_ids:
        for user_id, member_club_id, role in members:
            if member_club_id == club_id and role in roles and user_id not in excluded_user_ids:
                opponent_ids_by_user_id.setdefault(user_id, match.get_opponent_id(club_id))
    await notify_recipients(
        session,
        notification_type,
        club_ids_by_user_id=opponent_ids_by_user_id,
        ref_id=match.id,
        observer_ids=[user_id for user_id, _, _ in members],
        now=now,
    )


async def notify_opposing_captains(
    session: AsyncSession,
    match: Match,
    notification_type: NotificationType,
    *,
    acting_club_id: UUID,
    now: datetime,
) -> None:
    opponent_id = match.get_opponent_id(acting_club_id)
    await notify_members(
        session, match, notification_type, club_ids=[opponent_id], roles=CAPTAIN_ROLES, now=now
    )
