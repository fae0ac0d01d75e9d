"""Changes to a club's active members. Repeating an action changes nothing."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import get_blocked_user_ids
from tappa.clubs.access import ClubAccess, require_club_action
from tappa.clubs.actions import ClubAction, MemberAction, list_member_actions
from tappa.clubs.errors import PlayerUnavailableError
from tappa.clubs.membership_queries import find_membership
from tappa.clubs.membership_transitions import end_membership, require_status, set_role
from tappa.clubs.models import Club, ClubRole, Membership, MembershipStatus
from tappa.clubs.notifications import notify_captains, notify_player, publish_club_change
from tappa.core.errors import ForbiddenError
from tappa.notifications.models import NotificationType
from tappa.users.models import User


async def leave_club(
    session: AsyncSession, *, club_id: UUID, current_user: User, now: datetime
) -> None:
    # Read before the club, which a former member cannot see if it is hidden or blocked.
    membership = await find_membership(session, club_id=club_id, user_id=current_user.id)
    if membership:
        await require_club_action(session, club_id, current_user, ClubAction.LEAVE)
        end_membership(membership)
        await notify_captains(session, NotificationType.CLUB_MEMBER_LEFT, membership, now)


async def remove_member(
    session: AsyncSession, *, club_id: UUID, player_id: UUID, current_user: User, now: datetime
) -> None:
    access = await require_club_action(session, club_id, current_user, ClubAction.MANAGE_MEMBERS)
    member = await find_membership(session, club_id=club_id, user_id=player_id)
    if member:
        await _require_member_action(session, access, member, MemberAction.REMOVE)
        end_membership(require_status(member, MembershipStatus.ACTIVE))
        await notify_player(session, NotificationType.CLUB_MEMBER_REMOVED, member, now)


async def promote_member(
    session: AsyncSession, *, club_id: UUID, player_id: UUID, current_user: User, now: datetime
) -> None:
    access = await require_club_action(session, club_id, current_user, ClubAction.MANAGE_MEMBERS)
    member = await _get_member(session, club_id, player_id)
    if member.role != ClubRole.CAPTAIN:
        await _require_member_action(session, access, member, MemberAction.PROMOTE)
        set_role(member, ClubRole.CAPTAIN, now)
        await notify_player(session, NotificationType.CLUB_MEMBER_PROMOTED, member, now)


async def demote_captain(
    session: AsyncSession, *, club_id: UUID, player_id: UUID, current_user: User, now: datetime
) -> None:
    access = await require_club_action(session, club_id, current_user, ClubAction.MANAGE_MEMBERS)
    member = await _get_member(session, club_id, player_id)
    if member.role != ClubRole.PLAYER:
        await _require_member_action(session, access, member, MemberAction.DEMOTE)
        set_role(member, ClubRole.PLAYER, now)
        await notify_player(session, NotificationType.CLUB_MEMBER_DEMOTED, member, now)


async def transfer_ownership(
    session: AsyncSession, *, club_id: UUID, player_id: UUID, current_user: User, now: datetime
) -> None:
    access = await require_club_action(session, club_id, current_user, ClubAction.MANAGE_MEMBERS)
    member = await _get_member(session, club_id, player_id)
    if member.role == ClubRole.OWNER:
        return

    await _require_member_action(session, access, member, MemberAction.TRANSFER_OWNERSHIP)
    successor = await session.get_one(User, player_id)
    if successor.is_permanently_suspended:
        raise PlayerUnavailableError(f"player_id={player_id} cannot own club_id={club_id}")
    await replace_owner(session, club=access.club, successor_id=player_id, now=now)


async def replace_owner(
    session: AsyncSession, *, club: Club, successor_id: UUID, now: datetime
) -> None:
    """Make `successor_id` the owner. The previous owner stays a captain."""
    successor = await _get_member(session, club.id, successor_id)
    set_role(await _get_member(session, club.id, club.owner_id), ClubRole.CAPTAIN, now)
    set_role(successor, ClubRole.OWNER, now)
    club.owner_id = successor_id
    await notify_player(session, NotificationType.CLUB_OWNERSHIP_TRANSFERRED, successor, now)


async def delete_user_memberships(session: AsyncSession, user_id: UUID) -> None:
    """Erase the memberships of a user who no longer owns a club."""
    for membership in await session.exec(select(Membership).where(Membership.user_id == user_id)):
        await session.delete(membership)
        await publish_club_change(session, membership.club_id)


async def _get_member(session: AsyncSession, club_id: UUID, user_id: UUID) -> Membership:
    membership = await find_membership(session, club_id=club_id, user_id=user_id)
    return require_status(membership, MembershipStatus.ACTIVE)


async def _require_member_action(
    session: AsyncSession, access: ClubAccess, member: Membership, action: MemberAction
) -> None:
    is_blocked = member.user_id in await get_blocked_user_ids(session, access.viewer_id)
    if action not in list_member_actions(member.role, access.viewer.role, is_blocked=is_blocked):
        raise ForbiddenError(f"action={action} is not allowed on player_id={member.user_id}")
