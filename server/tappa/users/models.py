from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Column, Index, Text, text
from sqlmodel import Field

from tappa.core.columns import Table, build_enum_column
from tappa.media.urls import build_photo_url, build_thumbnail_url


class PlayerRole(StrEnum):
    BATTER = "batter"
    BOWLER = "bowler"
    ALL_ROUNDER = "all_rounder"
    WICKETKEEPER = "wicketkeeper"


class BattingStyle(StrEnum):
    RIGHT = "right"
    LEFT = "left"


class BowlingStyle(StrEnum):
    RIGHT_ARM_FAST = "right_arm_fast"
    RIGHT_ARM_MEDIUM = "right_arm_medium"
    RIGHT_ARM_OFF_SPIN = "right_arm_off_spin"
    RIGHT_ARM_LEG_SPIN = "right_arm_leg_spin"
    LEFT_ARM_FAST = "left_arm_fast"
    LEFT_ARM_MEDIUM = "left_arm_medium"
    LEFT_ARM_ORTHODOX = "left_arm_orthodox"
    LEFT_ARM_WRIST_SPIN = "left_arm_wrist_spin"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class ViolationReason(StrEnum):
    """The reason for a report, and for the hiding or suspension that follows it."""

    ABUSE = "abuse"
    SPAM = "spam"
    FAKE = "fake"
    OTHER = "other"


class User(Table, table=True):
    """An account. The profile columns are empty before profile setup and after deletion."""

    __tablename__ = "users"
    __table_args__ = (
        # The included columns let Discover filter a metro's players by index-only scans.
        Index(None, "locality_id", "id", postgresql_include=["hidden_reason", "role", "name_key"]),
        # PostgreSQL deduplicates these keys, which halves the time to count a metro's players.
        Index(None, "locality_id", "role", postgresql_where=text("hidden_reason IS NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    phone: str | None = Field(unique=True)
    terms_version: str
    terms_accepted_at: datetime
    created_at: datetime

    display_name: str | None = None
    name_key: str | None = None
    photo_id: UUID | None = None
    role: PlayerRole | None = Field(
        default=None, sa_column=build_enum_column(PlayerRole, nullable=True)
    )
    batting_style: BattingStyle | None = Field(
        default=None, sa_column=build_enum_column(BattingStyle, nullable=True)
    )
    bowling_style: BowlingStyle | None = Field(
        default=None, sa_column=build_enum_column(BowlingStyle, nullable=True)
    )
    achievements: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(Text), nullable=False)
    )

    # Only the user's own requests read home_lat and home_lng: radius queries on them allow
    # trilateration. All other code uses the centre of the locality.
    home_lat: float | None = None
    home_lng: float | None = None
    locality_id: int | None = Field(default=None, foreign_key="places.id")
    home_locality: str | None = None

    is_moderator: bool = False
    status: UserStatus = Field(default=UserStatus.ACTIVE, sa_column=build_enum_column(UserStatus))
    # The id of the moderation action that imposed the suspension.
    suspension_id: UUID | None = Field(default=None, index=True)
    # None while status is SUSPENDED means a permanent suspension.
    suspended_until: datetime | None = None
    suspension_reason: ViolationReason | None = Field(
        default=None, sa_column=build_enum_column(ViolationReason, nullable=True)
    )
    hidden_reason: ViolationReason | None = Field(
        default=None, sa_column=build_enum_column(ViolationReason, nullable=True)
    )

    @property
    def has_profile(self) -> bool:
        return self.locality_id is not None

    @property
    def photo_url(self) -> str | None:
        return build_photo_url(self.photo_id)

    @property
    def thumbnail_url(self) -> str | None:
        return build_thumbnail_url(self.photo_id)

    @property
    def is_permanently_suspended(self) -> bool:
        return self.status == UserStatus.SUSPENDED and self.suspended_until is None

    def is_suspended(self, now: datetime) -> bool:
        has_ended = self.suspended_until is not None and self.suspended_until <= now
        return self.status == UserStatus.SUSPENDED and not has_ended
