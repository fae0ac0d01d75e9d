"""A captain's consent to show their phone number to the opposing captains of one match."""

from collections.abc import Sequence
from datetime import datetime
from itertools import permutations
from uuid import UUID

from sqlmodel import and_, col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import BLOCKED_USER_IDS
from tappa.clubs.membership_queries import IS_CAPTAIN, list_captain_ids
from tappa.clubs.models import Membership
from tappa.core.statements import CLUB_ID, MATCH_ID
from tappa.matches.access import MatchActor, get_captain_access
from tappa.matches.actions import MatchAction
from tappa.matches.filters import build_club_filter
from tappa.matches.models import Match, MatchCaptain
from tappa.matches.notifications import publish_match_change
from tappa.notifications.models import NotificationType
from tappa.notifications.service import create_notifications
from tappa.users.models import User

SELECT_SHARING_CAPTAINS = (
    select(User)
    .join(MatchCaptain, col(MatchCaptain.user_id) == User.id)
    .join(Membership, and_(Membership.user_id == User.id, Membership.club_id == CLUB_ID))
    .where(MatchCaptain.match_id == MATCH_ID, MatchCaptain.club_id == CLUB_ID)
    .where(col(MatchCaptain.is_phone_shared), IS_CAPTAIN)
    .where(col(User.id).not_in(BLOCKED_USER_IDS))
    .order_by(col(Membership.captain_since), col(User.id))
)


async def set_phone_sharing(
    session: AsyncSession, *, actor: MatchActor, is_shared: bool, now: datetime
) -> None:
    access = await get_captain_access(session, actor, now)
    if access.participant.is_phone_shared == is_shared:
        return
    access.require_action(MatchAction.SHARE_PHONE, now)

    captaincy = await session.get_one(MatchCaptain, (actor.match_id, actor.user_id))
    captaincy.is_phone_shared = is_shared
    await publish_match_change(session, access.match)
    if is_shared:
        opponent_id = access.match.get_opponent_id(actor.club_id)
        # actor_id excludes blocked captains, who cannot see the number.
        await create_notifications(
            session,
            NotificationType.MATCH_PHONE_SHARED,
            recipient_ids=await list_captain_ids(session, opponent_id),
            ref_id=actor.match_id,
            club_id=actor.club_id,
            actor_id=actor.user_id,
            now=now,
        )


async def list_sharing_captains(
    session: AsyncSession, *, match_id: UUID, club_id: UUID, viewer_id: UUID
) -> Sequence[User]:
    """Return the current captains of `club_id` who share their number in the match."""
    parameters = {"match_id": match_id, "club_id": club_id, "viewer_id": viewer_id}
    return (await session.exec(SELECT_SHARING_CAPTAINS, params=parameters)).all()


async def end_phone_sharing_between(
    session: AsyncSession, first_user_id: UUID, second_user_id: UUID
) -> None:
    """Withdraw each user's consent in the matches where the other is an opposing captain."""
    for sharer_id, recipient_id in permutations([first_user_id, second_user_id]):
        is_shared_with_recipient = (
            select(Match.id)
            .join(Membership, build_club_filter(col(Membership.club_id)))
            .where(Match.id == MatchCaptain.match_id, Membership.club_id != MatchCaptain.club_id)
            .where(Membership.user_id == recipient_id, IS_CAPTAIN)
            .exists()
        )
        await session.exec(
            update(MatchCaptain)
            .where(col(MatchCaptain.user_id) == sharer_id, col(MatchCaptain.is_phone_shared))
            .where(is_shared_with_recipient)
            .values(is_phone_shared=False)
        )
