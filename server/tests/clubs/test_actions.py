import pytest

from tappa.clubs.actions import ClubViewer, list_club_actions, list_member_actions
from tappa.clubs.models import Club
from tests.clock import START_TIME

CAPTAIN_ACTIONS = {"edit", "manage_members", "invite", "post_challenge", "share"}


@pytest.mark.parametrize(
    ("viewer", "expected_actions"),
    [
        (ClubViewer(), {"request_to_join", "share", "report"}),
        (
            ClubViewer(captains_another_club=True),
            {"request_to_join", "challenge", "share", "report"},
        ),
        (ClubViewer("requested"), {"withdraw_request", "share", "report"}),
        (ClubViewer("invited"), {"answer_invite", "share", "report"}),
        (ClubViewer("active", "player"), {"leave", "share", "report"}),
        (ClubViewer("active", "captain"), CAPTAIN_ACTIONS | {"leave"}),
        (ClubViewer("active", "owner", captains_another_club=True), CAPTAIN_ACTIONS),
        (ClubViewer("active", "owner", is_only_member=True), CAPTAIN_ACTIONS | {"archive"}),
    ],
)
def test_club_actions_depend_on_the_viewer(viewer, expected_actions):
    assert set(list_club_actions(Club(), viewer)) == expected_actions


def test_hidden_club_allows_only_internal_actions():
    actions = list_club_actions(Club(hidden_reason="spam"), ClubViewer("active", "owner"))

    assert actions == ["edit", "manage_members"]


def test_hidden_club_cannot_be_challenged():
    viewer = ClubViewer("active", "player", captains_another_club=True)

    assert "challenge" not in list_club_actions(Club(hidden_reason="spam"), viewer)


def test_archived_club_can_only_be_reported():
    viewer = ClubViewer(captains_another_club=True)

    assert list_club_actions(Club(archived_at=START_TIME), viewer) == ["report"]


@pytest.mark.parametrize(
    ("member_role", "viewer_role", "expected_actions"),
    [
        ("player", "owner", ["promote", "transfer_ownership", "remove"]),
        ("captain", "owner", ["demote", "transfer_ownership", "remove"]),
        ("owner", "owner", []),
        ("player", "captain", ["promote", "remove"]),
        ("captain", "captain", []),
        ("owner", "captain", []),
        ("player", "player", []),
        ("player", None, []),
    ],
)
def test_member_actions_depend_on_both_roles(member_role, viewer_role, expected_actions):
    assert list_member_actions(member_role, viewer_role, is_blocked=False) == expected_actions
