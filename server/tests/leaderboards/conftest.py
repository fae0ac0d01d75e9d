from datetime import timedelta
from typing import NamedTuple

import pytest

from tests.clock import START_TIME
from tests.factories import Player, create_captain
from tests.localities import BANER, BARAMATI, INDIRANAGAR, KOTHRUD
from tests.matches.scenarios import play_match


class Captains(NamedTuple):
    kothrud: Player
    baner: Player
    baramati: Player
    bengaluru: Player


@pytest.fixture
async def captains(client, database):
    """Four clubs, for each of which only the captain has played.

    Club        Won  Lost  Trust score
    Bengaluru   2    0     81
    Kothrud     1    0     78
    Baramati    0    2     61    (both against Bengaluru, one of them 40 days ago)
    Baner       0    1     58
    """
    localities = (KOTHRUD, BANER, BARAMATI, INDIRANAGAR)
    captains = Captains(
        *[await create_captain(database, locality=locality) for locality in localities]
    )
    await play_match(client, database, home=captains.kothrud, away=captains.baner)
    await play_match(client, database, home=captains.bengaluru, away=captains.baramati)
    await play_match(
        client,
        database,
        home=captains.bengaluru,
        away=captains.baramati,
        start_at=START_TIME - timedelta(days=40),
    )
    return captains
