"""Link reports to their rulings, index hidden photos and add the hash of an idempotent request."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# A ruling and the reports that it closed have the same timestamp. A suspension targets the author
# and takes precedence over the hide that accompanies it. A club's owner at that time is not stored.
BACKFILL_RULING_IDS = """
    UPDATE reports SET ruling_id = (
        SELECT rulings.id
        FROM rulings LEFT JOIN challenges ON challenges.id = reports.target_id
        WHERE rulings.created_at = reports.closed_at
            AND (rulings.type = 'dismiss') = (reports.status = 'dismissed')
            AND CASE
                WHEN rulings.type IN ('dismiss', 'hide')
                    THEN rulings.target_id = reports.target_id
                WHEN rulings.type IN ('suspend_for_7_days', 'suspend_permanently')
                    THEN reports.target_type = 'club'
                        OR rulings.target_id IN (reports.target_id, challenges.created_by)
            END
        ORDER BY rulings.type = 'hide'
        LIMIT 1
    )
    WHERE closed_at IS NOT NULL
"""
IS_HIDDEN = sa.text("hidden_reason IS NOT NULL")


def upgrade() -> None:
    op.add_column("reports", sa.Column("ruling_id", sa.Uuid(), nullable=True))
    op.execute(BACKFILL_RULING_IDS)
    op.create_foreign_key(op.f("fk_reports_ruling_id"), "reports", "rulings", ["ruling_id"], ["id"])
    op.create_check_constraint(
        op.f("ck_reports_ruled_unless_open"), "reports", "(status = 'open') = (ruling_id IS NULL)"
    )
    op.create_index("ix_users_hidden_photo", "users", ["photo_id"], postgresql_where=IS_HIDDEN)
    op.create_index("ix_clubs_hidden_logo", "clubs", ["logo_id"], postgresql_where=IS_HIDDEN)
    op.add_column("idempotency_records", sa.Column("body_hash", sa.String(), nullable=True))


def downgrade() -> None:
    op.drop_column("idempotency_records", "body_hash")
    op.drop_index("ix_clubs_hidden_logo", table_name="clubs")
    op.drop_index("ix_users_hidden_photo", table_name="users")
    op.drop_column("reports", "ruling_id")
