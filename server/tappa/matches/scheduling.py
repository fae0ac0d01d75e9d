from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import list_captain_ids
from tappa.matches.filters import IS_SCHEDULED, build_club_filter
from tappa.matches.models import Match, MatchCaptain
from tappa.matches.notifications import notify_members, notify_side
from tappa.matches.terms import MatchTerms, calculate_end_time
from tappa.notifications.models import NotificationType


async def create_match(
    session: AsyncSession,
    *,
    challenge_id: UUID,
    home_club_id: UUID,
    away_club_id: UUID,
    terms: MatchTerms,
    club_ids_by_captain_id: Mapping[UUID, UUID],
    accepting_captain_id: UUID,
    now: datetime,
) -> Match:
    """`club_ids_by_captain_id` holds everyone who acted in the chain, the accepter included."""
    match = Match(
        **dict(terms),
        challenge_id=challenge_id,
        home_club_id=home_club_id,
        away_club_id=away_club_id,
        next_transition_at=calculate_end_time(terms.start_at, terms.overs),
        created_at=now,
    )
    session.add(match)
    await session.flush()
    session.add_all(
        MatchCaptain(match_id=match.id, user_id=captain_id, club_id=club_id)
        for captain_id, club_id in club_ids_by_captain_id.items()
    )

    challenging_club_id = match.get_opponent_id(club_ids_by_captain_id[accepting_captain_id])
    await _notify_both_clubs(session, match, challenging_club_id, accepting_captain_id, now)
    return match


async def has_overlapping_match(
    session: AsyncSession, *, club_id: UUID, start_at: datetime, overs: int
) -> bool:
    statement = select(Match).where(
        build_club_filter(club_id),
        IS_SCHEDULED,
        Match.start_at < calculate_end_time(start_at, overs),
    )
    return any(match.result_due_at > start_at for match in await session.exec(statement))


async def _notify_both_clubs(
    session: AsyncSession,
    match: Match,
    challenging_club_id: UUID,
    accepting_captain_id: UUID,
    now: datetime,
) -> None:
    captain_ids = set(await list_captain_ids(session, challenging_club_id))
    await notify_side(
        session,
        match,
        NotificationType.MATCH_CHALLENGE_ACCEPTED,
        club_id=challenging_club_id,
        recipient_ids=captain_ids - {accepting_captain_id},
        now=now,
    )
    await notify_members(
        session,
        match,
        NotificationType.MATCH_SCHEDULED,
        excluded_user_ids=captain_ids | {accepting_captain_id},
        now=now,
    )
