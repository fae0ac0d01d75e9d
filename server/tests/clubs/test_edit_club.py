from tests.clubs.requests import get_club, update_club
from tests.images import create_image_file
from tests.localities import BANER


async def upload_logo(client, user, content=None):
    files = {"file": ("logo.jpg", content or create_image_file(), "image/jpeg")}
    return await client.put(f"/clubs/{user.club_id}/logo", files=files, headers=user.headers)


async def test_captain_edits_the_club(client, co_captain):
    response = await update_club(
        client, co_captain.club_id, co_captain, name="Baner XI", location=BANER
    )

    assert (response.json()["name"], response.json()["locality"]) == ("Baner XI", "Baner, Pune")


async def test_member_cannot_edit_the_club(client, member):
    response = await update_club(client, member.club_id, member)

    assert response.status_code == 403


async def test_uploaded_logo_appears_on_the_club(client, captain, player):
    upload_response = await upload_logo(client, captain)

    club_response = await get_club(client, captain.club_id, player)
    assert club_response.json()["logoUrl"] == upload_response.json()["photoUrl"]


async def test_new_logo_deletes_the_previous_file(client, captain):
    previous_logo_url = (await upload_logo(client, captain)).json()["photoUrl"]

    await upload_logo(client, captain)

    assert (await client.get(previous_logo_url)).status_code == 404


async def test_removing_the_logo_deletes_its_files(client, captain, media_directory):
    await upload_logo(client, captain)

    await client.delete(f"/clubs/{captain.club_id}/logo", headers=captain.headers)

    assert (await get_club(client, captain.club_id, captain)).json()["logoUrl"] is None
    assert list(media_directory.rglob("*.webp")) == []


async def test_member_cannot_upload_a_logo(client, member):
    response = await upload_logo(client, member)

    assert response.status_code == 403


async def test_logo_that_is_not_an_image_returns_422(client, captain):
    response = await upload_logo(client, captain, b"plain text")

    assert response.json()["code"] == "invalid_image"
