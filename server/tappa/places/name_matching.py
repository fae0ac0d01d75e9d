"""Ranks names by match quality, plus log10(population), minus a penalty for distance."""

import math
import sys
from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Float, and_, case, func, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.geography import EARTH_RADIUS_KM, Point
from tappa.places.models import Place, PlaceSearchArea, PlaceSearchName
from tappa.places.search_keys import build_phonetic_key, romanize_search_key

MAX_RESULT_COUNT = 20
# Larger than MAX_RESULT_COUNT because several names of one place can match.
MAX_MATCHED_NAME_COUNT = 40

MIN_ALIAS_PREFIX_LENGTH = 4
MIN_PHONETIC_MATCH_LENGTH = 4
MIN_TRIGRAM_MATCH_LENGTH = 5
# The cost of a trigram search grows with the query, and almost no name is longer.
MAX_TRIGRAM_MATCH_LENGTH = 30

EXACT_SCORE = 6.0
PREFIX_SCORE = 4.5
PHONETIC_BASE_SCORE = 3.8
PHONETIC_PREFIX_BASE_SCORE = 2.3
DISSIMILARITY_PENALTY = 8.0
DISTANCE_PENALTY_FACTOR = 1.5
DISTANCE_SCALE_KM = 20


class NameQuery(NamedTuple):
    key: str
    origin: Point | None
    areas: Sequence[PlaceSearchArea] = ()


class MatchRule(NamedTuple):
    condition: ColumnElement[bool]
    score: ColumnElement[float] | float


async def list_places_by_name(session: AsyncSession, query: NameQuery) -> list[Place]:
    rules = _build_match_rules(query.key)
    score: ColumnElement[Any] = case(*rules) + col(PlaceSearchName.weight)
    if query.origin is not None:
        score -= _build_distance_penalty(query.origin)

    conditions = [or_(*(rule.condition for rule in rules))]
    if query.areas:
        conditions.append(or_(*map(_build_area_filter, query.areas)))

    score_column = score.label("score")
    names = (
        select(PlaceSearchName.place_id, score_column)
        .where(*conditions)
        .order_by(score_column.desc(), col(PlaceSearchName.place_id))
        .limit(MAX_MATCHED_NAME_COUNT)
        .subquery()
    )
    statement = (
        select(Place)
        .join(names, names.c.place_id == Place.id)
        .order_by(names.c.score.desc(), col(Place.id))
    )
    return list((await session.exec(statement)).unique())[:MAX_RESULT_COUNT]


def _build_match_rules(key: str) -> list[MatchRule]:
    """Return the rules that apply to `key`. A name gets the score of the first that it meets."""
    name_key = col(PlaceSearchName.key)
    latin_key = romanize_search_key(key)
    phonetic_key = build_phonetic_key(key)
    similarity = func.similarity(name_key, latin_key, type_=Float[float]())

    rules = [
        MatchRule(name_key.in_([key, latin_key]), EXACT_SCORE),
        MatchRule(_build_prefix_filter(key), PREFIX_SCORE),
    ]
    if len(latin_key) >= MIN_PHONETIC_MATCH_LENGTH:
        is_phonetic_match = col(PlaceSearchName.phonetic_key) == phonetic_key
        rules.append(MatchRule(is_phonetic_match, similarity + PHONETIC_BASE_SCORE))
    # Few names are stored in an Indian script, so `key` itself is seldom a prefix of one.
    if not key.isascii() and len(phonetic_key) >= MIN_PHONETIC_MATCH_LENGTH:
        has_phonetic_prefix = _build_phonetic_prefix_filter(phonetic_key)
        rules.append(MatchRule(has_phonetic_prefix, similarity + PHONETIC_PREFIX_BASE_SCORE))
    if MIN_TRIGRAM_MATCH_LENGTH <= len(latin_key) <= MAX_TRIGRAM_MATCH_LENGTH:
        trigram_score = EXACT_SCORE - DISSIMILARITY_PENALTY * (1 - similarity)
        rules.append(MatchRule(name_key.bool_op("%")(latin_key), trigram_score))
    return rules


def _build_prefix_filter(prefix: str) -> ColumnElement[bool]:
    # A prepared statement can use the index for a range, but not for LIKE with a parameter.
    name_key = col(PlaceSearchName.key)
    has_prefix = and_(name_key >= prefix, name_key < prefix + chr(sys.maxunicode))
    if len(prefix) >= MIN_ALIAS_PREFIX_LENGTH:
        return has_prefix
    return and_(has_prefix, ~col(PlaceSearchName.is_alias))


def _build_phonetic_prefix_filter(prefix: str) -> ColumnElement[bool]:
    # No phonetic key contains "z", so it is an upper bound in the column's default collation.
    return col(PlaceSearchName.phonetic_key).between(prefix, f"{prefix}z")


def _build_area_filter(area: PlaceSearchArea) -> ColumnElement[bool]:
    return and_(
        col(PlaceSearchName.lat).between(area.min_lat, area.max_lat),
        col(PlaceSearchName.lng).between(area.min_lng, area.max_lng),
    )


def _build_distance_penalty(origin: Point) -> ColumnElement[float]:
    """Use planar distance: a short prefix matches over 10,000 names."""
    lat_difference = col(PlaceSearchName.lat) - origin.lat
    lng_difference = (col(PlaceSearchName.lng) - origin.lng) * math.cos(math.radians(origin.lat))
    distance_degrees = func.sqrt(lat_difference * lat_difference + lng_difference * lng_difference)
    scaled_distance = func.radians(distance_degrees) * (EARTH_RADIUS_KM / DISTANCE_SCALE_KM)
    return func.log(scaled_distance + 1) * DISTANCE_PENALTY_FACTOR
