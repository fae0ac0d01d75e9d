from uuid import UUID

from fastapi import APIRouter, Response

from tappa.api.dependencies import Context
from tappa.media.encoding import PhotoSize
from tappa.media.urls import PHOTO_PATH

# "private" keeps a deleted photo out of shared caches.
CACHE_CONTROL = "private, max-age=31536000, immutable"

router = APIRouter(include_in_schema=False)


@router.get(PHOTO_PATH)
async def get_photo(photo_id: UUID, size: PhotoSize, context: Context) -> Response:
    """Needs no session: photo_id is random, and only responses that may show the photo hold it."""
    content = await context.photo_storage.read_photo(photo_id, size)
    return Response(content, media_type="image/webp", headers={"Cache-Control": CACHE_CONTROL})
