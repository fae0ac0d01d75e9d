"""Which players a viewer may see. A block acts in both directions."""

from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, union_all
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.models import Block
from tappa.core.errors import NotFoundError
from tappa.users.models import User


def select_blocked_user_ids(viewer_id: UUID) -> CompoundSelect[UUID]:
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer_id),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id),
    )


async def get_blocked_user_ids(session: AsyncSession, viewer_id: UUID) -> set[UUID]:
    blocked_users = select_blocked_user_ids(viewer_id).subquery()
    return set(await session.exec(select(blocked_users.c.blocked_id)))


def build_player_visibility_filter(viewer_id: UUID) -> ColumnElement[bool]:
    """Match the players who have a profile, are not hidden and share no block with the viewer."""
    return and_(
        col(User.locality_id).is_not(None),
        col(User.hidden_reason).is_(None),
        col(User.id).not_in(select_blocked_user_ids(viewer_id)),
    )


async def get_visible_player(session: AsyncSession, *, player_id: UUID, viewer_id: UUID) -> User:
    """A hidden player can still open their own profile."""
    statement = select(User).where(
        User.id == player_id,
        or_(User.id == viewer_id, build_player_visibility_filter(viewer_id)),
    )
    player = (await session.exec(statement)).first()
    if player is None or not player.has_profile:
        raise NotFoundError("player_id does not exist")
    return player
