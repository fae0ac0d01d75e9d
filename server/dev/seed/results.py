from datetime import datetime
from random import Random
from uuid import UUID

from dev.seed.context import SeedContext
from dev.seed.scheduling import MatchSide
from tappa.matches.results import MatchResult
from tappa.matches.schemas import SubmissionRequest
from tappa.matches.squads import get_or_create_appearance, get_squad
from tappa.matches.submissions import submit_result
from tappa.trust_score.formula import MAX_RATING, MIN_RATING

DRAW_WEIGHT = 0.7
RUN_RATE_RANGE = (6.0, 9.0)
DEFENDED_MARGIN_RANGE = (2, 30)
CHASED_MARGIN_RANGE = (1, 4)
WINNER_WICKETS_RANGE = (3, 8)
LOSER_WICKETS_RANGE = (6, 10)
RATING_DEVIATION = 0.5
AVAILABILITY_PROBABILITY = 0.88
ATTENDANCE_PROBABILITY = 0.94


def generate_result(home: MatchSide, random: Random) -> MatchResult:
    """The home club bats first."""
    home_id, away_id = home.club.id, home.opponent.id
    [winner_id] = random.choices(
        [home_id, away_id, None],
        [home.club.spec.season.strength, home.opponent.spec.season.strength, DRAW_WEIGHT],
    )
    home_runs = round(home.match.overs * random.uniform(*RUN_RATE_RANGE))
    away_runs_by_winner_id = {
        home_id: home_runs - random.randint(*DEFENDED_MARGIN_RANGE),
        away_id: home_runs + random.randint(*CHASED_MARGIN_RANGE),
        None: home_runs,
    }
    return MatchResult(
        winner_club_id=winner_id,
        home_runs=home_runs,
        home_wickets=_generate_wickets(random, is_winner=winner_id == home_id),
        away_runs=away_runs_by_winner_id[winner_id],
        away_wickets=_generate_wickets(random, is_winner=winner_id == away_id),
    )


async def submit_side_result(
    context: SeedContext, side: MatchSide, result: MatchResult, now: datetime
) -> None:
    """Submit `result` with a generated attendance and rating."""
    available_ids = await _mark_available_players(context, side)
    rating = round(context.random.gauss(side.opponent.spec.season.mean_rating, RATING_DEVIATION))
    request = SubmissionRequest(
        **dict(result),
        opponent_sportsmanship=min(max(rating, MIN_RATING), MAX_RATING),
        attended_user_ids=[
            user_id for user_id in available_ids if context.random.random() < ATTENDANCE_PROBABILITY
        ],
    )
    await submit_result(context.session, actor=side.captain, request=request, now=now)


def _generate_wickets(random: Random, *, is_winner: bool) -> int:
    return random.randint(*(WINNER_WICKETS_RANGE if is_winner else LOSER_WICKETS_RANGE))


async def _mark_available_players(context: SeedContext, side: MatchSide) -> list[UUID]:
    """Write the squad's answers at once: answer_availability runs several queries per player."""
    squad = await get_squad(context.session, side.match, side.club.id)
    available_ids = [
        member.id
        for member in side.club.members
        if context.random.random() < AVAILABILITY_PROBABILITY
    ]
    for user_id in available_ids:
        get_or_create_appearance(context.session, squad, user_id).available = True
    return available_ids
