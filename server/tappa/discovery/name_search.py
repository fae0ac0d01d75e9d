from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from tappa.core.text import build_name_key

# People write a name with or without these: "K. Ravi", "D'Souza", and Devanagari with joiners.
OPTIONAL_CHARACTERS = frozenset(" .,-'\u2019\u200c\u200d")


def build_name_filter(
    text: str,
    *,
    name: SQLColumnExpression[str | None],
    name_key: SQLColumnExpression[str | None],
) -> ColumnElement[bool]:
    """Match the names that contain `text`. Symbols such as % and _ must occur literally."""
    symbols = {character for character in text if not build_name_key(character)}
    return and_(
        name_key.like(f"%{build_name_key(text)}%"),
        *(name.contains(symbol, autoescape=True) for symbol in symbols - OPTIONAL_CHARACTERS),
    )
