from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID, uuid4

import fsspec
from anyio import CapacityLimiter, to_thread

from tappa.core.errors import NotFoundError
from tappa.media.encoding import PhotoSize, encode_photo

# Decoding one image can take 450 MB.
MAX_CONCURRENT_ENCODINGS = 2


class PhotoStorage:
    """Photo files under an fsspec URL. A photo never changes: a new upload gets a new id."""

    def __init__(self, storage_url: str) -> None:
        self._files = fsspec.get_mapper(storage_url)
        self._encoding_limiter = CapacityLimiter(MAX_CONCURRENT_ENCODINGS)

    @asynccontextmanager
    async def store_photo(self, upload: bytes) -> AsyncIterator[UUID]:
        """Store `upload` and yield its id. The files are deleted if the block raises."""
        files = await to_thread.run_sync(encode_photo, upload, limiter=self._encoding_limiter)
        photo_id = uuid4()
        files_by_name = {_build_file_name(photo_id, size): files[size] for size in PhotoSize}
        await to_thread.run_sync(self._files.update, files_by_name)
        try:
            yield photo_id
        except Exception:
            await self.delete_photo(photo_id)
            raise

    async def read_photo(self, photo_id: UUID, size: PhotoSize) -> bytes:
        file_name = _build_file_name(photo_id, size)
        content: bytes | None = await to_thread.run_sync(self._files.get, file_name)
        if content is None:
            raise NotFoundError(f"photo_id={photo_id} does not exist")
        return content

    async def delete_photo(self, photo_id: UUID | None) -> None:
        if photo_id is None:
            return
        for size in PhotoSize:
            await to_thread.run_sync(self._delete_file, _build_file_name(photo_id, size))

    def _delete_file(self, file_name: str) -> None:
        with suppress(KeyError):
            del self._files[file_name]


def _build_file_name(photo_id: UUID, size: PhotoSize) -> str:
    directory_name = photo_id.hex[:2]
    return f"{directory_name}/{photo_id}-{size}.webp"
