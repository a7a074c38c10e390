"""The captures come from the same backend in Argentina."""

import json

import pytest

from core.geo import Position
from movies.parser import parse_cinemas, parse_movies, parse_showtimes
from movies.tests.factories import build_body


@pytest.fixture
def read_capture(samples_directory):
    return lambda name: (samples_directory / "movies" / f"cinemark_ar_bff_{name}.json").read_bytes()


def test_real_cinemas_parse(read_capture):
    cinemas = parse_cinemas(read_capture("theaters_2026-07-27"))

    assert [cinema.id for cinema in cinemas] == ["103", "733"]
    assert cinemas[0].position == Position(-34.603, -58.4108)


def test_real_movies_parse(read_capture):
    movie = parse_movies(read_capture("movies_2026-07-27"))[0]

    assert (movie.id, movie.title, movie.runtime_minutes) == ("109144", "Toy Story 5", 102)
    assert movie.poster_url.endswith(".jpg")


def test_real_showtimes_parse(read_capture):
    entry = parse_showtimes(read_capture("showtimes_2026-07-27"))[0]

    assert entry.starts_at.isoformat() == "2026-07-27T11:30:00-04:00"
    assert (entry.movie_id, entry.format, entry.language) == ("110137", "2D", "Subtitulada")


def test_real_dbox_duplicate_and_midnight_screening_parse(read_capture):
    entries = parse_showtimes(read_capture("showtimes_2026-11-18_edge_cases"))

    times = [f"{entry.starts_at:%m-%d %H:%M}" for entry in entries]
    assert times == ["11-16 13:40", "12-16 00:00", "11-16 13:40"]


def test_real_programme_of_ten_days_parses(read_capture):
    capture = json.loads(read_capture("abasto_2026-11-23"))

    assert len(parse_showtimes(build_body(*capture["showtimes"]))) == 154
    assert len(parse_movies(build_body(*capture["movies"]))) == 15
