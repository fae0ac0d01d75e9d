from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.leaderboards.player_rankings import delete_player_rankings
from tappa.matches.models import Appearance, MatchCaptain


async def remove_user_from_matches(session: AsyncSession, user_id: UUID) -> None:
    """Remove a deleted user's rows. Attendance stays, and is shown as a deleted player."""
    await session.exec(delete(MatchCaptain).where(col(MatchCaptain.user_id) == user_id))
    await session.exec(
        delete(Appearance).where(col(Appearance.user_id) == user_id, ~col(Appearance.attended))
    )
    await delete_player_rankings(session, user_id)
