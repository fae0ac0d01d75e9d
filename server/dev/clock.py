from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """The system time plus an offset that only grows."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration
