from collections.abc import Iterator

from sqlmodel import select

from dev.logins import CLUB_MEMBER, PLAYER_WITHOUT_CLUB
from dev.seed.context import SeedContext, SeededClub
from dev.seed.players import create_players, generate_names
from dev.seed.specs import ClubSpec, RegionSpec
from tappa.clubs.invites import invite_player
from tappa.clubs.join_requests import approve_join_requests, request_to_join
from tappa.clubs.models import Membership, MembershipStatus
from tappa.clubs.schemas import ClubRequest
from tappa.clubs.service import create_club
from tappa.clubs.squad import promote_member
from tappa.core.geography import Point
from tappa.places.models import Place
from tappa.places.service import list_nearest_localities

CLUB_AGE_DAYS = 120
VENUE_OFFSET_DEGREES = 0.003

# Each row holds a club key, a player's name and the age of the request or invite in minutes.
JOIN_REQUESTS = [
    ("riverside", PLAYER_WITHOUT_CLUB.display_name, 12),
    ("riverside", "Imran Shaikh", 1600),
    ("kothrud", "Sneha Apte", 95),
    ("satrikh", "सोनू निषाद", 50),
]
INVITES = [
    ("warje", PLAYER_WITHOUT_CLUB.display_name, 130),
    ("bavdhan", CLUB_MEMBER.display_name, 200),
    ("riverside", "Joel Fernandes", 2000),
]


async def seed_clubs_and_players(context: SeedContext, region: RegionSpec) -> None:
    names = generate_names(region, context.random)
    localities = []
    for key, spec in region.clubs.items():
        statement = select(Place).where(Place.source_key == spec.locality_key)
        locality = (await context.session.exec(statement)).one()
        localities.append(locality)
        context.clubs[key] = await _create_club(context, spec, locality, names)
        await _admit_members(context, context.clubs[key])
    await create_players(context, region.players_without_club, names, localities)


async def seed_pending_memberships(context: SeedContext) -> None:
    for club_key, player_name, age_minutes in JOIN_REQUESTS:
        await request_to_join(
            context.session,
            club_id=context.clubs[club_key].id,
            current_user=context.players[player_name],
            now=context.get_past_time(minutes=age_minutes),
        )
    for club_key, player_name, age_minutes in INVITES:
        await invite_player(
            context.session,
            club_id=context.clubs[club_key].id,
            player_id=context.players[player_name].id,
            current_user=context.clubs[club_key].owner,
            now=context.get_past_time(minutes=age_minutes),
        )


async def _create_club(
    context: SeedContext, spec: ClubSpec, locality: Place, names: Iterator[str]
) -> SeededClub:
    nearby_localities = await list_nearest_localities(context.session, locality.point)
    members = await create_players(context, spec.squad, names, [locality, *nearby_localities])
    request = ClubRequest(
        name=spec.name,
        description=spec.description,
        lat=locality.lat,
        lng=locality.lng,
        locality_id=locality.id,
        recruiting=bool(spec.recruiting_roles),
        recruiting_roles=spec.recruiting_roles,
    )
    now = context.get_past_time(days=CLUB_AGE_DAYS)
    club = await create_club(context.session, request=request, current_user=members[0], now=now)
    venue_point = Point(club.lat + VENUE_OFFSET_DEGREES, club.lng + VENUE_OFFSET_DEGREES)
    return SeededClub(id=club.id, spec=spec, members=members, venue_point=venue_point)


async def _admit_members(context: SeedContext, club: SeededClub) -> None:
    session, now = context.session, context.get_past_time(days=CLUB_AGE_DAYS - 1)
    owner, *players = club.members
    player_ids = [player.id for player in players]
    # Insert the requests at once: request_to_join runs several queries per player.
    status = MembershipStatus.REQUESTED
    session.add_all(
        Membership(club_id=club.id, user_id=player_id, status=status, created_at=now)
        for player_id in player_ids
    )
    await approve_join_requests(
        session, club_id=club.id, player_ids=player_ids, current_user=owner, now=now
    )
    await promote_member(
        session, club_id=club.id, player_id=player_ids[0], current_user=owner, now=now
    )
