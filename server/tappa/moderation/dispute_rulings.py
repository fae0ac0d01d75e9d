"""The three ways to end a dispute. Repeating a ruling changes nothing."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.pagination import Page, PageQuery
from tappa.matches import disputes
from tappa.matches.state import MatchState
from tappa.moderation.errors import ConflictOfInterestError
from tappa.moderation.models import Ruling, RulingType
from tappa.moderation.roles import Moderator
from tappa.moderation.schemas import DisputeItem
from tappa.reports.models import TargetType


async def list_disputes(
    session: AsyncSession, *, moderator: Moderator, query: PageQuery
) -> Page[DisputeItem]:
    page = await disputes.list_disputes(session, query)
    items = [_build_dispute_item(dispute, moderator) for dispute in page.items]
    return Page(items=items, next_cursor=page.next_cursor)


async def adopt_result(
    session: AsyncSession, *, match_id: UUID, club_id: UUID, moderator: Moderator, now: datetime
) -> None:
    ruling = _build_ruling(RulingType.ADOPT_RESULT, match_id, club_id, moderator, now)
    if not await _is_repeated(session, ruling):
        state = await _get_dispute(session, match_id, moderator, now)
        await disputes.adopt_result(session, state, club_id=club_id, now=now)
        session.add(ruling)


async def record_no_show(
    session: AsyncSession, *, match_id: UUID, club_id: UUID, moderator: Moderator, now: datetime
) -> None:
    ruling = _build_ruling(RulingType.RECORD_NO_SHOW, match_id, club_id, moderator, now)
    if not await _is_repeated(session, ruling):
        state = await _get_dispute(session, match_id, moderator, now)
        await disputes.record_no_show(session, state, club_id=club_id, now=now)
        session.add(ruling)


async def abandon_match(
    session: AsyncSession, *, match_id: UUID, moderator: Moderator, now: datetime
) -> None:
    ruling = _build_ruling(RulingType.ABANDON_MATCH, match_id, None, moderator, now)
    if not await _is_repeated(session, ruling):
        state = await _get_dispute(session, match_id, moderator, now)
        await disputes.abandon_dispute(session, state, now=now)
        session.add(ruling)


async def _is_repeated(session: AsyncSession, ruling: Ruling) -> bool:
    statement = select(Ruling.id).where(
        Ruling.target_id == ruling.target_id,
        Ruling.match_id == ruling.match_id,
        Ruling.type == ruling.type,
        Ruling.moderator_id == ruling.moderator_id,
    )
    return (await session.exec(statement)).first() is not None


async def _get_dispute(
    session: AsyncSession, match_id: UUID, moderator: Moderator, now: datetime
) -> MatchState:
    state = await disputes.get_disputed_match(session, match_id, now)
    if moderator.belongs_to_any_club(*state.match.club_ids):
        raise ConflictOfInterestError(f"The moderator's club plays in match_id={match_id}")
    return state


def _build_dispute_item(dispute: disputes.Dispute, moderator: Moderator) -> DisputeItem:
    match = dispute.match
    is_own_match = moderator.belongs_to_any_club(match.home_club.id, match.away_club.id)
    return DisputeItem(**dict(dispute), id=match.id, can_rule=not is_own_match)


def _build_ruling(
    ruling_type: RulingType,
    match_id: UUID,
    club_id: UUID | None,
    moderator: Moderator,
    now: datetime,
) -> Ruling:
    return Ruling(
        type=ruling_type,
        moderator_id=moderator.id,
        match_id=match_id,
        target_type=TargetType.CLUB if club_id else None,
        target_id=club_id,
        created_at=now,
    )
