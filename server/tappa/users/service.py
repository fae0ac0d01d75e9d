from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.geography import Point
from tappa.core.text import build_name_key
from tappa.places.models import Place
from tappa.places.service import resolve_locality
from tappa.users.errors import AccountSuspendedError, ProfileRequiredError
from tappa.users.models import User
from tappa.users.schemas import ProfileRequest


def require_profile(user: User) -> None:
    if not user.has_profile:
        raise ProfileRequiredError(f"user_id={user.id} has no profile")


def require_posting_permission(user: User, now: datetime) -> None:
    if user.is_suspended(now):
        raise AccountSuspendedError(
            f"user_id={user.id} is suspended, suspended_until={user.suspended_until}"
        )
    require_profile(user)


async def find_user_by_phone(session: AsyncSession, phone: str) -> User | None:
    return (await session.exec(select(User).where(User.phone == phone))).first()


async def get_home_locality(session: AsyncSession, user: User) -> Place:
    require_profile(user)
    return await session.get_one(Place, user.locality_id)


async def update_profile(
    session: AsyncSession, *, user: User, profile: ProfileRequest, now: datetime
) -> None:
    # A suspended user who registers again needs the first profile to get past sign-up.
    if user.has_profile:
        require_posting_permission(user, now)

    home_point = Point(profile.home_lat, profile.home_lng)
    locality = await resolve_locality(session, home_point, profile.locality_id)
    user.sqlmodel_update(profile)
    user.name_key = build_name_key(profile.display_name)
    user.locality_id = locality.id
    user.home_locality = locality.label


async def replace_photo(
    session: AsyncSession, *, user_id: UUID, photo_id: UUID | None
) -> UUID | None:
    """Return the previous photo's id, whose files the caller deletes after the commit."""
    user = await session.get_one(User, user_id)
    require_profile(user)
    previous_photo_id, user.photo_id = user.photo_id, photo_id
    return previous_photo_id
