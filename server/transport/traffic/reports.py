from dataclasses import dataclass
from datetime import date

from core.geo import Position
from sources.errors import ParseError
from sources.parsing import validate_year
from transport.traffic.models import TrafficCategory


@dataclass(frozen=True, kw_only=True)
class TrafficReport:
    """What every traffic parser returns. No provider gives a reliable time of day."""

    external_id: str
    category: TrafficCategory
    place: str
    text: str
    published_on: date | None
    url: str = ""
    position: Position | None = None

    def __post_init__(self) -> None:
        if not self.external_id or not self.text:
            raise ParseError("external_id and text must not be empty")
        if self.published_on:
            validate_year(self.published_on)
