import asyncio

from tappa.clubs.models import Club
from tappa.jobs.matches import advance_matches
from tappa.leaderboards.models import LeaderboardPeriod, PlayerRanking
from tappa.notifications.models import NotificationType
from tests.factories import create_captain, create_membership
from tests.matches.factories import create_match
from tests.matches.requests import get_match, mark_availability, post_match_action, submit_result
from tests.notifications.queries import list_recipient_ids
from tests.rows import get_row


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


async def test_simultaneous_equal_submissions_complete_the_match_once(
    client, database, played_match, captain, opponent
):
    responses = await asyncio.gather(
        submit_result(client, played_match, captain), submit_result(client, played_match, opponent)
    )

    statuses = sorted(response.json()["status"] for response in responses)
    assert statuses == ["awaiting_result", "completed"]
    assert (await get_row(database, Club, captain.club_id)).wins == 1


async def test_simultaneous_different_submissions_open_a_dispute(
    client, played_match, captain, opponent
):
    await asyncio.gather(
        submit_result(client, played_match, captain),
        submit_result(client, played_match, opponent, winnerClubId=None),
    )

    assert (await get_match(client, played_match, captain))["status"] == "disputed"


async def test_two_matches_of_one_club_completing_together_both_count(
    client, database, played_match, captain, opponent
):
    other_opponent = await create_captain(database)
    other_match = await create_match(database, home=captain, away=other_opponent)
    await submit_result(client, played_match, captain)
    await submit_result(client, other_match, captain)

    responses = await asyncio.gather(
        submit_result(client, played_match, opponent),
        submit_result(client, other_match, other_opponent),
    )

    club = await get_row(database, Club, captain.club_id)
    ranking = await get_row(database, PlayerRanking, (captain.id, LeaderboardPeriod.ALL_TIME))
    assert list_status_codes(responses) == [200, 200]
    assert (club.wins, club.trust_score, ranking.match_count) == (2, 81, 2)


async def test_one_of_two_simultaneous_cancellations_succeeds(client, match, captain, opponent):
    responses = await asyncio.gather(
        post_match_action(client, match, captain, "cancel"),
        post_match_action(client, match, opponent, "cancel"),
    )

    assert list_status_codes(responses) == [200, 409]


async def test_player_marked_by_both_sides_together_appears_for_one(
    client, database, match, captain, member, opponent
):
    await create_membership(database, club_id=opponent.club_id, user_id=member.id)

    responses = await asyncio.gather(
        mark_availability(client, match, captain, player=member),
        mark_availability(client, match, opponent, player=member),
    )

    assert list_status_codes(responses) == [200, 403]


async def test_job_in_two_workers_notifies_once(database, match, captain, opponent):
    await asyncio.gather(
        advance_matches(database, match.result_due_at),
        advance_matches(database, match.result_due_at),
    )

    recipient_ids = await list_recipient_ids(database, NotificationType.MATCH_RESULT_DUE)
    assert recipient_ids == sorted([captain.id, opponent.id])
