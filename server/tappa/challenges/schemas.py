from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tappa.challenges.actions import ChallengeAction
from tappa.challenges.models import ChallengeStatus
from tappa.clubs.schemas import ClubSummary
from tappa.core.pagination import PageQuery
from tappa.core.schemas import Schema
from tappa.core.text import MultilineText
from tappa.matches.summaries import MatchSummary
from tappa.matches.terms import BallType, MatchTerms, NegotiableTerms
from tappa.users.models import ViolationReason
from tappa.users.schemas import PlayerSummary

Note = Annotated[MultilineText, Field(max_length=500)]


class ChallengeRequest(MatchTerms):
    from_club_id: UUID
    to_club_id: UUID | None = Field(default=None, description="Null opens it to all clubs.")
    note: Note = ""


class ChallengeAnswerRequest(Schema):
    club_id: UUID = Field(description="The club for which the user answers.")


class CounterRequest(NegotiableTerms, ChallengeAnswerRequest):
    note: Note = ""


class ChallengeState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class UserChallengesQuery(PageQuery):
    state: ChallengeState = ChallengeState.OPEN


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
    distance_km: float | None = Field(description="From a search's centre; null outside a search.")


class UserChallenge(ChallengeSummary):
    away_club: ClubSummary | None = Field(description="The away side of the match, once accepted.")


class AcceptWarning(StrEnum):
    OVERLAPPING_MATCH = "overlapping_match"
    FREE_CANCELLATION_ENDED = "free_cancellation_ended"


class ActingClub(Schema):
    """A club that the viewer captains, and what they may do for it."""

    club: ClubSummary
    allowed_actions: list[ChallengeAction]
    accept_warnings: list[AcceptWarning]
    accept_error_code: str | None = Field(description="The error that accepting would give.")
    has_declined: bool
    reposts_on_close: bool = Field(
        description="Whether declining or cancelling reposts the chain's original terms."
    )


class ParentChallenge(NegotiableTerms):
    id: UUID
    created_at: datetime


class ChallengeResponse(ChallengeSummary):
    from_club_id: UUID
    to_club_id: UUID | None
    home_club_id: UUID
    note: str
    author: PlayerSummary
    created_by: UUID
    created_at: datetime
    expires_at: datetime
    hidden_reason: ViolationReason | None
    is_repost: bool
    parent: ParentChallenge | None
    successor_id: UUID | None = Field(
        description="The latest counter or repost after this challenge that the viewer may see."
    )
    match: MatchSummary | None = Field(description="Given only to the members of its clubs.")
    acting_clubs: list[ActingClub]


class Venue(Schema):
    venue_name: str
    venue_lat: float
    venue_lng: float


class ChallengeDefaultsResponse(Schema):
    last_terms: MatchTerms | None
    recent_venues: list[Venue]
