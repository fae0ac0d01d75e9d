from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tappa.api.dependencies import Now, PostingUser, Session
from tappa.api.transactions import TransactionalRoute
from tappa.clubs import invites
from tappa.clubs.schemas import MembershipResponse

router = APIRouter(prefix="/clubs/{club_id}", tags=["memberships"], route_class=TransactionalRoute)


@router.put("/invites/{player_id}")
async def invite_player(
    club_id: UUID, player_id: UUID, session: Session, current_user: PostingUser, now: Now
) -> MembershipResponse:
    membership = await invites.invite_player(
        session, club_id=club_id, player_id=player_id, current_user=current_user, now=now
    )
    return MembershipResponse.model_validate(membership)


@router.delete("/invites/{player_id}", status_code=HTTPStatus.NO_CONTENT)
async def withdraw_invite(
    club_id: UUID, player_id: UUID, session: Session, current_user: PostingUser
) -> None:
    await invites.withdraw_invite(
        session, club_id=club_id, player_id=player_id, current_user=current_user
    )


@router.post("/invite/accept", status_code=HTTPStatus.NO_CONTENT)
async def accept_invite(
    club_id: UUID, session: Session, current_user: PostingUser, now: Now
) -> None:
    await invites.accept_invite(session, club_id=club_id, current_user=current_user, now=now)


@router.post("/invite/decline", status_code=HTTPStatus.NO_CONTENT)
async def decline_invite(
    club_id: UUID, session: Session, current_user: PostingUser, now: Now
) -> None:
    await invites.decline_invite(session, club_id=club_id, current_user=current_user, now=now)
