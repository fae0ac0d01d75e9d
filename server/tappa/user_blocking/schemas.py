from datetime import datetime
from uuid import UUID

from pydantic import Field

from tappa.core.schemas import Schema


class BlockedUser(Schema):
    """Has no photo or locality, which would show them to a user who was blocked first."""

    id: UUID
    display_name: str
    created_at: datetime = Field(description="The time of the block.")
