from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from tappa.core.pagination import (
    Page,
    PageQuery,
    TimestampCursor,
    build_page,
    paginate_by_timestamp,
)
from tappa.matches.models import Match
from tappa.matches.summaries import MatchSummary, load_match_summaries


async def get_match_page(
    session: AsyncSession, statement: SelectOfScalar[Match], query: PageQuery, *, newest_first: bool
) -> Page[MatchSummary]:
    page_statement = paginate_by_timestamp(
        statement,
        query,
        timestamp_column=col(Match.start_at),
        id_column=col(Match.id),
        newest_first=newest_first,
    )
    matches = (await session.exec(page_statement)).all()
    summaries = await load_match_summaries(session, matches)
    return build_page(
        matches,
        limit=query.limit,
        build_item=lambda match: summaries[match.id],
        build_cursor=lambda match: TimestampCursor(timestamp=match.start_at, id=match.id),
    )
