from collections.abc import Container
from uuid import UUID

from tappa.users.models import User, UserStatus
from tappa.users.schemas import PlayerSummary, PlayerVisibility


def build_player_summary(user: User, blocked_user_ids: Container[UUID] = ()) -> PlayerSummary:
    """Pass `blocked_user_ids` unless the query that loaded `user` had a visibility filter."""
    if user.status == UserStatus.DELETED:
        return PlayerSummary(id=user.id, visibility=PlayerVisibility.DELETED)
    if user.id in blocked_user_ids:
        return PlayerSummary(id=user.id, visibility=PlayerVisibility.ANONYMOUS)
    return PlayerSummary(
        id=user.id,
        visibility=PlayerVisibility.VISIBLE,
        display_name=user.display_name,
        thumbnail_url=user.thumbnail_url,
        role=user.role,
        batting_style=user.batting_style,
        bowling_style=user.bowling_style,
        home_locality=user.home_locality,
    )
