from tappa.challenges.models import ChallengeStatus
from tappa.matches.models import Match
from tappa.matches.terms import MatchTerms, calculate_end_time
from tests.challenges.factories import build_challenge
from tests.clock import START_TIME
from tests.rows import insert_row


async def create_match(database, *, home, away, **terms):
    """A scheduled match between the clubs of two captains, on Sunday at 07:00 by default."""
    challenge, match = build_challenge_and_match(home=home, away=away, **terms)
    await insert_row(database, challenge, match)
    return match


def build_challenge_and_match(*, home, away, **terms):
    challenge = build_challenge(
        captain=home, to_club_id=away.club_id, status=ChallengeStatus.ACCEPTED, **terms
    )
    match = Match(
        **dict(MatchTerms.model_validate(challenge)),
        challenge_id=challenge.id,
        home_club_id=home.club_id,
        away_club_id=away.club_id,
        next_transition_at=calculate_end_time(challenge.start_at, challenge.overs),
        created_at=START_TIME,
    )
    return challenge, match
