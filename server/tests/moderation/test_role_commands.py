import pytest
from anyio import to_thread
from typer.testing import CliRunner

from tappa.cli import cli


async def run_command(database_url, *arguments):
    arguments = [*arguments, "--database-url", database_url]
    return await to_thread.run_sync(CliRunner().invoke, cli, arguments)


async def test_granted_role_opens_the_queue(client, database_url, player):
    await run_command(database_url, "grant-moderator", player.phone)

    response = await client.get("/moderation/reviews", headers=player.headers)
    assert response.status_code == 200


async def test_revoked_role_closes_the_queue(client, database_url, moderator):
    await run_command(database_url, "revoke-moderator", moderator.phone)

    response = await client.get("/moderation/reviews", headers=moderator.headers)
    assert response.status_code == 403


@pytest.mark.usefixtures("database")
async def test_phone_without_an_account_fails_with_the_next_step(database_url):
    result = await run_command(database_url, "grant-moderator", "9800000012")

    assert result.exit_code == 1
    assert "sign in to the app" in result.output
