from uuid import UUID

from tappa.media.encoding import PhotoSize

PHOTO_PATH = "/media/{photo_id}/{size}.webp"


def build_photo_url(photo_id: UUID | None) -> str | None:
    return PHOTO_PATH.format(photo_id=photo_id, size=PhotoSize.FULL) if photo_id else None


def build_thumbnail_url(photo_id: UUID | None) -> str | None:
    return PHOTO_PATH.format(photo_id=photo_id, size=PhotoSize.THUMBNAIL) if photo_id else None
