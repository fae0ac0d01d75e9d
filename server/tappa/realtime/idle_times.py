import time
from collections import OrderedDict
from uuid import UUID

MAX_TRACKED_USER_COUNT = 10_000


class IdleTimeTracker:
    """Holds the time of the latest event of the most recently notified users, connected or not."""

    def __init__(self) -> None:
        self._event_times: OrderedDict[UUID, float] = OrderedDict()
        # No user outside _event_times has had an event since this time.
        self._start_time = time.monotonic()

    def record_event(self, user_id: UUID) -> None:
        self._event_times[user_id] = time.monotonic()
        self._event_times.move_to_end(user_id)
        if len(self._event_times) > MAX_TRACKED_USER_COUNT:
            _, self._start_time = self._event_times.popitem(last=False)

    def get_idle_ms(self, user_id: UUID) -> int:
        """Return a lower bound of the time since the latest event of `user_id`."""
        return int((time.monotonic() - self._event_times.get(user_id, self._start_time)) * 1000)
