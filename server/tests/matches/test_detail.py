from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tappa.clubs.models import Club
from tappa.users.models import ViolationReason
from tests.clock import START_TIME
from tests.factories import create_block, create_captain
from tests.matches.requests import get_match
from tests.matches.scenarios import play_match
from tests.rows import update_row


async def test_outsider_sees_the_terms_and_has_no_actions(client, match, captain, player):
    detail = await get_match(client, match, player)

    assert (detail["status"], detail["overs"], detail["entryFeeInr"]) == ("scheduled", 20, 500)
    assert detail["homeClubId"] == str(captain.club_id)
    assert (detail["ownSide"], detail["allowedActions"]) == (None, [])


async def test_member_sees_only_their_own_squad(client, match, member, captain):
    detail = await get_match(client, match, member)

    squad_ids = [row["player"]["id"] for row in detail["ownSide"]["squad"]]
    assert squad_ids == [str(member.id), str(captain.id)]
    assert detail["allowedActions"] == ["answer_availability"]


async def test_captain_actions_before_the_start(client, match, captain):
    detail = await get_match(client, match, captain)

    assert detail["allowedActions"] == [
        "answer_availability",
        "mark_availability",
        "remind_squad",
        "cancel",
        "propose_call_off",
        "propose_reschedule",
        "share_phone",
    ]


async def test_captain_actions_at_the_start(client, clock, match, captain):
    clock.set_time(match.start_at)

    detail = await get_match(client, match, captain)

    assert detail["allowedActions"] == ["propose_call_off", "propose_reschedule", "share_phone"]


async def test_captain_actions_when_the_result_is_due(client, played_match, captain):
    detail = await get_match(client, played_match, captain)

    assert detail["allowedActions"] == [
        "submit_result",
        "claim_no_show",
        "propose_call_off",
        "propose_reschedule",
        "share_phone",
    ]


async def test_captain_actions_after_completion(client, database, captain, opponent):
    match = await play_match(client, database, home=captain, away=opponent)

    detail = await get_match(client, match, captain)

    assert detail["allowedActions"] == ["share_phone", "rematch"]


@pytest.mark.parametrize(
    "columns", [{"archived_at": START_TIME}, {"hidden_reason": ViolationReason.SPAM}]
)
async def test_no_rematch_against_an_unlisted_club(client, database, captain, opponent, columns):
    match = await play_match(client, database, home=captain, away=opponent)
    await update_row(database, Club, opponent.club_id, **columns)

    detail = await get_match(client, match, captain)

    assert detail["allowedActions"] == ["share_phone"]


async def test_no_rematch_across_a_block(client, database, captain, opponent):
    match = await play_match(client, database, home=captain, away=opponent)
    await create_block(database, blocker=opponent, blocked=captain)

    detail = await get_match(client, match, captain)

    assert detail["allowedActions"] == ["share_phone"]


async def test_free_cancellation_ends_24_hours_before_the_start(client, match, captain):
    detail = await get_match(client, match, captain)

    deadline = datetime.fromisoformat(detail["freeCancellationEndsAt"])
    assert deadline == match.start_at - timedelta(hours=24)


async def test_head_to_head_counts_only_matches_between_the_two_clubs(
    client, database, match, captain, opponent
):
    await play_match(client, database, home=opponent, away=captain)
    await play_match(client, database, home=captain, away=opponent, winnerClubId=opponent.club_id)
    await play_match(client, database, home=captain, away=opponent, winnerClubId=None)
    third_captain = await create_captain(database)
    await play_match(client, database, home=captain, away=third_captain)
    await play_match(client, database, home=third_captain, away=captain, winnerClubId=None)

    detail = await get_match(client, match, captain)

    assert detail["headToHead"] == {"homeWins": 0, "awayWins": 2, "draws": 1}


async def test_detail_holds_no_rows_of_another_match(client, database, captain, opponent):
    await play_match(client, database, home=await create_captain(database), away=captain)
    match = await play_match(client, database, home=captain, away=opponent)

    detail = await get_match(client, match, captain)

    assert (len(detail["attendees"]), len(detail["trustScoreChanges"])) == (2, 2)


async def test_blocked_player_is_anonymous_in_an_existing_match(
    client, database, captain, opponent
):
    match = await play_match(client, database, home=captain, away=opponent)
    await create_block(database, blocker=opponent, blocked=captain)

    detail = await get_match(client, match, captain)

    players = {row["player"]["id"]: row["player"] for row in detail["attendees"]}
    assert players[str(captain.id)]["visibility"] == "visible"
    assert players[str(opponent.id)]["visibility"] == "anonymous"
    assert players[str(opponent.id)]["displayName"] is None


async def test_unknown_match_returns_404(client, player):
    response = await client.get(f"/matches/{uuid4()}", headers=player.headers)

    assert response.status_code == 404
