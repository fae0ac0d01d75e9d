"""Match detail. Any signed-in user can open a match, also across a block."""

from collections.abc import Container
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import BLOCKED_USER_IDS
from tappa.clubs.opponents import can_arrange_match
from tappa.core.errors import NotFoundError
from tappa.core.statements import MATCH_ID
from tappa.matches.actions import MatchAction, list_match_actions
from tappa.matches.models import Appearance, Match, TrustScoreChange
from tappa.matches.own_side import build_own_side
from tappa.matches.participants import Participant, get_participants_by_match_id
from tappa.matches.schemas import Attendee, HeadToHead, MatchResponse, TrustScoreChangeResponse
from tappa.matches.state import MatchState, build_match_state, select_match_states
from tappa.matches.statuses import MatchStatus
from tappa.matches.terms import FREE_CANCELLATION_NOTICE
from tappa.users.models import User
from tappa.users.summaries import build_player_summary

Meeting = aliased(Match)

MATCH_CLUB_IDS = [col(Match.home_club_id), col(Match.away_club_id)]
HEAD_TO_HEAD_WINNER_IDS = select(Meeting.winner_club_id).where(
    col(Meeting.home_club_id).in_(MATCH_CLUB_IDS),
    col(Meeting.away_club_id).in_(MATCH_CLUB_IDS),
    Meeting.status == MatchStatus.COMPLETED,
)
SELECT_DETAIL = select_match_states(
    func.array(HEAD_TO_HEAD_WINNER_IDS.scalar_subquery()),
    func.array(BLOCKED_USER_IDS.scalar_subquery()),
).where(Match.id == MATCH_ID)
SELECT_ATTENDEES = (
    select(User, Appearance.club_id)
    .join(Appearance)
    .where(Appearance.match_id == MATCH_ID, col(Appearance.attended))
    .order_by(col(User.name_key), col(User.id))
)
SELECT_TRUST_SCORE_CHANGES = select(TrustScoreChange).where(TrustScoreChange.match_id == MATCH_ID)


async def get_match_detail(
    session: AsyncSession, *, match_id: UUID, viewer_id: UUID, now: datetime
) -> MatchResponse:
    parameters = {"match_id": match_id, "viewer_id": viewer_id}
    row = (await session.exec(SELECT_DETAIL, params=parameters)).first()
    if row is None:
        raise NotFoundError("match_id does not exist")

    *state_row, winner_ids, blocked_user_ids = row
    state = build_match_state(state_row)
    match = state.match
    participants = await get_participants_by_match_id(
        session, user_id=viewer_id, match_ids=[match_id]
    )
    participant = participants.get(match_id)
    own_side = None
    if participant:
        own_side = await build_own_side(session, state, participant, blocked_user_ids, now)

    return MatchResponse(
        **match.model_dump() | dict(state.summary),
        free_cancellation_ends_at=match.start_at - FREE_CANCELLATION_NOTICE,
        dispute_reason=state.dispute_reason,
        head_to_head=_build_head_to_head(match, winner_ids),
        attendees=await _list_attendees(session, match, blocked_user_ids),
        trust_score_changes=await _list_trust_score_changes(session, match),
        own_side=own_side,
        allowed_actions=await _list_allowed_actions(session, state, participant, now),
    )


async def _list_allowed_actions(
    session: AsyncSession, state: MatchState, participant: Participant | None, now: datetime
) -> list[MatchAction]:
    if participant is None:
        return []
    actions = list_match_actions(state, participant, now)
    club_ids = state.match.club_ids
    if MatchAction.REMATCH in actions and not await can_arrange_match(session, *club_ids):
        actions.remove(MatchAction.REMATCH)
    return actions


def _build_head_to_head(match: Match, winner_ids: list[UUID | None]) -> HeadToHead:
    return HeadToHead(
        home_wins=winner_ids.count(match.home_club_id),
        away_wins=winner_ids.count(match.away_club_id),
        draws=winner_ids.count(None),
    )


async def _list_attendees(
    session: AsyncSession, match: Match, blocked_user_ids: Container[UUID]
) -> list[Attendee]:
    if match.status != MatchStatus.COMPLETED:
        return []

    rows = await session.exec(SELECT_ATTENDEES, params={"match_id": match.id})
    return [
        Attendee(player=build_player_summary(player, blocked_user_ids), club_id=club_id)
        for player, club_id in rows
    ]


async def _list_trust_score_changes(
    session: AsyncSession, match: Match
) -> list[TrustScoreChangeResponse]:
    if not match.is_final:
        return []

    changes = await session.exec(SELECT_TRUST_SCORE_CHANGES, params={"match_id": match.id})
    return [TrustScoreChangeResponse.model_validate(change) for change in changes]
