from fastapi import APIRouter

from tappa.account import deletion, export
from tappa.account.schemas import AccountExport, DeletedAccount, DeletionPreview
from tappa.api.dependencies import Context, DetachedUser, Now
from tappa.club_archival.succession import list_ownership_changes

router = APIRouter(tags=["account"])


@router.get("/me/export")
async def export_account(context: Context, current_user: DetachedUser, now: Now) -> AccountExport:
    return await context.database.run_read(
        lambda session: export.export_account(session, current_user, now)
    )


@router.get("/me/deletion-preview")
async def get_deletion_preview(context: Context, current_user: DetachedUser) -> DeletionPreview:
    ownership_changes = await context.database.run_read(
        lambda session: list_ownership_changes(session, current_user.id)
    )
    return DeletionPreview(ownership_changes=ownership_changes)


@router.delete("/me")
async def delete_account(context: Context, current_user: DetachedUser, now: Now) -> DeletedAccount:
    await deletion.delete_account(
        context.database,
        context.photo_storage,
        user_id=current_user.id,
        secret_key=context.settings.secret_key,
        now=now,
    )
    return DeletedAccount(id=current_user.id)
