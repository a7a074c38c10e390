from typing import Any

from core.geo import Position
from sources.errors import ParseError
from sources.parsing import parse_number


def parse_position(lat: Any, lng: Any) -> Position | None:
    """Accept spaces and a decimal comma. Return None unless the point is in Chile's extent."""
    try:
        return Position(
            parse_number(str(lat).replace(",", "."), name="lat", minimum=-57, maximum=-17),
            parse_number(str(lng).replace(",", "."), name="lng", minimum=-110, maximum=-66),
        )
    except ParseError:
        return None
