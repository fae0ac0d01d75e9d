from datetime import datetime

from pydantic import SecretStr
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.pagination import (
    Page,
    PageQuery,
    TimestampCursor,
    build_page,
    build_page_parameters,
    paginate_by_timestamp,
)
from tappa.matches.summaries import load_match_summaries
from tappa.moderation.actions import has_conflict_of_interest
from tappa.moderation.content import build_reported_content, load_target_rows
from tappa.moderation.models import Ruling
from tappa.moderation.roles import Moderator
from tappa.moderation.schemas import RulingItem
from tappa.moderation.undo import is_undoable
from tappa.users.models import User
from tappa.users.summaries import build_player_summary


async def list_rulings(
    session: AsyncSession,
    *,
    moderator: Moderator,
    query: PageQuery,
    secret_key: SecretStr,
    now: datetime,
) -> Page[RulingItem]:
    statement = paginate_by_timestamp(
        select(Ruling, User).join(User, col(User.id) == Ruling.moderator_id),
        timestamp_column=col(Ruling.created_at),
        id_column=col(Ruling.id),
        newest_first=True,
    )
    rows = (await session.exec(statement, params=build_page_parameters(query))).all()
    target_ids = [ruling.target_id for ruling, _ in rows if ruling.target_id]
    target_rows = await load_target_rows(session, target_ids)
    match_ids = [ruling.match_id for ruling, _ in rows if ruling.match_id]
    match_summaries = await load_match_summaries(session, match_ids)

    def build_item(ruling: Ruling, ruling_moderator: User) -> RulingItem:
        target_row = target_rows[ruling.target_id] if ruling.target_id else None
        has_conflict = target_row and has_conflict_of_interest(target_row.target, moderator)
        return RulingItem(
            id=ruling.id,
            type=ruling.type,
            moderator=build_player_summary(ruling_moderator),
            content=build_reported_content(target_row, secret_key) if target_row else None,
            match=match_summaries[ruling.match_id] if ruling.match_id else None,
            is_undoable=is_undoable(ruling, now) and not has_conflict,
            created_at=ruling.created_at,
        )

    return build_page(
        [build_item(*row) for row in rows],
        limit=query.limit,
        build_item=lambda item: item,
        build_cursor=lambda item: TimestampCursor(timestamp=item.created_at, id=item.id),
    )
