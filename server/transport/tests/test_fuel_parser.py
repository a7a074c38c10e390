import pytest
from django.utils import timezone

from sources.errors import ParseError
from transport.fuel.parser import parse_stations
from transport.tests.factories import build_price, build_station, parse_station_rows


def parse_prices(*price_rows):
    """Parse `price_rows` beside a valid diesel price, and return what remains of them."""
    [station] = parse_station_rows(build_station(combustibles=[build_price("DI"), *price_rows]))
    return station.prices[1:]


def test_dot_in_a_price_is_a_decimal_point():
    [price] = parse_prices(build_price(precio="1550.000"))

    assert price.price == 1550


@pytest.mark.parametrize("text", ["0.100", "1.000", "153.100", "14733.000", "NaN", "", None])
def test_mistyped_or_missing_price_is_skipped(text):
    assert parse_prices(build_price(precio=text)) == []


@pytest.mark.parametrize("code", ["GLP", "GNC"])
def test_fuel_sold_by_cubic_metre_is_skipped(code):
    assert parse_prices(build_price(code, 700, unidad_cobro="$/m3")) == []


def test_fuel_that_is_not_supplied_is_skipped():
    assert parse_prices(build_price(suministra=0)) == []


def test_self_service_comes_from_the_code_and_not_the_label():
    [price] = parse_prices(build_price("AKE", tipo_atencion_nombre="Asistido"))

    assert (price.fuel_type, price.is_self_service) == ("kerosene", True)


@pytest.mark.parametrize(
    ("reported_at", "expected_count"),
    [
        ("2026-06-14 09:30:00", 1),
        ("2026-06-14 09:29:59", 0),
        ("9999-12-31 23:59:59", 0),
        (None, 0),
        ("ayer", 0),
    ],
)
def test_price_counts_for_30_days_of_chile_time(reported_at, expected_count):
    assert len(parse_prices(build_price(precio_fecha=reported_at))) == expected_count


@pytest.mark.parametrize(
    "overrides",
    [
        {"en_mantenimiento_bandera": 1},
        {"combustibles": []},
        {"combustibles": None},
        {"id": None},
        {"id": 2**40},
        {"direccion": ["AV. GRECIA"]},
    ],
)
def test_unusable_station_leaves_the_others(overrides):
    stations = parse_station_rows(build_station(**overrides), build_station(id=7))

    assert [station.id for station in stations] == [7]


def test_station_in_an_unknown_commune_leaves_the_others():
    stations = parse_station_rows({**build_station(), "comuna": "Mendoza"}, build_station(id=7))

    assert [station.id for station in stations] == [7]


def test_repeated_station_counts_once():
    assert len(parse_station_rows(build_station(id=7), build_station(id=7))) == 1


@pytest.mark.parametrize(
    ("name", "expected_code"),
    [
        ("Santiago Centro", "13101"),
        ("Coihaique", "11101"),
        ("Calera", "05502"),
        ("Llaillay", "05703"),
        ("Natales", "12401"),
        ("Tiltil", "13303"),
        ("O’Higgins", "11302"),
    ],
)
def test_provider_spelling_resolves_to_its_commune(name, expected_code):
    [station] = parse_station_rows(build_station(name))

    assert station.commune.code == expected_code


def test_coordinates_may_hold_whitespace_and_a_decimal_comma():
    [station] = parse_station_rows(build_station(latitud="-33,45\r\n", longitud=" -70,6"))

    assert station.position == (-33.45, -70.6)


@pytest.mark.parametrize("lat", ["", None, "0", "33.45"])
def test_station_with_unusable_coordinates_stays_without_a_position(lat):
    [station] = parse_station_rows(build_station(latitud=lat))

    assert station.position is None


def test_address_is_safe_to_store_and_has_no_placeholder_number():
    [station] = parse_station_rows(build_station(direccion=" AVDA.\0 ESPAÑA\ud800 0"))

    assert station.address == "Avda. España"


def test_response_with_only_old_prices_is_a_failure():
    old_price = build_price(precio_fecha="2025-01-01 00:00:00")

    with pytest.raises(ParseError):
        parse_station_rows(build_station(combustibles=[old_price]))


@pytest.mark.parametrize("body", [b"", b"<html></html>", b'{"data": [{"id', b'{"data": []}', b"[]"])
def test_unusable_body_is_a_failure(body):
    with pytest.raises(ParseError):
        parse_stations(body, now=timezone.now())
