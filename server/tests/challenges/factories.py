from datetime import datetime

from tappa.challenges.models import Challenge, ChallengeStatus
from tappa.core.clock import IST
from tappa.matches.terms import BallType
from tests.clock import START_TIME
from tests.localities import KARVE_NAGAR
from tests.rows import insert_row

# The Sunday after START_TIME.
START_AT = datetime(2027, 1, 10, 7, 0, tzinfo=IST)


async def create_challenge(database, **columns):
    return await insert_row(database, build_challenge(**columns))


def build_challenge(*, captain, status=ChallengeStatus.OPEN, **columns):
    """A challenge from the club of `captain`, open to all unless `to_club_id` is given."""
    defaults = {
        "from_club_id": captain.club_id,
        "start_at": START_AT,
        "overs": 20,
        "ball_type": BallType.TENNIS,
        "venue_name": "Pandit Farms Ground",
        "venue_lat": KARVE_NAGAR.lat,
        "venue_lng": KARVE_NAGAR.lng,
        "entry_fee_inr": 500,
        "status": status,
        "created_by": captain.id,
        "created_at": START_TIME,
        "closed_at": None if status == ChallengeStatus.OPEN else START_TIME,
    }
    return Challenge(**defaults | columns)
