"""The matches that are final."""

from calendar import SATURDAY
from collections import defaultdict
from datetime import datetime, timedelta

from sqlmodel import select

from dev.seed.context import SeedContext
from dev.seed.results import generate_result, submit_side_result
from dev.seed.scheduling import schedule_match
from dev.seed.specs import RegionSpec
from tappa.matches.cancellation import cancel_match
from tappa.matches.models import MatchProposal, ProposalStatus
from tappa.matches.no_shows import admit_no_show, claim_no_show
from tappa.matches.proposal_answers import close_proposal
from tappa.matches.proposals import propose_call_off

# The Sunday of week -1 can be today, so the season ends a week earlier.
SEASON_WEEK_OFFSETS = range(-11, -1)
CONFIRMATION_DELAY = timedelta(hours=2)


async def seed_season(context: SeedContext, region: RegionSpec) -> None:
    """Pair the clubs that seek a match on each Sunday. With an odd number, one does not play."""
    club_keys_by_week = defaultdict(list)
    for key, spec in region.clubs.items():
        for week_offset in context.random.sample(SEASON_WEEK_OFFSETS, spec.season.week_count):
            club_keys_by_week[week_offset].append(key)

    for week_offset, club_keys in sorted(club_keys_by_week.items()):
        start_at = context.get_weekend_start_time(week_offset)
        context.random.shuffle(club_keys)
        for home_key, away_key in zip(club_keys[::2], club_keys[1::2], strict=False):
            await _play_match(context, home_key, away_key, start_at)


async def seed_unplayed_matches(context: SeedContext) -> None:
    await _seed_early_cancellation(context)
    await _seed_call_off(context)
    await _seed_late_cancellation(context)
    await _seed_admitted_no_show(context)


async def _play_match(
    context: SeedContext, home_key: str, away_key: str, start_at: datetime
) -> None:
    home, away = await schedule_match(context, home_key, away_key, start_at)
    result = generate_result(home, context.random)
    await submit_side_result(context, home, result, home.match.result_due_at)
    await submit_side_result(context, away, result, home.match.result_due_at + CONFIRMATION_DELAY)


async def _seed_early_cancellation(context: SeedContext) -> None:
    start_at = context.get_weekend_start_time(-4, SATURDAY)
    _, away = await schedule_match(context, "riverside", "yerwada", start_at)
    await cancel_match(context.session, actor=away.captain, now=start_at - timedelta(days=2))


async def _seed_call_off(context: SeedContext) -> None:
    session, start_at = context.session, context.get_weekend_start_time(-3, SATURDAY)
    home, away = await schedule_match(context, "parvati", "riverside", start_at)
    await propose_call_off(session, actor=home.captain, now=start_at - timedelta(hours=1))
    statement = select(MatchProposal.id).where(MatchProposal.match_id == home.match.id)
    await close_proposal(
        session,
        actor=away.captain,
        proposal_id=(await session.exec(statement)).one(),
        status=ProposalStatus.ACCEPTED,
        now=start_at,
    )


async def _seed_late_cancellation(context: SeedContext) -> None:
    start_at = context.get_start_time(-6)
    _, away = await schedule_match(context, "kothrud", "swargate", start_at)
    await cancel_match(context.session, actor=away.captain, now=start_at - timedelta(hours=9))


async def _seed_admitted_no_show(context: SeedContext) -> None:
    start_at = context.get_start_time(-5)
    home, away = await schedule_match(context, "bavdhan", "katraj", start_at)
    await claim_no_show(context.session, actor=home.captain, now=start_at + timedelta(hours=1))
    await admit_no_show(context.session, actor=away.captain, now=start_at + timedelta(hours=6))
