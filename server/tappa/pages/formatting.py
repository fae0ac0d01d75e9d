"""Template filters. They follow the app's formats."""

from datetime import datetime
from uuid import UUID

from tappa.core.clock import IST
from tappa.core.text import build_name_key

# The number of .club-color-* classes in styles.css.
CLUB_COLOR_COUNT = 8


def format_date(instant: datetime) -> str:
    local_time = instant.astimezone(IST)
    return f"{local_time:%a} {local_time.day} {local_time:%b}"


def format_time(instant: datetime) -> str:
    return f"{instant.astimezone(IST):%I:%M %p}".lstrip("0").lower()


def format_entry_fee(entry_fee_inr: int) -> str:
    return f"₹{entry_fee_inr:,}" if entry_fee_inr else "Free"


def extract_initials(name: str) -> str:
    word_keys = map(build_name_key, name.replace(".", " ").split())
    initials = "".join(word_key[:1] for word_key in word_keys).upper()
    return initials if len(initials) <= 1 else initials[0] + initials[-1]


def get_color_index(club_id: UUID) -> int:
    return sum(str(club_id).encode()) % CLUB_COLOR_COUNT


TEMPLATE_FILTERS = {
    "date": format_date,
    "time": format_time,
    "entry_fee": format_entry_fee,
    "initials": extract_initials,
    "color_index": get_color_index,
}
