from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest

from tappa.clubs.models import ClubRole
from tappa.matches.models import Match
from tappa.matches.scheduling import has_overlapping_match
from tappa.notifications.models import NotificationType
from tests.challenges.factories import create_challenge
from tests.challenges.requests import accept_challenge
from tests.factories import create_membership
from tests.matches.requests import post_match_action
from tests.notifications.queries import list_recipient_ids
from tests.rows import get_row


async def create_match_by_acceptance(client, database, *, home, away):
    challenge = await create_challenge(database, captain=home)
    response = await accept_challenge(client, challenge.id, away)
    return await get_row(database, Match, UUID(response.json()["id"]))


async def test_new_match_notifies_everyone_else_once(client, database, captain, member, opponent):
    await create_match_by_acceptance(client, database, home=captain, away=opponent)

    captain_ids = await list_recipient_ids(database, NotificationType.MATCH_CHALLENGE_ACCEPTED)
    member_ids = await list_recipient_ids(database, NotificationType.MATCH_SCHEDULED)
    assert (captain_ids, member_ids) == ([captain.id], [member.id])


async def test_author_of_the_challenge_cannot_act_for_the_away_club(
    client, database, captain, opponent
):
    match = await create_match_by_acceptance(client, database, home=captain, away=opponent)
    await create_membership(
        database, club_id=opponent.club_id, user_id=captain.id, role=ClubRole.CAPTAIN
    )

    response = await post_match_action(
        client, match, replace(captain, club_id=opponent.club_id), "cancel"
    )

    assert response.json()["code"] == "acting_for_both_clubs"


@pytest.mark.parametrize(
    ("offset_minutes", "expected_overlap"), [(-60, False), (-59, True), (119, True), (120, False)]
)
async def test_ten_overs_overlap_twenty_only_when_their_durations_intersect(
    database, match, offset_minutes, expected_overlap
):
    start_at = match.start_at + timedelta(minutes=offset_minutes)

    has_overlap = await database.run_read(
        lambda session: has_overlapping_match(
            session, club_id=match.away_club_id, start_at=start_at, overs=10
        )
    )

    assert has_overlap is expected_overlap
