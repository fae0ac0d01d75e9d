from datetime import datetime, timedelta

from fastapi import APIRouter
from pydantic import Field

from dev.clock import AdjustableClock
from dev.logins import DEV_LOGINS, DevLogin
from dev.sms import FakeSmsGateway, SmsMessage
from tappa.api.dependencies import Context
from tappa.auth.phone import Phone
from tappa.core.errors import NotFoundError
from tappa.core.pagination import Page
from tappa.core.schemas import Schema
from tappa.jobs.scheduler import run_all_jobs

MAX_CLOCK_ADVANCE = timedelta(days=3650)


class AdvanceClockRequest(Schema):
    seconds: float = Field(ge=0, le=MAX_CLOCK_ADVANCE.total_seconds())


class ClockResponse(Schema):
    now: datetime


def create_dev_router(sms_gateway: FakeSmsGateway, clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/logins")
    async def list_logins() -> Page[DevLogin]:
        return Page(items=DEV_LOGINS, next_cursor=None)

    @router.get("/sms")
    async def get_last_sms(phone: Phone | None = None) -> SmsMessage:
        message = sms_gateway.find_last_message(phone)
        if message is None:
            raise NotFoundError(f"No code was sent to phone={phone}")
        return message

    @router.post("/clock/advance")
    async def advance_clock(body: AdvanceClockRequest, context: Context) -> ClockResponse:
        clock.advance_time(timedelta(seconds=body.seconds))
        await run_all_jobs(context.database, clock.get_time())
        return ClockResponse(now=clock.get_time())

    return router
