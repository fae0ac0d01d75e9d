from uuid import UUID

from fastapi import APIRouter, Response

from tappa.api.dependencies import Context
from tappa.media.encoding import PhotoSize
from tappa.media.urls import PHOTO_PATH
from tappa.moderation.photos import is_valid_signature, require_public_photo

# "private" keeps a deleted or hidden photo out of shared caches.
CACHE_CONTROL = "private, max-age=31536000, immutable"

router = APIRouter(include_in_schema=False)


@router.get(PHOTO_PATH)
async def get_photo(
    photo_id: UUID, size: PhotoSize, context: Context, signature: str = ""
) -> Response:
    """Needs no session: photo_id is random, and only responses that may show the photo hold it."""
    content = await context.photo_storage.read_photo(photo_id, size)
    if not is_valid_signature(signature, photo_id, context.settings.secret_key):
        await context.database.run_read(lambda session: require_public_photo(session, photo_id))
    return Response(content, media_type="image/webp", headers={"Cache-Control": CACHE_CONTROL})
