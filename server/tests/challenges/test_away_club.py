from tests.challenges.requests import accept_challenge, list_user_challenges


async def test_closed_list_names_the_club_that_accepted(client, captain, opponent, open_challenge):
    await accept_challenge(client, open_challenge.id, opponent)

    page = await list_user_challenges(client, captain, state="closed")

    assert [item["awayClub"]["id"] for item in page["items"]] == [str(opponent.club_id)]
