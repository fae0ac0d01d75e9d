import pytest

from tappa.places.search_keys import build_phonetic_key, build_search_key


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [("Rājkot", "rajkot"), (" T. Nagar ", "tnagar"), ("Sector-१५", "sector15"), ("पुणे", "पुणे")],
)
def test_search_key_keeps_only_letters_vowel_signs_and_digits(text, expected_key):
    assert build_search_key(text) == expected_key


@pytest.mark.parametrize(
    ("first_key", "second_key"),
    [
        ("kothrud", "kotrood"),
        ("wadgaon", "vadgav"),
        ("chinchwad", "चिंचवड"),
        ("ameerpet", "amirpet"),
        ("raebareli", "रायबरेली"),
    ],
)
def test_spellings_of_one_name_share_a_phonetic_key(first_key, second_key):
    assert build_phonetic_key(first_key) == build_phonetic_key(second_key)


def test_names_with_different_vowels_have_different_phonetic_keys():
    assert build_phonetic_key("puri") != build_phonetic_key("pauri")
