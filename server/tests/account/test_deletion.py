import asyncio

import pytest
from sqlalchemy import text

from tappa.blocks.models import Block
from tappa.challenges.models import Challenge
from tappa.clubs.models import Club
from tappa.core.columns import Table
from tappa.notifications.models import Notification
from tappa.reports.models import PendingReview
from tests.account.requests import delete_account
from tests.auth.requests import sign_in
from tests.challenges.factories import create_challenge
from tests.challenges.requests import post_challenge
from tests.clubs.requests import request_to_join
from tests.factories import create_block, create_club, create_player, create_user
from tests.images import create_image_file
from tests.matches.requests import get_match
from tests.matches.scenarios import play_match
from tests.notifications.factories import create_notification
from tests.reports.requests import create_reports, post_report
from tests.rows import get_row, list_rows

DISPLAY_NAME = "Zubin Wadia"
ACHIEVEMENT = "Hat-trick, Parsi Cup"
HOME_LAT = 18.512345


@pytest.fixture
async def active_user(client, database, sms_gateway, player, opponent):
    """A club owner with a row in every table that holds personal data."""
    user = await create_player(
        database, display_name=DISPLAY_NAME, achievements=[ACHIEVEMENT], home_lat=HOME_LAT
    )
    user.club_id = (await create_club(database, owner=user)).id
    await play_match(client, database, home=user, away=opponent)
    await create_reports(client, database, user.id, text=f"{DISPLAY_NAME} was rude")
    await create_block(database, blocker=user, blocked=player)
    note = f"Call {DISPLAY_NAME} on {user.phone}"
    responses = [
        await sign_in(client, sms_gateway, user.phone),
        await client.put("/me/photo", files={"file": create_image_file()}, headers=user.headers),
        await post_challenge(client, user, note=note, idempotency_key="challenge-1"),
        await request_to_join(client, opponent.club_id, user),
        await post_report(client, user, player.id),
    ]
    assert all(response.is_success for response in responses)
    return user


async def list_tables_containing(database, value):
    async with database.engine.connect() as connection:
        return {
            name
            for name in Table.metadata.tables
            if await connection.scalar(
                text(f"SELECT 1 FROM {name} AS t WHERE t::text ILIKE :pattern"),
                {"pattern": f"%{value}%"},
            )
        }


@pytest.mark.parametrize("value", ["Zubin", ACHIEVEMENT, HOME_LAT])
async def test_no_table_keeps_the_profile(client, database, active_user, value):
    assert await list_tables_containing(database, value)

    await delete_account(client, active_user)

    assert await list_tables_containing(database, value) == set()


async def test_no_table_keeps_the_phone_number(client, database, active_user):
    await delete_account(client, active_user)

    assert await list_tables_containing(database, active_user.phone[-10:]) == set()


async def test_only_history_keeps_the_user_id(client, database, active_user):
    await delete_account(client, active_user)

    assert await list_tables_containing(database, active_user.id) == {
        "users",
        "clubs",
        "challenges",
        "appearances",
        "match_submissions",
        "notifications",
    }


async def test_only_the_users_own_notifications_are_deleted(client, database, player, captain):
    await create_notification(database, user=player)
    await create_notification(database, user=captain)

    await delete_account(client, player)

    assert [row.user_id for row in await list_rows(database, Notification)] == [captain.id]


async def test_blocks_by_other_users_are_deleted(client, database, player, captain):
    await create_block(database, blocker=captain, blocked=player)

    await delete_account(client, player)

    assert await list_rows(database, Block) == []


async def test_challenge_of_another_user_keeps_its_note(client, database, player, captain):
    challenge = await create_challenge(database, captain=captain, note="Bring bats")

    await delete_account(client, player)

    assert (await get_row(database, Challenge, challenge.id)).note == "Bring bats"


async def test_idempotency_key_of_another_user_stays_valid(client, player, captain):
    first_response = await post_challenge(client, captain, idempotency_key="challenge-1")
    await delete_account(client, player)

    response = await post_challenge(client, captain, idempotency_key="challenge-1")

    assert response.json()["id"] == first_response.json()["id"]


async def test_photo_files_are_deleted(client, active_user, media_directory):
    await delete_account(client, active_user)

    assert list(media_directory.rglob("*.webp")) == []


async def test_match_record_keeps_a_deleted_player(client, database, captain, opponent):
    match = await play_match(client, database, home=captain, away=opponent)

    await delete_account(client, captain)

    detail = await get_match(client, match, opponent)
    visibilities = {attendee["player"]["visibility"] for attendee in detail["attendees"]}
    assert visibilities == {"visible", "deleted"}


async def test_account_without_a_profile_can_be_deleted(client, database):
    response = await delete_account(client, await create_user(database))

    assert response.status_code == 200


async def test_token_is_revoked(client, player):
    await delete_account(client, player)

    response = await client.get("/me", headers=player.headers)
    assert response.status_code == 401


async def test_number_registers_again_as_a_new_user(client, sms_gateway, player):
    await delete_account(client, player)

    response = await sign_in(client, sms_gateway, player.phone)

    assert response.json()["user"]["id"] != str(player.id)


async def test_number_of_an_active_account_registers_again_unsuspended(client, sms_gateway, player):
    await delete_account(client, player)

    response = await sign_in(client, sms_gateway, player.phone)

    assert response.json()["user"]["suspension"] is None


async def test_preview_names_the_next_owner(client, captain, co_captain):
    response = await client.get("/me/deletion-preview", headers=captain.headers)

    [change] = response.json()["ownershipChanges"]
    assert change["successor"]["id"] == str(co_captain.id)


async def test_ownership_passes_to_a_captain(client, database, captain, co_captain):
    await delete_account(client, captain)

    assert (await get_row(database, Club, captain.club_id)).owner_id == co_captain.id


async def test_owner_and_successor_deleting_together_archive_the_club(
    client, database, captain, co_captain
):
    responses = await asyncio.gather(
        delete_account(client, captain), delete_account(client, co_captain)
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert (await get_row(database, Club, captain.club_id)).is_archived


async def test_auto_hidden_item_stays_queued_without_its_reporters(client, database, player):
    reporters = await create_reports(client, database, player.id, report_count=3)

    await asyncio.gather(*(delete_account(client, reporter) for reporter in reporters))

    assert len(await list_rows(database, PendingReview)) == 1


async def test_visible_item_leaves_the_queue_with_its_last_reporter(
    client, database, player, captain
):
    [reporter] = await create_reports(client, database, player.id)
    await create_reports(client, database, captain.id)

    await delete_account(client, reporter)

    assert [row.target_id for row in await list_rows(database, PendingReview)] == [captain.id]


async def test_visible_item_stays_queued_while_a_reporter_remains(client, database, player):
    reporter, _ = await create_reports(client, database, player.id, report_count=2)

    await delete_account(client, reporter)

    assert len(await list_rows(database, PendingReview)) == 1
