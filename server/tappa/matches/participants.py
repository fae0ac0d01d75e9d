"""How a user relates to a match. A member of both clubs has one Participant for each."""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import any_
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import IS_ACTIVE_MEMBER
from tappa.clubs.models import CAPTAIN_ROLES, ClubRole, Membership
from tappa.core.statements import MATCH_IDS, USER_ID
from tappa.matches.filters import build_club_filter
from tappa.matches.models import Appearance, Match, MatchCaptain

IS_USER_APPEARANCE = and_(Appearance.match_id == Match.id, Appearance.user_id == USER_ID)
IS_USER_CAPTAINCY = and_(MatchCaptain.match_id == Match.id, MatchCaptain.user_id == USER_ID)
SELECT_PARTICIPANTS = (
    select(Match.id, Membership, Appearance, MatchCaptain)
    .select_from(Match)
    .join(Membership, build_club_filter(col(Membership.club_id)))
    .outerjoin(Appearance, IS_USER_APPEARANCE)
    .outerjoin(MatchCaptain, IS_USER_CAPTAINCY)
    .where(Match.id == any_(MATCH_IDS), Membership.user_id == USER_ID, IS_ACTIVE_MEMBER)
)


@dataclass(frozen=True)
class Participant:
    """An active member of `club_id`. `appearance` and `captaincy` may name the other club."""

    match_id: UUID
    club_id: UUID
    user_id: UUID
    role: ClubRole
    appearance: Appearance | None
    captaincy: MatchCaptain | None
    is_member_of_both_clubs: bool

    @property
    def has_acted_for_opponent(self) -> bool:
        return self.captaincy is not None and self.captaincy.club_id != self.club_id

    @property
    def is_captain(self) -> bool:
        return self.role in CAPTAIN_ROLES and not self.has_acted_for_opponent

    @property
    def is_phone_shared(self) -> bool:
        return self.captaincy is not None and self.captaincy.is_phone_shared

    @property
    def own_appearance(self) -> Appearance | None:
        if self.appearance and self.appearance.club_id == self.club_id:
            return self.appearance
        return None

    @property
    def is_available_to_opponent(self) -> bool:
        is_available = bool(self.appearance and self.appearance.available)
        return is_available and self.own_appearance is None and self.is_member_of_both_clubs

    @property
    def available(self) -> bool | None:
        return self.own_appearance.available if self.own_appearance else None


async def list_participants(
    session: AsyncSession, *, user_id: UUID, match_ids: Collection[UUID]
) -> list[Participant]:
    if not match_ids:
        return []

    parameters = {"user_id": user_id, "match_ids": list(match_ids)}
    rows = (await session.exec(SELECT_PARTICIPANTS, params=parameters)).all()
    side_counts = Counter(match_id for match_id, *_ in rows)
    return [
        Participant(
            match_id=match_id,
            club_id=membership.club_id,
            user_id=user_id,
            role=membership.role,
            appearance=appearance,
            captaincy=captaincy,
            is_member_of_both_clubs=side_counts[match_id] > 1,
        )
        for match_id, membership, appearance, captaincy in rows
    ]


async def get_participants_by_match_id(
    session: AsyncSession, *, user_id: UUID, match_ids: Collection[UUID]
) -> dict[UUID, Participant]:
    """A member of both clubs gets the side that they captain, or else the side they play for."""
    participants = await list_participants(session, user_id=user_id, match_ids=match_ids)
    participants.sort(key=_get_side_priority)
    return {participant.match_id: participant for participant in participants}


def _get_side_priority(participant: Participant) -> tuple[bool, bool, UUID]:
    return participant.is_captain, participant.own_appearance is not None, participant.club_id
