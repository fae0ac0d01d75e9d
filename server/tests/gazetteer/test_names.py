import pytest

from gazetteer.names import clean_name, is_address_name, is_institution_name, select_aliases


@pytest.mark.parametrize(
    ("source_name", "expected_name"),
    [
        ("Indiranagar S.O (Bengaluru)", "Indiranagar"),
        ("Sant Nagar SO South Delhi", "Sant Nagar"),
        ("Alampur S.O (Bhind", "Alampur"),
        ("RAJADHAR B.O.", "Rajadhar"),
        ("kondapurBO", "Kondapur"),
        ("Bhopal G.P.O.", "Bhopal"),
        ("Mavdi NDTSO", "Mavdi"),
        ("Dwarka Sec-6 SO", "Dwarka Sector 6"),
        ("Talwandi Sabo", "Talwandi Sabo"),
        ("Rājkot", "Rajkot"),
    ],
)
def test_clean_name_leaves_the_name_of_the_place(source_name, expected_name):
    assert clean_name(source_name) == expected_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Loyola College", True), ("Patna Secretariat", True), ("Courtallam", False)],
)
def test_institution_is_recognized_by_a_whole_word(name, expected):
    assert is_institution_name(name) is expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Sector 6", True), ("N.I.A", True), ("Tilak Road", True), ("Karve Nagar", False)],
)
def test_address_is_recognized_by_digits_initials_or_street_words(name, expected):
    assert is_address_name(name) is expected


def test_aliases_exclude_codes_transliterations_and_foreign_scripts():
    alternate_names = ("PNQ", "Poona", "Puné", "pwnh", "Пуна", "पुणे")

    assert select_aliases("Pune", alternate_names) == ("Poona", "पुणे")
