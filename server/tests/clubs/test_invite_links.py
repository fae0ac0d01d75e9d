import pytest

from tappa.clubs.models import Club
from tappa.users.models import ViolationReason
from tests.clock import START_TIME
from tests.clubs.requests import get_club, get_club_by_invite_code, revoke_invite_code
from tests.factories import create_block
from tests.rows import update_row

INVITE_CODE = "K7MPQ4XD"


@pytest.fixture(autouse=True)
async def known_invite_code(database, captain):
    await update_row(database, Club, captain.club_id, invite_code=INVITE_CODE)


@pytest.mark.parametrize(
    "text",
    [
        "K7MPQ4XD",
        " k7mp q4xd ",
        "K7MP-Q4XD",
        "\u202aK7MP\u00a0Q4XD\u202c",
        "https://tappa.test/join/K7MPQ4XD",
        "tappa://join/k7mpq4xd/?source=chat",
        "Join Play/Join/Win XI on Tappa.\nhttps://tappa.test/join/K7MPQ4XD.",
    ],
)
async def test_typed_or_pasted_code_finds_the_club(client, captain, player, text):
    response = await get_club_by_invite_code(client, text, player)

    assert response.json()["id"] == str(captain.club_id)


async def test_code_allows_only_an_ordinary_join_request(client, player):
    response = await get_club_by_invite_code(client, INVITE_CODE, player)

    assert response.json()["viewerStatus"] is None
    assert "request_to_join" in response.json()["allowedActions"]


@pytest.mark.parametrize("text", ["AAAAAAAA", "K7MP", "%", "\x00"])
async def test_unknown_code_returns_404(client, player, text):
    response = await get_club_by_invite_code(client, text, player)

    assert response.status_code == 404


async def test_code_of_a_blocked_captain_looks_unknown(client, database, captain, player):
    await create_block(database, blocker=captain, blocked=player)

    response = await get_club_by_invite_code(client, INVITE_CODE, player)

    assert response.json() == (await get_club_by_invite_code(client, "AAAAAAAA", player)).json()


@pytest.mark.parametrize(
    "columns", [{"hidden_reason": ViolationReason.FAKE}, {"archived_at": START_TIME}]
)
async def test_code_of_an_unlisted_club_returns_404(client, database, captain, player, columns):
    await update_row(database, Club, captain.club_id, **columns)

    response = await get_club_by_invite_code(client, INVITE_CODE, player)

    assert response.status_code == 404


async def test_61st_lookup_in_an_hour_returns_429(client, player):
    for _ in range(60):
        await get_club_by_invite_code(client, "AAAAAAAA", player)

    response = await get_club_by_invite_code(client, INVITE_CODE, player)

    assert response.status_code == 429


async def test_revoked_code_returns_404(client, captain, player):
    await revoke_invite_code(client, captain, INVITE_CODE)

    response = await get_club_by_invite_code(client, INVITE_CODE, player)

    assert response.status_code == 404


async def test_repeated_revocation_keeps_the_new_code(client, captain, player):
    await revoke_invite_code(client, captain, INVITE_CODE)
    club = (await get_club(client, captain.club_id, captain)).json()

    await revoke_invite_code(client, captain, INVITE_CODE)

    response = await get_club_by_invite_code(client, club["management"]["inviteCode"], player)
    assert response.status_code == 200


async def test_member_cannot_revoke_the_code(client, member):
    response = await revoke_invite_code(client, member, INVITE_CODE)

    assert response.status_code == 403
