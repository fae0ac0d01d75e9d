import time
from datetime import timedelta

from limits import RateLimitItem, RateLimitItemPerHour, RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from tappa.core.errors import RateLimitedError

# Per user.
USER_RATE_LIMIT = RateLimitItemPerMinute(1200, namespace="user")
INVITE_CODE_RATE_LIMIT = RateLimitItemPerHour(60, namespace="invite_code")

# Per IP address, on routes without a session. Carriers put many phones behind one address.
ADDRESS_RATE_LIMIT = RateLimitItemPerMinute(6000, namespace="address")
INVITE_PAGE_RATE_LIMIT = RateLimitItemPerHour(600, namespace="invite_page")


class RateLimiter:
    """Counts requests in the memory of one worker."""

    def __init__(self) -> None:
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    def count_request(self, limit: RateLimitItem, key: str) -> None:
        if not self._limiter.hit(limit, key):
            reset_time = self._limiter.get_window_stats(limit, key).reset_time
            raise RateLimitedError(
                f"Request rate exceeds {limit}",
                retry_after=timedelta(seconds=reset_time - time.time()),
            )
