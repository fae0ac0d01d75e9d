from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from tappa.clubs.models import CAPTAIN_ROLES, Club, ClubRole, Membership, MembershipStatus
from tappa.users.models import User

IS_ACTIVE_MEMBER = col(Membership.status) == MembershipStatus.ACTIVE
IS_CAPTAIN = col(Membership.role).in_(CAPTAIN_ROLES)


def select_user_club_ids(user_id: UUID) -> SelectOfScalar[UUID]:
    return select(Membership.club_id).where(Membership.user_id == user_id, IS_ACTIVE_MEMBER)


def select_captained_club_ids(user_id: UUID) -> SelectOfScalar[UUID]:
    statement = select(Membership.club_id).where(Membership.user_id == user_id, IS_CAPTAIN)
    return statement.correlate(None)


def select_member_ids(*club_ids: UUID) -> SelectOfScalar[UUID]:
    return select(Membership.user_id).where(col(Membership.club_id).in_(club_ids), IS_ACTIVE_MEMBER)


def select_captain_ids(club_id: UUID) -> SelectOfScalar[UUID]:
    statement = select(Membership.user_id).where(Membership.club_id == club_id, IS_CAPTAIN)
    return statement.correlate(None)


async def list_captained_club_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    return (await session.exec(select_captained_club_ids(user_id))).all()


async def get_roles_by_club_id(session: AsyncSession, user_id: UUID) -> dict[UUID, ClubRole]:
    statement = select(Membership.club_id, col(Membership.role)).where(
        Membership.user_id == user_id, IS_ACTIVE_MEMBER
    )
    return dict((await session.exec(statement)).all())


async def list_user_clubs(
    session: AsyncSession, user_id: UUID
) -> Sequence[tuple[Club, Membership]]:
    statement = (
        select(Club, Membership)
        .join(Membership)
        .where(Membership.user_id == user_id, IS_ACTIVE_MEMBER)
        .order_by(col(Membership.joined_at), col(Club.id))
    )
    return (await session.exec(statement)).all()


async def list_member_ids(session: AsyncSession, *club_ids: UUID) -> Sequence[UUID]:
    return (await session.exec(select_member_ids(*club_ids))).all()


async def list_captain_ids(session: AsyncSession, club_id: UUID) -> Sequence[UUID]:
    return (await session.exec(select_captain_ids(club_id))).all()


async def find_membership(
    session: AsyncSession, *, club_id: UUID, user_id: UUID
) -> Membership | None:
    """Return the user's pending or active membership."""
    membership = await session.get(Membership, (club_id, user_id))
    return membership if membership and membership.status != MembershipStatus.REMOVED else None


async def count_active_members(session: AsyncSession, club_id: UUID) -> int:
    statement = select(func.count()).where(Membership.club_id == club_id, IS_ACTIVE_MEMBER)
    return (await session.exec(statement)).one()


async def list_squad(session: AsyncSession, club_id: UUID) -> Sequence[tuple[User, Membership]]:
    """Return the owner, then the captains and then the players, longest-serving first."""
    statement = (
        select(User, Membership)
        .join(Membership, col(Membership.user_id) == User.id)
        .where(Membership.club_id == club_id, IS_ACTIVE_MEMBER)
        .order_by(
            col(Membership.role) != ClubRole.OWNER,
            col(Membership.captain_since).nulls_last(),
            col(Membership.joined_at),
            col(User.id),
        )
    )
    return (await session.exec(statement)).all()
