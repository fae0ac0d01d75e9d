"""Shared by the routes on which a user acts for one club in a match."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.api.dependencies import PostingUser
from tappa.matches.access import MatchActor
from tappa.matches.detail import get_match_detail
from tappa.matches.schemas import MatchResponse

SIDE_PATH = "/matches/{match_id}/clubs/{club_id}"


async def get_match_actor(match_id: UUID, club_id: UUID, current_user: PostingUser) -> MatchActor:
    return MatchActor(match_id=match_id, club_id=club_id, user_id=current_user.id)


Actor = Annotated[MatchActor, Depends(get_match_actor)]


async def get_updated_match(
    session: AsyncSession, actor: MatchActor, now: datetime
) -> MatchResponse:
    return await get_match_detail(
        session, match_id=actor.match_id, viewer_id=actor.user_id, now=now
    )
