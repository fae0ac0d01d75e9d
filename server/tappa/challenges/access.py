"""Loads everything that decides what one user may do with one challenge."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.actions import ChallengeAction, ChallengeActor, find_refusal
from tappa.challenges.captains import list_captained_clubs
from tappa.challenges.chains import Chain, get_chain
from tappa.challenges.models import Challenge, ChallengeDecline
from tappa.challenges.visibility import ChallengeRow, get_visible_challenge_row
from tappa.clubs.membership_queries import list_captain_ids
from tappa.clubs.opponents import get_blocked_club_ids
from tappa.core.errors import ForbiddenError
from tappa.core.statements import CHALLENGE_ID
from tappa.users.models import User

SELECT_DECLINING_CLUB_IDS = select(ChallengeDecline.club_id).where(
    ChallengeDecline.challenge_id == CHALLENGE_ID
)


@dataclass(frozen=True)
class ChallengeAccess:
    row: ChallengeRow
    chain: Chain
    # One for each club that the user captains and that sent the challenge or may answer it.
    actors: list[ChallengeActor]

    @property
    def challenge(self) -> Challenge:
        return self.row[0]

    def get_actor(self, club_id: UUID) -> ChallengeActor:
        for actor in self.actors:
            if actor.club.id == club_id:
                return actor
        raise ForbiddenError(f"The user cannot act for club_id={club_id} on this challenge")

    def require_action(self, action: ChallengeAction, club_id: UUID, now: datetime) -> None:
        if refusal := find_refusal(action, self.challenge, self.get_actor(club_id), now):
            raise refusal


async def get_challenge_access(
    session: AsyncSession, challenge_id: UUID, user: User
) -> ChallengeAccess:
    row = await get_visible_challenge_row(session, challenge_id=challenge_id, viewer_id=user.id)
    challenge, _, _ = row
    chain = await get_chain(session, challenge)
    return ChallengeAccess(row, chain, await _list_actors(session, challenge, chain, user.id))


async def get_declining_club_ids(session: AsyncSession, challenge_id: UUID) -> set[UUID]:
    return set(await session.exec(SELECT_DECLINING_CLUB_IDS, params={"challenge_id": challenge_id}))


async def _list_actors(
    session: AsyncSession, challenge: Challenge, chain: Chain, user_id: UUID
) -> list[ChallengeActor]:
    clubs = [
        club
        for club in await list_captained_clubs(session, user_id)
        if club.id == challenge.from_club_id or challenge.is_addressed_to(club.id)
    ]
    if not clubs:
        return []

    declining_club_ids = await get_declining_club_ids(session, challenge.id)
    blocked_club_ids = await get_blocked_club_ids(session, challenge.from_club_id)
    # The creator's rights pass to the club's other captains when the creator stops being one.
    sender_captain_ids = await list_captain_ids(session, challenge.from_club_id)
    is_creator = challenge.created_by == user_id or challenge.created_by not in sender_captain_ids
    represented_club_id = chain.club_ids_by_captain_id.get(user_id)
    return [
        ChallengeActor(
            club=club,
            has_creator_rights=is_creator and club.id == challenge.from_club_id,
            has_acted_for_other_club=represented_club_id not in (None, club.id),
            has_declined=club.id in declining_club_ids,
            is_blocked=club.id in blocked_club_ids,
        )
        for club in clubs
    ]
