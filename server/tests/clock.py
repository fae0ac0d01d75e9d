from datetime import UTC, datetime

# Wednesday, 10:00 IST.
START_TIME = datetime(2027, 1, 6, 4, 30, tzinfo=UTC)


class FrozenClock:
    """Changes only when a test changes it."""

    def __init__(self):
        self._time = START_TIME

    def get_time(self):
        return self._time

    def set_time(self, time):
        self._time = time

    def advance_time(self, duration):
        self._time += duration
