"""Loads a club with the viewer's relation to it, and refuses the actions that it does not allow."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.actions import (
    ClubAction,
    ClubViewer,
    list_club_actions,
)
from tappa.clubs.errors import ClubArchivedError
from tappa.clubs.membership_queries import IS_CAPTAIN, count_active_members
from tappa.clubs.models import Club, ClubRole, Membership, MembershipStatus
from tappa.clubs.visibility import get_visible_club
from tappa.core.errors import ForbiddenError
from tappa.core.statements import CLUB_ID, USER_ID
from tappa.users.models import User

# The membership of this club, and those of the other clubs that the user captains.
SELECT_MEMBERSHIPS = select(Membership).where(
    Membership.user_id == USER_ID,
    Membership.status != MembershipStatus.REMOVED,
    or_(Membership.club_id == CLUB_ID, IS_CAPTAIN),
)


@dataclass(frozen=True)
class ClubAccess:
    club: Club
    membership: Membership | None
    viewer_id: UUID
    viewer: ClubViewer

    def require_action(self, action: ClubAction) -> None:
        if action in list_club_actions(self.club, self.viewer):
            return
        if self.club.is_archived:
            raise ClubArchivedError(f"club_id={self.club.id} is archived")
        raise ForbiddenError(f"action={action} is not allowed on club_id={self.club.id}")


async def get_club_access(session: AsyncSession, club_id: UUID, user: User) -> ClubAccess:
    club = await get_visible_club(session, club_id=club_id, viewer_id=user.id)
    rows = await session.exec(SELECT_MEMBERSHIPS, params={"club_id": club_id, "user_id": user.id})
    memberships_by_club_id = {row.club_id: row for row in rows}
    membership = memberships_by_club_id.pop(club_id, None)
    role = membership.role if membership and membership.status == MembershipStatus.ACTIVE else None
    # Only an owner can be alone. Counting for all users would make concurrent requests conflict.
    is_only_member = role == ClubRole.OWNER and await count_active_members(session, club_id) == 1
    viewer = ClubViewer(
        status=membership.status if membership else None,
        role=role,
        is_only_member=is_only_member,
        captains_another_club=bool(memberships_by_club_id),
    )
    return ClubAccess(club, membership, user.id, viewer)


async def require_club_action(
    session: AsyncSession, club_id: UUID, user: User, action: ClubAction
) -> ClubAccess:
    access = await get_club_access(session, club_id, user)
    access.require_action(action)
    return access
