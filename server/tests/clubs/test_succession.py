from datetime import timedelta

from tappa.club_archival.succession import list_ownership_changes, release_owned_clubs
from tappa.clubs.models import Club, ClubRole
from tappa.users.models import User, UserStatus
from tests.clock import START_TIME
from tests.factories import create_member
from tests.notifications.queries import list_notification_types
from tests.rows import get_row, update_row


async def release_clubs(database, owner):
    await database.run_write(
        lambda session: release_owned_clubs(session, owner_id=owner.id, now=START_TIME)
    )


async def list_changes(database, owner):
    return await database.run_write(lambda session: list_ownership_changes(session, owner.id))


async def test_ownership_passes_to_the_earliest_captain_since(database, captain, co_captain):
    await create_member(
        database,
        club_id=captain.club_id,
        role=ClubRole.CAPTAIN,
        joined_at=START_TIME - timedelta(days=100),
        captain_since=START_TIME + timedelta(days=1),
    )

    await release_clubs(database, captain)

    assert (await get_row(database, Club, captain.club_id)).owner_id == co_captain.id


async def test_club_without_another_captain_is_archived(database, captain, member):
    await release_clubs(database, captain)

    assert (await get_row(database, Club, captain.club_id)).is_archived
    assert await list_notification_types(database, member) == ["club_archived"]


async def test_permanently_suspended_captain_is_no_successor(database, captain, co_captain):
    await update_row(database, User, co_captain.id, status=UserStatus.SUSPENDED)

    [change] = await list_changes(database, captain)

    assert change.successor is None


async def test_temporarily_suspended_captain_is_a_successor(database, captain, co_captain):
    suspension = {"status": UserStatus.SUSPENDED, "suspended_until": START_TIME + timedelta(days=7)}
    await update_row(database, User, co_captain.id, **suspension)

    [change] = await list_changes(database, captain)

    assert change.successor.id == co_captain.id


async def test_listing_names_the_successor_and_changes_nothing(database, captain, co_captain):
    [change] = await list_changes(database, captain)

    assert change.successor.id == co_captain.id
    assert (await get_row(database, Club, captain.club_id)).owner_id == captain.id


async def test_captain_who_owns_no_club_has_no_changes(database, co_captain):
    assert await list_changes(database, co_captain) == []
