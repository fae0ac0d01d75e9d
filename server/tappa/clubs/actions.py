"""What a viewer may do with a club and its members. Services and responses share these rules."""

from dataclasses import dataclass
from enum import StrEnum

from tappa.clubs.models import CAPTAIN_ROLES, Club, ClubRole, MembershipStatus


class ClubAction(StrEnum):
    REQUEST_TO_JOIN = "request_to_join"
    WITHDRAW_REQUEST = "withdraw_request"
    ANSWER_INVITE = "answer_invite"
    LEAVE = "leave"
    EDIT = "edit"
    MANAGE_MEMBERS = "manage_members"
    INVITE = "invite"
    ARCHIVE = "archive"
    POST_CHALLENGE = "post_challenge"
    CHALLENGE = "challenge"
    SHARE = "share"
    REPORT = "report"


class MemberAction(StrEnum):
    PROMOTE = "promote"
    DEMOTE = "demote"
    TRANSFER_OWNERSHIP = "transfer_ownership"
    REMOVE = "remove"


@dataclass(frozen=True)
class ClubViewer:
    """A user's relation to a club. `role` is None unless `status` is ACTIVE."""

    status: MembershipStatus | None = None
    role: ClubRole | None = None
    is_only_member: bool = False
    captains_another_club: bool = False


def list_club_actions(club: Club, viewer: ClubViewer) -> list[ClubAction]:
    if club.is_archived:
        return [ClubAction.REPORT]

    is_owner = viewer.role == ClubRole.OWNER
    is_captain = viewer.role in CAPTAIN_ROLES
    is_listed = club.hidden_reason is None
    conditions = {
        ClubAction.REQUEST_TO_JOIN: viewer.status is None,
        ClubAction.WITHDRAW_REQUEST: viewer.status == MembershipStatus.REQUESTED,
        ClubAction.ANSWER_INVITE: viewer.status == MembershipStatus.INVITED,
        ClubAction.LEAVE: viewer.status == MembershipStatus.ACTIVE and not is_owner,
        ClubAction.EDIT: is_captain,
        ClubAction.MANAGE_MEMBERS: is_captain,
        ClubAction.INVITE: is_captain and is_listed,
        ClubAction.ARCHIVE: is_owner and viewer.is_only_member,
        ClubAction.POST_CHALLENGE: is_captain and is_listed,
        ClubAction.CHALLENGE: viewer.captains_another_club and not is_captain and is_listed,
        ClubAction.SHARE: is_listed,
        ClubAction.REPORT: not is_captain,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def list_member_actions(
    member_role: ClubRole, viewer_role: ClubRole | None, *, is_blocked: bool
) -> list[MemberAction]:
    """A blocked member is an anonymous row, which can lose a role but not gain one."""
    if member_role == ClubRole.OWNER or viewer_role not in CAPTAIN_ROLES:
        return []

    is_owner = viewer_role == ClubRole.OWNER
    conditions = {
        MemberAction.PROMOTE: member_role == ClubRole.PLAYER and not is_blocked,
        MemberAction.DEMOTE: is_owner and member_role == ClubRole.CAPTAIN,
        MemberAction.TRANSFER_OWNERSHIP: is_owner and not is_blocked,
        MemberAction.REMOVE: is_owner or member_role == ClubRole.PLAYER,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
