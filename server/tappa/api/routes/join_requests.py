from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tappa.api.dependencies import Now, PostingUser, Session
from tappa.api.transactions import TransactionalRoute
from tappa.clubs import join_requests
from tappa.clubs.schemas import (
    ApproveJoinRequestsRequest,
    ApproveJoinRequestsResponse,
    MembershipResponse,
)

router = APIRouter(prefix="/clubs/{club_id}", tags=["memberships"], route_class=TransactionalRoute)


@router.put("/join-request")
async def request_to_join(
    club_id: UUID, session: Session, current_user: PostingUser, now: Now
) -> MembershipResponse:
    membership = await join_requests.request_to_join(
        session, club_id=club_id, current_user=current_user, now=now
    )
    return MembershipResponse.model_validate(membership)


@router.delete("/join-request", status_code=HTTPStatus.NO_CONTENT)
async def withdraw_join_request(club_id: UUID, session: Session, current_user: PostingUser) -> None:
    await join_requests.withdraw_join_request(session, club_id=club_id, current_user=current_user)


@router.post("/join-requests/{player_id}/approve", status_code=HTTPStatus.NO_CONTENT)
async def approve_join_request(
    club_id: UUID, player_id: UUID, session: Session, current_user: PostingUser, now: Now
) -> None:
    await join_requests.approve_join_request(
        session, club_id=club_id, player_id=player_id, current_user=current_user, now=now
    )


@router.post("/join-requests/approve")
async def approve_join_requests(
    club_id: UUID,
    body: ApproveJoinRequestsRequest,
    session: Session,
    current_user: PostingUser,
    now: Now,
) -> ApproveJoinRequestsResponse:
    return await join_requests.approve_join_requests(
        session, club_id=club_id, player_ids=body.player_ids, current_user=current_user, now=now
    )


@router.post("/join-requests/{player_id}/decline", status_code=HTTPStatus.NO_CONTENT)
async def decline_join_request(
    club_id: UUID, player_id: UUID, session: Session, current_user: PostingUser, now: Now
) -> None:
    await join_requests.decline_join_request(
        session, club_id=club_id, player_id=player_id, current_user=current_user, now=now
    )
