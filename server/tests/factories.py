"""Inserts players and clubs directly. Keyword arguments override the columns."""

from dataclasses import dataclass
from itertools import count
from uuid import UUID

from tappa.auth.registration import TERMS_VERSION
from tappa.auth.sessions import create_session_token
from tappa.blocks.models import Block
from tappa.clubs.models import CAPTAIN_ROLES, Club, ClubRole, Membership, MembershipStatus
from tappa.core.text import build_name_key
from tappa.users.models import BattingStyle, PlayerRole, User
from tests.clock import START_TIME
from tests.localities import KOTHRUD
from tests.rows import insert_row

sequence_numbers = count(1)


@dataclass
class Player:
    """A signed-in user. `club_id` is the club that the factory put them in."""

    id: UUID
    phone: str
    token: str
    club_id: UUID | None = None

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def build_headers(self, idempotency_key):
        return self.headers | ({"Idempotency-Key": idempotency_key} if idempotency_key else {})


async def create_user(database, **columns):
    """A signed-in user with no profile."""

    async def insert_user(session):
        defaults = {
            "phone": f"+9197{next(sequence_numbers):08}",
            "terms_version": TERMS_VERSION,
            "terms_accepted_at": START_TIME,
            "created_at": START_TIME,
        }
        user = User(**defaults | columns)
        session.add(user)
        await session.flush()
        token = create_session_token(session, user_id=user.id, now=START_TIME)
        return Player(id=user.id, phone=user.phone, token=token)

    return await database.run_write(insert_user)


async def create_player(database, *, display_name="Arjun Kale", locality=KOTHRUD, **columns):
    defaults = {
        "display_name": display_name,
        "name_key": build_name_key(display_name),
        "role": PlayerRole.ALL_ROUNDER,
        "batting_style": BattingStyle.RIGHT,
        "home_lat": locality.lat,
        "home_lng": locality.lng,
        "locality_id": locality.id,
        "home_locality": locality.label,
    }
    return await create_user(database, **defaults | columns)


async def create_club(database, *, owner, name=None, locality=KOTHRUD, **columns):
    name = name or f"Club {next(sequence_numbers)}"
    defaults = {
        "name": name,
        "name_key": build_name_key(name),
        "lat": locality.lat,
        "lng": locality.lng,
        "locality_id": locality.id,
        "locality": locality.label,
        "owner_id": owner.id,
        "created_by": owner.id,
        "created_at": START_TIME,
    }
    club = await insert_row(database, Club(**defaults | columns))
    await create_membership(database, club_id=club.id, user_id=owner.id, role=ClubRole.OWNER)
    return club


async def create_membership(database, *, role=ClubRole.PLAYER, **columns):
    defaults = {
        "role": role,
        "status": MembershipStatus.ACTIVE,
        "created_at": START_TIME,
        "joined_at": START_TIME,
        "captain_since": START_TIME if role in CAPTAIN_ROLES else None,
    }
    return await insert_row(database, Membership(**defaults | columns))


async def create_captain(database, *, club_name=None, locality=KOTHRUD, **club_columns):
    """The owner of a new club."""
    captain = await create_player(database, display_name="Rohan Deshmukh", locality=locality)
    club = await create_club(
        database, owner=captain, name=club_name, locality=locality, **club_columns
    )
    captain.club_id = club.id
    return captain


async def create_member(database, *, club_id, display_name="Nikhil Pawar", **membership_columns):
    member = await create_player(database, display_name=display_name)
    await create_membership(database, club_id=club_id, user_id=member.id, **membership_columns)
    member.club_id = club_id
    return member


async def create_block(database, *, blocker, blocked):
    block = Block(blocker_id=blocker.id, blocked_id=blocked.id, created_at=START_TIME)
    return await insert_row(database, block)
