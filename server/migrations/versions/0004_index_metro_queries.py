"""Index the nearby club leaderboard by grid cell, and the player map's counts by locality."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

CELL_ID = "CAST(floor(lat * 3) * 1080 + floor(lng * 3) AS INTEGER)"


def upgrade() -> None:
    op.drop_index("ix_club_rankings_location", table_name="club_rankings")
    op.add_column(
        "club_rankings", sa.Column("cell_id", sa.Integer(), sa.Computed(CELL_ID, persisted=True))
    )
    op.create_index(
        "ix_club_rankings_cell",
        "club_rankings",
        ["cell_id", "period", "trust_score", "wins", "club_id"],
        postgresql_include=["location"],
    )
    op.create_index(
        "ix_users_locality_id_role",
        "users",
        ["locality_id", "role"],
        postgresql_where=sa.text("hidden_reason IS NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_users_locality_id_role", table_name="users")
    op.drop_index("ix_club_rankings_cell", table_name="club_rankings")
    op.drop_column("club_rankings", "cell_id")
    op.create_index(
        "ix_club_rankings_location", "club_rankings", ["location"], postgresql_using="gist"
    )
