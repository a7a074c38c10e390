import codecs
from datetime import date

import pytest

from pharmacies.parser import parse_shifts
from pharmacies.tests.factories import build_body, build_row
from sources.errors import ParseError

TODAY = date(2026, 7, 14)


def parse_row(**values):
    [entry] = parse_shifts(build_body(build_row(**values)), today=TODAY)
    return entry


@pytest.mark.parametrize(
    ("closes", "expected"),
    [
        ("21:00:00", "2026-07-14T21:00:00-04:00"),
        ("08:59:00", "2026-07-15T08:59:00-04:00"),
        ("01:00:00", "2026-07-15T01:00:00-04:00"),
        ("00:00:00", "2026-07-15T00:00:00-04:00"),
    ],
)
def test_closing_time_before_the_opening_time_is_on_the_next_day(closes, expected):
    assert parse_row(opens="09:00:00", closes=closes).closes_at.isoformat() == expected


def test_hours_are_in_the_time_zone_of_the_commune():
    entry = parse_row(comuna_nombre="PUNTA ARENAS")

    assert entry.opens_at.isoformat() == "2026-07-14T09:00:00-03:00"


def test_overnight_shift_follows_a_daylight_saving_change():
    entry = parse_row(fecha="2026-04-04", opens="09:00:00", closes="08:59:00")

    assert (f"{entry.opens_at:%z}", f"{entry.closes_at:%z}") == ("-0300", "-0400")


@pytest.mark.parametrize(
    ("start_date", "closes", "expected"),
    [
        ("2026-07-01", "23:59:00", "permanent"),
        ("2026-03-10", "23:59:00", "permanent"),
        ("2026-07-14", "23:59:00", "shift"),
        ("2026-07-14", "00:00:00", "unconfirmed"),
    ],
)
def test_schedule_of_a_row_that_opens_at_midnight(start_date, closes, expected):
    assert parse_row(fecha=start_date, opens="00:00:00", closes=closes).schedule == expected


@pytest.mark.parametrize(
    ("lat", "lng"),
    [
        ("", ""),
        ("- 33.45", "- 70.59"),
        ("-33.45", "-70.59,17"),
        ("-33.45, -70.59", ""),
        ("-33.45°", "-70.59°"),
        ("-33.45", "-70590000"),
        ("33.45", "70.59"),
        ("Itinerante", "Itinerante"),
        ("-41.47", "-72.94"),
    ],
)
def test_row_with_unusable_coordinates_stays_without_them(lat, lng):
    entry = parse_row(local_lat=lat, local_lng=lng)

    assert (entry.lat, entry.lng) == (None, None)


def test_point_in_another_commune_is_unusable():
    assert parse_row(comuna_nombre="PAINE", local_lat="-33.44", local_lng="-70.65").lat is None


def test_point_in_a_distant_village_of_the_commune_is_usable():
    entry = parse_row(comuna_nombre="DIEGO DE ALMAGRO", local_lat="-26.25", local_lng="-69.62")

    assert entry.lat == -26.25


def test_easter_island_coordinates_are_usable():
    entry = parse_row(comuna_nombre="ISLA DE PASCUA", local_lat="-27.15", local_lng="\xa0-109.43")

    assert entry.lng == -109.43


@pytest.mark.parametrize(
    ("name", "expected_code"),
    [("AYSEN", "11201"), ("LLAY LLAY", "05703"), ("PUERTO NATALES", "12401"), ("ZONA 3", "13120")],
)
def test_commune_comes_from_its_spelling_or_else_the_coordinates(name, expected_code):
    assert parse_row(comuna_nombre=name).commune_code == expected_code


def test_name_loses_the_emergency_prefix():
    assert parse_row(local_nombre="URGENCIA - FARMACIA  DEL SOL ").name == "Farmacia del Sol"


def test_accent_typed_as_an_apostrophe_is_replaced():
    assert parse_row(local_direccion="O`HIGGINS 10").address == "O'Higgins 10"


def test_repeated_pharmacy_gives_one_entry_per_date():
    body = build_body(build_row(), build_row(), build_row(fecha="2026-07-13"))

    assert len(parse_shifts(body, today=TODAY)) == 2


def test_body_can_start_with_a_bom():
    assert len(parse_shifts(codecs.BOM_UTF8 + build_body(build_row()), today=TODAY)) == 1


@pytest.mark.parametrize(
    "row",
    [
        None,
        {},
        build_row(fecha="14-07-26"),
        build_row(fecha="2062-07-14"),
        build_row(opens="25:00:00"),
        build_row(local_id="9" * 40),
        build_row(local_nombre=" "),
        build_row(local_direccion="\ud800"),
        build_row(comuna_nombre="ZONA 3", local_lat=""),
    ],
)
def test_garbled_row_does_not_drop_the_rest(row):
    entries = parse_shifts(build_body(row, build_row(local_id="7")), today=TODAY)

    assert [entry.pharmacy_id for entry in entries] == ["7"]


@pytest.mark.parametrize("body", [b"", b"[]", b"<html></html>", b'[{"fecha": "20', b"{}"])
def test_unusable_body_is_a_failure(body):
    with pytest.raises(ParseError):
        parse_shifts(body, today=TODAY)
