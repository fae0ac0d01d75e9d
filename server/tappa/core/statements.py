"""Parts of module-level statements.

Building a statement adds half or more to its CPU time. A frequent one is therefore built once, with
named parameters, and run as `session.exec(SELECT_SQUAD, params={"club_id": club_id})`.
"""

from collections.abc import Iterable, Sequence
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Select,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)

# A value, a parameter, a column or `any_(array)`.
SqlUuid = UUID | SQLColumnExpression[Any]

VIEWER_ID = bindparam("viewer_id", type_=Uuid())
USER_ID = bindparam("user_id", type_=Uuid())
PLAYER_ID = bindparam("player_id", type_=Uuid())
CLUB_ID = bindparam("club_id", type_=Uuid())
CHALLENGE_ID = bindparam("challenge_id", type_=Uuid())
MATCH_ID = bindparam("match_id", type_=Uuid())
NOW = bindparam("now", type_=DateTime(timezone=True))


def build_ids_parameter(name: str) -> ColumnElement[Sequence[UUID]]:
    """A list for `any_()`, which unlike IN is one prepared statement for lists of any length.

    The subquery hides the length. PostgreSQL otherwise plans each execution with a short list anew.
    """
    ids = bindparam(name, type_=ARRAY(Uuid()))
    return cast(select(ids).scalar_subquery(), ids.type)


USER_IDS = build_ids_parameter("user_ids")
CLUB_IDS = build_ids_parameter("club_ids")
MATCH_IDS = build_ids_parameter("match_ids")

# Without this option, the ORM reads the parameters of an INSERT ... SELECT as a row to insert.
RAW_DML_OPTIONS: dict[str, Any] = {"dml_strategy": "raw"}


def build_any_of(statement: Select[UUID]) -> ColumnElement[Any]:
    """Inside an OR, an index serves `= ANY (ARRAY (statement))` but not `IN (statement)`."""
    return any_(func.array(statement.scalar_subquery()))


def inline_enum_values(members: Iterable[StrEnum]) -> list[ColumnElement[str]]:
    """Write a constant IN list into the SQL text. Bound lists are expanded on every execution."""
    return [literal_column(f"'{member.value}'") for member in members]
