"""The players whom a club can name in a match."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, bindparam, except_, true, union
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import select_member_ids
from tappa.core.statements import CLUB_ID, MATCH_ID
from tappa.matches.errors import PlayerNotInSquadError
from tappa.matches.models import Appearance, Match
from tappa.users.models import User

OPPONENT_ID = bindparam("opponent_id", type_=Uuid())

PLAYER_IDS = select(Appearance.user_id).where(Appearance.match_id == MATCH_ID).correlate(None)
ATTENDEE_IDS = PLAYER_IDS.where(Appearance.club_id == CLUB_ID, col(Appearance.attended))
IS_AVAILABLE_TO_OPPONENT = and_(
    Appearance.available == true(), col(Appearance.user_id).in_(select_member_ids(OPPONENT_ID))
)
OPPOSING_PLAYER_IDS = PLAYER_IDS.where(
    Appearance.club_id == OPPONENT_ID, or_(col(Appearance.attended), IS_AVAILABLE_TO_OPPONENT)
)
SQUAD_PLAYER_IDS = except_(union(select_member_ids(CLUB_ID), ATTENDEE_IDS), OPPOSING_PLAYER_IDS)
SELECT_SQUAD = (
    select(User, Appearance)
    .outerjoin(Appearance, and_(Appearance.match_id == MATCH_ID, Appearance.user_id == User.id))
    .where(col(User.id).in_(SQUAD_PLAYER_IDS))
    .order_by(col(User.name_key), col(User.id))
)


@dataclass(frozen=True)
class Squad:
    """`players` is in name order. A row in `appearances` may name the other side."""

    match_id: UUID
    club_id: UUID
    players: list[User]
    appearances: dict[UUID, Appearance]

    @property
    def player_ids(self) -> list[UUID]:
        return [player.id for player in self.players]

    def find_appearance(self, user_id: UUID) -> Appearance | None:
        appearance = self.appearances.get(user_id)
        return appearance if appearance and appearance.club_id == self.club_id else None

    def has_answered(self, user_id: UUID) -> bool:
        appearance = self.find_appearance(user_id)
        return appearance is not None and appearance.available is not None

    def require_players(self, user_ids: Iterable[UUID]) -> None:
        unknown_ids = set(user_ids).difference(self.player_ids)
        if unknown_ids:
            raise PlayerNotInSquadError(
                f"user_id={min(unknown_ids)} is not a member of club_id={self.club_id}, "
                "or appears for the other side"
            )


async def get_squad(session: AsyncSession, match: Match, club_id: UUID) -> Squad:
    """Return the members, and former members who attended, except those on the other side."""
    opponent_id = match.get_opponent_id(club_id)
    parameters = {"match_id": match.id, "club_id": club_id, "opponent_id": opponent_id}
    rows = (await session.exec(SELECT_SQUAD, params=parameters)).all()
    return Squad(
        match_id=match.id,
        club_id=club_id,
        players=[player for player, _ in rows],
        appearances={player.id: appearance for player, appearance in rows if appearance},
    )


def get_or_create_appearance(session: AsyncSession, squad: Squad, user_id: UUID) -> Appearance:
    """A row for the other side, for which the player is unavailable, is reset for this side."""
    if appearance := squad.find_appearance(user_id):
        return appearance

    appearance = Appearance(match_id=squad.match_id, user_id=user_id, club_id=squad.club_id)
    if opposing_appearance := squad.appearances.get(user_id):
        return opposing_appearance.sqlmodel_update(appearance)
    session.add(appearance)
    return appearance
