from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import get_roles_by_club_id
from tappa.clubs.models import CAPTAIN_ROLES, Club
from tappa.matches.filters import IS_SCHEDULED, build_club_filter
from tappa.matches.models import Match
from tappa.notification_feed.schemas import Reminder, ReminderType

# Two hours before free cancellation ends.
UPCOMING_LEAD_TIME = timedelta(hours=26)
STARTING_LEAD_TIME = timedelta(hours=2)
# Android keeps 50 scheduled notifications per app, and a match has up to 3.
MAX_MATCH_COUNT = 16
# Longer than any match. It keeps the index scan out of a club's history.
MATCH_LOOKBACK = timedelta(days=1)

HomeClub = aliased(Club)
AwayClub = aliased(Club)


async def list_reminders(session: AsyncSession, *, user_id: UUID, now: datetime) -> list[Reminder]:
    roles_by_club_id = await get_roles_by_club_id(session, user_id)
    captained_club_ids = {
        club_id for club_id, role in roles_by_club_id.items() if role in CAPTAIN_ROLES
    }
    rows = await _list_scheduled_matches(session, roles_by_club_id.keys(), now)
    return [
        Reminder(
            type=reminder_type,
            trigger_at=trigger_at,
            match_id=match.id,
            home_club_name=home_club_name,
            away_club_name=away_club_name,
            start_at=match.start_at,
            venue_name=match.venue_name,
        )
        for match, home_club_name, away_club_name in rows
        for reminder_type, trigger_at in _calculate_trigger_times(match, captained_club_ids).items()
        if trigger_at > now
    ]


def _calculate_trigger_times(
    match: Match, captained_club_ids: set[UUID]
) -> dict[ReminderType, datetime]:
    trigger_times = {
        ReminderType.MATCH_UPCOMING: match.start_at - UPCOMING_LEAD_TIME,
        ReminderType.MATCH_STARTING: match.start_at - STARTING_LEAD_TIME,
    }
    if captained_club_ids.intersection(match.club_ids):
        trigger_times[ReminderType.MATCH_RESULT_DUE] = match.result_due_at
    return trigger_times


async def _list_scheduled_matches(
    session: AsyncSession, club_ids: Collection[UUID], now: datetime
) -> Sequence[tuple[Match, str, str]]:
    statement = (
        select(Match, HomeClub.name, AwayClub.name)
        .join(HomeClub, col(HomeClub.id) == Match.home_club_id)
        .join(AwayClub, col(AwayClub.id) == Match.away_club_id)
        .where(build_club_filter(club_ids), IS_SCHEDULED, Match.start_at > now - MATCH_LOOKBACK)
        .order_by(col(Match.start_at), col(Match.id))
        .limit(MAX_MATCH_COUNT)
    )
    return (await session.exec(statement)).all()
