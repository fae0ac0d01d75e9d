from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.matches.access import MatchActor, get_captain_access, get_member_access
from tappa.matches.actions import MatchAction
from tappa.matches.models import Appearance, AvailabilityReminder
from tappa.matches.notifications import notify_side
from tappa.matches.squads import Squad, get_or_create_appearance, get_squad
from tappa.notifications.models import NotificationType
from tappa.realtime.publishing import publish_event
from tappa.realtime.schemas import EventType

REMINDER_INTERVAL = timedelta(days=1)


async def answer_availability(
    session: AsyncSession, *, actor: MatchActor, available: bool, now: datetime
) -> None:
    access = await get_member_access(session, actor, now)
    access.require_action(MatchAction.ANSWER_AVAILABILITY, now)

    squad = await get_squad(session, access.match, actor.club_id)
    await _set_availability(session, squad, actor.user_id, available=available, is_final=False)


async def mark_availability(
    session: AsyncSession, *, actor: MatchActor, player_id: UUID, available: bool, now: datetime
) -> None:
    access = await get_captain_access(session, actor, now)
    access.require_action(MatchAction.MARK_AVAILABILITY, now)

    squad = await get_squad(session, access.match, actor.club_id)
    await _set_availability(session, squad, player_id, available=available, is_final=True)


async def remind_squad(session: AsyncSession, *, actor: MatchActor, now: datetime) -> None:
    """Ask those who have not answered. A repeat within REMINDER_INTERVAL sends nothing."""
    access = await get_captain_access(session, actor, now)
    access.require_action(MatchAction.REMIND_SQUAD, now)
    if await find_next_reminder_time(session, actor.match_id, actor.club_id, now):
        return

    squad = await get_squad(session, access.match, actor.club_id)
    unanswered_ids = {player.id for player in squad.players if not squad.has_answered(player.id)}
    await notify_side(
        session,
        access.match,
        NotificationType.MATCH_AVAILABILITY_REQUESTED,
        club_id=actor.club_id,
        recipient_ids=unanswered_ids - {actor.user_id},
        now=now,
    )
    await session.merge(
        AvailabilityReminder(match_id=actor.match_id, club_id=actor.club_id, sent_at=now)
    )


async def find_next_reminder_time(
    session: AsyncSession, match_id: UUID, club_id: UUID, now: datetime
) -> datetime | None:
    """Return None when the club can send a reminder at `now`."""
    reminder = await session.get(AvailabilityReminder, (match_id, club_id))
    if reminder is None or reminder.sent_at + REMINDER_INTERVAL <= now:
        return None
    return reminder.sent_at + REMINDER_INTERVAL


async def reset_availability(session: AsyncSession, match_id: UUID) -> None:
    """Delete the answers for a previous date, and let the captains ask again at once."""
    for table in (Appearance, AvailabilityReminder):
        await session.exec(delete(table).where(col(table.match_id) == match_id))


async def _set_availability(
    session: AsyncSession, squad: Squad, player_id: UUID, *, available: bool, is_final: bool
) -> None:
    squad.require_players([player_id])
    appearance = get_or_create_appearance(session, squad, player_id)
    appearance.available = available
    appearance.is_marked_by_captain = is_final

    await publish_event(
        session, EventType.AVAILABILITY_CHANGED, user_ids=squad.player_ids, ref_id=squad.match_id
    )
