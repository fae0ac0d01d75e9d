from datetime import timedelta

import pytest

from tappa.clubs.models import Club
from tappa.notifications.models import NotificationType
from tests.matches.factories import create_match
from tests.matches.requests import get_match, post_match_action, submit_result
from tests.matches.scenarios import dispute_match, play_match
from tests.notifications.queries import list_recipient_ids
from tests.rows import get_row

ONE_SECOND = timedelta(seconds=1)


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [(timedelta(minutes=90) - ONE_SECOND, "scheduled"), (timedelta(minutes=90), "awaiting_result")],
)
async def test_result_is_due_six_minutes_per_over_after_the_start(
    client, database, run_jobs_at, captain, opponent, elapsed, expected_status
):
    match = await create_match(database, home=captain, away=opponent, overs=15)

    await run_jobs_at(match.start_at + elapsed)

    assert (await get_match(client, match, captain))["status"] == expected_status


@pytest.mark.usefixtures("member")
async def test_due_result_notifies_only_the_captains(
    database, run_jobs_at, match, captain, opponent
):
    await run_jobs_at(match.result_due_at)

    recipient_ids = await list_recipient_ids(database, NotificationType.MATCH_RESULT_DUE)
    assert recipient_ids == sorted([captain.id, opponent.id])


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [(timedelta(days=7) - ONE_SECOND, "awaiting_result"), (timedelta(days=7), "abandoned")],
)
async def test_match_without_submissions_is_abandoned_after_seven_days(
    client, run_jobs_at, match, captain, elapsed, expected_status
):
    await run_jobs_at(match.result_due_at + elapsed)

    assert (await get_match(client, match, captain))["status"] == expected_status


@pytest.mark.parametrize(
    ("elapsed", "expected_reason"),
    [(timedelta(hours=72) - ONE_SECOND, None), (timedelta(hours=72), "result_unconfirmed")],
)
async def test_unconfirmed_result_is_disputed_72_hours_after_submission(
    client, clock, run_jobs_at, played_match, captain, elapsed, expected_reason
):
    clock.advance_time(timedelta(days=6))
    await submit_result(client, played_match, captain)

    await run_jobs_at(clock.get_time() + elapsed)

    assert (await get_match(client, played_match, captain))["disputeReason"] == expected_reason


async def test_correction_does_not_restart_the_72_hours(
    client, clock, run_jobs_at, played_match, captain
):
    await submit_result(client, played_match, captain)
    clock.advance_time(timedelta(hours=71))
    await submit_result(client, played_match, captain, homeRuns=159)

    await run_jobs_at(clock.get_time() + timedelta(hours=1))

    assert (await get_match(client, played_match, captain))["status"] == "disputed"


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [(timedelta(days=7) - ONE_SECOND, "disputed"), (timedelta(days=7), "abandoned")],
)
async def test_dispute_is_abandoned_after_seven_days(
    client, database, clock, run_jobs_at, captain, opponent, elapsed, expected_status
):
    match = await dispute_match(client, database, home=captain, away=opponent)

    await run_jobs_at(clock.get_time() + elapsed)

    assert (await get_match(client, match, captain))["status"] == expected_status


async def test_correction_does_not_restart_the_seven_days(
    client, database, clock, run_jobs_at, captain, opponent
):
    match = await dispute_match(client, database, home=captain, away=opponent)
    clock.advance_time(timedelta(days=6))
    await submit_result(client, match, captain, homeRuns=159)

    await run_jobs_at(clock.get_time() + timedelta(days=1))

    assert (await get_match(client, match, captain))["endReason"] == "dispute_expired"


async def test_one_run_catches_up_on_several_transitions(
    client, run_jobs_at, played_match, captain
):
    await submit_result(client, played_match, captain)

    await run_jobs_at(played_match.result_due_at + timedelta(days=10))

    assert (await get_match(client, played_match, captain))["endReason"] == "dispute_expired"


async def test_silence_earns_no_penalty(
    client, database, run_jobs_at, played_match, captain, opponent
):
    await play_match(client, database, home=captain, away=opponent)
    previous_score = (await get_row(database, Club, opponent.club_id)).trust_score
    await post_match_action(client, played_match, captain, "no-show/claim")

    await run_jobs_at(played_match.result_due_at + timedelta(days=10))

    detail = await get_match(client, played_match, captain)
    assert (detail["status"], detail["awayClub"]["trustScore"]) == ("abandoned", previous_score)
