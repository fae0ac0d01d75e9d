import pytest

from tappa.places.gazetteer_file import GAZETTEER_PATH, read_gazetteer

SOURCE_PIN_CODE_COUNT = 19_586


@pytest.fixture(scope="module")
def entries():
    return read_gazetteer(GAZETTEER_PATH)


def test_99_percent_of_pin_codes_have_a_place(entries):
    assert len({entry.pin_code for entry in entries}) >= 0.99 * SOURCE_PIN_CODE_COUNT


def test_every_place_lies_within_the_bounds_of_india(entries):
    assert all(6 < entry.lat < 38 and 68 < entry.lng < 98 for entry in entries)


@pytest.mark.parametrize(
    ("pin_code", "expected_city"),
    [
        ("110017", "Delhi"),
        ("400001", "Mumbai"),
        ("400069", "Mumbai"),
        ("500072", "Hyderabad"),
        ("700064", "Kolkata"),
        ("380009", "Ahmedabad"),
        ("751001", "Bhubaneswar"),
        ("799001", "Agartala"),
    ],
)
def test_places_of_a_pin_code_belong_to_its_city(entries, pin_code, expected_city):
    assert {entry.city for entry in entries if entry.pin_code == pin_code} == {expected_city}


def test_cities_of_one_name_in_two_states_have_different_keys(entries):
    assert len({entry.city_key for entry in entries if entry.city == "Bilaspur"}) == 2
