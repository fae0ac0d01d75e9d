"""The leaderboards computed directly from the source rows, without any summary table.

Each statement selects `(id, rank)` for a whole board, in leaderboard order.
"""

from datetime import timedelta

from sqlalchemy import Integer, Uuid, text

from tappa.leaderboards.models import LeaderboardPeriod

CLUB_TOTALS = """
    period_matches AS (
        SELECT * FROM matches
        WHERE status = 'completed' AND (:is_all_time OR start_at > :cutoff)
    ),
    club_totals AS (
        SELECT club_id, count(*) AS match_count,
            count(*) FILTER (WHERE winner_club_id = club_id) AS wins
        FROM period_matches, unnest(ARRAY[home_club_id, away_club_id]) AS club_id
        GROUP BY club_id
    )
"""

IS_IN_SCOPE = """
    CASE :scope
        WHEN 'nearby' THEN
            ST_DWithin({location}, ST_Point(:lng, :lat, 4326)::geography, 25000, false)
        WHEN 'city' THEN places.city_key = :city_key
        ELSE true
    END
"""

CLUB_RANKS = f"""
    WITH {CLUB_TOTALS}
    SELECT clubs.id, rank() OVER (ORDER BY trust_score DESC, club_totals.wins DESC) AS rank
    FROM club_totals
    JOIN clubs ON clubs.id = club_totals.club_id
    JOIN places ON places.id = clubs.locality_id
    WHERE archived_at IS NULL AND {IS_IN_SCOPE.format(location="clubs.location")}
    ORDER BY rank, clubs.id DESC
"""

PLAYER_RANKS = f"""
    WITH {CLUB_TOTALS}
    SELECT users.id, rank() OVER (
        ORDER BY count(*) DESC, max(wins::float / match_count) DESC
    ) AS rank
    FROM appearances
    JOIN period_matches ON period_matches.id = appearances.match_id
    JOIN club_totals USING (club_id)
    JOIN users ON users.id = appearances.user_id
    JOIN places ON places.id = users.locality_id
    WHERE attended AND {IS_IN_SCOPE.format(location="places.location")}
    GROUP BY users.id
    ORDER BY rank, users.id DESC
"""


def select_club_ranks(board, now):
    return _bind_board(CLUB_RANKS, board, now)


def select_player_ranks(board, now):
    return _bind_board(PLAYER_RANKS, board, now)


def _bind_board(query, board, now):
    statement = text(query).bindparams(
        is_all_time=board.period == LeaderboardPeriod.ALL_TIME,
        cutoff=now - timedelta(days=30),
        scope=board.scope.value,
        city_key=board.city_key,
        lat=board.center.lat,
        lng=board.center.lng,
    )
    return statement.columns(id=Uuid, rank=Integer)
