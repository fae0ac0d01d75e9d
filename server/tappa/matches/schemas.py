from datetime import datetime
from uuid import UUID

from pydantic import Field

from tappa.core.schemas import Schema
from tappa.matches.actions import MatchAction
from tappa.matches.models import ProposalKind
from tappa.matches.results import MatchResult, ResultField, SubmittedResult
from tappa.matches.statuses import DisputeReason
from tappa.matches.summaries import MatchSummary
from tappa.matches.terms import MatchSchedule
from tappa.trust_score.formula import MAX_RATING, MIN_RATING
from tappa.users.schemas import PlayerSummary

# Above the size of a club, because a correction can also name players who have since left.
MAX_ATTENDEE_COUNT = 60


class AvailabilityRequest(Schema):
    available: bool


class PhoneSharingRequest(Schema):
    is_shared: bool


class SubmissionRequest(MatchResult):
    opponent_sportsmanship: int = Field(ge=MIN_RATING, le=MAX_RATING)
    attended_user_ids: list[UUID] = Field(default=[], max_length=MAX_ATTENDEE_COUNT)


class SquadPlayer(Schema):
    player: PlayerSummary
    available: bool | None = Field(description="Null until the player or a captain answers.")
    is_marked_by_captain: bool
    attended: bool


class Attendee(Schema):
    player: PlayerSummary
    club_id: UUID


class CaptainContact(Schema):
    player: PlayerSummary
    phone: str


class NoShowClaimResponse(Schema):
    club_id: UUID = Field(description="The club that made the claim.")
    claimed_at: datetime
    is_denied: bool


class ProposalResponse(MatchSchedule):
    id: UUID
    kind: ProposalKind
    club_id: UUID = Field(description="The club that made the proposal.")
    created_at: datetime


class TrustScoreChangeResponse(Schema):
    club_id: UUID
    trust_score: int
    difference: int


class HeadToHead(Schema):
    """All completed matches between the two clubs. Home and away refer to this match."""

    home_wins: int
    away_wins: int
    draws: int


class OwnSide(Schema):
    """What only a member of one of the two clubs sees."""

    club_id: UUID
    is_captain: bool
    available: bool | None = Field(description="The viewer's own availability.")
    squad: list[SquadPlayer] = Field(description="Empty for a final match.")
    next_reminder_at: datetime | None = Field(description="Set while the daily reminder is used.")
    submissions: list[SubmittedResult]
    differing_fields: list[ResultField]
    own_rating: int | None = Field(description="The rating that the viewer gave the opponent.")
    no_show_claim: NoShowClaimResponse | None
    proposal: ProposalResponse | None
    is_phone_shared: bool
    opponent_contacts: list[CaptainContact]


class MatchResponse(MatchSummary):
    challenge_id: UUID
    home_club_id: UUID
    away_club_id: UUID
    venue_lat: float
    venue_lng: float
    free_cancellation_ends_at: datetime = Field(
        description="From this time on, cancelling counts as a no-show."
    )
    next_transition_at: datetime | None = Field(
        description="When the status changes if nobody acts. Null for a final match."
    )
    dispute_reason: DisputeReason | None
    head_to_head: HeadToHead
    attendees: list[Attendee] = Field(description="Empty unless the match is completed.")
    trust_score_changes: list[TrustScoreChangeResponse]
    own_side: OwnSide | None = Field(description="Null for a member of neither club.")
    allowed_actions: list[MatchAction]
