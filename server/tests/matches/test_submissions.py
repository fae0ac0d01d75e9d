from datetime import timedelta
from uuid import uuid4

import pytest

from tappa.clubs.models import Club, MatchOutcome
from tappa.notifications.models import NotificationType
from tests.matches.requests import get_match, submit_result
from tests.notifications.queries import list_recipient_ids
from tests.rows import get_row


async def test_agreeing_results_complete_the_match(client, played_match, captain, opponent):
    await submit_result(client, played_match, captain)

    response = await submit_result(client, played_match, opponent)

    assert response.json()["status"] == "completed"
    assert response.json()["endReason"] == "result_agreed"
    assert response.json()["result"] == {
        "winnerClubId": str(captain.club_id),
        "homeRuns": 158,
        "homeWickets": 8,
        "awayRuns": 153,
        "awayWickets": 10,
    }


async def test_completion_updates_both_records(client, database, played_match, captain, opponent):
    await submit_result(client, played_match, captain)

    await submit_result(client, played_match, opponent)

    winner = await get_row(database, Club, captain.club_id)
    loser = await get_row(database, Club, opponent.club_id)
    assert (winner.wins, winner.losses, winner.draws) == (1, 0, 0)
    assert (loser.wins, loser.losses, loser.draws) == (0, 1, 0)


async def test_result_without_winner_is_a_draw(client, database, played_match, captain, opponent):
    await submit_result(client, played_match, captain, winnerClubId=None)

    await submit_result(client, played_match, opponent, winnerClubId=None)

    club = await get_row(database, Club, captain.club_id)
    assert (club.draws, club.recent_form) == (1, [MatchOutcome.DRAW])


async def test_first_result_asks_the_opponent_to_confirm(
    client, database, played_match, captain, opponent
):
    response = await submit_result(client, played_match, captain)

    recipient_ids = await list_recipient_ids(database, NotificationType.MATCH_RESULT_SUBMITTED)
    assert response.json()["status"] == "awaiting_result"
    assert recipient_ids == [opponent.id]


async def test_repeated_first_result_notifies_once(
    client, database, played_match, captain, opponent
):
    await submit_result(client, played_match, captain)

    await submit_result(client, played_match, captain)

    recipient_ids = await list_recipient_ids(database, NotificationType.MATCH_RESULT_SUBMITTED)
    assert recipient_ids == [opponent.id]


async def test_completion_notifies_everyone_but_the_confirming_captain(
    client, database, played_match, captain, member, opponent
):
    await submit_result(client, played_match, captain)

    await submit_result(client, played_match, opponent)

    recipient_ids = await list_recipient_ids(database, NotificationType.MATCH_COMPLETED)
    assert recipient_ids == sorted([captain.id, member.id])


async def test_confirmation_sent_twice_counts_once(
    client, database, played_match, captain, opponent
):
    await submit_result(client, played_match, captain)
    first_response = await submit_result(client, played_match, opponent)

    second_response = await submit_result(client, played_match, opponent)

    assert second_response.json() == first_response.json()
    assert (await get_row(database, Club, captain.club_id)).wins == 1


async def test_completed_result_cannot_be_changed(client, played_match, captain, opponent):
    await submit_result(client, played_match, captain)
    await submit_result(client, played_match, opponent)

    response = await submit_result(client, played_match, opponent, awayRuns=200)

    assert response.status_code == 409
    assert response.json()["code"] == "match_action_unavailable"


async def test_opponent_sees_the_first_result_without_its_rating(
    client, played_match, captain, opponent
):
    await submit_result(client, played_match, captain, opponentSportsmanship=2)

    own_side = (await get_match(client, played_match, opponent))["ownSide"]

    assert own_side["ownRating"] is None
    assert own_side["submissions"] == [
        {
            "clubId": str(captain.club_id),
            "winnerClubId": str(captain.club_id),
            "homeRuns": 158,
            "homeWickets": 8,
            "awayRuns": 153,
            "awayWickets": 10,
        }
    ]


async def test_teammate_does_not_see_the_rating(client, played_match, captain, member):
    await submit_result(client, played_match, captain, opponentSportsmanship=2)

    detail = await get_match(client, played_match, member)

    assert detail["ownSide"]["ownRating"] is None


async def test_captain_can_correct_only_the_rating(client, played_match, captain):
    await submit_result(client, played_match, captain, opponentSportsmanship=2)

    response = await submit_result(client, played_match, captain, opponentSportsmanship=4)

    assert response.json()["ownSide"]["ownRating"] == 4


async def test_result_before_it_is_due_returns_409(client, clock, match, captain):
    clock.set_time(match.result_due_at - timedelta(seconds=1))

    response = await submit_result(client, match, captain)

    assert response.status_code == 409


async def test_due_result_is_accepted_before_the_job_runs(client, clock, match, captain):
    clock.set_time(match.result_due_at)

    response = await submit_result(client, match, captain)

    assert response.json()["status"] == "awaiting_result"


@pytest.mark.parametrize(
    "scores",
    [
        {"homeRuns": 96, "homeWickets": 7, "awayRuns": 96, "awayWickets": 9},
        {"homeRuns": 70, "homeWickets": 2, "awayRuns": 110, "awayWickets": 6},
        {"homeRuns": 999, "homeWickets": 0, "awayRuns": 0, "awayWickets": 10},
    ],
)
async def test_winner_is_not_derived_from_runs(client, played_match, captain, opponent, scores):
    await submit_result(client, played_match, captain, **scores)

    response = await submit_result(client, played_match, opponent, **scores)

    assert response.json()["result"] == {"winnerClubId": str(captain.club_id), **scores}


@pytest.mark.parametrize(
    "fields",
    [
        {"homeRuns": -1},
        {"awayRuns": 1000},
        {"homeWickets": 11},
        {"awayWickets": -1},
        {"opponentSportsmanship": 0},
        {"opponentSportsmanship": 6},
        {"winnerClubId": uuid4()},
    ],
)
async def test_invalid_submission_returns_422(client, played_match, captain, fields):
    response = await submit_result(client, played_match, captain, **fields)

    assert response.status_code == 422
