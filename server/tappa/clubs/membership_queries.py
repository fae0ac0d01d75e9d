from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from tappa.clubs.models import CAPTAIN_ROLES, Club, ClubRole, Membership, MembershipStatus
from tappa.core.statements import CLUB_ID, CLUB_IDS, USER_ID, SqlUuid, inline_enum_values
from tappa.users.models import User

IS_ACTIVE_MEMBER = col(Membership.status) == MembershipStatus.ACTIVE
IS_CAPTAIN = col(Membership.role).in_(inline_enum_values(CAPTAIN_ROLES))


def select_user_club_ids(user_id: SqlUuid) -> SelectOfScalar[UUID]:
    return select(Membership.club_id).where(Membership.user_id == user_id, IS_ACTIVE_MEMBER)


def select_captained_club_ids(user_id: SqlUuid) -> SelectOfScalar[UUID]:
    statement = select(Membership.club_id).where(Membership.user_id == user_id, IS_CAPTAIN)
    return statement.correlate(None)


def select_member_ids(club_id: SqlUuid) -> SelectOfScalar[UUID]:
    return select(Membership.user_id).where(Membership.club_id == club_id, IS_ACTIVE_MEMBER)


def select_captain_ids(club_id: SqlUuid) -> SelectOfScalar[UUID]:
    statement = select(Membership.user_id).where(Membership.club_id == club_id, IS_CAPTAIN)
    return statement.correlate(None)


SELECT_CAPTAINED_CLUB_IDS = select_captained_club_ids(USER_ID)
SELECT_MEMBER_IDS = select_member_ids(any_(CLUB_IDS))
SELECT_CAPTAIN_IDS = select_captain_ids(CLUB_ID)
SELECT_MEMBER_COUNT = select(func.count()).where(Membership.club_id == CLUB_ID, IS_ACTIVE_MEMBER)
SELECT_USER_CLUBS = (
    select(Club, Membership)
    .join(Membership)
    .where(Membership.user_id == USER_ID, IS_ACTIVE_MEMBER)
    .order_by(col(Membership.joined_at), col(Club.id))
)
SELECT_SQUAD = (
    select(User, Membership)
    .join(Membership, col(Membership.user_id) == User.id)
    .where(Membership.club_id == CLUB_ID, IS_ACTIVE_MEMBER)
    .order_by(
        col(Membership.role) != ClubRole.OWNER,
        col(Membership.captain_since).nulls_last(),
        col(Membership.joined_at),
        col(User.id),
    )
)


async def list_captained_club_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    return (await session.exec(SELECT_CAPTAINED_CLUB_IDS, params={"user_id": user_id})).all()


async def list_user_clubs(
    session: AsyncSession, user_id: UUID
) -> Sequence[tuple[Club, Membership]]:
    return (await session.exec(SELECT_USER_CLUBS, params={"user_id": user_id})).all()


async def list_member_ids(session: AsyncSession, *club_ids: UUID) -> Sequence[UUID]:
    return (await session.exec(SELECT_MEMBER_IDS, params={"club_ids": club_ids})).all()


async def list_captain_ids(session: AsyncSession, club_id: UUID) -> Sequence[UUID]:
    return (await session.exec(SELECT_CAPTAIN_IDS, params={"club_id": club_id})).all()


async def find_membership(
    session: AsyncSession, *, club_id: UUID, user_id: UUID
) -> Membership | None:
    """Return the user's pending or active membership."""
    membership = await session.get(Membership, (club_id, user_id))
    return membership if membership and membership.status != MembershipStatus.REMOVED else None


async def count_active_members(session: AsyncSession, club_id: UUID) -> int:
    return (await session.exec(SELECT_MEMBER_COUNT, params={"club_id": club_id})).one()


async def list_squad(session: AsyncSession, club_id: UUID) -> Sequence[tuple[User, Membership]]:
    """Return the owner, then the captains and then the players, longest-serving first."""
    return (await session.exec(SELECT_SQUAD, params={"club_id": club_id})).all()
