"""The communes of Chile. They ship with the code, so a lookup needs no query."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from zoneinfo import ZoneInfo

from core.geo import Position, compute_distance_km
from core.text import fold_text

DATA_DIRECTORY = Path(__file__).parent / "data"
MAX_REFERENCE_DISTANCE_KM = 100
# Older phones and Open-Meteo may reject America/Coyhaique. Both zones are UTC-3 all year.
TIME_ZONE_SUBSTITUTES = {"America/Coyhaique": "America/Punta_Arenas"}


@dataclass(frozen=True)
class Commune:
    code: str
    name: str
    region_code: str
    region_name: str
    position: Position
    time_zone: ZoneInfo
    is_greater_santiago: bool
    population: int
    aliases: tuple[str, ...]


@cache
def get_communes() -> dict[str, Commune]:
    """Return every commune by code."""
    aliases = _read_table("aliases.csv")
    return {
        row["cut_code"]: Commune(
            code=row["cut_code"],
            name=row["name"],
            region_code=row["region_code"],
            region_name=row["region_name"],
            position=_read_position(row),
            time_zone=ZoneInfo(TIME_ZONE_SUBSTITUTES.get(row["time_zone"], row["time_zone"])),
            is_greater_santiago=row["is_greater_santiago"] == "true",
            population=int(row["population"]),
            aliases=tuple(item["alias"] for item in aliases if item["cut_code"] == row["cut_code"]),
        )
        for row in _read_table("communes.csv")
    }


def get_commune(code: str) -> Commune:
    return get_communes()[code]


def find_commune_by_name(name: str) -> Commune | None:
    """Match a name or alias, ignoring case, accents, spaces and punctuation."""
    return _get_name_index().get(_build_name_key(name))


def find_commune_at(position: Position) -> Commune | None:
    """Return the commune that contains `position`, or None outside Chile."""
    # One degree of latitude is 111 km, so other points exceed MAX_REFERENCE_DISTANCE_KM.
    candidates = [
        (compute_distance_km(position, point), code)
        for code, point in _get_reference_points()
        if abs(point.lat - position.lat) < 1
    ]
    if not candidates:
        return None
    distance_km, code = min(candidates)
    return get_commune(code) if distance_km <= MAX_REFERENCE_DISTANCE_KM else None


@cache
def _get_name_index() -> dict[str, Commune]:
    return {
        _build_name_key(name): commune
        for commune in get_communes().values()
        for name in (commune.name, *commune.aliases)
    }


@cache
def _get_reference_points() -> list[tuple[str, Position]]:
    return [(row["cut_code"], _read_position(row)) for row in _read_table("commune_points.csv")]


def _build_name_key(name: str) -> str:
    return "".join(filter(str.isalnum, fold_text(name)))


def _read_position(row: dict[str, str]) -> Position:
    return Position(float(row["lat"]), float(row["lng"]))


def _read_table(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as table:
        return list(csv.DictReader(table))
