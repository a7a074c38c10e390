"""Names of the Socket.IO rooms."""

from collections.abc import Iterable
from uuid import UUID

import pygeohash

from core.geo import Position

NAMESPACE = "/"
SESSION_PREFIX = "session:"
AREA_PREFIX = "area:"
POST_PREFIX = "post:"
NEARBY_RADIUS_KM = 25
# A cell measures about 20 by 33 km in central Chile, so a client joins 6 to 12 rooms.
GEOHASH_PRECISION = 4
# Near a pole a circle covers hundreds of cells, and no commune lies there.
MAX_LATITUDE_DEGREES = 70


def build_device_room(device_id: UUID) -> str:
    return f"device:{device_id}"


def build_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def build_session_room(session_id: UUID) -> str:
    return f"{SESSION_PREFIX}{session_id}"


def parse_session_ids(rooms: Iterable[str | None]) -> set[UUID]:
    """Return the ids of the session rooms among `rooms`. None is Socket.IO's room of everyone."""
    return {
        UUID(room.removeprefix(SESSION_PREFIX))
        for room in rooms
        if room and room.startswith(SESSION_PREFIX)
    }


def build_post_room(post_id: UUID) -> str:
    return f"{POST_PREFIX}{post_id}"


def encode_cell(position: Position) -> str:
    """Return the geohash of the cell that contains `position`."""
    return pygeohash.encode(position.lat, position.lng, GEOHASH_PRECISION)


def build_area_room(position: Position) -> str:
    return f"{AREA_PREFIX}{encode_cell(position)}"


def build_nearby_rooms(center: Position) -> list[str]:
    """Return the room of every cell within NEARBY_RADIUS_KM of `center`."""
    if abs(center.lat) > MAX_LATITUDE_DEGREES:
        return []
    cells = pygeohash.geohashes_in_radius(
        center.lat, center.lng, NEARBY_RADIUS_KM * 1000, GEOHASH_PRECISION
    )
    return [f"{AREA_PREFIX}{cell}" for cell in cells]
