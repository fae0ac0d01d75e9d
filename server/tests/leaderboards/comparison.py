from itertools import product

from benchmarks.leaderboard_reference import select_club_ranks, select_player_ranks
from tappa.leaderboards.boards import Board
from tappa.leaderboards.models import LeaderboardPeriod
from tappa.leaderboards.schemas import LeaderboardScope
from tappa.places.models import Place
from tappa.users.models import User
from tests.leaderboards.requests import list_ranks
from tests.rows import get_row

REFERENCE_QUERIES = {"club": select_club_ranks, "player": select_player_ranks}
BOARD_KEYS = list(product(REFERENCE_QUERIES, LeaderboardScope, LeaderboardPeriod))

# Small enough that equal rows span pages.
PAGE_SIZE = 5


async def get_served_boards(client, viewer):
    return {
        (subject, scope, period): await list_ranks(
            client, subject, viewer, scope=scope, period=period, limit=PAGE_SIZE
        )
        for subject, scope, period in BOARD_KEYS
    }


async def get_reference_boards(database, viewer, now):
    user = await get_row(database, User, viewer.id)
    locality = await get_row(database, Place, user.locality_id)
    boards = {}
    async with database.engine.connect() as connection:
        for subject, scope, period in BOARD_KEYS:
            board = Board(period, scope, locality.city_key, locality.point)
            rows = await connection.execute(REFERENCE_QUERIES[subject](board, now))
            boards[subject, scope, period] = [tuple(row) for row in rows]
    return boards
