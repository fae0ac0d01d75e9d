from tests.factories import create_block
from tests.matches.scenarios import play_match
from tests.reports.requests import post_report


async def export_account(client, user):
    return (await client.get("/me/export", headers=user.headers)).raise_for_status().json()


async def test_export_holds_the_profile(client, player):
    export = await export_account(client, player)

    assert export["account"]["phone"] == player.phone


async def test_export_holds_only_the_own_side_of_a_match(client, database, captain, opponent):
    await play_match(client, database, home=captain, away=opponent)

    export = await export_account(client, captain)

    rows = export["memberships"] + export["appearances"] + export["submissions"]
    assert [row["clubId"] for row in rows] == [str(captain.club_id)] * 3


async def test_export_holds_the_reports_by_the_user(client, player, captain):
    await post_report(client, player, captain.id, text="Betting advert")

    export = await export_account(client, player)

    assert [report["text"] for report in export["reports"]] == ["Betting advert"]


async def test_export_omits_blocks_and_reports_by_others(client, database, player, captain):
    await create_block(database, blocker=captain, blocked=player)
    await post_report(client, captain, player.id)

    export = await export_account(client, player)

    assert (export["blocks"], export["reports"]) == ([], [])
