"""Keyset pagination. A query fetches `limit + 1` rows, and the extra row signals a next page."""

import base64
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Any, Generic, Self, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field
from sqlalchemy import (
    DateTime,
    Integer,
    Select,
    SQLColumnExpression,
    Uuid,
    bindparam,
    func,
    literal_column,
    tuple_,
)

from tappa.core.errors import InvalidInputError
from tappa.core.schemas import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 400

ROW_LIMIT = bindparam("limit", type_=Integer) + 1

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Cursor(Schema):
    """The sort key of a page's last row. A subclass declares the fields of the key."""

    def encode(self) -> str:
        return base64.urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode(cls, cursor: str) -> Self:
        try:
            return cls.model_validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError("cursor is not a nextCursor of this list") from error


class TimestampCursor(Cursor):
    # The bounds exclude values that overflow when converted to UTC.
    timestamp: AwareDatetime = Field(
        gt=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)
    )
    id: UUID


def paginate_by_timestamp(
    statement: SelectT,
    *,
    timestamp_column: SQLColumnExpression[Any],
    id_column: SQLColumnExpression[UUID],
    newest_first: bool,
) -> SelectT:
    """Order and limit `statement`. It then takes the result of `build_page_parameters`."""
    first_page_timestamp = literal_column("'infinity'" if newest_first else "'-infinity'", DateTime)
    cursor_key = tuple_(
        func.coalesce(bindparam("timestamp", type_=DateTime(timezone=True)), first_page_timestamp),
        bindparam("id", type_=Uuid),
    )
    row_key = tuple_(timestamp_column, id_column)
    if newest_first:
        statement = statement.where(row_key < cursor_key)
        statement = statement.order_by(timestamp_column.desc(), id_column.desc())
    else:
        statement = statement.where(row_key > cursor_key).order_by(timestamp_column, id_column)
    return statement.limit(ROW_LIMIT)


def build_page_parameters(query: PageQuery) -> dict[str, object]:
    if query.cursor:
        return {"limit": query.limit, **dict(TimestampCursor.decode(query.cursor))}
    return {"limit": query.limit, "timestamp": None, "id": None}


def build_page(
    rows: Sequence[RowT],
    *,
    limit: int,
    build_item: Callable[[RowT], ItemT],
    build_cursor: Callable[[RowT], Cursor],
) -> Page[ItemT]:
    page_rows = rows[:limit]
    next_cursor = build_cursor(page_rows[-1]).encode() if len(rows) > limit else None
    return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)
