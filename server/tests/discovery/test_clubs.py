import pytest

from tappa.clubs.models import MatchOutcome, MembershipStatus
from tappa.users.models import PlayerRole, ViolationReason
from tests.clock import START_TIME
from tests.discovery.requests import list_nearby_ids, list_nearby_items
from tests.factories import create_block, create_captain, create_club, create_member
from tests.localities import HADAPSAR, KARVE_NAGAR


async def test_club_is_listed_with_distance_form_and_recruiting_roles(client, database, player):
    await create_captain(
        database,
        locality=KARVE_NAGAR,
        recruiting=True,
        recruiting_roles=[PlayerRole.WICKETKEEPER],
        recent_form=[MatchOutcome.WIN, MatchOutcome.DRAW],
    )

    [club] = await list_nearby_items(client, "clubs", player)

    assert club["distanceKm"] == 2.4
    assert club["recentForm"] == ["win", "draw"]
    assert club["recruitingRoles"] == ["wicketkeeper"]


async def test_member_count_excludes_pending_requests(client, database, player, captain):
    await create_member(database, club_id=captain.club_id)
    await create_member(database, club_id=captain.club_id, status=MembershipStatus.REQUESTED)

    [club] = await list_nearby_items(client, "clubs", player)

    assert club["memberCount"] == 2


async def test_clubs_in_radius_are_listed_nearest_first(client, database, opponent, captain):
    await create_captain(database, locality=HADAPSAR)

    club_ids = await list_nearby_ids(client, "clubs", captain, radiusKm=10)

    assert club_ids == [captain.club_id, opponent.club_id]


async def test_paging_through_equal_distances_lists_each_club_once(client, database, player):
    clubs = [await create_club(database, owner=player, locality=KARVE_NAGAR) for _ in range(7)]

    club_ids = await list_nearby_ids(client, "clubs", player, limit=2)

    assert club_ids == sorted(club.id for club in clubs)


async def test_recruiting_filter_keeps_only_recruiting_clubs(client, database, captain):
    recruiter = await create_captain(database, recruiting=True)

    assert await list_nearby_ids(client, "clubs", captain, recruiting=True) == [recruiter.club_id]


@pytest.mark.parametrize(
    "columns", [{"archived_at": START_TIME}, {"hidden_reason": ViolationReason.SPAM}]
)
async def test_archived_or_hidden_club_is_not_listed(client, database, player, columns):
    await create_captain(database, **columns)

    assert await list_nearby_ids(client, "clubs", player) == []


async def test_club_with_blocked_captain_is_not_listed(client, database, player, co_captain):
    await create_block(database, blocker=co_captain, blocked=player)

    assert await list_nearby_ids(client, "clubs", player) == []


async def test_own_club_stays_listed_after_blocking_its_captain(client, database, captain, member):
    await create_block(database, blocker=member, blocked=captain)

    assert await list_nearby_ids(client, "clubs", member) == [captain.club_id]
