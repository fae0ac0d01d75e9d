from uuid import UUID

from tappa.core.schemas import Schema


class ClubSummary(Schema):
    id: UUID
    name: str
    thumbnail_url: str | None
    locality: str
    trust_score: int
    is_new: bool
