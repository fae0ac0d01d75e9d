"""The photo of a hidden player or club is served only at the signed URL that moderators receive."""

import hmac
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import Uuid, bindparam, exists
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.auth.hashing import compute_keyed_hash
from tappa.clubs.models import Club
from tappa.core.errors import NotFoundError
from tappa.media.urls import build_photo_url
from tappa.reports.models import IS_HIDDEN_CLUB, IS_HIDDEN_USER
from tappa.users.models import User

PHOTO_ID = bindparam("photo_id", type_=Uuid())
SELECT_IS_HIDDEN = select(
    or_(
        exists().where(col(User.photo_id) == PHOTO_ID, IS_HIDDEN_USER),
        exists().where(col(Club.logo_id) == PHOTO_ID, IS_HIDDEN_CLUB),
    )
)


async def require_public_photo(session: AsyncSession, photo_id: UUID) -> None:
    if (await session.exec(SELECT_IS_HIDDEN, params={"photo_id": photo_id})).one():
        raise NotFoundError(f"photo_id={photo_id} does not exist")


def build_signed_photo_url(photo_id: UUID, secret_key: SecretStr) -> str:
    return f"{build_photo_url(photo_id)}?signature={_sign_photo_id(photo_id, secret_key)}"


def is_valid_signature(signature: str, photo_id: UUID, secret_key: SecretStr) -> bool:
    return hmac.compare_digest(signature.encode(), _sign_photo_id(photo_id, secret_key).encode())


def _sign_photo_id(photo_id: UUID, secret_key: SecretStr) -> str:
    return compute_keyed_hash(f"photo:{photo_id}", secret_key)
