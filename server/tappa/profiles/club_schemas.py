from datetime import datetime
from uuid import UUID

from pydantic import Field

from tappa.clubs.actions import ClubAction, MemberAction
from tappa.clubs.models import ClubRole, MatchOutcome, MembershipStatus
from tappa.clubs.schemas import ClubSummary
from tappa.core.schemas import Schema
from tappa.matches.club_records import TrustBreakdown
from tappa.matches.summaries import MatchSummary
from tappa.users.models import PlayerRole, ViolationReason
from tappa.users.schemas import PlayerSummary


class ClubProfile(ClubSummary):
    logo_url: str | None
    description: str
    lat: float
    lng: float
    locality_id: int
    owner_id: UUID
    recruiting: bool
    recruiting_roles: list[PlayerRole]
    match_count: int
    matches_until_established: int
    wins: int
    losses: int
    draws: int
    recent_form: list[MatchOutcome]
    created_at: datetime
    is_archived: bool


class ClubMember(Schema):
    player: PlayerSummary
    role: ClubRole
    allowed_actions: list[MemberAction]


class RequestingPlayer(PlayerSummary):
    match_count: int


class ClubManagement(Schema):
    """The part of a club that only its captains see."""

    invite_code: str
    hidden_reason: ViolationReason | None
    requesting_players: list[RequestingPlayer]
    invited_players: list[PlayerSummary]


class ClubResponse(ClubProfile):
    trust_breakdown: TrustBreakdown | None = Field(description="Null while the club is new.")
    recent_matches: list[MatchSummary]
    has_more_matches: bool
    members: list[ClubMember]
    max_member_count: int
    viewer_status: MembershipStatus | None
    viewer_role: ClubRole | None
    management: ClubManagement | None
    allowed_actions: list[ClubAction]
