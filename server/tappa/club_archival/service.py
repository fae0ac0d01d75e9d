"""Archiving frees a club's name and ends its activity. Its history stays."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.closing import close_club_challenges
from tappa.clubs.access import get_club_access
from tappa.clubs.actions import ClubAction
from tappa.clubs.membership_queries import list_member_ids
from tappa.clubs.membership_transitions import end_membership
from tappa.clubs.models import Club, Membership
from tappa.clubs.notifications import notify_players, publish_club_change
from tappa.leaderboards.club_rankings import delete_club_rankings
from tappa.matches.cancellation import cancel_club_matches
from tappa.notifications.models import NotificationType
from tappa.users.models import User


async def archive_own_club(
    session: AsyncSession, *, club_id: UUID, current_user: User, now: datetime
) -> None:
    access = await get_club_access(session, club_id, current_user)
    is_repeated = access.club.is_archived and access.club.owner_id == current_user.id
    if not is_repeated:
        access.require_action(ClubAction.ARCHIVE)
        await archive_club(session, access.club, now)


async def archive_club(session: AsyncSession, club: Club, now: datetime) -> None:
    club.archived_at = now
    club.recruiting = False
    club.recruiting_roles = []
    await close_club_challenges(session, club_id=club.id, now=now)
    await cancel_club_matches(session, club_id=club.id, now=now)
    await delete_club_rankings(session, club.id)
    await _end_memberships(session, club, now)


async def _end_memberships(session: AsyncSession, club: Club, now: datetime) -> None:
    member_ids = await list_member_ids(session, club.id)
    await notify_players(
        session,
        NotificationType.CLUB_ARCHIVED,
        club_id=club.id,
        player_ids=[member_id for member_id in member_ids if member_id != club.owner_id],
        now=now,
    )

    statement = select(Membership).where(Membership.club_id == club.id)
    memberships = (await session.exec(statement)).all()
    for membership in memberships:
        end_membership(membership)
    await publish_club_change(session, club.id, *(membership.user_id for membership in memberships))
