from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from tappa.core.columns import Table, build_enum_column
from tappa.matches.statuses import FINAL_STATUSES, MatchEndReason, MatchStatus
from tappa.matches.terms import BallType, calculate_end_time


class Match(Table, table=True):
    __tablename__ = "matches"
    __table_args__ = (
        CheckConstraint("home_club_id <> away_club_id", name="different_clubs"),
        CheckConstraint("winner_club_id IN (home_club_id, away_club_id)", name="winner_played"),
        CheckConstraint("(status = 'completed') = (home_runs IS NOT NULL)", name="has_result"),
        CheckConstraint(
            "(finalized_at IS NULL) = (next_transition_at IS NOT NULL)", name="final_or_timed"
        ),
        Index(None, "home_club_id", "start_at"),
        Index(None, "away_club_id", "start_at"),
        Index(None, "next_transition_at", postgresql_where=text("next_transition_at IS NOT NULL")),
        Index(
            None,
            "disputed_at",
            postgresql_where=text("disputed_at IS NOT NULL AND finalized_at IS NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    challenge_id: UUID = Field(foreign_key="challenges.id", unique=True)
    home_club_id: UUID = Field(foreign_key="clubs.id")
    away_club_id: UUID = Field(foreign_key="clubs.id")
    created_at: datetime

    start_at: datetime
    overs: int
    ball_type: BallType = Field(sa_column=build_enum_column(BallType))
    venue_name: str
    venue_lat: float
    venue_lng: float
    entry_fee_inr: int

    status: MatchStatus = Field(
        default=MatchStatus.SCHEDULED, sa_column=build_enum_column(MatchStatus)
    )
    # When the status changes if nobody acts.
    next_transition_at: datetime | None
    disputed_at: datetime | None = None
    finalized_at: datetime | None = None
    end_reason: MatchEndReason | None = Field(
        default=None, sa_column=build_enum_column(MatchEndReason, nullable=True)
    )
    # The club that cancelled or did not turn up.
    cancelled_by_club_id: UUID | None = Field(default=None, foreign_key="clubs.id")

    # The result of a completed match. A draw has no winner_club_id.
    winner_club_id: UUID | None = None
    home_runs: int | None = None
    home_wickets: int | None = None
    away_runs: int | None = None
    away_wickets: int | None = None

    @property
    def club_ids(self) -> tuple[UUID, UUID]:
        return self.home_club_id, self.away_club_id

    @property
    def result_due_at(self) -> datetime:
        return calculate_end_time(self.start_at, self.overs)

    @property
    def is_final(self) -> bool:
        return self.status in FINAL_STATUSES

    def get_opponent_id(self, club_id: UUID) -> UUID:
        return self.away_club_id if club_id == self.home_club_id else self.home_club_id


class MatchCaptain(Table, table=True):
    """The one club for which a user has acted in a match or in its chain of challenges."""

    __tablename__ = "match_captains"

    match_id: UUID = Field(primary_key=True, foreign_key="matches.id")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", index=True)
    club_id: UUID = Field(foreign_key="clubs.id")
    is_phone_shared: bool = False


class MatchSubmission(Table, table=True):
    __tablename__ = "match_submissions"
    __table_args__ = (
        CheckConstraint("opponent_sportsmanship BETWEEN 1 AND 5", name="rating_range"),
    )

    match_id: UUID = Field(primary_key=True, foreign_key="matches.id")
    club_id: UUID = Field(primary_key=True, foreign_key="clubs.id")
    winner_club_id: UUID | None = Field(foreign_key="clubs.id")
    home_runs: int
    home_wickets: int
    away_runs: int
    away_wickets: int
    opponent_sportsmanship: int
    submitted_by: UUID = Field(foreign_key="users.id", index=True)
    # The time of the club's first submission. A correction does not change it.
    submitted_at: datetime


class Appearance(Table, table=True):
    """The primary key keeps a player on one side of a match."""

    __tablename__ = "appearances"

    match_id: UUID = Field(primary_key=True, foreign_key="matches.id")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", index=True)
    club_id: UUID = Field(foreign_key="clubs.id", index=True)
    # None until the player answers or a captain marks the player.
    available: bool | None = None
    is_marked_by_captain: bool = False
    attended: bool = False


class AvailabilityReminder(Table, table=True):
    __tablename__ = "availability_reminders"

    match_id: UUID = Field(primary_key=True, foreign_key="matches.id")
    club_id: UUID = Field(primary_key=True, foreign_key="clubs.id")
    sent_at: datetime


class NoShowClaim(Table, table=True):
    """The claim by `club_id` that its opponent did not turn up."""

    __tablename__ = "no_show_claims"

    match_id: UUID = Field(primary_key=True, foreign_key="matches.id")
    club_id: UUID = Field(foreign_key="clubs.id")
    claimed_at: datetime
    is_denied: bool = False


class ProposalKind(StrEnum):
    CALL_OFF = "call_off"
    RESCHEDULE = "reschedule"


class ProposalStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class MatchProposal(Table, table=True):
    """A change that `club_id` asks its opponent to agree. A call-off keeps the match's schedule."""

    __tablename__ = "match_proposals"
    __table_args__ = (
        Index(
            "uq_match_proposals_pending",
            "match_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    match_id: UUID = Field(foreign_key="matches.id", index=True)
    club_id: UUID = Field(foreign_key="clubs.id")
    kind: ProposalKind = Field(sa_column=build_enum_column(ProposalKind))
    status: ProposalStatus = Field(
        default=ProposalStatus.PENDING, sa_column=build_enum_column(ProposalStatus)
    )
    start_at: datetime
    venue_name: str
    venue_lat: float
    venue_lng: float
    created_at: datetime


class TrustScoreChange(Table, table=True):
    """The effect of a completed match or a no-show on one club's trust score."""

    __tablename__ = "trust_score_changes"

    match_id: UUID = Field(primary_key=True, foreign_key="matches.id")
    club_id: UUID = Field(primary_key=True, foreign_key="clubs.id")
    trust_score: int
    difference: int


class StandingsExpiry(Table, table=True):
    """When a match of the club next leaves the 30-day or the 90-day window."""

    __tablename__ = "standings_expiries"

    club_id: UUID = Field(primary_key=True, foreign_key="clubs.id")
    expires_at: datetime | None = Field(index=True)
