from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import list_user_clubs
from tappa.clubs.models import CAPTAIN_ROLES, Club
from tappa.core.errors import ForbiddenError


async def list_captained_clubs(session: AsyncSession, user_id: UUID) -> list[Club]:
    rows = await list_user_clubs(session, user_id)
    return [club for club, membership in rows if membership.role in CAPTAIN_ROLES]


async def get_captained_club(session: AsyncSession, *, club_id: UUID, user_id: UUID) -> Club:
    for club in await list_captained_clubs(session, user_id):
        if club.id == club_id:
            return club
    raise ForbiddenError(f"user_id={user_id} is not a captain of club_id={club_id}")
