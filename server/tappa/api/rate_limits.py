import time
from collections import Counter
from datetime import timedelta
from typing import NamedTuple

from tappa.core.errors import RateLimitedError


class RateLimit(NamedTuple):
    name: str
    max_request_count: int
    duration: timedelta


# Per user.
USER_RATE_LIMIT = RateLimit("user", 1200, timedelta(minutes=1))
INVITE_CODE_RATE_LIMIT = RateLimit("invite_code", 60, timedelta(hours=1))

# Per IP address, on routes without a session. Carriers put many phones behind one address.
ADDRESS_RATE_LIMIT = RateLimit("address", 6000, timedelta(minutes=1))
INVITE_PAGE_RATE_LIMIT = RateLimit("invite_page", 600, timedelta(hours=1))


class Window(NamedTuple):
    end_time: float
    request_counts: Counter[str]


class RateLimiter:
    """Counts requests in the memory of one worker.

    All keys of a limit share one window, so expiry needs no scan of the keys. The memory storage
    of the `limits` package scans every key 100 times a second.
    """

    def __init__(self) -> None:
        self._windows: dict[RateLimit, Window] = {}

    def count_request(self, limit: RateLimit, key: str) -> None:
        current_time = time.monotonic()
        window = self._windows.get(limit)
        if window is None or window.end_time <= current_time:
            window = Window(current_time + limit.duration.total_seconds(), Counter())
            self._windows[limit] = window

        window.request_counts[key] += 1
        if window.request_counts[key] > limit.max_request_count:
            raise RateLimitedError(
                f"Request count exceeds {limit.max_request_count} in {limit.duration}",
                retry_after=timedelta(seconds=window.end_time - current_time),
            )
