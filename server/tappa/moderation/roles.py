from dataclasses import dataclass
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import select_user_club_ids
from tappa.core.errors import ForbiddenError, NotFoundError
from tappa.realtime.publishing import publish_event
from tappa.realtime.schemas import EventType
from tappa.users.models import User
from tappa.users.service import find_user_by_phone


@dataclass(frozen=True)
class Moderator:
    id: UUID
    club_ids: frozenset[UUID]

    def belongs_to_any_club(self, *club_ids: UUID | None) -> bool:
        return not self.club_ids.isdisjoint(club_ids)


async def get_moderator(session: AsyncSession, user: User) -> Moderator:
    if not user.is_moderator:
        raise ForbiddenError(f"user_id={user.id} is not a moderator")
    club_ids = await session.exec(select_user_club_ids(user.id))
    return Moderator(id=user.id, club_ids=frozenset(club_ids))


async def set_moderator_role(session: AsyncSession, *, phone: str, is_moderator: bool) -> None:
    user = await find_user_by_phone(session, phone)
    if user is None:
        raise NotFoundError("phone has no account: sign in to the app with it first")
    user.is_moderator = is_moderator
    await publish_event(session, EventType.USER_CHANGED, user_ids=[user.id], ref_id=user.id)
