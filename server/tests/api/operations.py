"""Every operation of the OpenAPI file, classified by who may call it."""

from typing import NamedTuple

from tappa.api.app import create_api

ANONYMOUS = ["check_health", "request_code", "verify_code"]

READS = [
    "export_account",
    "get_challenge",
    "get_challenge_map",
    "get_club",
    "get_club_by_invite_code",
    "get_club_leaderboard",
    "get_club_map",
    "get_current_user",
    "get_deletion_preview",
    "get_home",
    "get_match",
    "get_notification",
    "get_player",
    "get_player_leaderboard",
    "get_player_map",
    "get_unread_count",
    "list_blocked_users",
    "list_club_matches",
    "list_nearby_challenges",
    "list_nearby_clubs",
    "list_nearby_players",
    "list_nearest_localities",
    "list_notifications",
    "list_player_matches",
    "list_reminders",
    "list_user_challenges",
    "list_user_matches",
    "search_places",
]

WRITES_DURING_SUSPENSION = [
    "block_user",
    "delete_account",
    "delete_profile_photo",
    "leave_club",
    "mark_all_notifications_read",
    "mark_notification_read",
    "sign_out",
    "unblock_user",
]

PLAYER_WRITES = [
    "accept_invite",
    "answer_availability",
    "create_club",
    "create_report",
    "decline_invite",
    "request_to_join",
    "update_profile",
    "upload_profile_photo",
    "withdraw_join_request",
]

CAPTAIN_READS = ["get_challenge_defaults"]

# An owner needs one of these in order to leave.
CAPTAIN_WRITES_DURING_SUSPENSION = ["archive_club", "transfer_ownership"]

CAPTAIN_WRITES = [
    "accept_challenge",
    "accept_proposal",
    "admit_no_show",
    "approve_join_request",
    "approve_join_requests",
    "cancel_challenge",
    "cancel_match",
    "claim_no_show",
    "counter_challenge",
    "decline_challenge",
    "decline_join_request",
    "decline_proposal",
    "delete_club_logo",
    "demote_captain",
    "deny_no_show",
    "invite_player",
    "mark_availability",
    "post_challenge",
    "promote_member",
    "propose_call_off",
    "propose_reschedule",
    "remind_squad",
    "remove_member",
    "revoke_invite_code",
    "set_phone_sharing",
    "submit_result",
    "update_club",
    "upload_club_logo",
    "withdraw_invite",
    "withdraw_no_show_claim",
    "withdraw_proposal",
]

MODERATOR_OPERATIONS = [
    "abandon_match",
    "adopt_result",
    "dismiss_reports",
    "get_moderation_counts",
    "hide_content",
    "list_disputes",
    "list_reviews",
    "list_rulings",
    "record_no_show",
    "suspend_author",
    "undo_ruling",
]


class Operation(NamedTuple):
    method: str
    path: str


OPENAPI_DOCUMENT = create_api().openapi()

OPERATIONS = {
    definition["operationId"]: Operation(method, path)
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
