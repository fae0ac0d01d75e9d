"""Summary tables. Every row is derived from completed matches, and `matches` keeps it current."""

from datetime import UTC, datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Column, Computed, Index, Integer, column, text
from sqlmodel import Field

from tappa.core.columns import Table, build_enum_column, build_enum_type, build_location_column
from tappa.leaderboards.cells import build_cell_id

INDIA_AREA_KEY = "india"
RECENT_PERIOD_DURATION = timedelta(days=30)
ALL_TIME_CUTOFF = datetime(1970, 1, 1, tzinfo=UTC)


class LeaderboardPeriod(StrEnum):
    LAST_30_DAYS = "last_30_days"
    ALL_TIME = "all_time"

    def get_cutoff(self, now: datetime) -> datetime:
        """A match belongs to the period if it started after the returned time."""
        if self == LeaderboardPeriod.ALL_TIME:
            return ALL_TIME_CUTOFF
        return now - RECENT_PERIOD_DURATION


def _build_period_key_column() -> Column[Any]:
    return Column(build_enum_type(LeaderboardPeriod), primary_key=True)


def _build_cell_id_column() -> Column[int]:
    return Column(Integer, Computed(build_cell_id(column("lat"), column("lng")), persisted=True))


class ClubRanking(Table, table=True):
    __tablename__ = "club_rankings"
    __table_args__ = (
        Index("ix_club_rankings_india", "period", "trust_score", "wins", "club_id"),
        Index("ix_club_rankings_city", "period", "city_key", "trust_score", "wins", "club_id"),
        Index(
            "ix_club_rankings_cell",
            "cell_id",
            "period",
            "trust_score",
            "wins",
            "club_id",
            postgresql_include=["location"],
        ),
    )

    club_id: UUID = Field(primary_key=True, foreign_key="clubs.id")
    period: LeaderboardPeriod = Field(sa_column=_build_period_key_column())
    trust_score: int
    wins: int
    city_key: str
    lat: float
    lng: float
    location: Any = Field(default=None, sa_column=build_location_column())
    cell_id: int = Field(default=None, sa_column=_build_cell_id_column())


class PlayerRanking(Table, table=True):
    __tablename__ = "player_rankings"
    __table_args__ = (
        Index("ix_player_rankings_india", "period", "match_count", "win_share", "user_id"),
        Index(
            "ix_player_rankings_city", "city_key", "period", "match_count", "win_share", "user_id"
        ),
        Index(
            "ix_player_rankings_locality",
            "locality_id",
            "period",
            "match_count",
            "win_share",
            "user_id",
        ),
    )

    user_id: UUID = Field(primary_key=True, foreign_key="users.id")
    period: LeaderboardPeriod = Field(sa_column=_build_period_key_column())
    match_count: int
    # The best share of wins among the clubs for which the player appeared in the period.
    win_share: float
    locality_id: int = Field(foreign_key="places.id")
    city_key: str


class PlayerScoreCount(Table, table=True):
    """The histogram of PlayerRanking for one area: a city_key, or INDIA_AREA_KEY."""

    __tablename__ = "player_score_counts"
    __table_args__ = (
        Index(
            "ix_player_score_counts_empty", "area_key", postgresql_where=text("player_count = 0")
        ),
    )

    area_key: str = Field(primary_key=True)
    period: LeaderboardPeriod = Field(sa_column=_build_period_key_column())
    match_count: int = Field(primary_key=True)
    win_share: float = Field(primary_key=True)
    player_count: int


class PlayerScoreDelta(Table, table=True):
    """A positive or negative `player_count` that is yet to be added to a PlayerScoreCount."""

    __tablename__ = "player_score_deltas"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    area_key: str = Field(index=True)
    period: LeaderboardPeriod = Field(sa_column=build_enum_column(LeaderboardPeriod))
    match_count: int
    win_share: float
    player_count: int
