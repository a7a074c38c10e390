"""The bodies with an incident are synthetic: no real one in JSON was available."""

import json

import pytest

from sources.errors import ParseError
from transport.subway.parser import parse_lines
from transport.tests.factories import build_subway_body, encode_json


def parse_line_1(**overrides):
    return parse_lines(build_subway_body(l1=overrides))[0]


@pytest.mark.parametrize(
    ("code", "expected"),
    [("1", "normal"), (1, "normal"), ("2", "partial"), ("3", "closed"), ("4", "delayed")],
)
def test_line_code_maps_to_its_state(code, expected):
    assert parse_line_1(estado=code).state == expected


@pytest.mark.parametrize("code", ["0", "5", "", None, True])
def test_unknown_line_code_is_never_normal(code):
    assert parse_line_1(estado=code).state == "unknown"


@pytest.mark.parametrize(
    ("code", "expected_station_state", "expected_line_state"),
    [
        ("2", "closed", "partial"),
        ("3", "closed", "partial"),
        ("4", "entrances_closed", "normal"),
        ("5", "interchange_closed", "partial"),
        ("8", "unknown", "unknown"),
    ],
)
def test_stations_are_checked_when_the_line_says_available(
    code, expected_station_state, expected_line_state
):
    line = parse_line_1(estado="1", estaciones=[{"nombre": "Neptuno", "estado": code}])

    assert (line.stations[0].state, line.state) == (expected_station_state, expected_line_state)


def test_interchange_suffix_is_removed():
    line = parse_line_1(estaciones=[{"nombre": "La Cisterna L4A", "estado": "1"}])

    assert line.stations[0].name == "La Cisterna"


def test_message_is_plain_text():
    assert parse_line_1(mensaje="<b>Sólo</b> hasta\nManquehue").message == "Sólo hasta Manquehue"


def test_garbled_line_is_unknown_and_leaves_the_others():
    lines = parse_lines(build_subway_body(l1={"estaciones": "error"}))

    assert [line.state for line in lines] == ["unknown", *["normal"] * 6]


def test_extra_line_is_tolerated():
    assert len(parse_lines(build_subway_body(l7={"estado": "1"}))) == 7


def test_response_without_one_line_is_a_failure():
    network = json.loads(build_subway_body())
    del network["l4a"]

    with pytest.raises(ParseError):
        parse_lines(encode_json(network))


def test_response_with_every_line_garbled_is_a_failure():
    with pytest.raises(ParseError):
        parse_lines(encode_json(dict.fromkeys(json.loads(build_subway_body()))))


@pytest.mark.parametrize("body", [b"", b"<h1>Acceso restringido</h1>", b'{"l1": {"es', b"[]"])
def test_unusable_body_is_a_failure(body):
    with pytest.raises(ParseError):
        parse_lines(body)
