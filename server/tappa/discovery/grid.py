"""The grid of latitudes and longitudes whose cells become the map's markers."""

from typing import NamedTuple, Self

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, and_, cast, func

CELL_PATTERN = r"^[0-9]{1,5}:-?[0-9]{1,7}:-?[0-9]{1,7}$"


class GridCell(NamedTuple):
    cells_per_degree: int
    row_index: int
    column_index: int

    def encode(self) -> str:
        return ":".join(map(str, self))

    @classmethod
    def decode(cls, cell: str) -> Self:
        return cls(*map(int, cell.split(":")))


def build_cell_index(
    degrees: SQLColumnExpression[float], cells_per_degree: ColumnElement[int] | int
) -> ColumnElement[int]:
    return cast(func.floor(degrees * cells_per_degree), Integer)


def build_cell_filter(
    cell: str, *, lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> ColumnElement[bool]:
    cells_per_degree, row_index, column_index = GridCell.decode(cell)
    return and_(
        build_cell_index(lat, cells_per_degree) == row_index,
        build_cell_index(lng, cells_per_degree) == column_index,
    )
