from datetime import timedelta

import pytest

from tappa.clubs.models import ClubRole, Membership
from tappa.notifications.models import NotificationType
from tappa.users.models import User, UserStatus
from tests.factories import create_block, create_captain, create_member
from tests.matches.factories import create_match
from tests.matches.requests import get_match, post_match_action, set_phone_sharing
from tests.matches.scenarios import play_match
from tests.notifications.queries import list_recipient_ids
from tests.rows import update_row
from tests.user_blocking.requests import block_user


async def list_phones(client, match, viewer):
    detail = await get_match(client, match, viewer)
    return [contact["phone"] for contact in detail["ownSide"]["opponentContacts"]]


async def test_sharing_shows_the_number_in_one_direction(client, match, captain, opponent):
    await set_phone_sharing(client, match, opponent)

    assert await list_phones(client, match, captain) == [opponent.phone]
    assert await list_phones(client, match, opponent) == []


@pytest.mark.parametrize("is_shared", [True, False])
async def test_response_holds_the_captains_consent(client, match, captain, is_shared):
    response = await set_phone_sharing(client, match, captain, is_shared=is_shared)

    assert response.json()["ownSide"]["isPhoneShared"] is is_shared


async def test_ordinary_member_does_not_see_the_number(client, match, member, opponent):
    await set_phone_sharing(client, match, opponent)

    assert await list_phones(client, match, member) == []


async def test_sharing_applies_to_one_match(client, database, match, captain, opponent):
    other_match = await create_match(database, home=captain, away=opponent)

    await set_phone_sharing(client, match, opponent)

    assert await list_phones(client, other_match, captain) == []


async def test_withdrawal_ends_sharing(client, match, captain, opponent):
    await set_phone_sharing(client, match, opponent)

    await set_phone_sharing(client, match, opponent, is_shared=False)

    assert await list_phones(client, match, captain) == []


async def test_suspended_captain_can_withdraw_the_number(
    client, database, match, captain, opponent
):
    await set_phone_sharing(client, match, opponent)
    await update_row(database, User, opponent.id, status=UserStatus.SUSPENDED)

    await set_phone_sharing(client, match, opponent, is_shared=False)

    assert await list_phones(client, match, captain) == []


async def test_cancellation_ends_sharing(client, match, captain, opponent):
    await set_phone_sharing(client, match, opponent)

    await post_match_action(client, match, captain, "cancel")

    assert await list_phones(client, match, captain) == []


async def test_own_number_reads_as_unshared_after_a_cancellation(client, match, captain):
    await set_phone_sharing(client, match, captain)

    response = await post_match_action(client, match, captain, "cancel")

    assert response.json()["ownSide"]["isPhoneShared"] is False


async def test_number_cannot_be_shared_after_a_cancellation(client, match, captain):
    await post_match_action(client, match, captain, "cancel")

    response = await set_phone_sharing(client, match, captain)

    assert response.status_code == 409


async def test_demotion_ends_sharing(client, database, match, captain, opponent):
    sharer = await create_member(database, club_id=opponent.club_id, role=ClubRole.CAPTAIN)
    await set_phone_sharing(client, match, sharer)

    await update_row(database, Membership, (sharer.club_id, sharer.id), role=ClubRole.PLAYER)

    assert await list_phones(client, match, captain) == []


@pytest.mark.parametrize(
    ("elapsed", "expected_phone_count"),
    [(timedelta(hours=48, seconds=-1), 1), (timedelta(hours=48), 0)],
)
async def test_sharing_ends_48_hours_after_the_match_is_final(
    client, database, clock, captain, opponent, elapsed, expected_phone_count
):
    match = await play_match(client, database, home=captain, away=opponent)
    await set_phone_sharing(client, match, opponent)

    clock.advance_time(elapsed)

    assert len(await list_phones(client, match, captain)) == expected_phone_count


async def test_number_shared_after_a_block_stays_hidden(client, database, match, captain, opponent):
    await create_block(database, blocker=captain, blocked=opponent)

    await set_phone_sharing(client, match, opponent)

    assert await list_phones(client, match, captain) == []


async def test_sharing_notifies_only_the_captains_who_can_see_the_number(
    client, database, match, captain, co_captain, opponent
):
    await create_block(database, blocker=captain, blocked=opponent)

    await set_phone_sharing(client, match, opponent)

    recipient_ids = await list_recipient_ids(database, NotificationType.MATCH_PHONE_SHARED)
    assert recipient_ids == [co_captain.id]


async def test_block_withdraws_consent_only_in_matches_between_the_two(
    client, database, match, captain, opponent
):
    third_captain = await create_captain(database)
    other_match = await create_match(database, home=opponent, away=third_captain)
    await set_phone_sharing(client, match, opponent)
    await set_phone_sharing(client, other_match, opponent)

    await block_user(client, captain, opponent.id)

    assert await list_phones(client, match, captain) == []
    assert await list_phones(client, other_match, third_captain) == [opponent.phone]


async def test_block_by_an_ordinary_member_keeps_the_consent(
    client, match, captain, member, opponent
):
    await set_phone_sharing(client, match, opponent)

    await block_user(client, member, opponent.id)

    assert await list_phones(client, match, captain) == [opponent.phone]


async def test_block_by_a_co_captain_keeps_the_consent(
    client, match, captain, co_captain, opponent
):
    await set_phone_sharing(client, match, captain)

    await block_user(client, co_captain, captain.id)

    assert await list_phones(client, match, opponent) == [captain.phone]


async def test_block_between_two_other_captains_keeps_the_consent(
    client, match, captain, co_captain, opponent
):
    await set_phone_sharing(client, match, captain)

    await block_user(client, co_captain, opponent.id)

    assert await list_phones(client, match, opponent) == [captain.phone]
