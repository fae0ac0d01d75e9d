"""Which players a viewer may see. A block acts in both directions."""

from uuid import UUID

from sqlalchemy import union_all
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.models import Block
from tappa.core.errors import NotFoundError
from tappa.core.statements import PLAYER_ID, VIEWER_ID
from tappa.users.models import User

BLOCKED_USER_IDS = union_all(
    select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID),
    select(Block.blocker_id).where(Block.blocked_id == VIEWER_ID),
)

# The player has a profile and is not hidden.
IS_LISTED_PLAYER = and_(col(User.locality_id).is_not(None), col(User.hidden_reason).is_(None))
IS_VISIBLE_PLAYER = and_(IS_LISTED_PLAYER, col(User.id).not_in(BLOCKED_USER_IDS))

SELECT_BLOCKED_USER_IDS = select(BLOCKED_USER_IDS.subquery().c.blocked_id)
SELECT_VISIBLE_PLAYER = select(User).where(
    User.id == PLAYER_ID, or_(User.id == VIEWER_ID, IS_VISIBLE_PLAYER)
)


async def get_blocked_user_ids(session: AsyncSession, viewer_id: UUID) -> set[UUID]:
    return set(await session.exec(SELECT_BLOCKED_USER_IDS, params={"viewer_id": viewer_id}))


async def get_visible_player(session: AsyncSession, *, player_id: UUID, viewer_id: UUID) -> User:
    """A hidden player can still open their own profile."""
    parameters = {"player_id": player_id, "viewer_id": viewer_id}
    player = (await session.exec(SELECT_VISIBLE_PLAYER, params=parameters)).first()
    if player is None or not player.has_profile:
        raise NotFoundError("player_id does not exist")
    return player
