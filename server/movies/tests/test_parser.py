import pytest

from movies.parser import parse_cinemas, parse_movies, parse_showtimes
from movies.tests.factories import build_body, build_cinema_row, build_movie_row, build_showtime_row
from sources.errors import ParseError


def test_timestamp_is_local_despite_its_z():
    body = build_body(build_showtime_row(sessionDateTime="2026-08-25T12:00:00.000Z"))

    assert parse_showtimes(body)[0].starts_at.isoformat() == "2026-08-25T12:00:00-04:00"


def test_screening_after_midnight_keeps_its_true_date():
    row = build_showtime_row(
        sessionDateTime="2026-07-15T00:20:00.000Z", sessionDisplayDate="2026-07-14"
    )

    assert parse_showtimes(build_body(row))[0].starts_at.day == 15


def test_dbox_rows_are_one_screening():
    body = build_body(*(build_showtime_row(sessionFormat=name) for name in ["2D", "DBOX 2D"]))

    assert [entry.format for entry in parse_showtimes(body)] == ["2D"]


def test_language_comes_from_its_name():
    body = build_body(build_showtime_row(language={"name": "DOBLADA", "shortName": "XYZ"}))

    assert parse_showtimes(body)[0].language == "Doblada"


def test_title_is_not_upper_case():
    [movie] = parse_movies(build_body(build_movie_row(title="VERANO EN PICHILEMU II")))

    assert movie.title == "Verano en Pichilemu II"


def test_pending_rating_is_blank():
    assert parse_movies(build_body(build_movie_row(rating="TBC")))[0].rating == ""


@pytest.mark.parametrize("url", [None, "", "http://cdn.cinemark.test/1.jpg", "file:///1.jpg"])
def test_film_stays_without_an_unusable_poster(url):
    assert parse_movies(build_body(build_movie_row(posterUrl=url)))[0].poster_url == ""


@pytest.mark.parametrize("minutes", [None, 0, 99_999])
def test_film_stays_without_an_implausible_runtime(minutes):
    assert parse_movies(build_body(build_movie_row(runTime=minutes)))[0].runtime_minutes is None


def test_cinema_stays_without_coordinates():
    assert parse_cinemas(build_body(build_cinema_row(latitude="")))[0].position is None


@pytest.mark.parametrize(
    "fields",
    [
        {"sessionDateTime": "mañana"},
        {"corporateId": None},
        {"movieName": "a" * 301},
        {"movieName": "\ud800"},
    ],
)
def test_garbled_row_leaves_the_others(fields):
    body = build_body(build_showtime_row(**fields), build_showtime_row(sessionId="valid"))

    assert [entry.session_id for entry in parse_showtimes(body)] == ["valid"]


@pytest.mark.parametrize("parse_body", [parse_cinemas, parse_movies, parse_showtimes])
@pytest.mark.parametrize("body", [b"", b"<html></html>", b'{"data": [{"i', b'{"data": []}', b"{}"])
def test_unusable_body_is_a_failure(parse_body, body):
    with pytest.raises(ParseError):
        parse_body(body)


def test_article_inside_a_title_is_in_lower_case():
    [movie] = parse_movies(build_body(build_movie_row(title="PUDÚ: LA CASA DE LOS VIENTOS")))

    assert movie.title == "Pudú: La Casa de los Vientos"
