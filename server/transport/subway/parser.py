"""Parses Metro's network status."""

import logging
import re
from dataclasses import dataclass
from typing import Any

from sources.errors import ParseError
from sources.parsing import (
    convert_parse_errors,
    parse_json,
    parse_plain_text,
    parse_rows,
    parse_text,
)
from transport.subway.models import LINE_NAMES, LineState, Station, StationState

logger = logging.getLogger(__name__)

LINE_STATES_BY_CODE = {
    "1": LineState.NORMAL,
    "2": LineState.PARTIAL,
    "3": LineState.CLOSED,
    "4": LineState.DELAYED,
}
STATION_STATES_BY_CODE = {
    "1": StationState.OPEN,
    "2": StationState.CLOSED,
    "3": StationState.CLOSED,
    "4": StationState.ENTRANCES_CLOSED,
    "5": StationState.INTERCHANGE_CLOSED,
}
INTERCHANGE_SUFFIX = re.compile(r" L\d+A?$", re.IGNORECASE)


@dataclass(frozen=True)
class ReportedLine:
    name: str
    state: LineState
    message: str
    stations: list[Station]


def parse_lines(body: bytes) -> list[ReportedLine]:
    """Return the seven lines. Raise ParseError when one is absent or none is recognised."""
    network = parse_json(body)
    with convert_parse_errors("network status"):
        rows = {name: network[name.lower()] for name in LINE_NAMES}

    lines = [_parse_line_or_unknown(name, row) for name, row in rows.items()]
    if not any(line.stations for line in lines):
        raise ParseError("no line has a valid station")
    return lines


def _parse_line_or_unknown(name: str, row: Any) -> ReportedLine:
    try:
        with convert_parse_errors("line"):
            return _parse_line(name, row)
    except ParseError as error:
        logger.warning("Line %s is unreadable: %s", name, error)
        return ReportedLine(name, LineState.UNKNOWN, message="", stations=[])


def _parse_line(name: str, row: Any) -> ReportedLine:
    stations = parse_rows(row["estaciones"], _parse_station)
    state = LINE_STATES_BY_CODE.get(str(row["estado"]), LineState.UNKNOWN)
    return ReportedLine(
        name=name,
        state=_derive_state_from_stations(stations) if state == LineState.NORMAL else state,
        message=parse_plain_text(parse_text(row.get("mensaje"))),
        stations=stations,
    )


def _derive_state_from_stations(stations: list[Station]) -> LineState:
    """Metro can call a line available while some of its stations are closed."""
    states = {station.state for station in stations}
    if states & {StationState.CLOSED, StationState.INTERCHANGE_CLOSED}:
        return LineState.PARTIAL
    return LineState.UNKNOWN if StationState.UNKNOWN in states else LineState.NORMAL


def _parse_station(row: Any) -> Station:
    return Station(
        name=INTERCHANGE_SUFFIX.sub("", parse_text(row["nombre"])),
        state=STATION_STATES_BY_CODE.get(str(row.get("estado")), StationState.UNKNOWN),
    )
