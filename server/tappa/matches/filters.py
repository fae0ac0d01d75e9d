from sqlalchemy import ColumnElement
from sqlmodel import col, or_

from tappa.clubs.membership_queries import select_user_club_ids
from tappa.core.statements import USER_ID, SqlUuid, build_any_of, inline_enum_values
from tappa.matches.models import Match
from tappa.matches.statuses import NO_SHOW_REASONS, MatchStatus

IS_SCHEDULED = col(Match.status) == MatchStatus.SCHEDULED
IS_COMPLETED = col(Match.status) == MatchStatus.COMPLETED
IS_NO_SHOW = col(Match.end_reason).in_(inline_enum_values(NO_SHOW_REASONS))
IS_NOT_FINAL = col(Match.finalized_at).is_(None)

OLDEST_FIRST = (col(Match.start_at), col(Match.id))
NEWEST_FIRST = (col(Match.start_at).desc(), col(Match.id).desc())


def build_club_filter(club_id: SqlUuid) -> ColumnElement[bool]:
    return or_(Match.home_club_id == club_id, Match.away_club_id == club_id)


IS_USER_MATCH = build_club_filter(build_any_of(select_user_club_ids(USER_ID)))
