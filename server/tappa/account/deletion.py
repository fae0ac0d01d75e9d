"""Account deletion. The emptied user row stays, because match records refer to it."""

from datetime import datetime
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import col, delete, or_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.auth.models import AuthSession
from tappa.auth.registration import preserve_suspension
from tappa.blocks.models import Block
from tappa.challenges.models import Challenge
from tappa.club_archival.succession import release_owned_clubs
from tappa.clubs.squad import delete_user_memberships
from tappa.core.database import Database
from tappa.core.models import IdempotencyRecord
from tappa.matches.user_removal import remove_user_from_matches
from tappa.media.storage import PhotoStorage
from tappa.moderation.undo import disable_hide_undo
from tappa.notifications.service import delete_user_notifications
from tappa.realtime.publishing import close_sockets
from tappa.reports.reviews import delete_user_reports
from tappa.users.models import User, UserStatus


async def delete_account(
    database: Database,
    photo_storage: PhotoStorage,
    *,
    user_id: UUID,
    secret_key: SecretStr,
    now: datetime,
) -> None:
    async def erase_user(session: AsyncSession) -> UUID | None:
        user = await session.get_one(User, user_id)
        photo_id = user.photo_id
        preserve_suspension(session, user, secret_key=secret_key, now=now)
        await _delete_related_rows(session, user_id, now)
        _reset_user_columns(user)
        await close_sockets(session, user_id=user_id)
        return photo_id

    await photo_storage.delete_photo(await database.run_write(erase_user))


async def _delete_related_rows(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    await release_owned_clubs(session, owner_id=user_id, now=now)
    await delete_user_memberships(session, user_id)
    await remove_user_from_matches(session, user_id)
    await delete_user_reports(session, user_id)
    await delete_user_notifications(session, user_id=user_id)
    await session.exec(
        delete(Block).where(or_(Block.blocker_id == user_id, Block.blocked_id == user_id))
    )
    await session.exec(delete(AuthSession).where(col(AuthSession.user_id) == user_id))
    await session.exec(delete(IdempotencyRecord).where(col(IdempotencyRecord.user_id) == user_id))
    await disable_hide_undo(session, user_id)
    # Captains often write their name or phone number in a challenge's note.
    await session.exec(
        update(Challenge).where(col(Challenge.created_by) == user_id).values(note="")
    )


def _reset_user_columns(user: User) -> None:
    """Set every column that is not named here to its default, including columns added later."""
    user.sqlmodel_update(
        User(
            id=user.id,
            status=UserStatus.DELETED,
            phone=None,
            terms_version=user.terms_version,
            terms_accepted_at=user.terms_accepted_at,
            created_at=user.created_at,
        )
    )
