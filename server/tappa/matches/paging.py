from collections.abc import Iterable

from sqlmodel import col

from tappa.clubs.models import Club
from tappa.core.pagination import Page, SelectT, TimestampCursor, build_page, paginate_by_timestamp
from tappa.matches.models import Match
from tappa.matches.summaries import MatchSummary, build_match_summary


def paginate_matches(statement: SelectT, *, newest_first: bool) -> SelectT:
    return paginate_by_timestamp(
        statement,
        timestamp_column=col(Match.start_at),
        id_column=col(Match.id),
        newest_first=newest_first,
    )


def build_match_page(rows: Iterable[tuple[Match, Club, Club]], limit: int) -> Page[MatchSummary]:
    return build_page(
        [build_match_summary(*row) for row in rows],
        limit=limit,
        build_item=lambda match: match,
        build_cursor=build_match_cursor,
    )


def build_match_cursor(match: MatchSummary) -> TimestampCursor:
    return TimestampCursor(timestamp=match.start_at, id=match.id)
