from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy
from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field, col

from tappa.clubs.models import Club
from tappa.core.columns import Table, build_enum_column
from tappa.users.models import User, ViolationReason


class TargetType(StrEnum):
    USER = "user"
    CLUB = "club"
    CHALLENGE = "challenge"


class ReportStatus(StrEnum):
    OPEN = "open"
    DISMISSED = "dismissed"
    ACTIONED = "actioned"


class Report(Table, table=True):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("(status = 'open') = (closed_at IS NULL)", name="closed_unless_open"),
        CheckConstraint("(status = 'open') = (ruling_id IS NULL)", name="ruled_unless_open"),
        Index(
            "uq_reports_open",
            "target_id",
            "reporter_id",
            unique=True,
            postgresql_where=sqlalchemy.text("closed_at IS NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    reporter_id: UUID = Field(foreign_key="users.id", index=True)
    target_type: TargetType = Field(sa_column=build_enum_column(TargetType))
    target_id: UUID = Field(index=True)
    reason: ViolationReason = Field(sa_column=build_enum_column(ViolationReason))
    text: str
    status: ReportStatus = Field(
        default=ReportStatus.OPEN, sa_column=build_enum_column(ReportStatus)
    )
    created_at: datetime
    closed_at: datetime | None = None
    # The ruling that closed the report. For a suspension with a hide, it is the suspension.
    ruling_id: UUID | None = Field(default=None, foreign_key="rulings.id")


IS_OPEN_REPORT = col(Report.closed_at).is_(None)


class PendingReview(Table, table=True):
    """A reported item's entry in the moderation queue."""

    __tablename__ = "pending_reviews"

    target_id: UUID = Field(primary_key=True)
    target_type: TargetType = Field(sa_column=build_enum_column(TargetType))
    # The most frequent reason of the open reports.
    reason: ViolationReason = Field(sa_column=build_enum_column(ViolationReason))
    is_auto_hidden: bool = False
    created_at: datetime = Field(index=True)


IS_HIDDEN_USER = col(User.hidden_reason).is_not(None)
IS_HIDDEN_CLUB = col(Club.hidden_reason).is_not(None)

# Every request for a photo looks its id up among the hidden targets.
Index("ix_users_hidden_photo", col(User.photo_id), postgresql_where=IS_HIDDEN_USER)
Index("ix_clubs_hidden_logo", col(Club.logo_id), postgresql_where=IS_HIDDEN_CLUB)
