from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, Column, Index
from sqlmodel import Field

from tappa.clubs.invite_codes import generate_invite_code
from tappa.core.columns import Table, build_enum_column, build_enum_type, build_location_column
from tappa.media.urls import build_photo_url, build_thumbnail_url
from tappa.users.models import PlayerRole, ViolationReason

INITIAL_TRUST_SCORE = 50
ESTABLISHED_CLUB_MATCH_COUNT = 3
MAX_MEMBER_COUNT = 30


class MatchOutcome(StrEnum):
    WIN = "win"
    LOSS = "loss"
    DRAW = "draw"


class Club(Table, table=True):
    __tablename__ = "clubs"
    __table_args__ = (
        CheckConstraint("trust_score BETWEEN 0 AND 100", name="trust_score_range"),
        Index(None, "location", postgresql_using="gist"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    name_key: str = Field(index=True)
    logo_id: UUID | None = None
    description: str = ""
    recruiting: bool = False
    recruiting_roles: list[PlayerRole] = Field(
        default_factory=list, sa_column=Column(ARRAY(build_enum_type(PlayerRole)), nullable=False)
    )
    invite_code: str = Field(default_factory=generate_invite_code, unique=True)

    lat: float
    lng: float
    location: Any = Field(default=None, sa_column=build_location_column())
    locality_id: int = Field(foreign_key="places.id")
    locality: str

    # Derived from the club's matches.
    trust_score: int = INITIAL_TRUST_SCORE
    wins: int = 0
    losses: int = 0
    draws: int = 0
    recent_form: list[MatchOutcome] = Field(
        default_factory=list, sa_column=Column(ARRAY(build_enum_type(MatchOutcome)), nullable=False)
    )

    owner_id: UUID = Field(foreign_key="users.id")
    created_by: UUID = Field(foreign_key="users.id", index=True)
    created_at: datetime
    archived_at: datetime | None = None
    hidden_reason: ViolationReason | None = Field(
        default=None, sa_column=build_enum_column(ViolationReason, nullable=True)
    )

    @property
    def match_count(self) -> int:
        return self.wins + self.losses + self.draws

    @property
    def is_new(self) -> bool:
        return self.match_count < ESTABLISHED_CLUB_MATCH_COUNT

    @property
    def matches_until_established(self) -> int:
        return max(ESTABLISHED_CLUB_MATCH_COUNT - self.match_count, 0)

    @property
    def is_archived(self) -> bool:
        return self.archived_at is not None

    @property
    def logo_url(self) -> str | None:
        return build_photo_url(self.logo_id)

    @property
    def thumbnail_url(self) -> str | None:
        return build_thumbnail_url(self.logo_id)


class ClubRole(StrEnum):
    OWNER = "owner"
    CAPTAIN = "captain"
    PLAYER = "player"


CAPTAIN_ROLES = (ClubRole.OWNER, ClubRole.CAPTAIN)


class MembershipStatus(StrEnum):
    INVITED = "invited"
    REQUESTED = "requested"
    ACTIVE = "active"
    REMOVED = "removed"


class Membership(Table, table=True):
    __tablename__ = "memberships"
    __table_args__ = (
        # Queries for captains rely on this constraint and do not check the status.
        CheckConstraint("role = 'player' OR status = 'active'", name="captain_is_active"),
        Index(None, "user_id", "status"),
    )

    club_id: UUID = Field(primary_key=True, foreign_key="clubs.id")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id")
    role: ClubRole = Field(default=ClubRole.PLAYER, sa_column=build_enum_column(ClubRole))
    status: MembershipStatus = Field(sa_column=build_enum_column(MembershipStatus))
    invited_by: UUID | None = Field(default=None, foreign_key="users.id")
    created_at: datetime
    joined_at: datetime | None = None
    captain_since: datetime | None = None
