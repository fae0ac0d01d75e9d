"""The terms that two clubs agree in a challenge, and the deadlines that follow from them."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import Annotated

from pydantic import AwareDatetime, Field

from tappa.core.geography import Latitude, Longitude
from tappa.core.schemas import Schema
from tappa.core.text import Name
from tappa.matches.errors import StartTooLateError, StartTooSoonError

MIN_LEAD_TIME = timedelta(hours=2)
MAX_LEAD_TIME = timedelta(days=365)
DURATION_PER_OVER = timedelta(minutes=6)
FREE_CANCELLATION_NOTICE = timedelta(hours=24)

StartTime = Annotated[
    AwareDatetime,
    Field(json_schema_extra={"minLeadMinutes": MIN_LEAD_TIME // timedelta(minutes=1)}),
]
Overs = Annotated[int, Field(ge=5, le=50)]
VenueName = Annotated[Name, Field(min_length=2, max_length=120)]
EntryFeeInr = Annotated[int, Field(ge=0, le=50_000)]


class BallType(StrEnum):
    TENNIS = "tennis"
    LEATHER = "leather"
    OTHER = "other"


class MatchSchedule(Schema):
    """The terms that a reschedule can change."""

    start_at: StartTime
    venue_name: VenueName
    venue_lat: Latitude
    venue_lng: Longitude


class NegotiableTerms(MatchSchedule):
    """The terms that a counter can change."""

    overs: Overs
    entry_fee_inr: EntryFeeInr


class MatchTerms(NegotiableTerms):
    ball_type: BallType = BallType.TENNIS


def require_valid_start_time(start_at: datetime, now: datetime) -> None:
    if start_at < now + MIN_LEAD_TIME:
        raise StartTooSoonError(f"start_at={start_at} is less than {MIN_LEAD_TIME} ahead")
    if start_at > now + MAX_LEAD_TIME:
        raise StartTooLateError(f"start_at={start_at} is more than {MAX_LEAD_TIME} ahead")


def calculate_end_time(start_at: datetime, overs: int) -> datetime:
    return start_at + overs * DURATION_PER_OVER


def is_cancellation_free(start_at: datetime, now: datetime) -> bool:
    return now < start_at - FREE_CANCELLATION_NOTICE
