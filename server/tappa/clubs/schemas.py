from datetime import datetime
from uuid import UUID

from pydantic import Field

from tappa.clubs.models import MembershipStatus
from tappa.core.geography import Latitude, Longitude
from tappa.core.schemas import Schema
from tappa.core.text import MultilineText, Name
from tappa.places.schemas import LocalityId
from tappa.users.models import PlayerRole
from tappa.users.schemas import PlayerSummary

MAX_PENDING_LIST_LENGTH = 50


class ClubSummary(Schema):
    id: UUID
    name: str
    thumbnail_url: str | None
    locality: str
    trust_score: int
    is_new: bool


class ClubRequest(Schema):
    name: Name = Field(min_length=3, max_length=50)
    description: MultilineText = Field(default="", max_length=500)
    lat: Latitude
    lng: Longitude
    locality_id: LocalityId | None = None
    recruiting: bool = False
    recruiting_roles: list[PlayerRole] = Field(default=[], max_length=len(PlayerRole))


class InviteCodeQuery(Schema):
    code: str = Field(
        min_length=1, max_length=1000, description="A code, or text that contains an invite link."
    )


class MembershipResponse(Schema):
    status: MembershipStatus


class ApproveJoinRequestsRequest(Schema):
    player_ids: list[UUID] = Field(min_length=1, max_length=MAX_PENDING_LIST_LENGTH)


class ApproveJoinRequestsResponse(Schema):
    approved_count: int
    pending_count: int = Field(description="Requests left pending because the club became full.")


class TransferOwnershipRequest(Schema):
    player_id: UUID


class ClubInvite(Schema):
    club: ClubSummary
    invited_by: PlayerSummary
    created_at: datetime


class JoinRequest(Schema):
    club: ClubSummary
    player: PlayerSummary
    created_at: datetime
