from calendar import SUNDAY
from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from random import Random
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.specs import ClubSpec
from tappa.core.clock import IST
from tappa.core.geography import Point
from tappa.users.models import User

RANDOM_SEED = 1983
DAYS_PER_WEEK = 7
MORNING = time(7, 0)
AFTERNOON = time(15, 30)


@dataclass(frozen=True)
class SeededClub:
    id: UUID
    spec: ClubSpec
    members: list[User]
    venue_point: Point

    @property
    def owner(self) -> User:
        return self.members[0]


@dataclass(frozen=True)
class SeedContext:
    """`players` is keyed by display name, and `clubs` by the keys of the region files."""

    session: AsyncSession
    now: datetime
    random: Random = field(default_factory=lambda: Random(RANDOM_SEED))
    players: dict[str, User] = field(default_factory=dict)
    clubs: dict[str, SeededClub] = field(default_factory=dict)

    def get_past_time(self, **duration: float) -> datetime:
        return self.now - timedelta(**duration)

    def get_start_time(self, day_offset: int, time_of_day: time = MORNING) -> datetime:
        day = self.now.astimezone(IST).date() + timedelta(days=day_offset)
        return datetime.combine(day, time_of_day, IST)

    def get_weekend_start_time(
        self, week_offset: int, weekday: int = SUNDAY, time_of_day: time = MORNING
    ) -> datetime:
        """Week 0 ends with the first Sunday after today."""
        days_to_sunday = SUNDAY - self.now.astimezone(IST).weekday() or DAYS_PER_WEEK
        day_offset = days_to_sunday + week_offset * DAYS_PER_WEEK + weekday - SUNDAY
        return self.get_start_time(day_offset, time_of_day)
