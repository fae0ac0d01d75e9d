"""The matches that are still to be played, or wait for a captain or a moderator."""

from calendar import SATURDAY, SUNDAY
from datetime import timedelta

from dev.seed.context import AFTERNOON, SeedContext
from dev.seed.results import generate_result, submit_side_result
from dev.seed.scheduling import MatchSide, schedule_match
from tappa.matches.access import MatchActor
from tappa.matches.availability import answer_availability
from tappa.matches.no_shows import claim_no_show
from tappa.matches.phone_sharing import set_phone_sharing
from tappa.matches.proposals import propose_reschedule
from tappa.matches.results import MatchResult
from tappa.matches.terms import MatchSchedule
from tappa.matches.transitions import advance_match

# In squad order. The test logins come first in their squads, and have not answered.
AVAILABILITY_ANSWERS = [None, True, None, True, True, True, False, True, True, True, True, False]


async def seed_open_matches(context: SeedContext) -> None:
    await _seed_dispute(context)
    await _seed_no_show_claim(context)
    await _seed_unconfirmed_result(context, "hadapsar", "riverside")
    await _seed_unconfirmed_result(context, "dewa", "satrikh")
    await _seed_match_awaiting_result(context, "kothrud", "shivajinagar", day_offset=-1)
    await _seed_next_match(context, "riverside", "kothrud")
    await _seed_next_match(context, "satrikh", "zaidpur")
    await _seed_reschedule_proposal(context)
    await schedule_match(context, "shivajinagar", "riverside", context.get_weekend_start_time(3))


async def _seed_match_awaiting_result(
    context: SeedContext, home_key: str, away_key: str, *, day_offset: int
) -> tuple[MatchSide, MatchSide]:
    start_at = context.get_start_time(day_offset)
    home, away = await schedule_match(context, home_key, away_key, start_at)
    await advance_match(context.session, home.match.id, home.match.result_due_at)
    return home, away


async def _seed_dispute(context: SeedContext) -> None:
    home, away = await _seed_match_awaiting_result(context, "riverside", "katraj", day_offset=-3)
    home_result = MatchResult(
        winner_club_id=home.club.id, home_runs=148, home_wickets=6, away_runs=141, away_wickets=9
    )
    away_result = home_result.model_copy(update={"winner_club_id": away.club.id, "away_runs": 149})
    due_at = home.match.result_due_at
    await submit_side_result(context, home, home_result, due_at + timedelta(hours=1))
    await submit_side_result(context, away, away_result, due_at + timedelta(hours=4))


async def _seed_no_show_claim(context: SeedContext) -> None:
    home, _ = await _seed_match_awaiting_result(context, "chinchwad", "kothrud", day_offset=-2)
    await claim_no_show(context.session, actor=home.captain, now=context.get_past_time(days=1))


async def _seed_unconfirmed_result(context: SeedContext, home_key: str, away_key: str) -> None:
    home, _ = await _seed_match_awaiting_result(context, home_key, away_key, day_offset=-1)
    result = generate_result(home, context.random)
    await submit_side_result(context, home, result, context.get_past_time(hours=3))


async def _seed_next_match(context: SeedContext, home_key: str, away_key: str) -> None:
    start_at = context.get_weekend_start_time(0)
    home, away = await schedule_match(context, home_key, away_key, start_at)
    await _answer_for_squad(context, home)
    await _answer_for_squad(context, away)
    await set_phone_sharing(
        context.session, actor=away.captain, is_shared=True, now=context.get_past_time(days=1)
    )


async def _answer_for_squad(context: SeedContext, side: MatchSide) -> None:
    now = context.get_past_time(days=2)
    for member, available in zip(side.club.members, AVAILABILITY_ANSWERS, strict=False):
        if available is not None:
            actor = MatchActor(match_id=side.match.id, club_id=side.club.id, user_id=member.id)
            await answer_availability(context.session, actor=actor, available=available, now=now)


async def _seed_reschedule_proposal(context: SeedContext) -> None:
    start_at = context.get_weekend_start_time(1, SATURDAY)
    home, _ = await schedule_match(context, "deccan", "riverside", start_at)
    schedule = MatchSchedule.model_validate(home.match)
    schedule.start_at = context.get_weekend_start_time(1, SUNDAY, AFTERNOON)
    await propose_reschedule(
        context.session, actor=home.captain, schedule=schedule, now=context.get_past_time(hours=22)
    )
