from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tappa.api.dependencies import CurrentUser, Now, PostingUser, Session
from tappa.api.transactions import TransactionalRoute
from tappa.clubs import squad
from tappa.clubs.schemas import TransferOwnershipRequest

router = APIRouter(prefix="/clubs/{club_id}", tags=["memberships"], route_class=TransactionalRoute)


@router.delete("/membership", status_code=HTTPStatus.NO_CONTENT)
async def leave_club(club_id: UUID, session: Session, current_user: CurrentUser, now: Now) -> None:
    await squad.leave_club(session, club_id=club_id, current_user=current_user, now=now)


@router.delete("/members/{player_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(
    club_id: UUID, player_id: UUID, session: Session, current_user: PostingUser, now: Now
) -> None:
    await squad.remove_member(
        session, club_id=club_id, player_id=player_id, current_user=current_user, now=now
    )


@router.put("/captains/{player_id}", status_code=HTTPStatus.NO_CONTENT)
async def promote_member(
    club_id: UUID, player_id: UUID, session: Session, current_user: PostingUser, now: Now
) -> None:
    await squad.promote_member(
        session, club_id=club_id, player_id=player_id, current_user=current_user, now=now
    )


@router.delete("/captains/{player_id}", status_code=HTTPStatus.NO_CONTENT)
async def demote_captain(
    club_id: UUID, player_id: UUID, session: Session, current_user: PostingUser, now: Now
) -> None:
    await squad.demote_captain(
        session, club_id=club_id, player_id=player_id, current_user=current_user, now=now
    )


@router.put("/owner", status_code=HTTPStatus.NO_CONTENT)
async def transfer_ownership(
    club_id: UUID,
    body: TransferOwnershipRequest,
    session: Session,
    current_user: CurrentUser,
    now: Now,
) -> None:
    await squad.transfer_ownership(
        session, club_id=club_id, player_id=body.player_id, current_user=current_user, now=now
    )
