import pytest

from tests.images import create_image_file
from tests.moderation.requests import list_items, rule_on_review, undo_ruling
from tests.reports.requests import create_reports


async def upload_photo(client, user, path):
    response = await client.put(path, files={"file": create_image_file()}, headers=user.headers)
    return response.json()["photoUrl"]


@pytest.fixture(params=["user", "club"])
async def hidden_photo_url(request, client, database, moderator, captain):
    target_id, upload_path = {
        "user": (captain.id, "/me/photo"),
        "club": (captain.club_id, f"/clubs/{captain.club_id}/logo"),
    }[request.param]
    photo_url = await upload_photo(client, captain, upload_path)
    await create_reports(client, database, target_id, target_type=request.param)
    await rule_on_review(client, moderator, target_id, "hide")
    return photo_url


async def test_hidden_photo_returns_an_uncached_404(client, hidden_photo_url):
    response = await client.get(hidden_photo_url)

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-store")


async def test_wrong_signature_returns_404(client, hidden_photo_url):
    response = await client.get(hidden_photo_url, params={"signature": "गलत"})

    assert response.status_code == 404


async def test_undo_serves_the_photo_again(client, moderator, hidden_photo_url):
    [ruling] = await list_items(client, moderator, "rulings")

    await undo_ruling(client, moderator, ruling)

    assert (await client.get(hidden_photo_url)).status_code == 200


@pytest.mark.usefixtures("hidden_photo_url")
async def test_photo_of_another_player_is_still_served(client, player):
    photo_url = await upload_photo(client, player, "/me/photo")

    assert (await client.get(photo_url)).status_code == 200


async def test_queue_shows_the_photo_of_an_auto_hidden_player(client, database, moderator, player):
    await upload_photo(client, player, "/me/photo")
    await create_reports(client, database, player.id, report_count=3)

    [review] = await list_items(client, moderator, "reviews")

    assert (await client.get(review["content"]["photoUrl"])).status_code == 200
