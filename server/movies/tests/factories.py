import json
from datetime import timedelta

from django.utils import timezone

from movies.models import Cinema, Movie, Showtime


def build_body(*rows):
    return json.dumps({"data": rows}).encode()


def build_cinema_row(**overrides):
    return {
        "id": 1,
        "slug": "cinemark-portal-nunoa",
        "name": "Cinemark Portal Ñuñoa",
        "address": "Av. José Pedro Alessandri 1166",
        "city": "Santiago",
        "latitude": "-33.4650",
        "longitude": "-70.5975",
        **overrides,
    }


def build_movie_row(**overrides):
    return {
        "corporateId": "100",
        "title": "EL FARO DEL FIN DEL MUNDO",
        "runTime": 118,
        "rating": "TE+7",
        "posterUrl": "https://cdn.cinemark.test/100.jpg",
        **overrides,
    }


def build_showtime_row(**overrides):
    return {
        "corporateId": "100",
        "movieName": "EL FARO DEL FIN",
        "theaterId": "1",
        "sessionId": "500",
        "sessionFormat": "2D",
        "language": {"name": "SUBTITULADA", "shortName": "SUB"},
        "sessionDateTime": "2026-07-14T18:30:00.000Z",
        "sessionDisplayDate": "2026-07-14",
        **overrides,
    }


def create_showtime(title="El Faro", commune_code="13120", starts_at=None):
    cinema, _is_new = Cinema.objects.get_or_create(
        id=commune_code,
        defaults={
            "name": f"Cinemark {commune_code}",
            "slug": f"cinemark-{commune_code}",
            "commune_code": commune_code,
            "fetched_at": timezone.now(),
        },
    )
    movie, _is_new = Movie.objects.get_or_create(id=title, title=title)
    return Showtime.objects.create(
        cinema=cinema,
        movie=movie,
        starts_at=starts_at or timezone.now() + timedelta(hours=2),
        format="2D",
        language="Subtitulada",
    )
