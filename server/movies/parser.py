"""Parses the three responses of Cinemark's JSON backend."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from django.utils import timezone

from core.geo import Position
from core.text import collapse_whitespace, format_title_case
from movies.models import MAX_TEXT_LENGTH
from sources.errors import ParseError
from sources.parsing import (
    parse_https_url,
    parse_json,
    parse_number,
    parse_rows,
    parse_text,
    validate_year,
)

PENDING_RATING = "TBC"
# A kind of seat inside a room, not a format of the screening.
SEAT_TYPE = "DBOX"
# Inside a title an article is in lower case, unlike in a place name such as "La Florida".
ARTICLE_PATTERN = re.compile(r"(?<=\w )(?:El|La|Las|Los|Un|Una)(?= )")

Row = dict[str, Any]


@dataclass(frozen=True, kw_only=True)
class CinemaEntry:
    id: str
    name: str
    slug: str
    address: str
    city_name: str
    position: Position | None


@dataclass(frozen=True, kw_only=True)
class MovieEntry:
    id: str
    title: str
    rating: str
    runtime_minutes: int | None
    poster_url: str


@dataclass(frozen=True, kw_only=True)
class ShowtimeEntry:
    cinema_id: str
    session_id: str
    movie_id: str
    # Can be truncated.
    movie_title: str
    starts_at: datetime
    format: str
    language: str


def parse_cinemas(body: bytes) -> list[CinemaEntry]:
    cinemas = parse_rows(parse_json(body, "data"), _parse_cinema)
    return list({cinema.id: cinema for cinema in cinemas}.values())


def parse_movies(body: bytes) -> list[MovieEntry]:
    movies = parse_rows(parse_json(body, "data"), _parse_movie)
    return list({movie.id: movie for movie in movies}.values())


def parse_showtimes(body: bytes) -> list[ShowtimeEntry]:
    showtimes = parse_rows(parse_json(body, "data"), _parse_showtime)
    # A room with D-BOX seats has two rows for one screening.
    return list({(entry.cinema_id, entry.session_id): entry for entry in showtimes}.values())


def _parse_cinema(row: Row) -> CinemaEntry:
    return CinemaEntry(
        id=_read_required_text(row, "id"),
        name=_read_required_text(row, "name"),
        slug=_read_required_text(row, "slug"),
        address=_read_text(row, "address"),
        city_name=_read_text(row, "city"),
        position=_read_position(row),
    )


def _parse_movie(row: Row) -> MovieEntry:
    rating = _read_text(row, "rating")
    return MovieEntry(
        id=_read_required_text(row, "corporateId"),
        title=_read_title(row, "title"),
        rating="" if rating == PENDING_RATING else rating,
        runtime_minutes=_read_runtime(row),
        poster_url=_read_poster_url(row),
    )


def _parse_showtime(row: Row) -> ShowtimeEntry:
    # The timestamp ends in "Z" but is in local time.
    starts_at = datetime.strptime(row["sessionDateTime"][:16], "%Y-%m-%dT%H:%M").replace(
        tzinfo=timezone.get_default_timezone()
    )
    return ShowtimeEntry(
        cinema_id=_read_required_text(row, "theaterId"),
        session_id=_read_required_text(row, "sessionId"),
        movie_id=_read_required_text(row, "corporateId"),
        movie_title=_read_title(row, "movieName"),
        starts_at=validate_year(starts_at),
        format=collapse_whitespace(_read_text(row, "sessionFormat").replace(SEAT_TYPE, "")),
        language=_read_text(row.get("language") or {}, "name").capitalize(),
    )


def _read_text(row: Row, key: str) -> str:
    value = row.get(key)
    text = parse_text("" if value is None else str(value))
    # A truncated id or URL is useless.
    if len(text.encode()) > MAX_TEXT_LENGTH:
        raise ParseError(f"{key} exceeds {MAX_TEXT_LENGTH} bytes")
    return text


def _read_required_text(row: Row, key: str) -> str:
    if text := _read_text(row, key):
        return text
    raise ParseError(f"{key} is missing")


def _read_title(row: Row, key: str) -> str:
    title = format_title_case(_read_required_text(row, key))
    return ARTICLE_PATTERN.sub(lambda article: article[0].lower(), title)


def _read_position(row: Row) -> Position | None:
    with suppress(ParseError):
        return Position(
            parse_number(row.get("latitude"), name="latitude", minimum=-90, maximum=90),
            parse_number(row.get("longitude"), name="longitude", minimum=-180, maximum=180),
        )
    return None


def _read_runtime(row: Row) -> int | None:
    with suppress(ParseError):
        return round(parse_number(row.get("runTime"), name="runTime", minimum=1, maximum=900))
    return None


def _read_poster_url(row: Row) -> str:
    with suppress(ParseError):
        return parse_https_url(_read_text(row, "posterUrl"))
    return ""
