from dataclasses import replace
from uuid import uuid4

import pytest

from tappa.clubs.models import Club, ClubRole, MembershipStatus
from tappa.matches.models import Appearance, MatchSubmission
from tappa.users.models import ViolationReason
from tests.factories import create_captain, create_member, create_membership
from tests.matches.factories import build_challenge_and_match, create_match
from tests.matches.requests import (
    answer_proposal,
    get_match,
    get_proposal_id,
    post_match_action,
    propose_call_off,
    submit_result,
)
from tests.rows import list_rows, update_row


@pytest.fixture
async def captain_for_away_side(database, captain, opponent):
    """`captain`, who also captains the away club and names it in requests."""
    await create_membership(
        database, club_id=opponent.club_id, user_id=captain.id, role=ClubRole.CAPTAIN
    )
    return replace(captain, club_id=opponent.club_id)


async def test_captain_of_another_match_cannot_submit(client, database, played_match):
    other_captain = await create_captain(database)

    response = await submit_result(client, played_match, other_captain)

    assert response.status_code == 403
    assert await list_rows(database, MatchSubmission) == []


async def test_captain_cannot_submit_for_the_opponent(client, played_match, captain, opponent):
    response = await submit_result(client, played_match, replace(captain, club_id=opponent.club_id))

    assert response.status_code == 403


async def test_join_request_gives_no_access_to_the_clubs_side(client, database, match, captain):
    requester = await create_member(
        database, club_id=captain.club_id, status=MembershipStatus.REQUESTED
    )

    detail = await get_match(client, match, requester)

    assert detail["ownSide"] is None


async def test_attendance_cannot_name_a_player_of_another_club(
    client, database, played_match, captain, opponent
):
    response = await submit_result(
        client, played_match, captain, attendedUserIds=[captain.id, opponent.id]
    )

    assert (response.status_code, response.json()["code"]) == (403, "player_not_in_squad")
    assert await list_rows(database, Appearance) == []


async def test_proposal_of_another_match_returns_404(client, database, match, captain, opponent):
    other_match = await create_match(database, home=opponent, away=await create_captain(database))
    proposal_id = get_proposal_id(await propose_call_off(client, other_match, opponent))

    response = await answer_proposal(client, match, captain, proposal_id, "accept")

    assert response.status_code == 404


async def test_unknown_proposal_returns_404(client, match, captain):
    response = await answer_proposal(client, match, captain, uuid4(), "accept")

    assert response.status_code == 404


async def test_action_on_an_unknown_match_returns_404(client, captain, opponent):
    _, unsaved_match = build_challenge_and_match(home=captain, away=opponent)

    response = await post_match_action(client, unsaved_match, captain, "cancel")

    assert response.status_code == 404


async def test_one_user_cannot_act_for_both_clubs(
    client, played_match, captain, captain_for_away_side
):
    await submit_result(client, played_match, captain)

    response = await submit_result(client, played_match, captain_for_away_side, attendedUserIds=[])

    assert (response.status_code, response.json()["code"]) == (403, "acting_for_both_clubs")


async def test_captain_of_both_clubs_sees_the_side_they_acted_for(
    client, match, captain_for_away_side
):
    await propose_call_off(client, match, captain_for_away_side)

    detail = await get_match(client, match, captain_for_away_side)

    assert detail["ownSide"]["clubId"] == str(match.away_club_id)
    assert "accept_proposal" not in detail["allowedActions"]


async def test_hidden_club_can_finish_its_match(client, database, played_match, captain, opponent):
    await update_row(database, Club, captain.club_id, hidden_reason=ViolationReason.SPAM)
    await submit_result(client, played_match, captain)

    response = await submit_result(client, played_match, opponent)

    assert response.json()["status"] == "completed"
