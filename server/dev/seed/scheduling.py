from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.seed.challenges import post_usual_challenge
from dev.seed.context import SeedContext, SeededClub
from tappa.challenges.acceptance import accept_challenge
from tappa.matches.access import MatchActor
from tappa.matches.models import Match

POSTING_LEAD_TIME = timedelta(days=4)
ACCEPTANCE_DELAY = timedelta(hours=5)


@dataclass(frozen=True)
class MatchSide:
    """A match as one of its clubs sees it."""

    match: Match
    club: SeededClub
    opponent: SeededClub

    @property
    def captain(self) -> MatchActor:
        return MatchActor(match_id=self.match.id, club_id=self.club.id, user_id=self.club.owner.id)


async def schedule_match(
    context: SeedContext, home_key: str, away_key: str, start_at: datetime
) -> tuple[MatchSide, MatchSide]:
    """Post and accept a challenge in the past. Return the home side and the away side."""
    home_club, away_club = context.clubs[home_key], context.clubs[away_key]
    posted_at = min(start_at, context.now) - POSTING_LEAD_TIME
    challenge = await post_usual_challenge(context, home_key, start_at=start_at, now=posted_at)
    match = await accept_challenge(
        context.session,
        challenge_id=challenge.id,
        club_id=away_club.id,
        current_user=away_club.owner,
        now=posted_at + ACCEPTANCE_DELAY,
    )
    return MatchSide(match, home_club, away_club), MatchSide(match, away_club, home_club)
