from datetime import datetime, timedelta

import pytest

from tests.clubs.requests import archive_club
from tests.matches.factories import create_match
from tests.matches.requests import (
    answer_availability,
    answer_proposal,
    get_match,
    get_proposal_id,
    post_match_action,
    propose_reschedule,
    submit_result,
)

ONE_WEEK = timedelta(days=7)


@pytest.fixture
async def agree_reschedule(client, match, captain, opponent):
    async def propose_and_accept(**fields):
        proposal_id = get_proposal_id(await propose_reschedule(client, match, captain, **fields))
        return (await answer_proposal(client, match, opponent, proposal_id, "accept")).json()

    return propose_and_accept


@pytest.fixture
async def late_proposal_id(client, played_match, captain):
    """A new date, proposed when the result is already due."""
    start_at = played_match.start_at + ONE_WEEK
    return get_proposal_id(
        await propose_reschedule(client, played_match, captain, startAt=start_at)
    )


async def test_agreed_time_replaces_the_start(match, agree_reschedule):
    detail = await agree_reschedule(startAt=match.start_at + ONE_WEEK)

    assert datetime.fromisoformat(detail["startAt"]) == match.start_at + ONE_WEEK


async def test_result_is_not_due_at_the_previous_time(
    client, run_jobs_at, match, captain, agree_reschedule
):
    await agree_reschedule(startAt=match.start_at + ONE_WEEK)

    await run_jobs_at(match.result_due_at)

    assert (await get_match(client, match, captain))["status"] == "scheduled"


async def test_venue_can_change_shortly_before_the_start(clock, match, agree_reschedule):
    clock.set_time(match.start_at - timedelta(minutes=10))

    detail = await agree_reschedule(venueName="NCL Ground")

    assert detail["venueName"] == "NCL Ground"


@pytest.mark.usefixtures("played_match")
async def test_venue_change_after_the_start_keeps_the_result_due(agree_reschedule):
    detail = await agree_reschedule(venueName="NCL Ground")

    assert (detail["venueName"], detail["status"]) == ("NCL Ground", "awaiting_result")


async def test_unplayed_match_can_be_rescheduled_after_its_start(played_match, agree_reschedule):
    detail = await agree_reschedule(startAt=played_match.start_at + ONE_WEEK)

    assert detail["status"] == "scheduled"


@pytest.mark.parametrize(
    ("start_at", "expected_availability"),
    [("2027-01-10T23:59:00+05:30", True), ("2027-01-11T00:00:00+05:30", None)],
)
async def test_only_a_new_date_in_ist_clears_the_answers(
    client, match, member, agree_reschedule, start_at, expected_availability
):
    await answer_availability(client, match, member)

    await agree_reschedule(startAt=start_at)

    assert (await get_match(client, match, member))["ownSide"]["available"] is expected_availability


async def test_new_date_keeps_the_answers_for_another_match(
    client, database, match, captain, opponent, agree_reschedule
):
    other_match = await create_match(database, home=captain, away=opponent)
    await answer_availability(client, other_match, captain)

    await agree_reschedule(startAt=match.start_at + ONE_WEEK)

    assert (await get_match(client, other_match, captain))["ownSide"]["available"] is True


async def test_new_date_allows_another_reminder(client, match, opponent, agree_reschedule):
    (await post_match_action(client, match, opponent, "remind")).raise_for_status()

    detail = await agree_reschedule(startAt=match.start_at + ONE_WEEK)

    assert detail["ownSide"]["nextReminderAt"] is None


async def test_unchanged_schedule_returns_422(client, match, captain):
    response = await propose_reschedule(client, match, captain)

    assert (response.status_code, response.json()["code"]) == (422, "schedule_unchanged")


@pytest.mark.parametrize(
    ("lead_time", "expected_status_code"),
    [
        (timedelta(hours=2, seconds=-1), 422),
        (timedelta(hours=2), 200),
        (timedelta(days=365), 200),
        (timedelta(days=365, seconds=1), 422),
    ],
)
async def test_new_start_is_between_two_hours_and_a_year_ahead(
    client, clock, match, captain, lead_time, expected_status_code
):
    start_at = clock.get_time() + lead_time

    response = await propose_reschedule(client, match, captain, startAt=start_at)

    assert response.status_code == expected_status_code


async def test_start_without_an_offset_returns_422(client, match, captain):
    response = await propose_reschedule(client, match, captain, startAt="2027-01-17T07:00:00")

    assert response.status_code == 422


async def test_proposed_time_that_has_passed_cannot_be_accepted(
    client, clock, match, captain, opponent
):
    start_at = clock.get_time() + timedelta(days=1)
    proposal_id = get_proposal_id(
        await propose_reschedule(client, match, captain, startAt=start_at)
    )
    clock.set_time(start_at)

    response = await answer_proposal(client, match, opponent, proposal_id, "accept")

    assert response.status_code == 409


async def test_match_with_a_submission_cannot_be_rescheduled(client, played_match, captain):
    await submit_result(client, played_match, captain)

    response = await propose_reschedule(
        client, played_match, captain, startAt=played_match.start_at + ONE_WEEK
    )

    assert response.status_code == 409


async def test_match_with_a_no_show_claim_cannot_be_rescheduled(
    client, played_match, captain, opponent
):
    await post_match_action(client, played_match, captain, "no-show/claim")

    response = await propose_reschedule(client, played_match, opponent, venueName="NCL Ground")

    assert response.status_code == 409


async def test_proposal_cannot_be_accepted_after_a_submission(
    client, match, captain, opponent, late_proposal_id
):
    await submit_result(client, match, captain)

    response = await answer_proposal(client, match, opponent, late_proposal_id, "accept")

    assert response.status_code == 409


async def test_proposal_of_an_archived_club_cannot_be_accepted(
    client, match, captain, opponent, late_proposal_id
):
    await archive_club(client, captain)

    response = await answer_proposal(client, match, opponent, late_proposal_id, "accept")

    assert response.status_code == 409
