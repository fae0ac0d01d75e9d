"""The only places in the test database. The search tests load the whole gazetteer separately."""

import math
from typing import NamedTuple

from tappa.core.geography import EARTH_RADIUS_KM, Point
from tappa.places.models import Place


class Locality(NamedTuple):
    id: int
    name: str
    city: str
    state: str
    pin_code: str
    lat: float
    lng: float

    @property
    def label(self):
        return f"{self.name}, {self.city}"


KOTHRUD = Locality(1, "Kothrud", "Pune", "Maharashtra", "411038", 18.5074, 73.8077)
# 2.4, 6.1, 12.5, 40 and 88 km from Kothrud.
KARVE_NAGAR = Locality(2, "Karve Nagar", "Pune", "Maharashtra", "411052", 18.4898, 73.8203)
BANER = Locality(3, "Baner", "Pune", "Maharashtra", "411045", 18.5590, 73.7868)
HADAPSAR = Locality(4, "Hadapsar", "Pune", "Maharashtra", "411028", 18.5089, 73.9260)
RAJGURUNAGAR = Locality(5, "Rajgurunagar", "Pune", "Maharashtra", "410505", 18.8550, 73.8875)
BARAMATI = Locality(6, "Baramati", "Pune", "Maharashtra", "413102", 18.1514, 74.5577)
INDIRANAGAR = Locality(7, "Indiranagar", "Bengaluru", "Karnataka", "560038", 12.9784, 77.6408)

LOCALITIES = [KOTHRUD, KARVE_NAGAR, BANER, HADAPSAR, RAJGURUNAGAR, BARAMATI, INDIRANAGAR]


def move_north(origin, distance_km):
    return Point(origin.lat + math.degrees(distance_km / EARTH_RADIUS_KM), origin.lng)


async def insert_localities(session):
    session.add_all(
        Place(
            **locality._asdict(),
            source_key=locality.name,
            district=locality.city,
            city_key=f"{locality.state}/{locality.city}",
            is_locality=True,
        )
        for locality in LOCALITIES
    )
