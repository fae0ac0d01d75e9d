from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from tappa.api.dependencies import Context, Now, PostingUser, Session
from tappa.api.transactions import TransactionalRoute
from tappa.core.pagination import Page, PageQuery
from tappa.moderation import dispute_rulings, log, queue, report_rulings, undo
from tappa.moderation.roles import Moderator, get_moderator
from tappa.moderation.schemas import (
    DisputeClubRequest,
    DisputeItem,
    QueueCounts,
    ReviewItem,
    RulingItem,
    SuspensionRequest,
)

router = APIRouter(prefix="/moderation", tags=["moderation"], route_class=TransactionalRoute)


async def get_current_moderator(session: Session, current_user: PostingUser) -> Moderator:
    return await get_moderator(session, current_user)


CurrentModerator = Annotated[Moderator, Depends(get_current_moderator)]


@router.get("/counts")
async def get_moderation_counts(session: Session, _moderator: CurrentModerator) -> QueueCounts:
    return await queue.count_queue_items(session)


@router.get("/reviews")
async def list_reviews(
    query: Annotated[PageQuery, Query()],
    session: Session,
    moderator: CurrentModerator,
    context: Context,
) -> Page[ReviewItem]:
    return await queue.list_reviews(
        session, moderator=moderator, query=query, secret_key=context.settings.secret_key
    )


@router.post("/reviews/{target_id}/dismiss", status_code=HTTPStatus.NO_CONTENT)
async def dismiss_reports(
    target_id: UUID, session: Session, moderator: CurrentModerator, now: Now
) -> None:
    await report_rulings.dismiss_reports(session, target_id=target_id, moderator=moderator, now=now)


@router.post("/reviews/{target_id}/hide", status_code=HTTPStatus.NO_CONTENT)
async def hide_content(
    target_id: UUID, session: Session, moderator: CurrentModerator, now: Now
) -> None:
    await report_rulings.hide_content(session, target_id=target_id, moderator=moderator, now=now)


@router.post("/reviews/{target_id}/suspend", status_code=HTTPStatus.NO_CONTENT)
async def suspend_author(
    target_id: UUID,
    body: SuspensionRequest,
    session: Session,
    moderator: CurrentModerator,
    now: Now,
) -> None:
    await report_rulings.suspend_author(
        session, target_id=target_id, request=body, moderator=moderator, now=now
    )


@router.get("/disputes")
async def list_disputes(
    query: Annotated[PageQuery, Query()], session: Session, moderator: CurrentModerator
) -> Page[DisputeItem]:
    return await dispute_rulings.list_disputes(session, moderator=moderator, query=query)


@router.post("/disputes/{match_id}/adopt-result", status_code=HTTPStatus.NO_CONTENT)
async def adopt_result(
    match_id: UUID,
    body: DisputeClubRequest,
    session: Session,
    moderator: CurrentModerator,
    now: Now,
) -> None:
    await dispute_rulings.adopt_result(
        session, match_id=match_id, club_id=body.club_id, moderator=moderator, now=now
    )


@router.post("/disputes/{match_id}/record-no-show", status_code=HTTPStatus.NO_CONTENT)
async def record_no_show(
    match_id: UUID,
    body: DisputeClubRequest,
    session: Session,
    moderator: CurrentModerator,
    now: Now,
) -> None:
    await dispute_rulings.record_no_show(
        session, match_id=match_id, club_id=body.club_id, moderator=moderator, now=now
    )


@router.post("/disputes/{match_id}/abandon", status_code=HTTPStatus.NO_CONTENT)
async def abandon_match(
    match_id: UUID, session: Session, moderator: CurrentModerator, now: Now
) -> None:
    await dispute_rulings.abandon_match(session, match_id=match_id, moderator=moderator, now=now)


@router.get("/rulings")
async def list_rulings(
    query: Annotated[PageQuery, Query()],
    session: Session,
    moderator: CurrentModerator,
    context: Context,
    now: Now,
) -> Page[RulingItem]:
    return await log.list_rulings(
        session, moderator=moderator, query=query, secret_key=context.settings.secret_key, now=now
    )


@router.post("/rulings/{ruling_id}/undo", status_code=HTTPStatus.NO_CONTENT)
async def undo_ruling(
    ruling_id: UUID, session: Session, moderator: CurrentModerator, now: Now
) -> None:
    await undo.undo_ruling(session, ruling_id=ruling_id, moderator=moderator, now=now)
