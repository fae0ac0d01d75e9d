from collections.abc import Iterator, Sequence
from itertools import chain, cycle, islice, product
from random import Random

from dev.logins import DEV_LOGINS
from dev.seed.context import SeedContext
from dev.seed.specs import PlayerGroupSpec, RegionSpec
from dev.settings import DEVELOPMENT_SECRET_KEY
from tappa.auth.registration import get_or_register_user
from tappa.places.models import Place
from tappa.users.models import BattingStyle, BowlingStyle, PlayerRole, User
from tappa.users.schemas import ProfileRequest
from tappa.users.service import update_profile

ACCOUNT_AGE_DAYS = 200
FIRST_GENERATED_PHONE_NUMBER = 9_000_001_000
LOGIN_PHONES_BY_NAME = {login.display_name: login.phone for login in DEV_LOGINS}
ROLE_WEIGHTS = {
    PlayerRole.BATTER: 4,
    PlayerRole.BOWLER: 3,
    PlayerRole.ALL_ROUNDER: 3,
    PlayerRole.WICKETKEEPER: 1,
}
BOWLING_ROLES = (PlayerRole.BOWLER, PlayerRole.ALL_ROUNDER)
LEFT_HANDED_PROBABILITY = 0.2
MAX_ACHIEVEMENT_COUNT = 3
ACHIEVEMENTS = [
    "Player of the tournament, Monsoon Cup",
    "87 not out in a society league final",
    "Hat-trick in the Diwali Cup",
    "Captained the college team for two years",
    "Best fielder, Republic Day Trophy",
    "5 for 18 in a district tournament",
    "Fifty off 19 balls in a night tournament",
    "Played under-19 cricket for the district",
]


def generate_names(region: RegionSpec, random: Random) -> Iterator[str]:
    names = [" ".join(parts) for parts in product(region.given_names, region.surnames)]
    random.shuffle(names)
    return iter(names)


async def create_players(
    context: SeedContext,
    group: PlayerGroupSpec,
    generated_names: Iterator[str],
    localities: Sequence[Place],
) -> list[User]:
    names = islice(chain(group.names, generated_names), group.size)
    return [
        await _create_player(context, name, locality)
        for name, locality in zip(names, cycle(localities))
    ]


async def _create_player(context: SeedContext, name: str, locality: Place) -> User:
    generated_phone = f"+91{FIRST_GENERATED_PHONE_NUMBER + len(context.players)}"
    registered_at = context.get_past_time(days=ACCOUNT_AGE_DAYS)
    user = await get_or_register_user(
        context.session,
        phone=LOGIN_PHONES_BY_NAME.get(name, generated_phone),
        secret_key=DEVELOPMENT_SECRET_KEY,
        now=registered_at,
    )
    profile = _generate_profile(name, locality, context.random)
    await update_profile(context.session, user=user, profile=profile, now=registered_at)
    context.players[name] = user
    return user


def _generate_profile(name: str, locality: Place, random: Random) -> ProfileRequest:
    [role] = random.choices(list(ROLE_WEIGHTS), list(ROLE_WEIGHTS.values()))
    is_left_handed = random.random() < LEFT_HANDED_PROBABILITY
    return ProfileRequest(
        display_name=name,
        role=role,
        batting_style=BattingStyle.LEFT if is_left_handed else BattingStyle.RIGHT,
        bowling_style=random.choice(list(BowlingStyle)) if role in BOWLING_ROLES else None,
        achievements=random.sample(ACHIEVEMENTS, random.randint(0, MAX_ACHIEVEMENT_COUNT)),
        home_lat=locality.lat,
        home_lng=locality.lng,
        locality_id=locality.id,
    )
