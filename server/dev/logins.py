"""The seeded accounts that `npm run dev` and the preview offer for signing in."""

from tappa.core.schemas import Schema


class DevLogin(Schema):
    phone: str
    display_name: str
    description: str


CITY_CAPTAIN = DevLogin(
    phone="+919000000001",
    display_name="Rohan Deshmukh",
    description="Captain of Riverside XI, Pune",
)
OPPOSING_CAPTAIN = DevLogin(
    phone="+919000000002",
    display_name="Sameer Kulkarni",
    description="Captain of Kothrud Kings, their next opponent",
)
CLUB_MEMBER = DevLogin(
    phone="+919000000003",
    display_name="Nikhil Pawar",
    description="Player for Riverside XI",
)
PLAYER_WITHOUT_CLUB = DevLogin(
    phone="+919000000004",
    display_name="Arjun Kale",
    description="Player with no club yet",
)
VILLAGE_CAPTAIN = DevLogin(
    phone="+919000000005",
    display_name="रामू यादव",
    description="Village captain in Barabanki district",
)
MODERATOR = DevLogin(
    phone="+919000000006",
    display_name="Meera Joshi",
    description="Moderator",
)
SUSPENDED_USER = DevLogin(
    phone="+919000000007",
    display_name="Vicky Bhosale",
    description="Captain suspended for 7 days",
)

DEV_LOGINS = [
    CITY_CAPTAIN,
    OPPOSING_CAPTAIN,
    CLUB_MEMBER,
    PLAYER_WITHOUT_CLUB,
    VILLAGE_CAPTAIN,
    MODERATOR,
    SUSPENDED_USER,
]
