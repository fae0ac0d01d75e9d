"""Template filters. They follow the app's formats."""

from datetime import datetime
from uuid import UUID

from tappa.core.clock import IST
from tappa.core.text import build_name_key
from tappa.pages.localization import Catalog

# The number of .club-color-* classes in styles.css.
CLUB_COLOR_COUNT = 8
HOURS_PER_DAY = 24


def format_date_time(instant: datetime, formats: Catalog) -> str:
    local_time = instant.astimezone(IST)
    weekday = formats["weekdays"][local_time.weekday()]
    month = formats["months"][local_time.month - 1]
    day_periods = formats["day_periods"]
    time_of_day = formats["time"].format(
        time=f"{local_time:%I:%M}".lstrip("0"),
        day_period=day_periods[local_time.hour * len(day_periods) // HOURS_PER_DAY],
    )
    return f"{weekday} {local_time.day} {month}, {time_of_day}"


def format_entry_fee(entry_fee_inr: int, formats: Catalog) -> str:
    return f"₹{entry_fee_inr:,}" if entry_fee_inr else formats["free"]


def extract_initials(name: str) -> str:
    word_keys = map(build_name_key, name.replace(".", " ").split())
    initials = "".join(word_key[:1] for word_key in word_keys).upper()
    return initials if len(initials) <= 1 else initials[0] + initials[-1]


def get_color_index(club_id: UUID) -> int:
    return sum(str(club_id).encode()) % CLUB_COLOR_COUNT


TEMPLATE_FILTERS = {
    "date_time": format_date_time,
    "entry_fee": format_entry_fee,
    "initials": extract_initials,
    "color_index": get_color_index,
}
