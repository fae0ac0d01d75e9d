"""A club's invite link only finds the club. Joining is an ordinary join request."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.access import require_club_action
from tappa.clubs.actions import ClubAction
from tappa.clubs.errors import InviteCodeNotFoundError
from tappa.clubs.invite_codes import generate_invite_code, normalize_invite_code
from tappa.clubs.models import Club
from tappa.clubs.notifications import publish_club_change
from tappa.clubs.visibility import IS_LISTED_CLUB, IS_VISIBLE_CLUB
from tappa.users.models import User


async def resolve_invite_code(session: AsyncSession, *, code: str, viewer_id: UUID) -> UUID:
    """Return the id of the club that `code` belongs to."""
    statement = select(Club.id).where(
        Club.invite_code == normalize_invite_code(code),
        IS_LISTED_CLUB,
        IS_VISIBLE_CLUB,
    )
    club_id = (await session.exec(statement, params={"viewer_id": viewer_id})).first()
    if club_id is None:
        raise InviteCodeNotFoundError("code does not exist")
    return club_id


async def revoke_invite_code(
    session: AsyncSession, *, club_id: UUID, code: str, current_user: User
) -> None:
    """Replace `code` with a new one, unless it has been replaced already."""
    access = await require_club_action(session, club_id, current_user, ClubAction.INVITE)
    if access.club.invite_code == normalize_invite_code(code):
        access.club.invite_code = generate_invite_code()
        await publish_club_change(session, club_id)
