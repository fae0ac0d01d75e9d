"""The signed-in user's own account, the only response that holds a home point."""

from datetime import datetime
from uuid import UUID

from pydantic import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import list_user_clubs
from tappa.clubs.models import ClubRole
from tappa.clubs.schemas import ClubSummary
from tappa.core.schemas import Schema
from tappa.places.schemas import PlaceResponse
from tappa.users.models import BattingStyle, BowlingStyle, PlayerRole, User, ViolationReason
from tappa.users.service import get_home_locality


class Suspension(Schema):
    until: datetime | None = Field(description="Null for a permanent suspension.")
    reason: ViolationReason | None


class OwnClubSummary(ClubSummary):
    lat: float
    lng: float


class OwnClub(Schema):
    club: OwnClubSummary
    role: ClubRole


class CurrentUserResponse(Schema):
    id: UUID
    phone: str
    has_profile: bool
    display_name: str | None
    photo_url: str | None
    thumbnail_url: str | None
    role: PlayerRole | None
    batting_style: BattingStyle | None
    bowling_style: BowlingStyle | None
    achievements: list[str]
    home_lat: float | None
    home_lng: float | None
    home_locality: str | None
    is_moderator: bool
    hidden_reason: ViolationReason | None
    home_place: PlaceResponse | None = None
    suspension: Suspension | None = None
    clubs: list[OwnClub] = Field(default=[])


class SignInResponse(Schema):
    token: str
    user: CurrentUserResponse


async def build_current_user_response(
    session: AsyncSession, user: User, now: datetime
) -> CurrentUserResponse:
    response = CurrentUserResponse.model_validate(user)
    if user.is_suspended(now):
        response.suspension = Suspension(until=user.suspended_until, reason=user.suspension_reason)
    if user.has_profile:
        response.home_place = PlaceResponse.model_validate(await get_home_locality(session, user))
        response.clubs = [
            OwnClub(club=OwnClubSummary.model_validate(club), role=membership.role)
            for club, membership in await list_user_clubs(session, user.id)
        ]
    return response
