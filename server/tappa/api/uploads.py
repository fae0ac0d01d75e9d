from fastapi import APIRouter

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096


def create_upload_router(tag: str) -> APIRouter:
    """Return a router for photo uploads. Its endpoints open their own transactions."""
    return APIRouter(
        tags=[tag],
        max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
        form_limits={"max_files": 1, "max_fields": 1},
    )
