import random
from io import BytesIO
from unittest.mock import AsyncMock

import pytest
from PIL import ExifTags, Image
from psycopg.errors import SerializationFailure
from sqlalchemy.exc import OperationalError

from tests.factories import create_user
from tests.images import create_image_file, encode_image


async def upload_photo(client, player, content):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await client.put("/me/photo", files=files, headers=player.headers)


async def download_image(client, url):
    return Image.open(BytesIO((await client.get(url)).content))


def create_rotated_photo_with_gps():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitude: (18.0, 30.0, 26.0)}
    return create_image_file(size=(300, 200), exif=exif, comment=b"Taken at home")


async def test_photo_is_turned_upright(client, player):
    response = await upload_photo(client, player, create_rotated_photo_with_gps())

    image = await download_image(client, response.json()["photoUrl"])
    assert image.size == (200, 300)


async def test_photo_loses_its_metadata(client, player):
    response = await upload_photo(client, player, create_rotated_photo_with_gps())

    image = await download_image(client, response.json()["photoUrl"])
    assert {"exif", "xmp", "comment"}.isdisjoint(image.info)


async def test_heic_content_named_jpg_is_accepted(client, player):
    response = await upload_photo(client, player, create_image_file(image_format="HEIF"))

    assert response.status_code == 200


async def test_50_megapixel_photo_is_scaled_down(client, player):
    response = await upload_photo(client, player, create_image_file(size=(8160, 6120)))

    image = await download_image(client, response.json()["photoUrl"])
    assert image.size == (720, 540)


async def test_thumbnail_of_random_noise_is_at_most_10_kb(client, player):
    noise = Image.frombytes("RGB", (120, 120), random.Random(1).randbytes(120 * 120 * 3))

    response = await upload_photo(client, player, encode_image(noise, "PNG"))

    thumbnail = await client.get(response.json()["thumbnailUrl"])
    assert len(thumbnail.content) <= 10_000


async def test_photo_is_served_with_immutable_caching(client, player):
    response = await upload_photo(client, player, create_image_file())

    photo = await client.get(response.json()["photoUrl"])
    assert "immutable" in photo.headers["Cache-Control"]


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", create_image_file()[:700], create_image_file(image_format="HEIF")[:-20]],
    ids=["empty", "pdf", "truncated_jpeg", "truncated_heic"],
)
async def test_unreadable_file_is_refused(client, player, content):
    response = await upload_photo(client, player, content)

    assert response.json()["code"] == "invalid_image"


async def test_image_over_110_megapixels_is_refused(client, player):
    content = encode_image(Image.new("1", (11_000, 10_001)), "PNG")

    response = await upload_photo(client, player, content)

    assert response.json()["code"] == "image_too_large"


async def test_file_over_15_mb_returns_413(client, player):
    response = await upload_photo(client, player, bytes(16 * 1024 * 1024))

    assert response.status_code == 413


async def test_photo_needs_a_profile(client, database):
    response = await upload_photo(client, await create_user(database), create_image_file())

    assert response.json()["code"] == "profile_required"


async def test_upload_that_fails_to_save_leaves_no_files(
    client, database, player, media_directory, monkeypatch
):
    error = OperationalError("COMMIT", None, SerializationFailure())
    monkeypatch.setattr(database, "run_write", AsyncMock(side_effect=error))

    response = await upload_photo(client, player, create_image_file())

    assert (response.status_code, list(media_directory.rglob("*.webp"))) == (503, [])


async def test_new_photo_deletes_the_previous_files(client, player):
    previous_url = (await upload_photo(client, player, create_image_file())).json()["photoUrl"]

    await upload_photo(client, player, create_image_file())

    assert (await client.get(previous_url)).status_code == 404


async def test_deleting_the_photo_deletes_its_files(client, player, media_directory):
    await upload_photo(client, player, create_image_file())

    await client.delete("/me/photo", headers=player.headers)

    assert list(media_directory.rglob("*.webp")) == []
