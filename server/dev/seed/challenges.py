from calendar import SATURDAY, SUNDAY
from datetime import datetime

from dev.seed.context import AFTERNOON, MORNING, SeedContext
from tappa.challenges.closing import decline_challenge
from tappa.challenges.models import Challenge
from tappa.challenges.posting import counter_challenge, post_challenge
from tappa.challenges.schemas import ChallengeRequest, CounterRequest
from tappa.matches.terms import MatchSchedule

# Each row holds a club key, the week offset, weekday and time of the start, and the note.
OPEN_CHALLENGES = [
    ("aundh", 0, SUNDAY, AFTERNOON, "A quick friendly. We bring the balls and stumps."),
    ("parvati", 0, SUNDAY, MORNING, "A relaxed game, with breakfast on us afterwards."),
    ("baner", 1, SUNDAY, MORNING, "The ground is booked until 11. The fee is your half of it."),
    ("bavdhan", 1, SATURDAY, AFTERNOON, "Turf wicket, so no spikes please."),
    ("sinhgad", 1, SUNDAY, AFTERNOON, "Our first match! We play with a rubber ball."),
    ("shivajinagar", 1, SUNDAY, MORNING, ""),
    ("warje", 2, SATURDAY, MORNING, "Bring your own pads and helmets."),
    ("hadapsar", 2, SUNDAY, MORNING, "Parking is at the south gate."),
    ("chinchwad", 2, SUNDAY, AFTERNOON, ""),
    ("riverside", 4, SUNDAY, MORNING, "Toss at 6:45. We have an umpire."),
    ("dewa", 1, SUNDAY, MORNING, "Ball hamari taraf se."),
    ("banki", 1, SATURDAY, AFTERNOON, "दोस्ताना मैच। पानी और चाय का इंतज़ाम रहेगा।"),
]


async def post_usual_challenge(
    context: SeedContext,
    club_key: str,
    *,
    to_club_key: str | None = None,
    start_at: datetime,
    note: str = "",
    now: datetime,
) -> Challenge:
    """Post a challenge with the terms of the club's spec."""
    club = context.clubs[club_key]
    request = ChallengeRequest(
        **dict(club.spec.terms),
        from_club_id=club.id,
        to_club_id=context.clubs[to_club_key].id if to_club_key else None,
        start_at=start_at,
        venue_lat=club.venue_point.lat,
        venue_lng=club.venue_point.lng,
        note=note,
    )
    return await post_challenge(context.session, request=request, current_user=club.owner, now=now)


async def seed_challenges(context: SeedContext) -> None:
    await _seed_declined_challenge(context)
    await _seed_countered_challenge(context)
    await _seed_directed_challenges(context)
    for club_key, week_offset, weekday, time_of_day, note in OPEN_CHALLENGES:
        start_at = context.get_weekend_start_time(week_offset, weekday, time_of_day)
        await post_usual_challenge(
            context, club_key, start_at=start_at, note=note, now=context.get_past_time(hours=20)
        )


async def _seed_declined_challenge(context: SeedContext) -> None:
    opponent = context.clubs["chinchwad"]
    challenge = await post_usual_challenge(
        context,
        "riverside",
        to_club_key="chinchwad",
        start_at=context.get_weekend_start_time(2),
        now=context.get_past_time(days=5),
    )
    await decline_challenge(
        context.session,
        challenge_id=challenge.id,
        club_id=opponent.id,
        current_user=opponent.owner,
        now=context.get_past_time(days=4),
    )


async def _seed_countered_challenge(context: SeedContext) -> None:
    opponent = context.clubs["baner"]
    challenge = await post_usual_challenge(
        context,
        "riverside",
        start_at=context.get_weekend_start_time(2),
        now=context.get_past_time(days=2),
    )
    request = CounterRequest(
        **dict(MatchSchedule.model_validate(challenge)),
        club_id=opponent.id,
        overs=15,
        entry_fee_inr=challenge.entry_fee_inr,
        note="Two of us must leave by 10. Can we make it 15 overs?",
    )
    await counter_challenge(
        context.session,
        challenge_id=challenge.id,
        request=request,
        current_user=opponent.owner,
        now=context.get_past_time(minutes=40),
    )


async def _seed_directed_challenges(context: SeedContext) -> None:
    for club_key, to_club_key, note in [
        ("yerwada", "kothrud", "We hear that you are the team to beat."),
        ("banki", "satrikh", "इस बार हमारे मैदान पर आइए।"),
    ]:
        await post_usual_challenge(
            context,
            club_key,
            to_club_key=to_club_key,
            start_at=context.get_weekend_start_time(2),
            note=note,
            now=context.get_past_time(hours=2),
        )
