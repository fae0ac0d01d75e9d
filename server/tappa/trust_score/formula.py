"""A club's trust score. Fractions keep the arithmetic exact, so half a point always rounds up."""

import math
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from fractions import Fraction

PARTICIPATION_WINDOW = timedelta(days=90)
FULL_PARTICIPATION_MATCH_COUNT = 8
MIN_RATING = 1
MAX_RATING = 5
UNRATED_SPORTSMANSHIP = Fraction(1, 2)
DRAW_WEIGHT = Fraction(1, 2)


class TrustComponent(StrEnum):
    PARTICIPATION = "participation"
    ATTENDANCE = "attendance"
    SPORTSMANSHIP = "sportsmanship"
    PERFORMANCE = "performance"


MAX_POINTS = {
    TrustComponent.PARTICIPATION: 25,
    TrustComponent.ATTENDANCE: 25,
    TrustComponent.SPORTSMANSHIP: 30,
    TrustComponent.PERFORMANCE: 20,
}


@dataclass(frozen=True)
class TrustInputs:
    """The totals of a club that has at least one completed match."""

    match_count: int
    recent_match_count: int
    win_count: int
    draw_count: int
    no_show_count: int
    ratings: tuple[int, ...]


def calculate_trust_score(inputs: TrustInputs) -> int:
    return sum(calculate_trust_points(inputs).values())


def calculate_trust_points(inputs: TrustInputs) -> dict[TrustComponent, int]:
    """Round the running total and not each component, so that they add up to the rounded sum."""
    points: dict[TrustComponent, int] = {}
    exact_total = Fraction()
    for component, ratio in _calculate_ratios(inputs).items():
        exact_total += MAX_POINTS[component] * ratio
        points[component] = math.floor(exact_total + Fraction(1, 2)) - sum(points.values())
    return points


def _calculate_ratios(inputs: TrustInputs) -> dict[TrustComponent, Fraction]:
    participation = Fraction(inputs.recent_match_count, FULL_PARTICIPATION_MATCH_COUNT)
    attendance = Fraction(inputs.match_count, inputs.match_count + inputs.no_show_count)
    performance = (inputs.win_count + DRAW_WEIGHT * inputs.draw_count) / inputs.match_count
    return {
        TrustComponent.PARTICIPATION: min(participation, Fraction(1)),
        TrustComponent.ATTENDANCE: attendance,
        TrustComponent.SPORTSMANSHIP: _calculate_sportsmanship(inputs.ratings),
        TrustComponent.PERFORMANCE: performance,
    }


def _calculate_sportsmanship(ratings: tuple[int, ...]) -> Fraction:
    if not ratings:
        return UNRATED_SPORTSMANSHIP
    mean_rating = Fraction(sum(ratings), len(ratings))
    return (mean_rating - MIN_RATING) / (MAX_RATING - MIN_RATING)
