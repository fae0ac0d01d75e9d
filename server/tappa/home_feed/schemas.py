from pydantic import ConfigDict, Field

from tappa.challenges.schemas import ChallengeSummary
from tappa.clubs.schemas import ClubInvite, ClubSummary, JoinRequest
from tappa.core.schemas import Schema
from tappa.matches.tasks import MatchTask
from tappa.matches.user_matches import UserMatch


class HomeResponse(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    upcoming_matches: list[UserMatch] = Field(
        default=[], description="The first few, soonest first."
    )
    recent_matches: list[UserMatch] = Field(
        default=[], description="The last few, newest first. Empty while a match is upcoming."
    )
    invites: list[ClubInvite] = Field(default=[])
    requested_clubs: list[ClubSummary] = Field(
        default=[], description="The clubs that the user has asked to join, newest request first."
    )
    join_requests: list[JoinRequest] = Field(default=[])
    received_challenges: list[ChallengeSummary] = Field(default=[])
    sent_challenge_count: int = Field(
        default=0, description="The open challenges from the clubs that the user captains."
    )
    match_tasks: list[MatchTask] = Field(default=[])
    nearby_challenges: list[ChallengeSummary] = Field(description="The first few, nearest first.")
    recruiting_club_count: int = Field(default=0, description="0 once the user has a match.")
