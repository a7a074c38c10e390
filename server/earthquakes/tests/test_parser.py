from datetime import UTC, datetime

import pytest

from earthquakes.parser import parse_csn_page, parse_usgs_query
from earthquakes.tests.factories import (
    build_csn_page,
    build_csn_row,
    build_usgs_body,
    build_usgs_feature,
)
from sources.errors import ParseError


def parse_csn_row(**values):
    [solution] = parse_csn_page(build_csn_page(build_csn_row(**values)))
    return solution


def test_csn_time_comes_from_the_utc_cell():
    solution = parse_csn_row(time="2026-07-14 02:10:05")

    assert solution.time == datetime(2026, 7, 14, 2, 10, 5, tzinfo=UTC)


def test_csn_id_comes_from_the_report_link():
    assert parse_csn_row(event_id=4321).ids == ("csn-4321",)


def test_csn_page_is_decoded_as_utf_8():
    assert parse_csn_row(place="9 km al N de Ollagüe").place == "9 km al N de Ollagüe"


@pytest.mark.parametrize("magnitude_type", ["Ml", "Mlv", "Mww", "Mb", "M", ""])
def test_any_magnitude_type_is_accepted(magnitude_type):
    solution = parse_csn_row(magnitude=f"5.4 {magnitude_type}")

    assert (solution.magnitude, solution.magnitude_type) == (5.4, magnitude_type)


@pytest.mark.parametrize(("row_class", "expected"), [("percibido", True), ("", False)])
def test_row_class_marks_a_felt_event(row_class, expected):
    assert parse_csn_row(row_class=row_class).is_felt is expected


def test_distant_event_is_kept():
    assert parse_csn_row(lat="-65.6", lng="-58.2", depth="572 km").lat == -65.6


@pytest.mark.parametrize(
    "defect",
    [
        {"magnitude": "54 Ml"},
        {"magnitude": "NaN Ml"},
        {"magnitude": ""},
        {"depth": "-- km"},
        {"lat": "-302.5"},
        {"time": "ayer"},
        {"time": "0001-01-01 00:00:00"},
        {"event_id": "9" * 60},
    ],
)
def test_invalid_csn_row_is_skipped(defect):
    page = build_csn_page(build_csn_row(**defect), build_csn_row(7))

    assert [solution.ids for solution in parse_csn_page(page)] == [("csn-7",)]


@pytest.mark.parametrize(
    "body",
    [b"", b"<html><h1>Error</h1></html>", b"\xff\xfe", build_csn_page(build_csn_row())[:-22]],
    ids=["empty", "without table", "not UTF-8", "truncated"],
)
def test_unusable_csn_page_is_a_failure_even_for_the_current_day(body):
    with pytest.raises(ParseError):
        parse_csn_page(body, allow_empty=True)


def test_table_without_rows_is_a_failure_for_a_past_day():
    with pytest.raises(ParseError):
        parse_csn_page(build_csn_page())


def test_usgs_coordinates_start_with_the_longitude():
    [solution] = parse_usgs_query(build_usgs_body(build_usgs_feature()))

    assert (solution.lat, solution.lng, solution.depth_km) == (-30.3, -71.9, 35.3)


def test_usgs_preferred_id_precedes_its_aliases():
    [solution] = parse_usgs_query(build_usgs_body(build_usgs_feature("us2", ids=",at1,us2,")))

    assert solution.ids == ("usgs-us2", "usgs-at1")


@pytest.mark.parametrize("place", [None, "\ud800"], ids=["null", "lone surrogate"])
def test_usgs_event_without_a_usable_place_is_kept(place):
    [solution] = parse_usgs_query(build_usgs_body(build_usgs_feature(place=place)))

    assert solution.place == ""


@pytest.mark.parametrize(
    "defect",
    [{"mag": None}, {"time": 1e30}, {"url": "javascript:1"}, {"ids": ",a/b,"}],
)
def test_invalid_usgs_feature_is_skipped(defect):
    body = build_usgs_body(build_usgs_feature(**defect), build_usgs_feature("us7"))

    assert [solution.ids for solution in parse_usgs_query(body)] == [("usgs-us7",)]


@pytest.mark.parametrize("body", [b"", b"<html></html>", b'{"features": [{"i', b'{"features": []}'])
def test_unusable_usgs_body_is_a_failure(body):
    with pytest.raises(ParseError):
        parse_usgs_query(body)
