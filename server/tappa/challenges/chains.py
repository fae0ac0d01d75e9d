from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.models import Challenge

SELECT_CHAIN = select(Challenge).where(Challenge.chain_id == bindparam("chain_id"))


@dataclass(frozen=True)
class Chain:
    """A challenge and the counters that followed it."""

    challenges_by_id: dict[UUID, Challenge]

    @property
    def original(self) -> Challenge:
        challenges = self.challenges_by_id.values()
        return next(challenge for challenge in challenges if challenge.parent_challenge_id is None)

    @property
    def club_ids_by_captain_id(self) -> dict[UUID, UUID]:
        """The club for which each captain has posted or countered."""
        challenges = self.challenges_by_id.values()
        return {challenge.created_by: challenge.from_club_id for challenge in challenges}

    def list_successor_ids(self, challenge: Challenge) -> list[UUID]:
        """Return the counters after `challenge`, oldest first, and then the repost if any."""
        successor_ids = []
        current: Challenge | None = challenge
        while current and current.next_challenge_id:
            successor_ids.append(current.next_challenge_id)
            current = self.challenges_by_id.get(current.next_challenge_id)
        return successor_ids


async def get_chain(session: AsyncSession, challenge: Challenge) -> Chain:
    rows = await session.exec(SELECT_CHAIN, params={"chain_id": challenge.chain_id})
    return Chain({row.id: row for row in rows})
