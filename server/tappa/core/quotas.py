"""Limits that are counted in the database, and therefore hold across workers and restarts."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from tappa.core.errors import RateLimitedError


@dataclass(frozen=True)
class Quota:
    """Allows `max_count` rows in a sliding `window`."""

    max_count: int
    window: timedelta
    error_class: type[RateLimitedError]


async def enforce_quota(
    session: AsyncSession, quota: Quota, creation_times: SelectOfScalar[datetime], now: datetime
) -> None:
    """Raise unless `quota` allows one more row. `creation_times` selects the rows that count."""
    [created_at] = creation_times.selected_columns
    recent_times = (await session.exec(creation_times.where(created_at > now - quota.window))).all()
    if len(recent_times) >= quota.max_count:
        raise quota.error_class(
            f"Quota of max_count={quota.max_count} in window={quota.window} is exhausted",
            retry_after=min(recent_times) + quota.window - now,
        )
