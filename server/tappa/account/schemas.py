from datetime import datetime
from uuid import UUID

from tappa.challenges.models import ChallengeStatus
from tappa.club_archival.succession import OwnershipChange
from tappa.clubs.models import ClubRole, MembershipStatus
from tappa.core.schemas import Schema
from tappa.matches.results import SubmittedResult
from tappa.matches.terms import MatchTerms
from tappa.notifications.models import NotificationType
from tappa.profiles.current_user import CurrentUserResponse
from tappa.reports.models import ReportStatus
from tappa.reports.schemas import ReportRequest


class DeletionPreview(Schema):
    ownership_changes: list[OwnershipChange]


class DeletedAccount(Schema):
    id: UUID


class ExportedSignIn(Schema):
    created_at: datetime
    expires_at: datetime


class ExportedMembership(Schema):
    club_id: UUID
    role: ClubRole
    status: MembershipStatus
    created_at: datetime


class ExportedChallenge(MatchTerms):
    id: UUID
    from_club_id: UUID
    to_club_id: UUID | None
    note: str
    status: ChallengeStatus
    created_at: datetime


class ExportedAppearance(Schema):
    match_id: UUID
    club_id: UUID
    available: bool | None
    attended: bool


class ExportedSubmission(SubmittedResult):
    match_id: UUID
    opponent_sportsmanship: int


class ExportedBlock(Schema):
    blocked_id: UUID
    created_at: datetime


class ExportedReport(ReportRequest):
    status: ReportStatus
    created_at: datetime


class ExportedNotification(Schema):
    type: NotificationType
    ref_id: UUID
    read: bool
    created_at: datetime


class AccountExport(Schema):
    exported_at: datetime
    registered_at: datetime
    terms_version: str
    terms_accepted_at: datetime
    account: CurrentUserResponse
    sign_ins: list[ExportedSignIn]
    memberships: list[ExportedMembership]
    challenges: list[ExportedChallenge]
    appearances: list[ExportedAppearance]
    submissions: list[ExportedSubmission]
    blocks: list[ExportedBlock]
    reports: list[ExportedReport]
    notifications: list[ExportedNotification]
