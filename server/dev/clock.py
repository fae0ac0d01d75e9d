from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """The system time plus an offset."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, time: datetime) -> None:
        self._offset = time - datetime.now(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration
