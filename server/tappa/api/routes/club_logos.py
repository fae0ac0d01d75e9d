from http import HTTPStatus
from uuid import UUID

from fastapi import UploadFile

from tappa.api.dependencies import Context, DetachedPostingUser
from tappa.api.uploads import create_upload_router
from tappa.clubs.access import require_club_action
from tappa.clubs.actions import ClubAction
from tappa.clubs.service import replace_logo
from tappa.media.schemas import PhotoResponse, build_photo_response

router = create_upload_router("clubs")


@router.put("/clubs/{club_id}/logo")
async def upload_club_logo(
    club_id: UUID, file: UploadFile, context: Context, current_user: DetachedPostingUser
) -> PhotoResponse:
    # Authorizes before encoding, which takes up to a second.
    await context.database.run_read(
        lambda session: require_club_action(session, club_id, current_user, ClubAction.EDIT)
    )
    async with context.photo_storage.store_photo(await file.read()) as logo_id:
        previous_logo_id = await context.database.run_write(
            lambda session: replace_logo(
                session, club_id=club_id, logo_id=logo_id, current_user=current_user
            )
        )
    await context.photo_storage.delete_photo(previous_logo_id)
    return build_photo_response(logo_id)


@router.delete("/clubs/{club_id}/logo", status_code=HTTPStatus.NO_CONTENT)
async def delete_club_logo(
    club_id: UUID, context: Context, current_user: DetachedPostingUser
) -> None:
    previous_logo_id = await context.database.run_write(
        lambda session: replace_logo(
            session, club_id=club_id, logo_id=None, current_user=current_user
        )
    )
    await context.photo_storage.delete_photo(previous_logo_id)
