from datetime import datetime
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import get_blocked_user_ids
from tappa.challenges.acceptance import list_accept_warnings
from tappa.challenges.access import ChallengeAccess, get_challenge_access
from tappa.challenges.actions import (
    ChallengeAction,
    ChallengeActor,
    find_refusal,
    list_challenge_actions,
)
from tappa.challenges.models import Challenge, ChallengeStatus
from tappa.challenges.reposting import is_repost_due
from tappa.challenges.schemas import ActingClub, ChallengeResponse, ParentChallenge
from tappa.challenges.summaries import build_challenge_summary
from tappa.challenges.visibility import SELECT_VISIBLE_CHALLENGES
from tappa.clubs.schemas import ClubSummary
from tappa.matches.filters import IS_USER_MATCH
from tappa.matches.models import Match
from tappa.matches.summaries import SELECT_MATCH_ROWS, MatchSummary, build_match_summary
from tappa.users.models import User
from tappa.users.summaries import build_player_summary


async def get_challenge_detail(
    session: AsyncSession, *, challenge_id: UUID, viewer: User, now: datetime
) -> ChallengeResponse:
    access = await get_challenge_access(session, challenge_id, viewer)
    challenge, chain = access.challenge, access.chain
    author = await session.get_one(User, challenge.created_by)
    parent_id = challenge.parent_challenge_id
    return ChallengeResponse(
        **dict(build_challenge_summary(access.row, now)),
        from_club_id=challenge.from_club_id,
        to_club_id=challenge.to_club_id,
        home_club_id=chain.original.from_club_id,
        note=challenge.note,
        author=build_player_summary(author, await get_blocked_user_ids(session, viewer.id)),
        created_by=challenge.created_by,
        created_at=challenge.created_at,
        expires_at=challenge.expires_at,
        hidden_reason=challenge.hidden_reason,
        is_repost=challenge.is_repost,
        parent=parent_id and ParentChallenge.model_validate(chain.challenges_by_id[parent_id]),
        successor_id=await _find_successor_id(session, access, viewer.id),
        match=await _find_own_match(session, challenge, viewer.id),
        acting_clubs=[
            await _build_acting_club(session, access, actor, now) for actor in access.actors
        ],
    )


async def _find_successor_id(
    session: AsyncSession, access: ChallengeAccess, viewer_id: UUID
) -> UUID | None:
    successor_ids = access.chain.list_successor_ids(access.challenge)
    if not successor_ids:
        return None
    statement = SELECT_VISIBLE_CHALLENGES.where(col(Challenge.id).in_(successor_ids))
    rows = await session.exec(statement, params={"viewer_id": viewer_id})
    visible_ids = [challenge.id for challenge, _, _ in rows]
    return max(visible_ids, key=successor_ids.index, default=None)


async def _find_own_match(
    session: AsyncSession, challenge: Challenge, viewer_id: UUID
) -> MatchSummary | None:
    if challenge.status != ChallengeStatus.ACCEPTED:
        return None
    statement = SELECT_MATCH_ROWS.where(Match.challenge_id == challenge.id, IS_USER_MATCH)
    row = (await session.exec(statement, params={"user_id": viewer_id})).first()
    return build_match_summary(*row) if row else None


async def _build_acting_club(
    session: AsyncSession, access: ChallengeAccess, actor: ChallengeActor, now: datetime
) -> ActingClub:
    challenge, club = access.challenge, actor.club
    accept_refusal = find_refusal(ChallengeAction.ACCEPT, challenge, actor, now)
    accept_warnings = []
    if accept_refusal is None:
        accept_warnings = await list_accept_warnings(session, challenge, club_id=club.id, now=now)

    is_sender = club.id == challenge.from_club_id
    final_status = ChallengeStatus.CANCELLED if is_sender else ChallengeStatus.DECLINED
    return ActingClub(
        club=ClubSummary.model_validate(club),
        allowed_actions=list_challenge_actions(challenge, actor, now),
        accept_warnings=accept_warnings,
        accept_error_code=accept_refusal.code if accept_refusal else None,
        has_declined=actor.has_declined,
        reposts_on_close=is_repost_due(challenge, access.chain, final_status, now),
    )
