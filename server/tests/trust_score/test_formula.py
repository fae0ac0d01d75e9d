from dataclasses import replace
from statistics import mean

import pytest
from hypothesis import given, settings, strategies

from tappa.trust_score.formula import (
    MAX_POINTS,
    TrustInputs,
    calculate_trust_points,
    calculate_trust_score,
)

PERFECT_RECORD = TrustInputs(
    match_count=8, recent_match_count=8, win_count=8, draw_count=0, no_show_count=0, ratings=(5,)
)

DETERMINISTIC_SETTINGS = settings(derandomize=True, database=None, deadline=None)


@strategies.composite
def generate_trust_inputs(draw):
    match_count = draw(strategies.integers(1, 500))
    win_count = draw(strategies.integers(0, match_count))
    return TrustInputs(
        match_count=match_count,
        recent_match_count=draw(strategies.integers(0, match_count)),
        win_count=win_count,
        draw_count=draw(strategies.integers(0, match_count - win_count)),
        no_show_count=draw(strategies.integers(0, 500)),
        ratings=tuple(draw(strategies.lists(strategies.integers(1, 5), min_size=1))),
    )


@pytest.mark.parametrize(
    ("changes", "expected_score"),
    [
        ({}, 100),
        ({"recent_match_count": 0}, 75),
        ({"match_count": 20, "recent_match_count": 20, "win_count": 20}, 100),
        ({"no_show_count": 2}, 95),
        ({"ratings": (1,)}, 70),
        ({"ratings": ()}, 85),
        ({"win_count": 0}, 80),
        ({"win_count": 0, "draw_count": 8}, 90),
    ],
)
def test_each_part_has_its_weight(changes, expected_score):
    assert calculate_trust_score(replace(PERFECT_RECORD, **changes)) == expected_score


def test_half_a_point_rounds_up():
    assert calculate_trust_score(replace(PERFECT_RECORD, ratings=(4,))) == 93


def test_two_half_points_add_up_to_one_point():
    inputs = replace(PERFECT_RECORD, recent_match_count=4, ratings=(4,))

    assert list(calculate_trust_points(inputs).values()) == [13, 25, 22, 20]


@DETERMINISTIC_SETTINGS
@given(generate_trust_inputs())
def test_score_is_the_rounded_weighted_sum(inputs):
    weighted_sum = (
        25 * min(inputs.recent_match_count / 8, 1)
        + 25 * inputs.match_count / (inputs.match_count + inputs.no_show_count)
        + 30 * (mean(inputs.ratings) - 1) / 4
        + 20 * (inputs.win_count + 0.5 * inputs.draw_count) / inputs.match_count
    )

    assert calculate_trust_score(inputs) == pytest.approx(weighted_sum, abs=0.500001)


@DETERMINISTIC_SETTINGS
@given(generate_trust_inputs())
def test_each_part_stays_within_its_maximum(inputs):
    points = calculate_trust_points(inputs)

    assert all(0 <= points[component] <= maximum for component, maximum in MAX_POINTS.items())


@DETERMINISTIC_SETTINGS
@given(generate_trust_inputs())
def test_no_show_never_raises_the_score(inputs):
    penalized_inputs = replace(inputs, no_show_count=inputs.no_show_count + 1)

    assert calculate_trust_score(penalized_inputs) <= calculate_trust_score(inputs)


@DETERMINISTIC_SETTINGS
@given(generate_trust_inputs())
def test_win_with_the_top_rating_never_lowers_the_score(inputs):
    inputs_after_win = replace(
        inputs,
        match_count=inputs.match_count + 1,
        recent_match_count=inputs.recent_match_count + 1,
        win_count=inputs.win_count + 1,
        ratings=(*inputs.ratings, 5),
    )

    assert calculate_trust_score(inputs_after_win) >= calculate_trust_score(inputs)
