from datetime import timedelta

from tests.challenges.factories import create_challenge
from tests.challenges.requests import accept_challenge, create_counter
from tests.clock import START_TIME
from tests.matches.factories import create_match


async def get_defaults(client, club_id, viewer):
    return await client.get(f"/clubs/{club_id}/challenge-defaults", headers=viewer.headers)


async def create_past_challenge(database, *, age_days, **columns):
    created_at = START_TIME - timedelta(days=age_days)
    return await create_challenge(database, created_at=created_at, **columns)


async def test_new_club_has_no_defaults(client, database, captain, opponent, third_captain):
    await create_match(database, home=opponent, away=third_captain)

    response = await get_defaults(client, captain.club_id, captain)

    assert response.json() == {"lastTerms": None, "recentVenues": []}


async def test_last_terms_come_from_the_latest_post(client, database, captain):
    await create_past_challenge(database, captain=captain, age_days=14, overs=10)
    await create_past_challenge(database, captain=captain, age_days=7, overs=12)

    response = await get_defaults(client, captain.club_id, captain)

    assert response.json()["lastTerms"]["overs"] == 12


async def test_counter_does_not_change_the_last_terms(client, database, opponent, open_challenge):
    await create_past_challenge(database, captain=opponent, age_days=7, overs=12)
    await create_counter(client, open_challenge.id, opponent, overs=15)

    response = await get_defaults(client, opponent.club_id, opponent)

    assert response.json()["lastTerms"]["overs"] == 12


async def test_repost_does_not_change_the_last_terms(client, database, captain, opponent):
    await create_past_challenge(database, captain=captain, age_days=7, overs=12)
    await create_challenge(database, captain=captain, countered_by_club_ids=[opponent.club_id])

    response = await get_defaults(client, captain.club_id, captain)

    assert response.json()["lastTerms"]["overs"] == 12


async def test_recent_venues_are_distinct_and_newest_first(client, database, captain):
    await create_past_challenge(database, captain=captain, age_days=3, venue_name="law college")
    await create_past_challenge(database, captain=captain, age_days=2, venue_name="Nehru Stadium")
    await create_past_challenge(database, captain=captain, age_days=1, venue_name="Law College")

    venues = (await get_defaults(client, captain.club_id, captain)).json()["recentVenues"]

    assert [venue["venueName"] for venue in venues] == ["Law College", "Nehru Stadium"]


async def test_recent_venues_include_away_matches(client, opponent, open_challenge):
    await accept_challenge(client, open_challenge.id, opponent)

    [venue] = (await get_defaults(client, opponent.club_id, opponent)).json()["recentVenues"]

    assert venue["venueName"] == "Pandit Farms Ground"


async def test_other_clubs_cannot_read_the_defaults(client, captain, opponent):
    response = await get_defaults(client, captain.club_id, opponent)

    assert response.status_code == 403
