"""The scope and period of a leaderboard, and the statement parameters that select its rows."""

from dataclasses import dataclass

from sqlalchemy import String, bindparam

from tappa.core.geography import Point
from tappa.leaderboards.models import LeaderboardPeriod
from tappa.leaderboards.schemas import LeaderboardQuery, LeaderboardScope
from tappa.places.models import Place

# Must stay below the width of a cell in cells.py.
NEARBY_RADIUS_KM = 25

PERIOD = bindparam("period", type_=String)
CITY_KEY = bindparam("city_key", type_=String)


@dataclass(frozen=True)
class Board:
    """Selects the rows that compete with each other."""

    period: LeaderboardPeriod
    scope: LeaderboardScope
    city_key: str
    center: Point

    @property
    def parameters(self) -> dict[str, object]:
        return {"period": self.period.value, "city_key": self.city_key, **self.center._asdict()}


def build_board(query: LeaderboardQuery, home_locality: Place) -> Board:
    center = home_locality.point
    if query.lat is not None and query.lng is not None:
        center = Point(query.lat, query.lng)
    return Board(query.period, query.scope, home_locality.city_key, center)
