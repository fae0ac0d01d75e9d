"""Create tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from geoalchemy2 import Geography

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "code_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("address_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_code_requests")),
    )
    op.create_index(
        op.f("ix_code_requests_address_hash_created_at"),
        "code_requests",
        ["address_hash", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_code_requests_created_at"), "code_requests", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_code_requests_phone_hash_created_at"),
        "code_requests",
        ["phone_hash", "created_at"],
        unique=False,
    )
    op.create_table(
        "pending_reviews",
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("user", "club", "challenge", name="targettype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "abuse",
                "spam",
                "fake",
                "other",
                name="violationreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_auto_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("target_id", name=op.f("pk_pending_reviews")),
    )
    op.create_index(
        op.f("ix_pending_reviews_created_at"), "pending_reviews", ["created_at"], unique=False
    )
    op.create_table(
        "phone_verifications",
        sa.Column("phone_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("code_failure_count", sa.Integer(), nullable=False),
        sa.Column("lockout_failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_phone_verifications")),
    )
    op.create_index(
        op.f("ix_phone_verifications_expires_at"),
        "phone_verifications",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "place_search_areas",
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("state", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("min_lat", sa.Float(), nullable=False),
        sa.Column("max_lat", sa.Float(), nullable=False),
        sa.Column("min_lng", sa.Float(), nullable=False),
        sa.Column("max_lng", sa.Float(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key", "state", name=op.f("pk_place_search_areas")),
    )
    op.create_table(
        "place_search_names",
        sa.Column("key", sa.String(collation="C"), nullable=False),
        sa.Column("place_id", sa.Integer(), nullable=False),
        sa.Column("phonetic_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_alias", sa.Boolean(), nullable=False),
        sa.Column("weight", sa.Float(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.PrimaryKeyConstraint("key", "place_id", name=op.f("pk_place_search_names")),
    )
    op.create_index(
        op.f("ix_place_search_names_key"),
        "place_search_names",
        ["key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_place_search_names_phonetic_key"),
        "place_search_names",
        ["phonetic_key"],
        unique=False,
    )
    op.create_geospatial_table(
        "places",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("source_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("city", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("city_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("district", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("state", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("pin_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
            ),
            sa.Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
            nullable=True,
        ),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("is_locality", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
        sa.UniqueConstraint("source_key", name=op.f("uq_places_source_key")),
    )
    op.create_geospatial_index(
        op.f("ix_places_location"),
        "places",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(op.f("ix_places_pin_code"), "places", ["pin_code"], unique=False)
    op.create_table(
        "player_score_counts",
        sa.Column("area_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "period",
            sa.Enum(
                "last_30_days", "all_time", name="leaderboardperiod", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("win_share", sa.Float(), nullable=False),
        sa.Column("player_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "area_key", "period", "match_count", "win_share", name=op.f("pk_player_score_counts")
        ),
    )
    op.create_index(
        "ix_player_score_counts_empty",
        "player_score_counts",
        ["area_key"],
        unique=False,
        postgresql_where=sa.text("player_count = 0"),
    )
    op.create_table(
        "player_score_deltas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("area_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "period",
            sa.Enum(
                "last_30_days", "all_time", name="leaderboardperiod", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("win_share", sa.Float(), nullable=False),
        sa.Column("player_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_player_score_deltas")),
    )
    op.create_index(
        op.f("ix_player_score_deltas_area_key"), "player_score_deltas", ["area_key"], unique=False
    )
    op.create_table(
        "suspended_phones",
        sa.Column("phone_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("suspension_id", sa.Uuid(), nullable=True),
        sa.Column("suspended_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "abuse",
                "spam",
                "fake",
                "other",
                name="violationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_suspended_phones")),
    )
    op.create_index(
        op.f("ix_suspended_phones_suspended_until"),
        "suspended_phones",
        ["suspended_until"],
        unique=False,
    )
    op.create_index(
        op.f("ix_suspended_phones_suspension_id"),
        "suspended_phones",
        ["suspension_id"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("terms_version", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("terms_accepted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("name_key", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "batter",
                "bowler",
                "all_rounder",
                "wicketkeeper",
                name="playerrole",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "batting_style",
            sa.Enum("right", "left", name="battingstyle", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "bowling_style",
            sa.Enum(
                "right_arm_fast",
                "right_arm_medium",
                "right_arm_off_spin",
                "right_arm_leg_spin",
                "left_arm_fast",
                "left_arm_medium",
                "left_arm_orthodox",
                "left_arm_wrist_spin",
                name="bowlingstyle",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("achievements", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("home_lat", sa.Float(), nullable=True),
        sa.Column("home_lng", sa.Float(), nullable=True),
        sa.Column("locality_id", sa.Integer(), nullable=True),
        sa.Column("home_locality", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "suspended", "deleted", name="userstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("suspension_id", sa.Uuid(), nullable=True),
        sa.Column("suspended_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "suspension_reason",
            sa.Enum(
                "abuse",
                "spam",
                "fake",
                "other",
                name="violationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "hidden_reason",
            sa.Enum(
                "abuse",
                "spam",
                "fake",
                "other",
                name="violationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["locality_id"], ["places.id"], name=op.f("fk_users_locality_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(
        op.f("ix_users_locality_id_id"),
        "users",
        ["locality_id", "id"],
        unique=False,
        postgresql_include=["hidden_reason", "role", "name_key"],
    )
    op.create_index(op.f("ix_users_suspension_id"), "users", ["suspension_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_different_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(
        op.f("ix_blocks_blocked_id_blocker_id"),
        "blocks",
        ["blocked_id", "blocker_id"],
        unique=False,
    )
    op.create_geospatial_table(
        "clubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("recruiting", sa.Boolean(), nullable=False),
        sa.Column(
            "recruiting_roles",
            sa.ARRAY(
                sa.Enum(
                    "batter",
                    "bowler",
                    "all_rounder",
                    "wicketkeeper",
                    name="playerrole",
                    native_enum=False,
                    length=40,
                )
            ),
            nullable=False,
        ),
        sa.Column("invite_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
            ),
            sa.Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
            nullable=True,
        ),
        sa.Column("locality_id", sa.Integer(), nullable=False),
        sa.Column("locality", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("trust_score", sa.Integer(), nullable=False),
        sa.Column("wins", sa.Integer(), nullable=False),
        sa.Column("losses", sa.Integer(), nullable=False),
        sa.Column("draws", sa.Integer(), nullable=False),
        sa.Column(
            "recent_form",
            sa.ARRAY(
                sa.Enum("win", "loss", "draw", name="matchoutcome", native_enum=False, length=40)
            ),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("archived_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "hidden_reason",
            sa.Enum(
                "abuse",
                "spam",
                "fake",
                "other",
                name="violationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "trust_score BETWEEN 0 AND 100", name=op.f("ck_clubs_trust_score_range")
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_clubs_created_by")),
        sa.ForeignKeyConstraint(["locality_id"], ["places.id"], name=op.f("fk_clubs_locality_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_clubs_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clubs")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_clubs_invite_code")),
    )
    op.create_index(op.f("ix_clubs_created_by"), "clubs", ["created_by"], unique=False)
    op.create_geospatial_index(
        op.f("ix_clubs_location"),
        "clubs",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(op.f("ix_clubs_name_key"), "clubs", ["name_key"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("path", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "path", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "player_rankings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "period",
            sa.Enum(
                "last_30_days", "all_time", name="leaderboardperiod", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("win_share", sa.Float(), nullable=False),
        sa.Column("locality_id", sa.Integer(), nullable=False),
        sa.Column("city_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["locality_id"], ["places.id"], name=op.f("fk_player_rankings_locality_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_player_rankings_user_id")),
        sa.PrimaryKeyConstraint("user_id", "period", name=op.f("pk_player_rankings")),
    )
    op.create_index(
        "ix_player_rankings_city",
        "player_rankings",
        ["city_key", "period", "match_count", "win_share", "user_id"],
        unique=False,
    )
    op.create_index(
        "ix_player_rankings_india",
        "player_rankings",
        ["period", "match_count", "win_share", "user_id"],
        unique=False,
    )
    op.create_index(
        "ix_player_rankings_locality",
        "player_rankings",
        ["locality_id", "period", "match_count", "win_share", "user_id"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("user", "club", "challenge", name="targettype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "abuse",
                "spam",
                "fake",
                "other",
                name="violationreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "dismissed", "actioned", name="reportstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("closed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "(status = 'open') = (closed_at IS NULL)", name=op.f("ck_reports_closed_unless_open")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_target_id"), "reports", ["target_id"], unique=False)
    op.create_index(
        "uq_reports_open",
        "reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_geospatial_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_club_id", sa.Uuid(), nullable=False),
        sa.Column("to_club_id", sa.Uuid(), nullable=True),
        sa.Column("start_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("overs", sa.Integer(), nullable=False),
        sa.Column(
            "ball_type",
            sa.Enum("tennis", "leather", "other", name="balltype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("venue_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("venue_lat", sa.Float(), nullable=False),
        sa.Column("venue_lng", sa.Float(), nullable=False),
        sa.Column(
            "venue_location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
            ),
            sa.Computed("ST_Point(venue_lng, venue_lat, 4326)::geography", persisted=True),
            nullable=True,
        ),
        sa.Column("entry_fee_inr", sa.Integer(), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("chain_id", sa.Uuid(), nullable=False),
        sa.Column("parent_challenge_id", sa.Uuid(), nullable=True),
        sa.Column("next_challenge_id", sa.Uuid(), nullable=True),
        sa.Column(
            "countered_by_club_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "countered",
                "accepted",
                "declined",
                "expired",
                "cancelled",
                name="challengestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "hidden_reason",
            sa.Enum(
                "abuse",
                "spam",
                "fake",
                "other",
                name="violationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("closed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "(status = 'open') = (closed_at IS NULL)", name=op.f("ck_challenges_closed_unless_open")
        ),
        sa.CheckConstraint(
            "from_club_id <> to_club_id", name=op.f("ck_challenges_different_clubs")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_challenges_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["from_club_id"], ["clubs.id"], name=op.f("fk_challenges_from_club_id")
        ),
        sa.ForeignKeyConstraint(
            ["next_challenge_id"], ["challenges.id"], name=op.f("fk_challenges_next_challenge_id")
        ),
        sa.ForeignKeyConstraint(
            ["parent_challenge_id"],
            ["challenges.id"],
            name=op.f("fk_challenges_parent_challenge_id"),
        ),
        sa.ForeignKeyConstraint(
            ["to_club_id"], ["clubs.id"], name=op.f("fk_challenges_to_club_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
    )
    op.create_index(op.f("ix_challenges_chain_id"), "challenges", ["chain_id"], unique=False)
    op.create_index(op.f("ix_challenges_created_by"), "challenges", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_challenges_from_club_id_created_at"),
        "challenges",
        ["from_club_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_challenges_start_at"),
        "challenges",
        ["start_at"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_challenges_to_club_id_created_at"),
        "challenges",
        ["to_club_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("to_club_id IS NOT NULL"),
    )
    op.create_geospatial_index(
        op.f("ix_challenges_venue_location"),
        "challenges",
        ["venue_location"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("closed_at IS NULL AND to_club_id IS NULL"),
        postgresql_ops={},
    )
    op.create_geospatial_table(
        "club_rankings",
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column(
            "period",
            sa.Enum(
                "last_30_days", "all_time", name="leaderboardperiod", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("trust_score", sa.Integer(), nullable=False),
        sa.Column("wins", sa.Integer(), nullable=False),
        sa.Column("city_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
            ),
            sa.Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_club_rankings_club_id")),
        sa.PrimaryKeyConstraint("club_id", "period", name=op.f("pk_club_rankings")),
    )
    op.create_index(
        "ix_club_rankings_city",
        "club_rankings",
        ["period", "city_key", "trust_score", "wins", "club_id"],
        unique=False,
    )
    op.create_index(
        "ix_club_rankings_india",
        "club_rankings",
        ["period", "trust_score", "wins", "club_id"],
        unique=False,
    )
    op.create_geospatial_index(
        op.f("ix_club_rankings_location"),
        "club_rankings",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_table(
        "memberships",
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "captain", "player", name="clubrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "requested",
                "active",
                "removed",
                name="membershipstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("invited_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("joined_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("captain_since", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "role = 'player' OR status = 'active'", name=op.f("ck_memberships_captain_is_active")
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_memberships_club_id")),
        sa.ForeignKeyConstraint(
            ["invited_by"], ["users.id"], name=op.f("fk_memberships_invited_by")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("club_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(
        op.f("ix_memberships_user_id_status"), "memberships", ["user_id", "status"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "user_hidden",
                "user_suspended",
                "club_invite_received",
                "club_invite_accepted",
                "club_invite_declined",
                "club_request_received",
                "club_request_approved",
                "club_request_declined",
                "club_member_left",
                "club_member_removed",
                "club_member_promoted",
                "club_member_demoted",
                "club_ownership_transferred",
                "club_archived",
                "club_hidden",
                "challenge_received",
                "challenge_countered",
                "challenge_declined",
                "challenge_cancelled",
                "challenge_expired",
                "challenge_reposted",
                "challenge_hidden",
                "match_challenge_accepted",
                "match_scheduled",
                "match_availability_requested",
                "match_phone_shared",
                "match_result_due",
                "match_result_submitted",
                "match_completed",
                "match_disputed",
                "match_abandoned",
                "match_cancelled",
                "match_no_show_claimed",
                "match_no_show_recorded",
                "match_call_off_proposed",
                "match_call_off_accepted",
                "match_call_off_declined",
                "match_reschedule_proposed",
                "match_reschedule_accepted",
                "match_reschedule_declined",
                name="notificationtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_notifications_club_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "standings_expiries",
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_standings_expiries_club_id")
        ),
        sa.PrimaryKeyConstraint("club_id", name=op.f("pk_standings_expiries")),
    )
    op.create_index(
        op.f("ix_standings_expiries_expires_at"), "standings_expiries", ["expires_at"], unique=False
    )
    op.create_table(
        "challenge_declines",
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_challenge_declines_challenge_id")
        ),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_challenge_declines_club_id")
        ),
        sa.PrimaryKeyConstraint("challenge_id", "club_id", name=op.f("pk_challenge_declines")),
    )
    op.create_index(
        op.f("ix_challenge_declines_club_id"), "challenge_declines", ["club_id"], unique=False
    )
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("home_club_id", sa.Uuid(), nullable=False),
        sa.Column("away_club_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("start_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("overs", sa.Integer(), nullable=False),
        sa.Column(
            "ball_type",
            sa.Enum("tennis", "leather", "other", name="balltype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("venue_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("venue_lat", sa.Float(), nullable=False),
        sa.Column("venue_lng", sa.Float(), nullable=False),
        sa.Column("entry_fee_inr", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "awaiting_result",
                "completed",
                "disputed",
                "cancelled",
                "abandoned",
                name="matchstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("next_transition_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("disputed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("finalized_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "result_agreed",
                "result_adopted",
                "early_cancellation",
                "late_cancellation",
                "no_show",
                "club_archived",
                "called_off",
                "no_result",
                "dispute_expired",
                "dispute_abandoned",
                name="matchendreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("cancelled_by_club_id", sa.Uuid(), nullable=True),
        sa.Column("winner_club_id", sa.Uuid(), nullable=True),
        sa.Column("home_runs", sa.Integer(), nullable=True),
        sa.Column("home_wickets", sa.Integer(), nullable=True),
        sa.Column("away_runs", sa.Integer(), nullable=True),
        sa.Column("away_wickets", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "(status = 'completed') = (home_runs IS NOT NULL)", name=op.f("ck_matches_has_result")
        ),
        sa.CheckConstraint(
            "(finalized_at IS NULL) = (next_transition_at IS NOT NULL)",
            name=op.f("ck_matches_final_or_timed"),
        ),
        sa.CheckConstraint("home_club_id <> away_club_id", name=op.f("ck_matches_different_clubs")),
        sa.CheckConstraint(
            "winner_club_id IN (home_club_id, away_club_id)", name=op.f("ck_matches_winner_played")
        ),
        sa.ForeignKeyConstraint(
            ["away_club_id"], ["clubs.id"], name=op.f("fk_matches_away_club_id")
        ),
        sa.ForeignKeyConstraint(
            ["cancelled_by_club_id"], ["clubs.id"], name=op.f("fk_matches_cancelled_by_club_id")
        ),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_matches_challenge_id")
        ),
        sa.ForeignKeyConstraint(
            ["home_club_id"], ["clubs.id"], name=op.f("fk_matches_home_club_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint("challenge_id", name=op.f("uq_matches_challenge_id")),
    )
    op.create_index(
        op.f("ix_matches_away_club_id_start_at"),
        "matches",
        ["away_club_id", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_matches_disputed_at"),
        "matches",
        ["disputed_at"],
        unique=False,
        postgresql_where=sa.text("disputed_at IS NOT NULL AND finalized_at IS NULL"),
    )
    op.create_index(
        op.f("ix_matches_home_club_id_start_at"),
        "matches",
        ["home_club_id", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_matches_next_transition_at"),
        "matches",
        ["next_transition_at"],
        unique=False,
        postgresql_where=sa.text("next_transition_at IS NOT NULL"),
    )
    op.create_table(
        "appearances",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("available", sa.Boolean(), nullable=True),
        sa.Column("is_marked_by_captain", sa.Boolean(), nullable=False),
        sa.Column("attended", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_appearances_club_id")),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_appearances_match_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_appearances_user_id")),
        sa.PrimaryKeyConstraint("match_id", "user_id", name=op.f("pk_appearances")),
    )
    op.create_index(op.f("ix_appearances_club_id"), "appearances", ["club_id"], unique=False)
    op.create_index(op.f("ix_appearances_user_id"), "appearances", ["user_id"], unique=False)
    op.create_table(
        "availability_reminders",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_availability_reminders_club_id")
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_availability_reminders_match_id")
        ),
        sa.PrimaryKeyConstraint("match_id", "club_id", name=op.f("pk_availability_reminders")),
    )
    op.create_table(
        "match_captains",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("is_phone_shared", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_match_captains_club_id")),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_match_captains_match_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_match_captains_user_id")),
        sa.PrimaryKeyConstraint("match_id", "user_id", name=op.f("pk_match_captains")),
    )
    op.create_index(op.f("ix_match_captains_user_id"), "match_captains", ["user_id"], unique=False)
    op.create_table(
        "match_proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("call_off", "reschedule", name="proposalkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "withdrawn",
                name="proposalstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("start_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("venue_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("venue_lat", sa.Float(), nullable=False),
        sa.Column("venue_lng", sa.Float(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_match_proposals_club_id")),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_match_proposals_match_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_match_proposals")),
    )
    op.create_index(
        op.f("ix_match_proposals_match_id"), "match_proposals", ["match_id"], unique=False
    )
    op.create_index(
        "uq_match_proposals_pending",
        "match_proposals",
        ["match_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "match_submissions",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("winner_club_id", sa.Uuid(), nullable=True),
        sa.Column("home_runs", sa.Integer(), nullable=False),
        sa.Column("home_wickets", sa.Integer(), nullable=False),
        sa.Column("away_runs", sa.Integer(), nullable=False),
        sa.Column("away_wickets", sa.Integer(), nullable=False),
        sa.Column("opponent_sportsmanship", sa.Integer(), nullable=False),
        sa.Column("submitted_by", sa.Uuid(), nullable=False),
        sa.Column("submitted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "opponent_sportsmanship BETWEEN 1 AND 5", name=op.f("ck_match_submissions_rating_range")
        ),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_match_submissions_club_id")
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_match_submissions_match_id")
        ),
        sa.ForeignKeyConstraint(
            ["submitted_by"], ["users.id"], name=op.f("fk_match_submissions_submitted_by")
        ),
        sa.ForeignKeyConstraint(
            ["winner_club_id"], ["clubs.id"], name=op.f("fk_match_submissions_winner_club_id")
        ),
        sa.PrimaryKeyConstraint("match_id", "club_id", name=op.f("pk_match_submissions")),
    )
    op.create_index(
        op.f("ix_match_submissions_submitted_by"),
        "match_submissions",
        ["submitted_by"],
        unique=False,
    )
    op.create_table(
        "no_show_claims",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("claimed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_denied", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_no_show_claims_club_id")),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_no_show_claims_match_id")
        ),
        sa.PrimaryKeyConstraint("match_id", name=op.f("pk_no_show_claims")),
    )
    op.create_table(
        "rulings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "dismiss",
                "hide",
                "suspend_for_7_days",
                "suspend_permanently",
                "undo_hide",
                "undo_suspension",
                "adopt_result",
                "record_no_show",
                "abandon_match",
                name="rulingtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("user", "club", "challenge", name="targettype", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("is_undoable", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_rulings_match_id")),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_rulings_moderator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rulings")),
    )
    op.create_index(op.f("ix_rulings_created_at"), "rulings", ["created_at"], unique=False)
    op.create_index(op.f("ix_rulings_target_id"), "rulings", ["target_id"], unique=False)
    op.create_table(
        "trust_score_changes",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("trust_score", sa.Integer(), nullable=False),
        sa.Column("difference", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_trust_score_changes_club_id")
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_trust_score_changes_match_id")
        ),
        sa.PrimaryKeyConstraint("match_id", "club_id", name=op.f("pk_trust_score_changes")),
    )


def downgrade() -> None:
    op.drop_table("trust_score_changes")
    op.drop_index(op.f("ix_rulings_target_id"), table_name="rulings")
    op.drop_index(op.f("ix_rulings_created_at"), table_name="rulings")
    op.drop_table("rulings")
    op.drop_table("no_show_claims")
    op.drop_index(op.f("ix_match_submissions_submitted_by"), table_name="match_submissions")
    op.drop_table("match_submissions")
    op.drop_index(
        "uq_match_proposals_pending",
        table_name="match_proposals",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_match_proposals_match_id"), table_name="match_proposals")
    op.drop_table("match_proposals")
    op.drop_index(op.f("ix_match_captains_user_id"), table_name="match_captains")
    op.drop_table("match_captains")
    op.drop_table("availability_reminders")
    op.drop_index(op.f("ix_appearances_user_id"), table_name="appearances")
    op.drop_index(op.f("ix_appearances_club_id"), table_name="appearances")
    op.drop_table("appearances")
    op.drop_index(
        op.f("ix_matches_next_transition_at"),
        table_name="matches",
        postgresql_where=sa.text("next_transition_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_matches_home_club_id_start_at"), table_name="matches")
    op.drop_index(
        op.f("ix_matches_disputed_at"),
        table_name="matches",
        postgresql_where=sa.text("disputed_at IS NOT NULL AND finalized_at IS NULL"),
    )
    op.drop_index(op.f("ix_matches_away_club_id_start_at"), table_name="matches")
    op.drop_table("matches")
    op.drop_index(op.f("ix_challenge_declines_club_id"), table_name="challenge_declines")
    op.drop_table("challenge_declines")
    op.drop_index(op.f("ix_standings_expiries_expires_at"), table_name="standings_expiries")
    op.drop_table("standings_expiries")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("NOT read")
    )
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_memberships_user_id_status"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_geospatial_index(
        op.f("ix_club_rankings_location"),
        table_name="club_rankings",
        postgresql_using="gist",
        column_name="location",
    )
    op.drop_index("ix_club_rankings_india", table_name="club_rankings")
    op.drop_index("ix_club_rankings_city", table_name="club_rankings")
    op.drop_geospatial_table("club_rankings")
    op.drop_geospatial_index(
        op.f("ix_challenges_venue_location"),
        table_name="challenges",
        postgresql_using="gist",
        postgresql_where=sa.text("closed_at IS NULL AND to_club_id IS NULL"),
        column_name="venue_location",
    )
    op.drop_index(
        op.f("ix_challenges_to_club_id_created_at"),
        table_name="challenges",
        postgresql_where=sa.text("to_club_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_challenges_start_at"),
        table_name="challenges",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(op.f("ix_challenges_from_club_id_created_at"), table_name="challenges")
    op.drop_index(op.f("ix_challenges_created_by"), table_name="challenges")
    op.drop_index(op.f("ix_challenges_chain_id"), table_name="challenges")
    op.drop_geospatial_table("challenges")
    op.drop_index(
        "uq_reports_open", table_name="reports", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_index(op.f("ix_reports_target_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index("ix_player_rankings_locality", table_name="player_rankings")
    op.drop_index("ix_player_rankings_india", table_name="player_rankings")
    op.drop_index("ix_player_rankings_city", table_name="player_rankings")
    op.drop_table("player_rankings")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_clubs_name_key"), table_name="clubs")
    op.drop_geospatial_index(
        op.f("ix_clubs_location"),
        table_name="clubs",
        postgresql_using="gist",
        column_name="location",
    )
    op.drop_index(op.f("ix_clubs_created_by"), table_name="clubs")
    op.drop_geospatial_table("clubs")
    op.drop_index(op.f("ix_blocks_blocked_id_blocker_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_users_suspension_id"), table_name="users")
    op.drop_index(
        op.f("ix_users_locality_id_id"),
        table_name="users",
        postgresql_include=["hidden_reason", "role", "name_key"],
    )
    op.drop_table("users")
    op.drop_index(op.f("ix_suspended_phones_suspension_id"), table_name="suspended_phones")
    op.drop_index(op.f("ix_suspended_phones_suspended_until"), table_name="suspended_phones")
    op.drop_table("suspended_phones")
    op.drop_index(op.f("ix_player_score_deltas_area_key"), table_name="player_score_deltas")
    op.drop_table("player_score_deltas")
    op.drop_index(
        "ix_player_score_counts_empty",
        table_name="player_score_counts",
        postgresql_where=sa.text("player_count = 0"),
    )
    op.drop_table("player_score_counts")
    op.drop_index(op.f("ix_places_pin_code"), table_name="places")
    op.drop_geospatial_index(
        op.f("ix_places_location"),
        table_name="places",
        postgresql_using="gist",
        column_name="location",
    )
    op.drop_geospatial_table("places")
    op.drop_index(op.f("ix_place_search_names_phonetic_key"), table_name="place_search_names")
    op.drop_index(
        op.f("ix_place_search_names_key"),
        table_name="place_search_names",
        postgresql_using="gin",
        postgresql_ops={"key": "gin_trgm_ops"},
    )
    op.drop_table("place_search_names")
    op.drop_table("place_search_areas")
    op.drop_index(op.f("ix_phone_verifications_expires_at"), table_name="phone_verifications")
    op.drop_table("phone_verifications")
    op.drop_index(op.f("ix_pending_reviews_created_at"), table_name="pending_reviews")
    op.drop_table("pending_reviews")
    op.drop_index(op.f("ix_code_requests_phone_hash_created_at"), table_name="code_requests")
    op.drop_index(op.f("ix_code_requests_created_at"), table_name="code_requests")
    op.drop_index(op.f("ix_code_requests_address_hash_created_at"), table_name="code_requests")
    op.drop_table("code_requests")
