"""The statement parameters of every Discover list and map."""

from uuid import UUID

from sqlalchemy import ColumnElement, Integer, bindparam

from tappa.discovery.schemas import AreaQuery

RADIUS_KM = bindparam("radius_km", type_=Integer)

# A query's optional conditions. A query without any runs a module-level statement.
SearchFilters = list[ColumnElement[bool]]


def build_area_parameters(area: AreaQuery, viewer_id: UUID) -> dict[str, object]:
    return {
        "lat": area.lat,
        "lng": area.lng,
        "radius_km": area.radius_km.value,
        "viewer_id": viewer_id,
    }
