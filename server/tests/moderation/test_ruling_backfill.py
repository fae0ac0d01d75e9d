"""Revision 0003 fills `reports.ruling_id` in the rows that revision 0002 stored."""

from uuid import uuid4

import psycopg
import pytest
from alembic import command

from dev.database import build_alembic_config, create_scratch_database
from tests.clock import START_TIME

USER_ID = uuid4()
CLUB_ID = uuid4()
CHALLENGE_ID = uuid4()


@pytest.fixture(scope="module")
def scratch_url():
    with create_scratch_database() as url:
        with psycopg.connect(url) as connection:
            connection.execute(
                "INSERT INTO users (id, terms_version, terms_accepted_at, created_at, achievements,"
                " is_moderator, status) VALUES (%s, '1', now(), now(), '{}', true, 'active')",
                [USER_ID],
            )
        yield url


@pytest.fixture
def connection(scratch_url):
    command.downgrade(build_alembic_config(scratch_url), "0002")
    with psycopg.connect(scratch_url, autocommit=True) as connection:
        connection.execute("DELETE FROM reports; DELETE FROM rulings")
        yield connection


def insert_report(connection, target_type, target_id, status, closed_at=START_TIME):
    connection.execute(
        "INSERT INTO reports (id, reporter_id, target_type, target_id, status, closed_at, reason,"
        " text, created_at) VALUES (gen_random_uuid(), %s, %s, %s, %s, %s, 'spam', '', now())",
        [USER_ID, target_type, target_id, status, closed_at],
    )


def insert_challenge(connection, creator_id):
    connection.execute(
        "INSERT INTO places (id, source_key, name, city, city_key, district, state, pin_code, lat,"
        " lng, population, is_locality) VALUES (1, '', '', '', '', '', '', '', 18, 73, 0, true)"
    )
    connection.execute(
        "INSERT INTO clubs (id, owner_id, created_by, name, name_key, description, recruiting,"
        " recruiting_roles, invite_code, lat, lng, locality_id, locality, trust_score, wins,"
        " losses, draws, recent_form, created_at)"
        " VALUES (%s, %s, %s, '', '', '', false, '{}', '', 18, 73, 1, '', 0, 0, 0, 0, '{}', now())",
        [CLUB_ID, creator_id, creator_id],
    )
    connection.execute(
        "INSERT INTO challenges (id, chain_id, from_club_id, created_by, start_at, overs,"
        " ball_type, venue_name, venue_lat, venue_lng, entry_fee_inr, note, status, created_at)"
        " VALUES (%s, %s, %s, %s, now(), 20, 'tennis', '', 18, 73, 0, '', 'open', now())",
        [CHALLENGE_ID, CHALLENGE_ID, CLUB_ID, creator_id],
    )


def insert_ruling(connection, ruling_type, target_id):
    ruling_id = uuid4()
    connection.execute(
        "INSERT INTO rulings (id, type, moderator_id, target_id, created_at, is_undoable)"
        " VALUES (%s, %s, %s, %s, %s, false)",
        [ruling_id, ruling_type, USER_ID, target_id, START_TIME],
    )
    return ruling_id


def upgrade_and_list_ruling_ids(connection, database_url):
    command.upgrade(build_alembic_config(database_url), "0003")
    return [ruling_id for (ruling_id,) in connection.execute("SELECT ruling_id FROM reports")]


def test_open_report_gets_no_ruling(connection, scratch_url):
    insert_report(connection, "user", USER_ID, "open", closed_at=None)
    insert_ruling(connection, "dismiss", USER_ID)

    assert upgrade_and_list_ruling_ids(connection, scratch_url) == [None]


@pytest.mark.parametrize(
    ("status", "ruling_type"),
    [("dismissed", "dismiss"), ("actioned", "hide"), ("actioned", "suspend_for_7_days")],
)
def test_closed_report_gets_the_ruling_on_its_target(connection, scratch_url, status, ruling_type):
    insert_report(connection, "user", USER_ID, status)
    insert_ruling(connection, ruling_type, uuid4())
    ruling_id = insert_ruling(connection, ruling_type, USER_ID)

    assert upgrade_and_list_ruling_ids(connection, scratch_url) == [ruling_id]


def test_report_on_a_hidden_club_gets_the_suspension_of_its_owner(connection, scratch_url):
    insert_report(connection, "club", CLUB_ID, "actioned")
    insert_ruling(connection, "hide", CLUB_ID)
    ruling_id = insert_ruling(connection, "suspend_permanently", USER_ID)

    assert upgrade_and_list_ruling_ids(connection, scratch_url) == [ruling_id]


def test_report_on_a_challenge_gets_the_suspension_of_its_creator(connection, scratch_url):
    insert_challenge(connection, creator_id=USER_ID)
    insert_report(connection, "challenge", CHALLENGE_ID, "actioned")
    insert_ruling(connection, "hide", CHALLENGE_ID)
    insert_ruling(connection, "suspend_for_7_days", uuid4())
    ruling_id = insert_ruling(connection, "suspend_for_7_days", USER_ID)

    assert upgrade_and_list_ruling_ids(connection, scratch_url) == [ruling_id]
