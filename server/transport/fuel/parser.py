"""Parses the station list of Bencina en Línea."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

from communes.catalog import Commune, find_commune_by_name
from core.geo import Position
from core.text import format_title_case
from sources.errors import ParseError
from sources.parsing import parse_json, parse_number, parse_position, parse_rows, parse_text
from transport.fuel.models import FuelType

FUEL_TYPES_BY_CODE = {
    "93": FuelType.GASOLINE_93,
    "95": FuelType.GASOLINE_95,
    "97": FuelType.GASOLINE_97,
    "DI": FuelType.DIESEL,
    "KE": FuelType.KEROSENE,
}
# The provider's `tipo_atencion_nombre` is inverted, so only the code tells the kind of service.
SELF_SERVICE_PREFIX = "A"
# The response holds only a brand id. These are the national chains.
BRAND_NAMES = {4: "Shell", 5: "Copec", 131: "Gulf", 151: "Aramco", 176: "Petroprix"}
MIN_PRICE_CLP = 500
MAX_PRICE_CLP = 3_000
# Stations report only when a price changes, so most current prices are over a week old.
MAX_PRICE_AGE = timedelta(days=30)
MAX_CLOCK_SKEW = timedelta(days=1)
MAX_STATION_ID = 2**31 - 1


@dataclass(frozen=True, slots=True)
class ReportedPrice:
    fuel_type: FuelType
    price: int
    is_self_service: bool
    reported_at: datetime


@dataclass(frozen=True, slots=True)
class ReportedStation:
    id: int
    commune: Commune
    brand: str
    address: str
    position: Position | None
    prices: list[ReportedPrice]


def parse_stations(body: bytes, *, now: datetime) -> list[ReportedStation]:
    """Return each station that sells a per-litre fuel at a current price, once."""
    stations = parse_rows(parse_json(body, "data"), lambda row: _parse_station(row, now))
    stations_by_id = {station.id: station for station in stations if station.prices}
    if not stations_by_id:
        raise ParseError(f"no current price among {len(stations)} stations")
    return list(stations_by_id.values())


def _parse_station(row: Any, now: datetime) -> ReportedStation:
    commune = find_commune_by_name(row["comuna"])
    if commune is None:
        raise ParseError(f"unknown comuna={row['comuna']!r:.40}")

    is_under_maintenance = str(row.get("en_mantenimiento_bandera")) == "1"
    prices = (
        []
        if is_under_maintenance
        else parse_rows(row["combustibles"], _parse_price, allow_empty=True)
    )
    return ReportedStation(
        id=int(parse_number(row["id"], name="id", minimum=0, maximum=MAX_STATION_ID)),
        commune=commune,
        brand=BRAND_NAMES.get(row.get("marca"), ""),
        # The provider writes a missing street number as 0.
        address=format_title_case(parse_text(row.get("direccion"))).removesuffix(" 0"),
        position=parse_position(row.get("latitud"), row.get("longitud")),
        prices=[price for price in prices if price and _is_current(price, now)],
    )


def _is_current(price: ReportedPrice, now: datetime) -> bool:
    return now - MAX_PRICE_AGE <= price.reported_at <= now + MAX_CLOCK_SKEW


def _parse_price(row: Any) -> ReportedPrice | None:
    """Return None for a fuel that is not on sale or is not priced per litre."""
    code = row["nombre_corto"]
    fuel_type = FUEL_TYPES_BY_CODE.get(code.removeprefix(SELF_SERVICE_PREFIX))
    if fuel_type is None or row["precio"] is None or row.get("suministra") == 0:
        return None

    price = parse_number(row["precio"], name="precio", minimum=MIN_PRICE_CLP, maximum=MAX_PRICE_CLP)
    reported_at = datetime.fromisoformat(row["precio_fecha"])
    return ReportedPrice(
        fuel_type=fuel_type,
        price=round(price),
        is_self_service=code.startswith(SELF_SERVICE_PREFIX),
        reported_at=reported_at.replace(tzinfo=timezone.get_default_timezone()),
    )
