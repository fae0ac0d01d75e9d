from sqlmodel import col

from tappa.core.pagination import SelectT, TimestampCursor, paginate_by_timestamp
from tappa.matches.models import Match
from tappa.matches.summaries import MatchSummary


def paginate_matches(statement: SelectT, *, newest_first: bool) -> SelectT:
    return paginate_by_timestamp(
        statement,
        timestamp_column=col(Match.start_at),
        id_column=col(Match.id),
        newest_first=newest_first,
    )


def build_match_cursor(match: MatchSummary) -> TimestampCursor:
    return TimestampCursor(timestamp=match.start_at, id=match.id)
