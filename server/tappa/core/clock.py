from datetime import UTC, datetime, timedelta, timezone
from typing import Protocol

IST = timezone(timedelta(hours=5, minutes=30), "IST")


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)
