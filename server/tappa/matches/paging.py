from sqlalchemy import tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from tappa.core.pagination import Page, PageQuery, TimestampCursor, build_page
from tappa.matches.filters import NEWEST_FIRST, OLDEST_FIRST
from tappa.matches.models import Match
from tappa.matches.summaries import MatchSummary, load_match_summaries


async def get_match_page(
    session: AsyncSession, statement: SelectOfScalar[Match], query: PageQuery, *, newest_first: bool
) -> Page[MatchSummary]:
    if query.cursor:
        cursor = TimestampCursor.decode(query.cursor)
        sort_key, cursor_key = tuple_(*OLDEST_FIRST), (cursor.timestamp, cursor.id)
        statement = statement.where(
            sort_key < cursor_key if newest_first else sort_key > cursor_key
        )

    statement = statement.order_by(*(NEWEST_FIRST if newest_first else OLDEST_FIRST))
    matches = (await session.exec(statement.limit(query.limit + 1))).all()
    summaries = await load_match_summaries(session, matches)
    return build_page(
        matches,
        limit=query.limit,
        build_item=lambda match: summaries[match.id],
        build_cursor=lambda match: TimestampCursor(timestamp=match.start_at, id=match.id),
    )
