import logging
import time
from datetime import timedelta

from django.conf import settings

from movies.parser import parse_cinemas, parse_movies, parse_showtimes
from movies.services import Programme, store_programme
from sources.errors import ProviderError
from sources.http import fetch_body
from sources.registry import Provider, register_source

logger = logging.getLogger(__name__)

REFRESH_INTERVAL = timedelta(hours=6)
SITE_URL = "https://www.cinemark.cl/"


def fetch_programme() -> Programme:
    cinemas = parse_cinemas(_fetch_resource("theaters"))
    movies = parse_movies(_fetch_resource("movies"))
    showtimes = {}
    for cinema in cinemas:
        time.sleep(settings.CINEMARK_REQUEST_DELAY_SECONDS)
        try:
            showtimes[cinema.id] = parse_showtimes(_fetch_resource("showtimes", theater=cinema.id))
        except ProviderError as error:
            logger.warning("Showtimes of cinema %s failed: %s", cinema.id, error)

    if not showtimes:
        raise ProviderError(f"showtimes failed for all {len(cinemas)} cinemas")
    return Programme(cinemas=cinemas, movies=movies, showtimes=showtimes)


def _fetch_resource(name: str, **query: str) -> bytes:
    return fetch_body(
        "cinemark",
        f"/api/cinema/{name}",
        query=query,
        headers={"country": "CL"},
        timeout_seconds=20,
        max_bytes=5_000_000,
    )


MOVIES_SOURCE = register_source(
    "movies",
    Provider(
        key="cinemark",
        name="Cinemark Chile",
        credit="Cinemark Chile",
        url=SITE_URL,
        interval=REFRESH_INTERVAL,
        fetch=fetch_programme,
        store=store_programme,
    ),
)
