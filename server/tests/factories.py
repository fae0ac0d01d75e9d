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
from tests.rows import add_rows_in_order, insert_row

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
    return await _insert_signed_in_user(database, _build_user(**columns))


async def create_player(database, *, display_name="Arjun Kale", locality=KOTHRUD, **columns):
    return await _insert_signed_in_user(database, _build_player(display_name, locality, **columns))


async def create_club(database, *, owner, name=None, locality=KOTHRUD, **columns):
    club = _build_club(owner, name, locality, **columns)
    return await insert_row(database, club, _build_owner_membership(club))


async def create_membership(database, **columns):
    return await insert_row(database, _build_membership(**columns))


async def create_captain(database, *, club_name=None, locality=KOTHRUD, **club_columns):
    """The owner of a new club."""
    user = _build_player("Rohan Deshmukh", locality)
    club = _build_club(user, club_name, locality, **club_columns)
    membership = _build_owner_membership(club)
    return await _insert_signed_in_user(database, user, club, membership, club_id=club.id)


async def create_member(database, *, club_id, display_name="Nikhil Pawar", **membership_columns):
    user = _build_player(display_name, KOTHRUD)
    membership = _build_membership(club_id=club_id, user_id=user.id, **membership_columns)
    return await _insert_signed_in_user(database, user, membership, club_id=club_id)


async def add_members(database, *, club_id, member_count):
    """Fills a squad with members who are not signed in, which takes only two statements."""
    users = [_build_player("Nikhil Pawar", KOTHRUD) for _ in range(member_count)]

    async def add_rows(session):
        session.add_all(users)
        await session.flush()
        session.add_all(_build_membership(club_id=club_id, user_id=user.id) for user in users)

    await database.run_write(add_rows)


async def create_block(database, *, blocker, blocked):
    block = Block(blocker_id=blocker.id, blocked_id=blocked.id, created_at=START_TIME)
    return await insert_row(database, block)


async def _insert_signed_in_user(database, user, *dependent_rows, club_id=None):
    async def add_rows(session):
        await add_rows_in_order(session, user, *dependent_rows)
        return create_session_token(session, user_id=user.id, now=START_TIME)

    token = await database.run_write(add_rows)
    return Player(id=user.id, phone=user.phone, token=token, club_id=club_id)


def _build_user(**columns):
    defaults = {
        "phone": f"+9197{next(sequence_numbers):08}",
        "terms_version": TERMS_VERSION,
        "terms_accepted_at": START_TIME,
        "created_at": START_TIME,
    }
    return User(**defaults | columns)


def _build_player(display_name, locality, **columns):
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
    return _build_user(**defaults | columns)


def _build_club(owner, name, locality, **columns):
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
    return Club(**defaults | columns)


def _build_membership(*, role=ClubRole.PLAYER, **columns):
    defaults = {
        "role": role,
        "status": MembershipStatus.ACTIVE,
        "created_at": START_TIME,
        "joined_at": START_TIME,
        "captain_since": START_TIME if role in CAPTAIN_ROLES else None,
    }
    return Membership(**defaults | columns)


def _build_owner_membership(club):
    return _build_membership(club_id=club.id, user_id=club.owner_id, role=ClubRole.OWNER)
