"""Parses MINSAL's list of on-duty pharmacies."""

import re
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from communes.catalog import Commune, find_commune_at, find_commune_by_name
from core.geo import Position, compute_distance_km
from core.text import format_title_case
from pharmacies.models import Schedule
from pharmacies.phones import parse_phone
from sources.errors import ParseError
from sources.parsing import parse_json, parse_position, parse_rows, parse_text

ID_PATTERN = re.compile(r"[0-9]{1,12}")
NAME_PREFIX_PATTERN = re.compile(r"^\s*URGENCIA\s*-", re.IGNORECASE)
MAX_TEXT_LENGTH = 160
ALL_DAY_HOURS = (time(0, 0), time(23, 59))
UNCONFIRMED_HOURS = (time(0, 0), time(0, 0))
HALF_YEAR_STARTS = {(1, 1), (7, 1)}
MAX_DAYS_AHEAD = 7
# Boundaries are approximate, so a point this near its commune's town is always accepted.
TOWN_RADIUS_KM = 15


@dataclass(frozen=True, kw_only=True)
class ShiftEntry:
    pharmacy_id: str
    date: date
    name: str
    address: str
    commune_code: str
    lat: float | None
    lng: float | None
    phone: str
    schedule: Schedule
    opens_at: datetime | None
    closes_at: datetime | None


def parse_shifts(body: bytes, *, today: date) -> list[ShiftEntry]:
    """Return one entry per pharmacy and date."""
    entries = parse_rows(parse_json(body), lambda row: _parse_entry(row, today))
    return list({(entry.pharmacy_id, entry.date): entry for entry in entries}.values())


def _parse_entry(row: Any, today: date) -> ShiftEntry:
    pharmacy_id = str(row["local_id"]).strip()
    if not ID_PATTERN.fullmatch(pharmacy_id):
        raise ParseError(f"local_id={pharmacy_id!r:.40} is not a number")

    start_date = date.fromisoformat(row["fecha"])
    if (start_date - today).days > MAX_DAYS_AHEAD:
        raise ParseError(f"fecha={start_date} is over {MAX_DAYS_AHEAD} days ahead")

    commune, position = _parse_location(row)
    hours = (
        time.fromisoformat(row["funcionamiento_hora_apertura"]),
        time.fromisoformat(row["funcionamiento_hora_cierre"]),
    )
    schedule = _classify_schedule(hours, start_date, today)
    opens_at, closes_at = (
        (None, None)
        if schedule == Schedule.PERMANENT
        else _compute_period(hours, start_date, commune.time_zone)
    )
    return ShiftEntry(
        pharmacy_id=pharmacy_id,
        date=start_date,
        name=_parse_name(NAME_PREFIX_PATTERN.sub("", row["local_nombre"])),
        address=_parse_name(row["local_direccion"]),
        commune_code=commune.code,
        lat=position.lat if position else None,
        lng=position.lng if position else None,
        phone=parse_phone(str(row.get("local_telefono"))),
        schedule=schedule,
        opens_at=opens_at,
        closes_at=closes_at,
    )


def _parse_location(row: Any) -> tuple[Commune, Position | None]:
    position = parse_position(row.get("local_lat"), row.get("local_lng"))
    commune = find_commune_by_name(row["comuna_nombre"])
    if commune is None and position:
        commune = find_commune_at(position)
    if commune is None:
        raise ParseError(f"comuna_nombre={row['comuna_nombre']!r:.40} is unknown")

    if position and _is_in_commune(position, commune):
        return commune, Position(round(position.lat, 5), round(position.lng, 5))
    return commune, None


def _is_in_commune(position: Position, commune: Commune) -> bool:
    """A valid-looking point can belong to a street of the same name in another commune."""
    is_in_town = compute_distance_km(position, commune.position) <= TOWN_RADIUS_KM
    return is_in_town or find_commune_at(position) == commune


def _classify_schedule(hours: tuple[time, time], start_date: date, today: date) -> Schedule:
    if hours == UNCONFIRMED_HOURS:
        return Schedule.UNCONFIRMED
    # A permanent pharmacy carries an old date. With a current one, the same hours are a single day.
    is_half_year_start = (start_date.month, start_date.day) in HALF_YEAR_STARTS
    has_old_date = is_half_year_start or (today - start_date).days > 1
    return Schedule.PERMANENT if hours == ALL_DAY_HOURS and has_old_date else Schedule.SHIFT


def _compute_period(
    hours: tuple[time, time], start_date: date, time_zone: ZoneInfo
) -> tuple[datetime, datetime]:
    opens, closes = hours
    end_date = start_date + timedelta(days=1) if closes <= opens else start_date
    opens_at = datetime.combine(start_date, opens, time_zone)
    closes_at = datetime.combine(end_date, closes, time_zone)
    return opens_at, closes_at


def _parse_name(value: Any) -> str:
    text = parse_text(value, max_length=MAX_TEXT_LENGTH)
    if not text:
        raise ParseError("local_nombre or local_direccion is empty")
    return format_title_case(re.sub("[`´]", "'", text))
