from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from tappa.core.columns import Table


class IdempotencyRecord(Table, table=True):
    __tablename__ = "idempotency_records"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id")
    path: str = Field(primary_key=True)
    key: str = Field(primary_key=True)
    # None matches any request body.
    body_hash: str | None = None
    resource_id: UUID
    created_at: datetime = Field(index=True)
