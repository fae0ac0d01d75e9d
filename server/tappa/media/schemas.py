from uuid import UUID

from tappa.core.schemas import Schema
from tappa.media.urls import build_photo_url, build_thumbnail_url


class PhotoResponse(Schema):
    photo_url: str | None
    thumbnail_url: str | None


def build_photo_response(photo_id: UUID) -> PhotoResponse:
    return PhotoResponse(
        photo_url=build_photo_url(photo_id), thumbnail_url=build_thumbnail_url(photo_id)
    )
