from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, Column, Index, Uuid, text
from sqlmodel import Field, col

from tappa.core.columns import Table, build_enum_column, build_location_column
from tappa.core.geography import Point
from tappa.matches.terms import MIN_LEAD_TIME, BallType
from tappa.users.models import ViolationReason


class ChallengeStatus(StrEnum):
    OPEN = "open"
    COUNTERED = "countered"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class Challenge(Table, table=True):
    """An offer of terms. Without `to_club_id` it is open to all clubs."""

    __tablename__ = "challenges"
    __table_args__ = (
        CheckConstraint("from_club_id <> to_club_id", name="different_clubs"),
        CheckConstraint("(status = 'open') = (closed_at IS NULL)", name="closed_unless_open"),
        Index(
            None,
            "venue_location",
            postgresql_using="gist",
            postgresql_where=text("closed_at IS NULL AND to_club_id IS NULL"),
        ),
        Index(None, "start_at", postgresql_where=text("closed_at IS NULL")),
        Index(None, "from_club_id", "created_at"),
        Index(None, "to_club_id", "created_at", postgresql_where=text("to_club_id IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    from_club_id: UUID = Field(foreign_key="clubs.id")
    to_club_id: UUID | None = Field(default=None, foreign_key="clubs.id")

    start_at: datetime
    overs: int
    ball_type: BallType = Field(sa_column=build_enum_column(BallType))
    venue_name: str
    venue_lat: float
    venue_lng: float
    venue_location: Any = Field(
        default=None, sa_column=build_location_column("venue_lat", "venue_lng")
    )
    entry_fee_inr: int
    note: str = ""

    # A chain is a challenge and the counters that follow it. A repost begins a new chain.
    chain_id: UUID = Field(default_factory=uuid4, index=True)
    parent_challenge_id: UUID | None = Field(default=None, foreign_key="challenges.id")
    # The counter or the repost that replaced this challenge.
    next_challenge_id: UUID | None = Field(default=None, foreign_key="challenges.id")
    # On a repost, the clubs that countered these terms before and may not counter them again.
    countered_by_club_ids: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False, server_default="{}")
    )

    status: ChallengeStatus = Field(
        default=ChallengeStatus.OPEN, sa_column=build_enum_column(ChallengeStatus)
    )
    hidden_reason: ViolationReason | None = Field(
        default=None, sa_column=build_enum_column(ViolationReason, nullable=True)
    )
    created_by: UUID = Field(foreign_key="users.id", index=True)
    created_at: datetime
    closed_at: datetime | None = None

    @property
    def venue_point(self) -> Point:
        return Point(self.venue_lat, self.venue_lng)

    @property
    def expires_at(self) -> datetime:
        return self.start_at - MIN_LEAD_TIME

    @property
    def is_repost(self) -> bool:
        return bool(self.countered_by_club_ids)

    def is_addressed_to(self, club_id: UUID) -> bool:
        return club_id != self.from_club_id and self.to_club_id in (None, club_id)

    def close(self, status: ChallengeStatus, now: datetime) -> None:
        self.status = status
        self.closed_at = now

    def get_status(self, now: datetime) -> ChallengeStatus:
        """Return the status at `now`, even if the expiry job has not stored it yet."""
        is_overdue = self.status == ChallengeStatus.OPEN and self.expires_at <= now
        return ChallengeStatus.EXPIRED if is_overdue else self.status


# Equivalent to `status == OPEN`, in a form that the partial indexes serve.
IS_OPEN_CHALLENGE = col(Challenge.closed_at).is_(None)


class ChallengeDecline(Table, table=True):
    """One club's decline. It closes the challenge only if that is directed at the club."""

    __tablename__ = "challenge_declines"

    challenge_id: UUID = Field(primary_key=True, foreign_key="challenges.id")
    club_id: UUID = Field(primary_key=True, foreign_key="clubs.id", index=True)
