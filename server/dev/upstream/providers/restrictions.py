"""Stand-in for Aire RM's WordPress posts."""

from datetime import date, timedelta
from typing import Any

from babel.dates import format_date
from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone
from django.utils.text import slugify

# Level by date. The control routes fill it.
declared_episodes: dict[date, str] = {}


def build_post(title: str, posted_on: date) -> dict[str, Any]:
    return {
        "date": f"{posted_on}T20:15:00",
        "link": f"https://airerm.mma.gob.cl/{slugify(title)}/",
        "title": {"rendered": title},
    }


def build_episode_post(day: date, level: str) -> dict[str, Any]:
    day_text = format_date(day, "EEEE dd 'de' MMMM", locale="es")
    title = f"Autoridad decreta {level} ambiental para el {day_text} en Santiago"
    return build_post(title, day - timedelta(days=1))


def serve_posts(request: HttpRequest) -> JsonResponse:
    today = timezone.localdate()
    posts = [
        *(build_episode_post(day, level) for day, level in declared_episodes.items()),
        build_post("Colegios se suman a jornada de educación ambiental", today - timedelta(days=4)),
        build_episode_post(today - timedelta(days=9), "alerta"),
    ]
    return JsonResponse(sorted(posts, key=lambda post: post["date"], reverse=True), safe=False)


urlpatterns = [path("aire_rm/wp-json/wp/v2/posts", serve_posts)]
