from tappa.matches.models import Appearance, MatchCaptain
from tests.account.requests import delete_account
from tests.matches.requests import answer_availability, set_phone_sharing
from tests.matches.scenarios import play_match
from tests.rows import list_rows


async def test_account_deletion_keeps_attendance_and_drops_availability(
    client, database, match, captain, opponent
):
    completed_match = await play_match(client, database, home=captain, away=opponent)
    await answer_availability(client, match, captain)

    await delete_account(client, captain)

    appearances = await list_rows(database, Appearance, Appearance.user_id == captain.id)
    assert [appearance.match_id for appearance in appearances] == [completed_match.id]


async def test_account_deletion_keeps_the_availability_of_others(
    client, database, match, captain, member
):
    await answer_availability(client, match, captain)

    await delete_account(client, member)

    assert [row.user_id for row in await list_rows(database, Appearance)] == [captain.id]


async def test_account_deletion_ends_only_that_users_phone_sharing(
    client, database, match, captain, opponent
):
    await set_phone_sharing(client, match, captain)
    await set_phone_sharing(client, match, opponent)

    await delete_account(client, captain)

    assert [row.user_id for row in await list_rows(database, MatchCaptain)] == [opponent.id]
