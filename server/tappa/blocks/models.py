from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from tappa.core.columns import Table


class Block(Table, table=True):
    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="different_users"),
        Index(None, "blocked_id", "blocker_id"),
    )

    blocker_id: UUID = Field(primary_key=True, foreign_key="users.id")
    blocked_id: UUID = Field(primary_key=True, foreign_key="users.id")
    created_at: datetime
