from http import HTTPStatus

from fastapi import APIRouter

from tappa.api.dependencies import Idempotency, Now, PostingUser, Session
from tappa.api.transactions import TransactionalRoute
from tappa.reports import service
from tappa.reports.schemas import ReportRequest, ReportResponse

router = APIRouter(tags=["reports"], route_class=TransactionalRoute)


@router.post("/reports", status_code=HTTPStatus.CREATED)
async def create_report(
    body: ReportRequest,
    session: Session,
    current_user: PostingUser,
    idempotency: Idempotency,
    now: Now,
) -> ReportResponse:
    report_id = await idempotency.create_once(
        lambda: service.create_report(session, request=body, reporter_id=current_user.id, now=now)
    )
    return ReportResponse(id=report_id)
