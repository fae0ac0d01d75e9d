from datetime import datetime
from uuid import UUID

from tappa.challenges.models import ChallengeStatus
from tappa.clubs.schemas import ClubSummary
from tappa.core.schemas import Schema
from tappa.matches.terms import BallType


class ChallengeSummary(Schema):
    id: UUID
    from_club: ClubSummary
    to_club: ClubSummary | None
    start_at: datetime
    overs: int
    ball_type: BallType
    venue_name: str
    venue_lat: float
    venue_lng: float
    entry_fee_inr: int
    status: ChallengeStatus
    parent_challenge_id: UUID | None
    distance_km: float | None
