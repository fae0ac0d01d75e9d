from http import HTTPStatus

from fastapi import UploadFile

from tappa.api.dependencies import Context, DetachedPostingUser, DetachedUser
from tappa.api.uploads import create_upload_router
from tappa.media.schemas import PhotoResponse, build_photo_response
from tappa.users.service import replace_photo

router = create_upload_router("me")


@router.put("/me/photo")
async def upload_profile_photo(
    file: UploadFile, context: Context, current_user: DetachedPostingUser
) -> PhotoResponse:
    async with context.photo_storage.store_photo(await file.read()) as photo_id:
        previous_photo_id = await context.database.run_write(
            lambda session: replace_photo(session, user_id=current_user.id, photo_id=photo_id)
        )
    await context.photo_storage.delete_photo(previous_photo_id)
    return build_photo_response(photo_id)


@router.delete("/me/photo", status_code=HTTPStatus.NO_CONTENT)
async def delete_profile_photo(context: Context, current_user: DetachedUser) -> None:
    previous_photo_id = await context.database.run_write(
        lambda session: replace_photo(session, user_id=current_user.id, photo_id=None)
    )
    await context.photo_storage.delete_photo(previous_photo_id)
