from datetime import datetime

from tappa.challenges.schemas import ChallengeSummary
from tappa.challenges.visibility import ChallengeRow
from tappa.clubs.schemas import ClubSummary
from tappa.core.geography import Point, calculate_distance_km, round_distance_km


def build_challenge_summary(
    row: ChallengeRow, now: datetime, viewer_point: Point | None = None
) -> ChallengeSummary:
    challenge, from_club, to_club = row
    distance_km = viewer_point and calculate_distance_km(viewer_point, challenge.venue_point)
    return ChallengeSummary(
        id=challenge.id,
        from_club=ClubSummary.model_validate(from_club),
        to_club=ClubSummary.model_validate(to_club) if to_club else None,
        start_at=challenge.start_at,
        overs=challenge.overs,
        ball_type=challenge.ball_type,
        venue_name=challenge.venue_name,
        venue_lat=challenge.venue_lat,
        venue_lng=challenge.venue_lng,
        entry_fee_inr=challenge.entry_fee_inr,
        status=challenge.get_status(now),
        parent_challenge_id=challenge.parent_challenge_id,
        distance_km=distance_km and round_distance_km(distance_km),
    )
