"""The disputed matches, and the rulings that end them. The caller authorizes the moderator."""

from datetime import datetime
from uuid import UUID

from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.errors import InvalidInputError
from tappa.core.pagination import (
    Page,
    PageQuery,
    TimestampCursor,
    build_page,
    build_page_parameters,
    paginate_by_timestamp,
)
from tappa.core.schemas import Schema
from tappa.core.statements import build_any_of
from tappa.matches.errors import MatchActionUnavailableError
from tappa.matches.filters import IS_NOT_FINAL
from tappa.matches.finalization import complete_match, finalize_match
from tappa.matches.models import Match
from tappa.matches.results import ResultField, SubmittedResult
from tappa.matches.schemas import NoShowClaimResponse
from tappa.matches.squads import get_squad
from tappa.matches.state import SELECT_MATCH_STATES, MatchState, get_match_state, list_match_states
from tappa.matches.statuses import DisputeReason, MatchEndReason, MatchStatus
from tappa.matches.summaries import MatchSummary
from tappa.matches.transitions import apply_due_transitions

# Equivalent to `status == DISPUTED`, in a form that the partial index serves.
IS_DISPUTED = and_(col(Match.disputed_at).is_not(None), IS_NOT_FINAL)
DISPUTE_IDS = paginate_by_timestamp(
    select(Match.id).where(IS_DISPUTED).correlate(None),
    timestamp_column=col(Match.disputed_at),
    id_column=col(Match.id),
    newest_first=False,
)
# Cutting the page before the joins halves the time that PostgreSQL spends on the statement.
SELECT_DISPUTES = SELECT_MATCH_STATES.where(Match.id == build_any_of(DISPUTE_IDS)).order_by(
    col(Match.disputed_at), col(Match.id)
)


class Dispute(Schema):
    match: MatchSummary
    reason: DisputeReason
    submissions: list[SubmittedResult]
    differing_fields: list[ResultField]
    no_show_claim: NoShowClaimResponse | None
    disputed_at: datetime
    abandons_at: datetime


async def list_disputes(session: AsyncSession, query: PageQuery) -> Page[Dispute]:
    """List the disputes oldest first, which is also the order of their deadlines."""
    states = await list_match_states(session, SELECT_DISPUTES, build_page_parameters(query))
    return build_page(
        states,
        limit=query.limit,
        build_item=_build_dispute,
        build_cursor=lambda state: TimestampCursor(
            timestamp=state.match.disputed_at, id=state.match.id
        ),
    )


async def count_disputes(session: AsyncSession) -> int:
    return (await session.exec(select(func.count()).where(IS_DISPUTED))).one()


async def get_disputed_match(session: AsyncSession, match_id: UUID, now: datetime) -> MatchState:
    state = await get_match_state(session, match_id)
    await apply_due_transitions(session, state, now)
    if state.match.status != MatchStatus.DISPUTED:
        raise MatchActionUnavailableError(f"match_id={match_id} is {state.match.status}")
    return state


async def adopt_result(
    session: AsyncSession, state: MatchState, *, club_id: UUID, now: datetime
) -> None:
    submission = state.submissions.get(club_id)
    if submission is None:
        raise InvalidInputError(f"club_id={club_id} has no submission in this match")
    if not state.has_both_submissions:
        await _mark_available_as_attended(
            session, state.match, state.match.get_opponent_id(club_id)
        )
    await complete_match(
        session, state, MatchEndReason.RESULT_ADOPTED, submission=submission, now=now
    )


async def record_no_show(
    session: AsyncSession, state: MatchState, *, club_id: UUID, now: datetime
) -> None:
    """`club_id` is the club that did not turn up."""
    if club_id not in state.match.club_ids:
        raise InvalidInputError(f"club_id={club_id} is not in this match")
    await finalize_match(
        session, state, MatchEndReason.NO_SHOW, cancelled_by_club_id=club_id, now=now
    )


async def abandon_dispute(session: AsyncSession, state: MatchState, *, now: datetime) -> None:
    await finalize_match(session, state, MatchEndReason.DISPUTE_ABANDONED, now=now)


async def _mark_available_as_attended(session: AsyncSession, match: Match, club_id: UUID) -> None:
    squad = await get_squad(session, match, club_id)
    for appearance in squad.appearances.values():
        if appearance.club_id == club_id and appearance.available:
            appearance.attended = True


def _build_dispute(state: MatchState) -> Dispute:
    return Dispute(
        match=state.summary,
        reason=state.dispute_reason,
        submissions=state.submitted_results,
        differing_fields=state.differing_fields,
        no_show_claim=state.no_show_claim,
        disputed_at=state.match.disputed_at,
        abandons_at=state.match.next_transition_at,
    )
