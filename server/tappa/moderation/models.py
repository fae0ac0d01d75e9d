from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from tappa.core.columns import Table, build_enum_column
from tappa.reports.models import TargetType


class RulingType(StrEnum):
    DISMISS = "dismiss"
    HIDE = "hide"
    SUSPEND_FOR_7_DAYS = "suspend_for_7_days"
    SUSPEND_PERMANENTLY = "suspend_permanently"
    UNDO_HIDE = "undo_hide"
    UNDO_SUSPENSION = "undo_suspension"
    ADOPT_RESULT = "adopt_result"
    RECORD_NO_SHOW = "record_no_show"
    ABANDON_MATCH = "abandon_match"


class Ruling(Table, table=True):
    """One action of a moderator: on a reported item, on its author, or on a disputed match."""

    __tablename__ = "rulings"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    type: RulingType = Field(sa_column=build_enum_column(RulingType))
    moderator_id: UUID = Field(foreign_key="users.id")
    # In a dispute, the target is the club whose result was adopted or that did not turn up.
    target_type: TargetType | None = Field(
        default=None, sa_column=build_enum_column(TargetType, nullable=True)
    )
    target_id: UUID | None = Field(default=None, index=True)
    match_id: UUID | None = Field(default=None, foreign_key="matches.id")
    # True for a hide or a suspension until it is undone or replaced.
    is_undoable: bool = False
    created_at: datetime = Field(index=True)
