from tappa.matches.models import Appearance
from tests.clubs.requests import leave_club
from tests.factories import create_membership
from tests.matches.requests import answer_availability, get_squad_row, submit_result
from tests.matches.scenarios import play_match
from tests.rows import get_row


async def test_completed_match_lists_who_played(client, played_match, captain, member, opponent):
    await submit_result(client, played_match, captain, attendedUserIds=[member.id])

    response = await submit_result(client, played_match, opponent)

    club_ids = {row["player"]["id"]: row["clubId"] for row in response.json()["attendees"]}
    assert club_ids == {
        str(member.id): str(captain.club_id),
        str(opponent.id): str(opponent.club_id),
    }


async def test_unconfirmed_result_lists_no_attendees(client, played_match, captain):
    response = await submit_result(client, played_match, captain)

    assert response.json()["attendees"] == []


async def test_match_completes_without_a_minimum_squad(client, played_match, captain, opponent):
    await submit_result(client, played_match, captain, attendedUserIds=[])

    response = await submit_result(client, played_match, opponent, attendedUserIds=[])

    assert response.json()["status"] == "completed"


async def test_correction_replaces_the_attendance(client, played_match, captain, member):
    await submit_result(client, played_match, captain, attendedUserIds=[captain.id])

    response = await submit_result(client, played_match, captain, attendedUserIds=[member.id])

    assert get_squad_row(response.json(), member)["attended"] is True
    assert get_squad_row(response.json(), captain)["attended"] is False


async def test_correction_can_keep_a_player_who_has_left(client, played_match, captain, member):
    await submit_result(client, played_match, captain, attendedUserIds=[member.id])
    await leave_club(client, member)

    response = await submit_result(
        client, played_match, captain, homeRuns=159, attendedUserIds=[member.id]
    )

    assert get_squad_row(response.json(), member)["attended"] is True


async def test_player_cannot_attend_for_both_sides(
    client, database, played_match, captain, member, opponent
):
    await create_membership(database, club_id=opponent.club_id, user_id=member.id)
    await submit_result(client, played_match, captain, attendedUserIds=[member.id])

    response = await submit_result(client, played_match, opponent, attendedUserIds=[member.id])

    assert response.json()["code"] == "player_not_in_squad"


async def test_available_player_who_left_the_club_is_not_recorded_as_absent(
    client, database, clock, match, captain, member
):
    (await answer_availability(client, match, member)).raise_for_status()
    await leave_club(client, member)
    clock.set_time(match.result_due_at)

    await submit_result(client, match, captain)

    assert await get_row(database, Appearance, (match.id, member.id)) is None


async def test_former_member_keeps_the_attendance_of_earlier_matches(
    client, database, captain, member, opponent
):
    earlier_match = await play_match(
        client, database, home=captain, away=opponent, teammates=[member]
    )
    await leave_club(client, member)

    await play_match(client, database, home=captain, away=opponent)

    assert await get_row(database, Appearance, (earlier_match.id, member.id)) is not None
