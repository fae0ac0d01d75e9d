import pytest

from tappa.places.query_parsing import split_into_keys


@pytest.mark.parametrize(
    ("text", "expected_keys"),
    [
        ("Baner cricket ground", ["baner"]),
        ("गाँव मसौली, ज़िला बाराबंकी", ["मसौली", "बाराबंकी"]),
        ("Guru gram", ["guru", "gram"]),
        ("India Gate", ["india", "gate"]),
        ("Vill", ["vill"]),
    ],
)
def test_stop_word_is_dropped_unless_it_belongs_to_the_name(text, expected_keys):
    assert split_into_keys(text) == expected_keys


@pytest.mark.parametrize(
    ("text", "expected_keys"),
    [("Sagar M.P.", ["sagar", "madhyapradesh"]), ("MP Nagar", ["mp", "nagar"]), ("Up", ["up"])],
)
def test_state_abbreviation_is_expanded_only_after_a_name(text, expected_keys):
    assert split_into_keys(text) == expected_keys
