"""What happens to the clubs of an owner who is deleted or permanently suspended."""

from datetime import datetime
from uuid import UUID

from pydantic import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import get_blocked_user_ids
from tappa.club_archival.service import archive_club
from tappa.clubs.membership_queries import list_squad, list_user_clubs
from tappa.clubs.models import Club, ClubRole
from tappa.clubs.schemas import ClubSummary
from tappa.clubs.squad import replace_owner
from tappa.core.schemas import Schema
from tappa.users.models import User
from tappa.users.schemas import PlayerSummary
from tappa.users.summaries import build_player_summary


class OwnershipChange(Schema):
    club: ClubSummary
    successor: PlayerSummary | None = Field(description="Null when the club will be archived.")


async def list_ownership_changes(session: AsyncSession, owner_id: UUID) -> list[OwnershipChange]:
    """Return what `release_owned_clubs` would do, without doing it."""
    blocked_user_ids = await get_blocked_user_ids(session, owner_id)
    return [
        OwnershipChange(
            club=ClubSummary.model_validate(club),
            successor=build_player_summary(successor, blocked_user_ids) if successor else None,
        )
        for club, successor in await _list_successions(session, owner_id)
    ]


async def release_owned_clubs(session: AsyncSession, *, owner_id: UUID, now: datetime) -> None:
    for club, successor in await _list_successions(session, owner_id):
        if successor:
            await replace_owner(session, club=club, successor_id=successor.id, now=now)
        else:
            await archive_club(session, club, now)


async def _list_successions(
    session: AsyncSession, owner_id: UUID
) -> list[tuple[Club, User | None]]:
    return [
        (club, await _find_longest_serving_captain(session, club.id))
        for club, membership in await list_user_clubs(session, owner_id)
        if membership.role == ClubRole.OWNER
    ]


async def _find_longest_serving_captain(session: AsyncSession, club_id: UUID) -> User | None:
    for user, membership in await list_squad(session, club_id):
        if membership.role == ClubRole.CAPTAIN and not user.is_permanently_suspended:
            return user
    return None
