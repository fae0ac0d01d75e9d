import pytest

from tappa.places.models import Place


@pytest.mark.parametrize(
    ("name", "expected_label"),
    [("Saket", "Saket, Delhi"), ("Delhi", "Delhi"), ("New Delhi", "New Delhi")],
)
def test_label_names_the_city_once(name, expected_label):
    assert Place(name=name, city="Delhi").label == expected_label
