import pytest
from sqlalchemy.exc import IntegrityError
from structlog.testing import capture_logs

from tappa.core.columns import Table
from tappa.core.logging import log_error
from tappa.users.models import User
from tests.api.operations import CAPTAIN_READS, READS
from tests.auth.requests import PHONE, sign_in
from tests.factories import create_player
from tests.localities import KOTHRUD
from tests.rows import update_row

HOME_POINT = {"home_lat": 18.512345, "home_lng": 73.801234}


async def read_every_response(call_operation, viewer):
    return {
        operation_id: (await call_operation(operation_id, viewer.headers)).raise_for_status().text
        for operation_id in READS + CAPTAIN_READS
    }


async def read_every_table(database):
    async with database.engine.connect() as connection:
        return {
            table.name: (await connection.execute(table.select())).all()
            for table in Table.metadata.sorted_tables
        }


def find_values(values, content):
    return [value for value in values if str(value) in str(content)]


async def test_no_response_holds_another_phone_number(call_operation, captain, member, opponent):
    bodies = await read_every_response(call_operation, captain)

    assert find_values([member.phone[-10:], opponent.phone[-10:]], bodies) == []


async def test_no_response_holds_another_home_point(call_operation, database, captain, member):
    await update_row(database, User, member.id, **HOME_POINT)

    bodies = await read_every_response(call_operation, captain)

    assert find_values(HOME_POINT.values(), bodies) == []


async def test_moving_a_home_within_its_locality_changes_no_response_to_others(
    call_operation, database, captain, member, opponent
):
    bodies_before_move = await read_every_response(call_operation, captain)

    await update_row(database, User, member.id, **HOME_POINT)
    await update_row(database, User, opponent.id, home_lat=18.56)

    assert await read_every_response(call_operation, captain) == bodies_before_move


async def test_sign_in_logs_no_phone_number_code_or_token(client, sms_gateway):
    with capture_logs() as log_entries:
        response = await sign_in(client, sms_gateway)

    secrets = [PHONE[-10:], sms_gateway.find_last_message().code, response.json()["token"]]
    assert [entry["route"] for entry in log_entries] == ["request_code", "verify_code"]
    assert find_values(secrets, log_entries) == []


async def test_reads_log_no_coordinates_or_token(call_operation, captain):
    with capture_logs() as log_entries:
        bodies = await read_every_response(call_operation, captain)

    assert len(log_entries) == len(bodies)
    assert find_values([KOTHRUD.lat, KOTHRUD.lng, captain.token], log_entries) == []


async def test_reads_with_a_device_location_store_nothing(call_operation, database, captain):
    rows_before_reads = await read_every_table(database)

    await read_every_response(call_operation, captain)

    assert await read_every_table(database) == rows_before_reads


async def test_constraint_error_is_logged_without_its_row(database, player):
    with pytest.raises(IntegrityError) as error_info:
        await create_player(database, phone=player.phone)

    with capture_logs() as log_entries:
        log_error("unexpected_error", error_info.value)

    assert log_entries[0]["constraint"] == "uq_users_phone"
    assert find_values([player.phone], log_entries) == []
