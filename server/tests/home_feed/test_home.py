from datetime import timedelta

from tappa.challenges.models import ChallengeStatus
from tappa.clubs.models import MembershipStatus
from tappa.users.models import ViolationReason
from tests.challenges.factories import START_AT, create_challenge
from tests.discovery.requests import KOTHRUD_AREA
from tests.factories import create_block, create_captain, create_member, create_membership
from tests.localities import BANER, HADAPSAR, KOTHRUD, RAJGURUNAGAR
from tests.matches.factories import create_match
from tests.matches.requests import answer_availability
from tests.matches.scenarios import play_match


async def get_home(client, viewer, **params):
    response = await client.get("/home", params=KOTHRUD_AREA | params, headers=viewer.headers)
    return response.raise_for_status().json()


async def test_home_of_new_player_is_empty(client, player):
    home = await get_home(client, player)

    assert home == {
        "upcomingMatches": [],
        "recentMatches": [],
        "invites": [],
        "requestedClubs": [],
        "joinRequests": [],
        "receivedChallenges": [],
        "sentChallengeCount": 0,
        "matchTasks": [],
        "nearbyChallenges": [],
        "recruitingClubCount": 0,
    }


async def test_upcoming_matches_are_listed_soonest_first(client, database, captain, opponent):
    later_match = await create_match(
        database, home=captain, away=opponent, start_at=START_AT + timedelta(weeks=1)
    )
    next_match = await create_match(database, home=opponent, away=captain)

    home = await get_home(client, captain)

    match_ids = [item["match"]["id"] for item in home["upcomingMatches"]]
    assert match_ids == [str(next_match.id), str(later_match.id)]


async def test_upcoming_match_has_availability_of_user(client, database, captain, opponent, member):
    match = await create_match(database, home=captain, away=opponent)
    await answer_availability(client, match, member, available=True)

    home = await get_home(client, member)

    assert home["upcomingMatches"][0]["available"] is True


async def test_recent_matches_are_listed_without_an_upcoming_match(
    client, database, captain, opponent
):
    match = await play_match(client, database, home=captain, away=opponent)

    home = await get_home(client, captain)

    assert [item["match"]["id"] for item in home["recentMatches"]] == [str(match.id)]


async def test_upcoming_match_replaces_recent_matches(client, database, captain, opponent):
    await play_match(client, database, home=captain, away=opponent)
    await create_match(database, home=captain, away=opponent)

    home = await get_home(client, captain)

    assert home["recentMatches"] == []


async def test_player_sees_own_join_request(client, database, captain):
    requester = await create_member(
        database, club_id=captain.club_id, status=MembershipStatus.REQUESTED
    )

    home = await get_home(client, requester)

    assert [club["name"] for club in home["requestedClubs"]] == ["Riverside XI"]


async def test_join_request_to_a_hidden_club_is_not_listed(client, database):
    captain = await create_captain(database, hidden_reason=ViolationReason.SPAM)
    requester = await create_member(
        database, club_id=captain.club_id, status=MembershipStatus.REQUESTED
    )

    home = await get_home(client, requester)

    assert home["requestedClubs"] == []


async def test_player_sees_pending_invite(client, database, player, captain):
    await create_membership(
        database,
        club_id=captain.club_id,
        user_id=player.id,
        status=MembershipStatus.INVITED,
        invited_by=captain.id,
    )

    home = await get_home(client, player)

    assert [invite["club"]["name"] for invite in home["invites"]] == ["Riverside XI"]


async def test_captain_sees_pending_join_request(client, database, captain):
    requester = await create_member(
        database, club_id=captain.club_id, status=MembershipStatus.REQUESTED
    )

    home = await get_home(client, captain)

    assert [request["player"]["id"] for request in home["joinRequests"]] == [str(requester.id)]


async def test_captain_sees_challenge_directed_at_club(client, database, captain, opponent):
    challenge = await create_challenge(database, captain=opponent, to_club_id=captain.club_id)

    home = await get_home(client, captain)

    assert [item["id"] for item in home["receivedChallenges"]] == [str(challenge.id)]


async def test_only_open_challenges_of_own_club_count_as_sent(client, database, captain, opponent):
    await create_challenge(database, captain=captain)
    await create_challenge(database, captain=captain, to_club_id=opponent.club_id)
    await create_challenge(database, captain=captain, status=ChallengeStatus.CANCELLED)
    await create_challenge(database, captain=opponent, to_club_id=captain.club_id)

    home = await get_home(client, captain)

    assert home["sentChallengeCount"] == 2


async def test_captain_is_asked_for_result_of_ended_match(
    client, database, clock, captain, opponent
):
    await create_match(database, home=captain, away=opponent)
    clock.set_time(START_AT + timedelta(hours=3))

    home = await get_home(client, captain)

    assert [task["kind"] for task in home["matchTasks"]] == ["submit_result"]


async def test_nearby_challenges_are_the_five_nearest(client, database, player, captain):
    await create_challenge(database, captain=captain, venue_lat=BANER.lat, venue_lng=BANER.lng)
    for _ in range(5):
        await create_challenge(database, captain=captain)

    home = await get_home(client, player)

    assert [item["distanceKm"] for item in home["nearbyChallenges"]] == [2.4] * 5


async def test_radius_defaults_to_25_km(client, database, player):
    await create_captain(database, locality=HADAPSAR, recruiting=True)
    await create_captain(database, locality=RAJGURUNAGAR, recruiting=True)
    center = {"lat": KOTHRUD.lat, "lng": KOTHRUD.lng}

    response = await client.get("/home", params=center, headers=player.headers)

    assert response.json()["recruitingClubCount"] == 1


async def test_recruiting_clubs_are_counted_within_radius(client, database, player):
    await create_captain(database, locality=BANER, recruiting=True)
    await create_captain(database, locality=BANER, recruiting=False)
    await create_captain(database, locality=HADAPSAR, recruiting=True)

    home = await get_home(client, player, radiusKm=10)

    assert home["recruitingClubCount"] == 1


async def test_recruiting_club_count_excludes_own_and_blocked_clubs(client, database):
    viewer = await create_captain(database, recruiting=True)
    blocked_captain = await create_captain(database, recruiting=True)
    await create_block(database, blocker=viewer, blocked=blocked_captain)

    home = await get_home(client, viewer)

    assert home["recruitingClubCount"] == 0
