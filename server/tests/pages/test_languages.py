import re
from datetime import datetime

import pytest

from tappa.core.clock import IST
from tappa.matches.statuses import MatchStatus
from tappa.matches.terms import BallType
from tappa.pages.formatting import format_date_time
from tappa.pages.localization import CATALOGS, select_language
from tests.challenges.factories import create_challenge

HINDI_HEADERS = {"Accept-Language": "hi-IN,hi;q=0.9,en;q=0.8"}


def extract_placeholders(entry):
    """Replace each text in `entry` by the set of its placeholders."""
    if isinstance(entry, dict):
        return {key: extract_placeholders(value) for key, value in entry.items()}
    return set(re.findall(r"{\w+}", str(entry)))


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [
        ("hi-IN,hi;q=0.9,en-US;q=0.8", "hi"),
        ("en-IN,en;q=0.9,hi;q=0.8", "en"),
        ("mr-IN, HI; q=0.9, en; q=0.8", "hi"),
        ("en;q=0.5,hi", "hi"),
        ("hi;q=0", "en"),
        ("hil,ta-IN", "en"),
        (";q=x,,*", "en"),
        ("", "en"),
    ],
)
def test_language_follows_the_header(header, expected_language):
    assert select_language(header) == expected_language


def test_catalogs_have_the_same_keys_and_placeholders():
    assert extract_placeholders(CATALOGS["hi"]) == extract_placeholders(CATALOGS["en"])


@pytest.mark.parametrize(
    ("section", "key", "enum_class"),
    [("match", "statuses", MatchStatus), ("terms", "balls", BallType)],
)
def test_every_enum_value_has_a_label(section, key, enum_class):
    assert set(CATALOGS["en"][section][key]) == set(enum_class)


@pytest.mark.parametrize(
    ("language", "hour", "expected_text"),
    [
        ("en", 0, "Sun 10 Jan, 12:00 am"),
        ("en", 12, "Sun 10 Jan, 12:00 pm"),
        ("hi", 15, "रवि 10 जन., दोपहर 3:00"),
        ("hi", 16, "रवि 10 जन., शाम 4:00"),
        ("hi", 23, "रवि 10 जन., रात 11:00"),
    ],
)
def test_time_names_its_period_of_the_day(language, hour, expected_text):
    instant = datetime(2027, 1, 10, hour, tzinfo=IST)

    assert format_date_time(instant, CATALOGS[language]["formats"]) == expected_text


async def test_share_page_is_served_in_hindi(client, database, captain):
    challenge = await create_challenge(database, captain=captain)

    response = await client.get(f"/ch/{challenge.id}", headers=HINDI_HEADERS)

    assert '<html lang="hi">' in response.text
    assert "रवि 10 जन., सुबह 7:00 · 20 ओवर · टेनिस बॉल" in response.text


async def test_deletion_form_shows_its_error_in_hindi(client):
    response = await client.post("/delete-account", data={"phone": "98"}, headers=HINDI_HEADERS)

    assert "10 अंकों का भारतीय मोबाइल नंबर डालें।" in response.text


async def test_page_varies_by_language(client):
    response = await client.get("/delete-account")

    assert "Accept-Language" in response.headers["Vary"]


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/credits"])
async def test_legal_text_stays_in_english(client, path):
    response = await client.get(path, headers=HINDI_HEADERS)

    assert response.text == (await client.get(path)).text
