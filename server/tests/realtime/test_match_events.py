from tests.matches.factories import create_match
from tests.matches.requests import answer_availability, post_match_action
from tests.realtime.sockets import open_authenticated_socket, receive_event


async def test_member_without_a_notification_gets_the_change_event(
    client, socket_client, database, captain, member, opponent
):
    match = await create_match(database, home=captain, away=opponent)

    async with open_authenticated_socket(socket_client, member) as socket:
        await post_match_action(client, match, opponent, "proposals/call-off")

        assert await receive_event(socket) == {"type": "match_changed", "refId": str(match.id)}


async def test_availability_answer_reaches_a_teammate(
    client, socket_client, database, captain, member, opponent
):
    match = await create_match(database, home=captain, away=opponent)

    async with open_authenticated_socket(socket_client, captain) as socket:
        await answer_availability(client, match, member)

        assert (await receive_event(socket))["type"] == "availability_changed"
