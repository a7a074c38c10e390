from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import datetime, time, timedelta

from django.db.models import Count, QuerySet
from django.utils import timezone

from communes.catalog import Commune, get_commune
from core.geo import compute_distance_km
from movies.models import Cinema, Movie, Showtime

SANTIAGO_CODE = "13101"
# Presales reach weeks further.
DAY_COUNT = 7


@dataclass(frozen=True, kw_only=True)
class CinemaCity:
    commune: Commune
    # Zero for the city that holds the commune of the query.
    distance_km: float
    cinema_count: int


@dataclass(frozen=True, kw_only=True)
class Listing:
    """The upcoming showtimes of one version of a film at one cinema."""

    movie: Movie
    cinema: Cinema
    format: str
    language: str
    showtimes: list[datetime]

    @property
    def id(self) -> str:
        return f"{self.cinema.id}:{self.movie.id}:{self.format}:{self.language}"

    @property
    def city(self) -> Commune:
        return _get_cinema_city(self.cinema)


def get_cities(commune: Commune) -> list[CinemaCity]:
    """Return the cities that have a cinema, nearest to `commune` first."""
    cinema_counts = Counter(_get_cinema_city(cinema) for cinema in Cinema.objects.all())
    cities = [
        CinemaCity(
            commune=city,
            distance_km=(
                0
                if city == _get_city(commune)
                else round(compute_distance_km(commune.position, city.position), 1)
            ),
            cinema_count=cinema_count,
        )
        for city, cinema_count in cinema_counts.items()
    ]
    return sorted(cities, key=lambda city: city.distance_km)


def get_cinemas(commune: Commune) -> list[Cinema]:
    """Return the cinemas of the city that holds `commune`, nearest first."""
    city = _get_city(commune)
    cinemas = [item for item in Cinema.objects.order_by("name") if _get_cinema_city(item) == city]
    return sorted(
        cinemas,
        key=lambda cinema: compute_distance_km(
            commune.position, get_commune(cinema.commune_code).position
        ),
    )


def get_listings(commune: Commune) -> list[Listing]:
    """Return the listings of the city that holds `commune`, nearest cinema first."""
    cinemas = get_cinemas(commune)
    times_by_version = defaultdict(list)
    rows = _filter_upcoming_showtimes(cinemas).order_by("starts_at", "movie_id")
    for row in rows.values_list("starts_at", "cinema_id", "movie_id", "format", "language"):
        times_by_version[row[1:]].append(row[0])

    movies = Movie.objects.in_bulk()
    return [
        Listing(
            movie=movies[movie_id],
            cinema=cinema,
            format=screen_format,
            language=language,
            # Two rooms can start the same version at the same time.
            showtimes=list(dict.fromkeys(times)),
        )
        for cinema in cinemas
        for (cinema_id, movie_id, screen_format, language), times in times_by_version.items()
        if cinema_id == cinema.id and movie_id in movies
    ]


def get_top_movies(commune: Commune, *, limit: int) -> list[Movie]:
    """Return the films with the most upcoming screenings in the city that holds `commune`."""
    movies = Movie.objects.filter(showtimes__in=_filter_upcoming_showtimes(get_cinemas(commune)))
    ranked_movies = movies.annotate(showtime_count=Count("showtimes"))
    return list(ranked_movies.order_by("-showtime_count", "title")[:limit])


def find_oldest_fetch_time(cinemas: list[Cinema]) -> datetime | None:
    """Return the oldest `fetched_at` of `cinemas`, ignoring those that have nothing to list."""
    listed_ids = set(
        _filter_upcoming_showtimes(cinemas).values_list("cinema_id", flat=True).distinct()
    )
    listed_cinemas = [cinema for cinema in cinemas if cinema.id in listed_ids] or cinemas
    return min((cinema.fetched_at for cinema in listed_cinemas if cinema.fetched_at), default=None)


def _filter_upcoming_showtimes(cinemas: list[Cinema]) -> QuerySet[Showtime]:
    end_date = timezone.localdate() + timedelta(days=DAY_COUNT)
    end = timezone.make_aware(datetime.combine(end_date, time.min))
    return Showtime.objects.filter(
        cinema__in=cinemas, starts_at__gte=timezone.now(), starts_at__lt=end
    )


def _get_city(commune: Commune) -> Commune:
    """Greater Santiago is one city. Every other commune is its own."""
    return get_commune(SANTIAGO_CODE) if commune.is_greater_santiago else commune


def _get_cinema_city(cinema: Cinema) -> Commune:
    return _get_city(get_commune(cinema.commune_code))
