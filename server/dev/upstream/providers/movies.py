"""Stand-in for Cinemark's JSON backend. Every film is fictional."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from typing import Any

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone
from django.utils.text import slugify

from communes.catalog import get_commune

DAY_COUNT = 5
FIRST_CINEMA_ID = 500
FIRST_MOVIE_ID = 110_000
# Name, address and commune code.
CINEMAS = [
    ("Alto Las Condes", "Av. Kennedy 9001", "13114"),
    ("Portal Ñuñoa", "Av. José Pedro Alessandri 1166", "13120"),
    ("Mallplaza Vespucio", "Av. Vicuña Mackenna 7110", "13110"),
    ("Mallplaza Oeste", "Av. Américo Vespucio 1501", "13102"),
    ("Mallplaza Tobalaba", "Av. Camilo Henríquez 3692", "13201"),
    ("Mallplaza Arica", "Av. Diego Portales 640", "15101"),
    ("Mallplaza Iquique", "Av. Héroes de la Concepción 2555", "01101"),
    ("Mallplaza La Serena", "Av. Alberto Solari 1400", "04101"),
    ("Mall Marina", "Av. Libertad 1348", "05109"),
    ("Espacio Urbano", "Av. Benidorm 961", "05109"),
    ("Open Rancagua", "Cuevas 405", "06101"),
    ("Mallplaza Mirador Bío Bío", "Av. Los Carrera 301", "08101"),
    ("Portal Osorno", "Plaza Yungay 645", "10301"),
]
# Title, minutes, rating, and the format, language and daily screening count of each version.
MOVIES = [
    ("EL FARO DEL FIN DEL MUNDO", 128, "TE+7", [("2D", "DOB", 3), ("2D XD", "SUB", 4)]),
    ("PUDÚ: UNA GRAN AVENTURA", 94, "TE", [("2D", "DOB", 4), ("3D", "DOB", 2)]),
    ("ÓRBITA CERO", 141, "MA14", [("2D", "SUB", 4)]),
    ("CAMANCHACA", 103, "MA14", [("2D", "ESP", 3)]),
    ("VERANO EN PICHILEMU", 99, "TE", [("2D", "ESP", 3)]),
    ("EL ÚLTIMO TREN AL SUR", 117, "TE+7", [("2D", "SUB", 2)]),
    ("LA NOCHE DEL CALEUCHE", 108, "TBC", [("2D", "ESP", 2)]),
]
LANGUAGE_NAMES = {"DOB": "DOBLADA", "SUB": "SUBTITULADA", "ESP": "ESPAÑOL"}


def build_showtimes(cinema_id: int, day: date) -> Iterator[dict[str, Any]]:
    for movie_index, (title, minutes, _rating, versions) in enumerate(MOVIES):
        for version_index, (screen_format, language, screening_count) in enumerate(versions):
            room = 2 * movie_index + version_index + 1
            last_start = datetime.combine(day, time(20)) + timedelta(
                minutes=10 * ((cinema_id * 7 + room * 5) % 16)
            )
            for index in range(screening_count):
                starts_at = last_start - index * timedelta(minutes=minutes // 10 * 10 + 40)
                yield {
                    "corporateId": str(FIRST_MOVIE_ID + movie_index),
                    "movieName": title[:20],
                    "theaterId": str(cinema_id),
                    "theaterRoom": str(room),
                    "sessionId": f"{day:%m%d}{room:02}{index}",
                    "sessionFormat": screen_format,
                    "language": {"name": LANGUAGE_NAMES[language], "shortName": language},
                    # Local time with a false "Z", as the provider sends it.
                    "sessionDateTime": f"{starts_at.isoformat()}.000Z",
                    "sessionDisplayDate": day.isoformat(),
                    "isLateNightSession": False,
                }


def build_response(request: HttpRequest, rows: list[dict[str, Any]]) -> JsonResponse:
    if request.headers.get("country") != "CL":
        return JsonResponse({"message": "Internal server error"}, status=500)
    return JsonResponse({"data": rows})


def serve_cinemas(request: HttpRequest) -> JsonResponse:
    rows = [
        {
            "id": FIRST_CINEMA_ID + index,
            "slug": slugify(f"Cinemark {name}"),
            "name": f"Cinemark {name}",
            "address": address,
            "city": get_commune(commune_code).name,
            "latitude": str(get_commune(commune_code).position.lat),
            "longitude": str(get_commune(commune_code).position.lng),
        }
        for index, (name, address, commune_code) in enumerate(CINEMAS)
    ]
    return build_response(request, rows)


def serve_movies(request: HttpRequest) -> JsonResponse:
    rows = [
        {
            "corporateId": str(FIRST_MOVIE_ID + index),
            "slug": slugify(title),
            "title": title,
            "runTime": minutes,
            "rating": rating,
            # A poster must be on https, which the stand-in lacks, so the app draws its own.
            "posterUrl": "",
            "status": "SHOWING_NOW",
        }
        for index, (title, minutes, rating, _versions) in enumerate(MOVIES)
    ]
    return build_response(request, rows)


def serve_showtimes(request: HttpRequest) -> JsonResponse:
    cinema_id = int(request.GET["theater"])
    days = [timezone.localdate() + timedelta(days=offset) for offset in range(DAY_COUNT)]
    return build_response(request, [row for day in days for row in build_showtimes(cinema_id, day)])


urlpatterns = [
    path("cinemark/api/cinema/theaters", serve_cinemas),
    path("cinemark/api/cinema/movies", serve_movies),
    path("cinemark/api/cinema/showtimes", serve_showtimes),
]
