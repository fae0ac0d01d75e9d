from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import list_captained_club_ids
from tappa.core.statements import NOW
from tappa.matches.filters import IS_SCHEDULED, IS_USER_MATCH, OLDEST_FIRST
from tappa.matches.models import Match
from tappa.matches.summaries import AwayClub, HomeClub, join_clubs
from tappa.notification_feed.schemas import Reminder, ReminderType

# Two hours before free cancellation ends.
UPCOMING_LEAD_TIME = timedelta(hours=26)
STARTING_LEAD_TIME = timedelta(hours=2)
# Android keeps 50 scheduled notifications per app, and a match has up to 3.
MAX_MATCH_COUNT = 16
# Longer than any match. It keeps the index scan out of a club's history.
MATCH_LOOKBACK = timedelta(days=1)

SELECT_SCHEDULED_MATCHES = (
    join_clubs(select(Match, HomeClub.name, AwayClub.name))
    .where(IS_USER_MATCH, IS_SCHEDULED, col(Match.start_at) > NOW - MATCH_LOOKBACK)
    .order_by(*OLDEST_FIRST)
    .limit(MAX_MATCH_COUNT)
)


async def list_reminders(session: AsyncSession, *, user_id: UUID, now: datetime) -> list[Reminder]:
    captained_club_ids = set(await list_captained_club_ids(session, user_id))
    rows = await session.exec(SELECT_SCHEDULED_MATCHES, params={"user_id": user_id, "now": now})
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
