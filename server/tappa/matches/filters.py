from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlmodel import col, or_
from sqlmodel.sql.expression import SelectOfScalar

from tappa.matches.models import Match
from tappa.matches.statuses import NO_SHOW_REASONS, MatchStatus

IS_SCHEDULED = col(Match.status) == MatchStatus.SCHEDULED
IS_COMPLETED = col(Match.status) == MatchStatus.COMPLETED
IS_NO_SHOW = col(Match.end_reason).in_(NO_SHOW_REASONS)
IS_NOT_FINAL = col(Match.finalized_at).is_(None)

OLDEST_FIRST = (col(Match.start_at), col(Match.id))
NEWEST_FIRST = (col(Match.start_at).desc(), col(Match.id).desc())


def build_club_filter(
    club_ids: Collection[UUID | SQLColumnExpression[UUID]] | SelectOfScalar[UUID],
) -> ColumnElement[bool]:
    """Select the matches in which any of `club_ids` plays."""
    return or_(col(Match.home_club_id).in_(club_ids), col(Match.away_club_id).in_(club_ids))
