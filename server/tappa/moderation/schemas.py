from datetime import datetime
from uuid import UUID

from pydantic import Field

from tappa.clubs.schemas import ClubSummary
from tappa.core.schemas import Schema
from tappa.matches.disputes import Dispute
from tappa.matches.summaries import MatchSummary
from tappa.moderation.actions import ReviewAction
from tappa.moderation.models import RulingType
from tappa.reports.models import TargetType
from tappa.users.models import ViolationReason
from tappa.users.schemas import PlayerSummary


class ReportedContent(Schema):
    target_type: TargetType
    target_id: UUID
    author: PlayerSummary = Field(description="The player, the club's owner or the poster.")
    club: ClubSummary | None = Field(description="The club, or the club that sent the challenge.")
    photo_url: str | None
    texts: list[str] = Field(description="Achievements, the description, or the venue and note.")
    created_at: datetime


class ReportSummary(Schema):
    id: UUID
    reason: ViolationReason
    text: str


class ReviewItem(Schema):
    id: UUID = Field(description="The id of the reported item.")
    content: ReportedContent
    reason: ViolationReason
    reports: list[ReportSummary]
    is_auto_hidden: bool
    created_at: datetime
    allowed_actions: list[ReviewAction]


class DisputeItem(Dispute):
    id: UUID = Field(description="The id of the match.")
    can_rule: bool = Field(description="False when the moderator belongs to one of the clubs.")


class QueueCounts(Schema):
    review_count: int
    dispute_count: int


class SuspensionRequest(Schema):
    is_permanent: bool = Field(description="False suspends for 7 days.")
    hide_content: bool = True


class DisputeClubRequest(Schema):
    club_id: UUID


class RulingItem(Schema):
    id: UUID
    type: RulingType
    moderator: PlayerSummary
    content: ReportedContent | None
    match: MatchSummary | None
    is_undoable: bool
    created_at: datetime
