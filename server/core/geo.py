from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0


class Position(NamedTuple):
    lat: float
    lng: float


def compute_distance_km(origin: Position, destination: Position) -> float:
    """Return the haversine distance."""
    lat_term = sin(radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = sin(radians(destination.lng - origin.lng) / 2) ** 2
    haversine = lat_term + cos(radians(origin.lat)) * cos(radians(destination.lat)) * lng_term
    return 2 * EARTH_RADIUS_KM * asin(min(1.0, sqrt(haversine)))


def round_position(position: Position) -> Position:
    """Return `position` to 2 decimals, about 1 km: the precision at which a user's is stored."""
    return Position(round(position.lat, 2), round(position.lng, 2))
