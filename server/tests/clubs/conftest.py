"""Users with a membership of the `captain` fixture's club."""

import pytest

from tappa.clubs.models import MembershipStatus
from tests.factories import create_member


@pytest.fixture
async def requester(database, captain):
    return await create_member(database, club_id=captain.club_id, status=MembershipStatus.REQUESTED)


@pytest.fixture
async def invitee(database, captain):
    return await create_member(
        database, club_id=captain.club_id, status=MembershipStatus.INVITED, invited_by=captain.id
    )
