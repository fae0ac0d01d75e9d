"""A grid that lets one B-tree index give the clubs of an area in leaderboard order.

Anywhere in India a cell is wider than the nearby radius, so the cell of a board's centre and its
eight neighbours hold the whole board.
"""

from itertools import product

from sqlalchemy import ColumnElement, Integer, cast, func, select
from sqlalchemy.dialects.postgresql import array

from tappa.core.geography import CENTER_LAT, CENTER_LNG

CELLS_PER_DEGREE = 3
CELLS_PER_ROW = 360 * CELLS_PER_DEGREE
NEIGHBOUR_OFFSETS = [
    row_offset * CELLS_PER_ROW + column_offset
    for row_offset, column_offset in product((-1, 0, 1), repeat=2)
]


def build_cell_id(lat: ColumnElement[float], lng: ColumnElement[float]) -> ColumnElement[int]:
    row_index, column_index = func.floor(lat * CELLS_PER_DEGREE), func.floor(lng * CELLS_PER_DEGREE)
    return cast(row_index * CELLS_PER_ROW + column_index, Integer)


NEARBY_CELL_IDS = select(
    build_cell_id(CENTER_LAT, CENTER_LNG) + func.unnest(array(NEIGHBOUR_OFFSETS))
)
