import logging
from dataclasses import dataclass

from django.utils import timezone

from communes.catalog import Commune, find_commune_at, find_commune_by_name
from movies.models import Cinema, Movie, Showtime
from movies.parser import CinemaEntry, MovieEntry, ShowtimeEntry
from sources.errors import ParseError

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True)
class Programme:
    cinemas: list[CinemaEntry]
    movies: list[MovieEntry]
    # By cinema id. A cinema whose request failed is absent.
    showtimes: dict[str, list[ShowtimeEntry]]

    def __len__(self) -> int:
        return sum(len(entries) for entries in self.showtimes.values())


def store_programme(programme: Programme) -> None:
    """Replace the showtimes of each cinema that responded, and keep those of the others."""
    cinema_ids = _store_cinemas(programme.cinemas) & programme.showtimes.keys()
    if not cinema_ids:
        raise ParseError("no cinema with showtimes is in a known commune")
    entries = [(key, entry) for key in cinema_ids for entry in programme.showtimes[key]]
    _store_movies(programme.movies, [entry for _cinema_id, entry in entries])

    Showtime.objects.filter(cinema_id__in=cinema_ids).delete()
    Showtime.objects.bulk_create(
        Showtime(
            cinema_id=cinema_id,
            movie_id=entry.movie_id,
            starts_at=entry.starts_at,
            format=entry.format,
            language=entry.language,
        )
        for cinema_id, entry in entries
    )
    Cinema.objects.filter(id__in=cinema_ids).update(fetched_at=timezone.now())
    Movie.objects.filter(showtimes=None).delete()


def _store_cinemas(entries: list[CinemaEntry]) -> set[str]:
    cinemas = [
        Cinema(
            id=entry.id,
            name=entry.name,
            slug=entry.slug,
            address=entry.address,
            commune_code=commune.code,
        )
        for entry in entries
        if (commune := _locate_cinema(entry))
    ]
    Cinema.objects.bulk_create(
        cinemas,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["name", "slug", "address", "commune_code"],
    )
    cinema_ids = {cinema.id for cinema in cinemas}
    Cinema.objects.exclude(id__in=cinema_ids).delete()
    return cinema_ids


def _locate_cinema(entry: CinemaEntry) -> Commune | None:
    commune = find_commune_at(entry.position) if entry.position else None
    commune = commune or find_commune_by_name(entry.city_name)
    if commune is None:
        logger.warning("Skipped cinema %s: it is in no known commune", entry.id)
    return commune


def _store_movies(entries: list[MovieEntry], showtimes: list[ShowtimeEntry]) -> None:
    Movie.objects.bulk_create(
        [Movie(**vars(entry)) for entry in entries],
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["title", "rating", "runtime_minutes", "poster_url"],
    )
    # A film that the catalogue lacks takes the title of its screenings.
    titles = {showtime.movie_id: showtime.movie_title for showtime in showtimes}
    Movie.objects.bulk_create(
        [Movie(id=movie_id, title=title) for movie_id, title in titles.items()],
        ignore_conflicts=True,
    )
