from pydantic import Field

from tappa.challenges.schemas import ChallengeSummary
from tappa.clubs.schemas import ClubInvite, JoinRequest
from tappa.core.schemas import Schema
from tappa.matches.tasks import MatchTask
from tappa.matches.user_matches import UserMatch


class HomeResponse(Schema):
    upcoming_matches: list[UserMatch] = Field(description="The first few, soonest first.")
    invites: list[ClubInvite]
    join_requests: list[JoinRequest]
    received_challenges: list[ChallengeSummary]
    match_tasks: list[MatchTask]
    nearby_challenges: list[ChallengeSummary] = Field(description="The first few, nearest first.")
    recruiting_club_count: int = Field(description="0 while the user has an upcoming match.")
