from sqlalchemy import CTE, ColumnElement, Insert, delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import class_mapper

from tappa.core.columns import Table
from tappa.core.statements import RAW_DML_OPTIONS


def build_replacement(
    model: type[Table], is_replaced: ColumnElement[bool], new_rows: CTE
) -> Insert:
    """Replace the rows that match `is_replaced` with `new_rows`, and write only the differences."""
    mapper = class_mapper(model)
    key_names = tuple(column.name for column in mapper.primary_key)
    value_names = tuple(column.name for column in new_rows.c if column.name not in key_names)

    is_obsolete = tuple_(*mapper.primary_key).not_in(select(*new_rows.c[key_names]))
    deletion = delete(model).where(is_replaced, is_obsolete)
    insertion = insert(model).from_select(new_rows.c.keys(), select(new_rows))
    upsert = insertion.on_conflict_do_update(
        index_elements=key_names,
        set_={name: insertion.excluded[name] for name in value_names},
        where=tuple_(*mapper.c[value_names]) != tuple_(*insertion.excluded[value_names]),
    )
    return upsert.add_cte(deletion.cte()).execution_options(**RAW_DML_OPTIONS)
