"""Creates and edits clubs."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.access import require_club_action
from tappa.clubs.actions import ClubAction
from tappa.clubs.errors import ClubLimitReachedError, ClubNameTakenError, OwnClubNameTakenError
from tappa.clubs.models import Club, ClubRole, Membership, MembershipStatus
from tappa.clubs.notifications import publish_club_change
from tappa.clubs.schemas import ClubRequest
from tappa.core.geography import Point, build_radius_filter
from tappa.core.quotas import Quota, enforce_quota
from tappa.core.text import build_name_key
from tappa.places.service import resolve_locality
from tappa.users.models import PlayerRole, User

UNIQUE_NAME_RADIUS_KM = 10
CLUB_QUOTA = Quota(max_count=3, window=timedelta(days=1), error_class=ClubLimitReachedError)


async def create_club(
    session: AsyncSession, *, request: ClubRequest, current_user: User, now: datetime
) -> Club:
    creation_times = select(Club.created_at).where(Club.created_by == current_user.id)
    await enforce_quota(session, CLUB_QUOTA, creation_times, now)
    await _require_available_name(session, request, current_user.id)

    club = Club(
        **await _build_club_columns(session, request),
        owner_id=current_user.id,
        created_by=current_user.id,
        created_at=now,
    )
    session.add(club)
    await session.flush()
    session.add(
        Membership(
            club_id=club.id,
            user_id=current_user.id,
            role=ClubRole.OWNER,
            status=MembershipStatus.ACTIVE,
            created_at=now,
            joined_at=now,
            captain_since=now,
        )
    )
    return club


async def update_club(
    session: AsyncSession, *, club_id: UUID, request: ClubRequest, current_user: User
) -> Club:
    access = await require_club_action(session, club_id, current_user, ClubAction.EDIT)
    await _require_available_name(session, request, current_user.id, excluded_club_id=club_id)

    access.club.sqlmodel_update(await _build_club_columns(session, request))
    await publish_club_change(session, club_id)
    return access.club


async def replace_logo(
    session: AsyncSession, *, club_id: UUID, logo_id: UUID | None, current_user: User
) -> UUID | None:
    """Return the previous logo's id, whose files the caller deletes after the commit."""
    access = await require_club_action(session, club_id, current_user, ClubAction.EDIT)
    previous_logo_id, access.club.logo_id = access.club.logo_id, logo_id
    await publish_club_change(session, club_id)
    return previous_logo_id


async def _require_available_name(
    session: AsyncSession, request: ClubRequest, user_id: UUID, excluded_club_id: UUID | None = None
) -> None:
    statement = select(Club.owner_id).where(
        Club.name_key == build_name_key(request.name),
        Club.id != excluded_club_id,
        col(Club.archived_at).is_(None),
        build_radius_filter(col(Club.location), UNIQUE_NAME_RADIUS_KM),
    )
    center = {"lat": request.lat, "lng": request.lng}
    owner_ids = (await session.exec(statement, params=center)).all()
    if user_id in owner_ids:
        raise OwnClubNameTakenError(f"name belongs to a club that user_id={user_id} owns")
    if owner_ids:
        raise ClubNameTakenError(f"name belongs to a club within {UNIQUE_NAME_RADIUS_KM} km")


async def _build_club_columns(session: AsyncSession, request: ClubRequest) -> dict[str, Any]:
    locality = await resolve_locality(session, Point(request.lat, request.lng), request.locality_id)
    requested_roles = request.recruiting_roles if request.recruiting else []
    return dict(request) | {
        "name_key": build_name_key(request.name),
        "recruiting_roles": [role for role in PlayerRole if role in requested_roles],
        "locality_id": locality.id,
        "locality": locality.label,
    }
